import isEqual from 'fast-deep-equal';

import type { RowChange } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import { insertInOrder } from '@/lib/ordering/order';
import { closeLevelGaps, findSubtreeEnd } from '@/lib/outline/levels';

import { getOrderedItems } from './itemIndex';

/** The part of an `OperationContext` that reading needs, so that a screen can supply it too. */
export type ItemSource = Pick<OperationContext, 'lists' | 'sections' | 'getItemIndex'>;

export type ItemReference = Pick<Item, 'id' | 'listId'>;

/** An item among the items of its section. In a list without levels, a subtree is one item. */
export interface ItemLocation {
  sectionId: string | undefined;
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
  const items = getOrderedItems(source.getItemIndex(listId)).filter(
    (item) => resolveSectionId(source, listId, item.sectionId) === sectionId,
  );
  return hasLevels(source, listId) ? closeLevelGaps(items) : items;
}

export function locateItem(
  source: ItemSource,
  { id, listId }: ItemReference,
): ItemLocation | undefined {
  const item = source.getItemIndex(listId).itemsById.get(id);
  if (!item) return undefined;
  const sectionId = resolveSectionId(source, listId, item.sectionId);
  const sectionItems = getSectionItems(source, listId, sectionId);
  const startIndex = sectionItems.findIndex((sectionItem) => sectionItem.id === id);
  const endIndex = hasLevels(source, listId)
    ? findSubtreeEnd(sectionItems, startIndex)
    : startIndex + 1;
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
