import { updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { Item } from '@/lib/model/item';

import type { ItemReference, ItemSource } from './sectionItems';

/** Changes values of the stored item. An item that no longer exists gives no change. */
export function updateItem(
  source: ItemSource,
  { id, listId }: ItemReference,
  getChangedValues: (item: Item) => Partial<Item>,
): ChangeSet {
  const item = source.getItemIndex(listId).itemsById.get(id);
  return item ? { items: [updateRow(item, getChangedValues(item))] } : {};
}
