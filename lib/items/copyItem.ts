import type { Item } from '@/lib/model/item';

/** A copy with new ids, no watch revision and no link to a next occurrence. It shares attachments. */
export function copyItem(item: Item, createId: () => string): Item {
  return {
    ...item,
    id: createId(),
    subitems: item.subitems.map((subitem) => ({ ...subitem, id: createId() })),
    repeat: item.repeat && { ...item.repeat, nextItemId: undefined },
    revision: 0,
  };
}
