import { getOwnedSections } from '@/lib/changes/operationContext';
import type { Item } from '@/lib/model/item';
import { findSubtreeEnd } from '@/lib/outline/levels';

import { getItem } from './itemIndex';
import { getSectionItems, hasLevels, type ItemSource } from './sectionItems';

/**
 * The outermost subtrees that `isSelected` accepts, section by section in manual order. Each
 * starts with its root and has its level gaps closed.
 */
export function findSubtrees(
  source: ItemSource,
  listId: string,
  isSelected: (root: Item, subtree: readonly Item[]) => boolean,
): Item[][] {
  const isOutline = hasLevels(source, listId);
  const sectionIds = getOwnedSections(source.sections, listId).map(({ id }) => id);
  const subtrees: Item[][] = [];
  for (const sectionId of [undefined, ...sectionIds]) {
    const items = getSectionItems(source, listId, sectionId);
    let selectedEndIndex = 0;
    items.forEach((root, index) => {
      if (index < selectedEndIndex) return;
      const subtree = items.slice(index, isOutline ? findSubtreeEnd(items, index) : index + 1);
      if (!isSelected(root, subtree)) return;
      subtrees.push(subtree);
      selectedEndIndex = index + subtree.length;
    });
  }
  return subtrees;
}

export function findSubtreesById(source: ItemSource, listId: string, itemIds: readonly string[]) {
  const selectedIds = new Set(itemIds);
  return findSubtrees(source, listId, ({ id }) => selectedIds.has(id));
}

/** The items of `subtrees` as they are stored, which is what a change's `before` must hold. */
export function getStoredItems(source: ItemSource, listId: string, subtrees: Item[][]): Item[] {
  const index = source.getItemIndex(listId);
  return subtrees.flat().map(({ id }) => getItem(index, id));
}
