import type { Item, ItemState } from '@/lib/model/item';

export const SELECT_ITEMS = 'SELECT state, completed_at, revision, data FROM items';

export interface ItemRecord {
  state: ItemState;
  completed_at: string | null;
  revision: number;
  data: string;
}

export function toItem(record: ItemRecord): Item {
  const item = JSON.parse(record.data) as Item;
  item.state = record.state;
  item.revision = record.revision;
  if (record.completed_at !== null) item.completedAt = record.completed_at;
  return item;
}
