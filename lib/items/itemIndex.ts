import type { RowChange } from '@/lib/changes/changeSet';
import { isTickChange } from '@/lib/changes/itemChanges';
import { indexById } from '@/lib/collections/indexById';
import type { Item } from '@/lib/model/item';
import { findOrderIndex, sortByOrder } from '@/lib/ordering/order';

/** Up to this many changes are applied one by one. More are cheaper to sort from scratch. */
const MAX_INCREMENTAL_CHANGE_COUNT = 50;

/** The loaded items of one list. */
export interface ItemIndex {
  /**
   * Shared by successive indexes of a list and updated in place, because copying it would make a
   * tick take time in proportion to the item count. The items in it are immutable.
   */
  readonly itemsById: Map<string, Item>;
  /**
   * In manual order, across all sections. A tick of an item or subitem updates the array in place
   * and any other change replaces it, so it is the memoization key for whatever does not depend on
   * completion.
   */
  readonly orderedItems: Item[];
  /** False while only the first screenful of a long list is loaded. */
  readonly isComplete: boolean;
}

export function createItemIndex(items: Iterable<Item>, isComplete = true): ItemIndex {
  const orderedItems = sortByOrder(items);
  return { itemsById: indexById(orderedItems), orderedItems, isComplete };
}

export function getItem({ itemsById }: ItemIndex, itemId: string): Item {
  const item = itemsById.get(itemId);
  if (!item) throw new Error(`Item ${itemId} is not in the index`);
  return item;
}

/** A copy of `orderedItems`, which a later tick does not change. */
export function getOrderedItems({ orderedItems }: ItemIndex): Item[] {
  return orderedItems.slice();
}

/** Returns the index after `changes`. The given `index` must not be used again. */
export function updateItemIndex(
  index: ItemIndex,
  listId: string,
  changes: readonly RowChange<Item>[],
): ItemIndex {
  const { itemsById } = index;
  const listChanges = changes.filter(
    ({ before, after }) => before?.listId === listId || after?.listId === listId,
  );
  if (listChanges.length === 0) return index;

  if (listChanges.every((change) => itemsById.has(change.id) && isTickChange(change))) {
    for (const { id, after } of listChanges) {
      if (!after) continue;
      index.orderedItems[findOrderIndex(index.orderedItems, getItem(index, id))] = after;
      itemsById.set(id, after);
    }
    return { ...index };
  }

  if (listChanges.length > MAX_INCREMENTAL_CHANGE_COUNT) {
    for (const { id, after } of listChanges) {
      if (after?.listId === listId) itemsById.set(id, after);
      else itemsById.delete(id);
    }
    return { ...index, orderedItems: sortByOrder(itemsById.values()) };
  }

  const orderedItems = getOrderedItems(index);
  for (const { id, after } of listChanges) {
    const indexedItem = itemsById.get(id);
    if (indexedItem) orderedItems.splice(findOrderIndex(orderedItems, indexedItem), 1);
    if (after?.listId === listId) {
      orderedItems.splice(findOrderIndex(orderedItems, after), 0, after);
      itemsById.set(id, after);
    } else {
      itemsById.delete(id);
    }
  }
  return { ...index, orderedItems };
}
