import type { ChangeSet } from '@/lib/changes/changeSet';
import { getOwnedSections, type OperationContext } from '@/lib/changes/operationContext';
import { createItem, type Item, type OutlineLevel } from '@/lib/model/item';
import { closeLevelGaps, getMaxLevelAfter } from '@/lib/outline/levels';

import {
  diffSectionItems,
  getSubtreeBefore,
  hasLevels,
  locateItem,
  resolveSectionId,
  spliceItems,
  type ItemSource,
} from './sectionItems';

/**
 * After `afterItemId` and its descendants, or else at the end of `sectionId`. With neither, an
 * outline continues its last section, and any other list takes the item outside its sections.
 */
export interface ItemPosition {
  sectionId?: string;
  afterItemId?: string;
}

export interface InsertionPoint {
  sectionId: string | undefined;
  /** The items around the point: the whole section, or only its last top-level subtree. */
  siblings: Item[];
  index: number;
  /** The level that a new row copies from the previous row. */
  level: OutlineLevel;
  maxLevel: OutlineLevel;
}

export function findInsertionPoint(
  source: ItemSource,
  listId: string,
  position: ItemPosition,
): InsertionPoint {
  const { afterItemId } = position;
  const anchor = afterItemId ? locateItem(source, { id: afterItemId, listId }) : undefined;
  const sectionId = anchor ? anchor.sectionId : findEndSectionId(source, listId, position);
  const siblings = anchor?.sectionItems ?? getLastSubtree(source, listId, sectionId);
  const index = anchor?.endIndex ?? siblings.length;
  if (!hasLevels(source, listId)) return { sectionId, siblings, index, level: 1, maxLevel: 1 };

  const level = siblings[anchor?.startIndex ?? index - 1]?.level ?? 1;
  return { sectionId, siblings, index, level, maxLevel: getMaxLevelAfter(siblings[index - 1]) };
}

/**
 * Creates one item from each of `itemValues` at `position`. An outline row without a `level`
 * copies that of the previous row, and a level that would leave a gap is reduced.
 */
export function insertItems(
  context: OperationContext,
  listId: string,
  itemValues: readonly Partial<Item>[],
  position: ItemPosition = {},
): ChangeSet {
  const { sectionId, siblings, index, level } = findInsertionPoint(context, listId, position);
  const createdAt = context.now.toISOString();
  const newItems = itemValues.map((values) =>
    createItem({
      ...values,
      id: values.id ?? context.createId(),
      createdAt: values.createdAt ?? createdAt,
      level: values.level ?? level,
      listId,
      sectionId,
      order: 0,
    }),
  );
  return { items: diffSectionItems(context, listId, spliceItems(siblings, index, newItems)) };
}

function findEndSectionId(source: ItemSource, listId: string, { sectionId }: ItemPosition) {
  if (sectionId || !hasLevels(source, listId)) return resolveSectionId(source, listId, sectionId);
  return getOwnedSections(source.sections, listId).at(-1)?.id;
}

function getLastSubtree(source: ItemSource, listId: string, sectionId?: string): Item[] {
  const itemCount = source.getItemIndex(listId).orderedItems.length;
  const items = getSubtreeBefore(source, listId, sectionId, itemCount);
  return hasLevels(source, listId) ? closeLevelGaps(items) : items;
}
