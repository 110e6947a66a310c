import type { Item, ItemState } from '@/lib/model/item';

import type { SqlValue } from './sqlDriver';

export const WRITTEN_ITEM_COLUMNS = [
  'id',
  'list_id',
  'manual_order',
  'state',
  'completed_at',
  'revision',
  'tagged_date',
  'date_kind',
  'media_count',
  'search_text',
  'data',
];

export const SELECT_ITEMS = 'SELECT state, completed_at, revision, data FROM items';

export interface ItemRecord {
  state: ItemState;
  completed_at: string | null;
  revision: number;
  data: string;
}

/** The state stays out of `data`, so that a tick does not rewrite the item's text. */
export function toItemValues(item: Item, searchText: string): SqlValue[] {
  const { state, completedAt, revision, ...data } = item;
  return [
    item.id,
    item.listId,
    item.order,
    state,
    completedAt ?? null,
    revision,
    (item.dateKind && item.date) ?? null,
    item.dateKind ?? null,
    item.mediaIds.length,
    searchText,
    JSON.stringify(data),
  ];
}

export function toItem(record: ItemRecord): Item {
  const item = JSON.parse(record.data) as Item;
  item.state = record.state;
  item.revision = record.revision;
  if (record.completed_at !== null) item.completedAt = record.completed_at;
  return item;
}
