import type { RowChange } from '@/lib/changes/changeSet';
import { isTickChange } from '@/lib/changes/itemChanges';
import type { Item } from '@/lib/model/item';
import { compareOrder, sortByOrder } from '@/lib/ordering/order';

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
   * Ids in manual order, across all sections. The array is replaced on every change except a
   * tick of an item or subitem, so it is the memoization key for whatever does not depend on completion.
   */
  readonly orderedIds: readonly string[];
  /** False while only the first screenful of a long list is loaded. */
  readonly isComplete: boolean;
}

export function createItemIndex(items: Iterable<Item>, isComplete = true): ItemIndex {
  const itemsById = new Map<string, Item>();
  const orderedIds: string[] = [];
  for (const item of sortByOrder(items)) {
    itemsById.set(item.id, item);
    orderedIds.push(item.id);
  }
  return { itemsById, orderedIds, isComplete };
}

export function getItem({ itemsById }: Pick<ItemIndex, 'itemsById'>, itemId: string): Item {
  const item = itemsById.get(itemId);
  if (!item) throw new Error(`Item ${itemId} is not in the index`);
  return item;
}

export function getOrderedItems(index: Omit<ItemIndex, 'isComplete'>): Item[] {
  return index.orderedIds.map((itemId) => getItem(index, itemId));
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
    for (const { id, after } of listChanges) if (after) itemsById.set(id, after);
    return { ...index };
  }

  if (listChanges.length > MAX_INCREMENTAL_CHANGE_COUNT) {
    for (const { id, after } of listChanges) {
      if (after?.listId === listId) itemsById.set(id, after);
      else itemsById.delete(id);
    }
    return { ...index, orderedIds: sortByOrder(itemsById.values()).map(({ id }) => id) };
  }

  const orderedIds = index.orderedIds.slice();
  const nextIndex = { ...index, orderedIds };
  for (const { id, after } of listChanges) {
    const indexedItem = itemsById.get(id);
    if (indexedItem) orderedIds.splice(findOrderIndex(nextIndex, indexedItem), 1);
    if (after?.listId === listId) {
      orderedIds.splice(findOrderIndex(nextIndex, after), 0, id);
      itemsById.set(id, after);
    } else {
      itemsById.delete(id);
    }
  }
  return nextIndex;
}

/** Binary search for the position of `item` in `orderedIds`, or the position where it belongs. */
function findOrderIndex(index: ItemIndex, item: Item): number {
  let low = 0;
  let high = index.orderedIds.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareOrder(getItem(index, index.orderedIds[middle] ?? ''), item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
