import type { ChangeSet } from '@/lib/changes/changeSet';
import { findCategory, getCategoryChanges } from '@/lib/lists/categories';
import { mapMovedColumnIds, remapColumnValues } from '@/lib/lists/matchColumns';
import type { Item } from '@/lib/model/item';
import { clamp } from '@/lib/numbers/clamp';
import { clampLevel, getMaxLevelAfter, getMaxRootLevel, shiftSubtree } from '@/lib/outline/levels';

import { adaptItemToType } from './adaptItem';
import { findInsertionPoint } from './insertItems';
import {
  diffSectionItems,
  getSectionItems,
  hasLevels,
  resolveSectionId,
  spliceItems,
  type ItemReference,
  type ItemSource,
} from './sectionItems';
import { findSubtreesById } from './subtrees';

/** Before `beforeItemId`, or else at the end of the section. */
export interface MoveTarget {
  sectionId?: string;
  beforeItemId?: string;
}

/** Moves the item and its descendants within their list. */
export function moveSubtree(
  source: ItemSource,
  { id, listId }: ItemReference,
  target: MoveTarget,
): ChangeSet {
  const [subtree = []] = findSubtreesById(source, listId, [id]);
  const movedIds = new Set(subtree.map((item) => item.id));
  if (target.beforeItemId && movedIds.has(target.beforeItemId)) return {};

  const sectionId = resolveSectionId(source, listId, target.sectionId);
  const siblings = getSectionItems(source, listId, sectionId).filter(
    (item) => !movedIds.has(item.id),
  );
  const beforeIndex = siblings.findIndex((item) => item.id === target.beforeItemId);
  const targetIndex = beforeIndex < 0 ? siblings.length : beforeIndex;
  const movedItems = subtree.map((item) => ({ ...item, sectionId }));
  const items = hasLevels(source, listId)
    ? spliceSubtree(siblings, targetIndex, movedItems)
    : spliceItems(siblings, targetIndex, movedItems);
  return { items: diffSectionItems(source, listId, items) };
}

/** Moves the items and their descendants to the end of another list, with their categories. */
export function transferItems(
  source: ItemSource,
  listId: string,
  itemIds: readonly string[],
  targetListId: string,
): ChangeSet {
  const sourceList = source.lists.get(listId);
  const targetList = source.lists.get(targetListId);
  if (!sourceList || !targetList || targetListId === listId) return {};

  const { sectionId, siblings, index } = findInsertionPoint(source, targetListId, {});
  const keepsLevels = hasLevels(source, targetListId);
  const targetColumnIds = mapMovedColumnIds(sourceList, targetList);
  const movedItems = findSubtreesById(source, listId, itemIds)
    .flatMap((subtree) => shiftSubtree(subtree, 1))
    .map((item) => ({
      ...adaptItemToType(
        remapColumnValues(item, targetColumnIds),
        sourceList.type,
        targetList.type,
      ),
      listId: targetListId,
      sectionId,
      level: keepsLevels ? item.level : 1,
      category: findCategory(targetList.categories, item.category) ?? item.category,
    }));
  const items = spliceItems(siblings, index, movedItems);
  return {
    lists: getCategoryChanges(
      targetList,
      movedItems.map(({ category }) => category),
    ),
    items: diffSectionItems(source, targetListId, items, listId),
  };
}

/**
 * Inserts `subtree` at the level nearest its own that takes no children from another row. If it
 * is too deep for that at `targetIndex`, it goes to the next index at which it fits.
 */
function spliceSubtree(siblings: readonly Item[], targetIndex: number, subtree: readonly Item[]) {
  const maxRootLevel = getMaxRootLevel(subtree);
  let index = targetIndex;
  while ((siblings[index]?.level ?? 1) > maxRootLevel) index++;

  const minLevel = siblings[index]?.level ?? 1;
  const maxLevel = getMaxLevelAfter(siblings[index - 1]);
  const level = clampLevel(clamp(subtree[0]?.level ?? 1, minLevel, maxLevel));
  return spliceItems(siblings, index, shiftSubtree(subtree, level));
}
