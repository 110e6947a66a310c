import isEqual from 'fast-deep-equal';

import type { RowChange } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import { findOrderIndex, insertInOrder } from '@/lib/ordering/order';
import { closeLevelGaps, findSubtreeEnd } from '@/lib/outline/levels';

/** The part of an `OperationContext` that reading needs, so that a screen can supply it too. */
export type ItemSource = Pick<OperationContext, 'lists' | 'sections' | 'getItemIndex'>;

export type ItemReference = Pick<Item, 'id' | 'listId'>;

/** An item among the items of its section. In a list without levels, a subtree is one item. */
export interface ItemLocation {
  sectionId: string | undefined;
  /** In manual order, with stored level gaps closed. */
  sectionItems: Item[];
  startIndex: number;
  /** The index after the item's last descendant. */
  endIndex: number;
}

export function hasLevels({ lists }: ItemSource, listId: string): boolean {
  const list = lists.get(listId);
  return list !== undefined && listTypes[list.type].hasLevels === true;
}

/** Returns undefined for a `sectionId` that the list does not own: such an item has no section. */
export function resolveSectionId({ sections }: ItemSource, listId: string, sectionId?: string) {
  return sectionId && sections.get(sectionId)?.ownerId === listId ? sectionId : undefined;
}

/** The items of one section in manual order, with stored level gaps closed. */
export function getSectionItems(source: ItemSource, listId: string, sectionId?: string): Item[] {
  const items = source
    .getItemIndex(listId)
    .orderedItems.filter((item) => resolveSectionId(source, listId, item.sectionId) === sectionId);
  return hasLevels(source, listId) ? closeLevelGaps(items) : items;
}

export function locateItem(
  source: ItemSource,
  { id, listId }: ItemReference,
): ItemLocation | undefined {
  const item = source.getItemIndex(listId).itemsById.get(id);
  if (!item) return undefined;
  const sectionId = resolveSectionId(source, listId, item.sectionId);
  return createLocation(source, item, getSectionItems(source, listId, sectionId));
}

/**
 * Like `locateItem`, in a time that does not depend on the item count: `sectionItems` holds only
 * the top-level subtrees of the item and of the row above it.
 */
export function locateItemInSubtree(
  source: ItemSource,
  { id, listId }: ItemReference,
): ItemLocation | undefined {
  const { itemsById, orderedItems } = source.getItemIndex(listId);
  const item = itemsById.get(id);
  if (!item) return undefined;
  const sectionId = resolveSectionId(source, listId, item.sectionId);
  const orderIndex = findOrderIndex(orderedItems, item);

  const items = getSubtreeBefore(source, listId, sectionId, orderIndex);
  for (let index = orderIndex, row = orderedItems[index]; row; row = orderedItems[++index]) {
    if (resolveSectionId(source, listId, row.sectionId) !== sectionId) continue;
    if (row !== item && row.level === 1) break;
    items.push(row);
  }
  return createLocation(source, item, closeLevelGaps(items));
}

/**
 * The items of one section that precede `orderIndex`, from the nearest top-level one on, with
 * their stored levels. It reads backwards, so it does not depend on the item count.
 */
export function getSubtreeBefore(
  source: ItemSource,
  listId: string,
  sectionId: string | undefined,
  orderIndex: number,
): Item[] {
  const { orderedItems } = source.getItemIndex(listId);
  const isOutline = hasLevels(source, listId);
  const items: Item[] = [];
  for (let index = orderIndex - 1, item = orderedItems[index]; item; item = orderedItems[--index]) {
    if (resolveSectionId(source, listId, item.sectionId) !== sectionId) continue;
    items.push(item);
    if (!isOutline || item.level === 1) break;
  }
  return items.reverse();
}

function createLocation(source: ItemSource, item: Item, sectionItems: Item[]): ItemLocation {
  const { id, listId } = item;
  const startIndex = sectionItems.findIndex((sectionItem) => sectionItem.id === id);
  const endIndex = hasLevels(source, listId)
    ? findSubtreeEnd(sectionItems, startIndex)
    : startIndex + 1;
  const sectionId = resolveSectionId(source, listId, item.sectionId);
  return { sectionId, sectionItems, startIndex, endIndex };
}

/** Returns `siblings` with `items` at `index`, and with the order values that this requires. */
export function spliceItems(
  siblings: readonly Item[],
  index: number,
  items: readonly Item[],
): Item[] {
  const reorderedItems = insertInOrder(siblings, index, items);
  const unchangedIndex = index + reorderedItems.length - items.length;
  return [...siblings.slice(0, index), ...reorderedItems, ...siblings.slice(unchangedIndex)];
}

/**
 * The changes that store `sectionItems`, a run of one section's items that starts at level 1.
 * Level gaps are closed first. `sourceListId` names the list that moved items come from.
 */
export function diffSectionItems(
  source: ItemSource,
  listId: string,
  sectionItems: readonly Item[],
  sourceListId = listId,
): RowChange<Item>[] {
  const listItemsById = source.getItemIndex(listId).itemsById;
  const sourceItemsById = source.getItemIndex(sourceListId).itemsById;
  const changes: RowChange<Item>[] = [];
  for (const after of hasLevels(source, listId) ? closeLevelGaps(sectionItems) : sectionItems) {
    const before = listItemsById.get(after.id) ?? sourceItemsById.get(after.id);
    if (!isEqual(before, after)) changes.push({ id: after.id, before, after });
  }
  return changes;
}
