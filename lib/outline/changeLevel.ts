import type { ChangeSet } from '@/lib/changes/changeSet';
import {
  diffSectionItems,
  locateItemInSubtree,
  type ItemLocation,
  type ItemReference,
  type ItemSource,
} from '@/lib/items/sectionItems';
import type { Item } from '@/lib/model/item';

import {
  clampLevel,
  getAncestors,
  getMaxLevelAfter,
  getMaxRootLevel,
  MAX_LEVEL,
  shiftSubtree,
} from './levels';

/** The message for each is at `listDetail.levelRefusals.<reason>`. */
export type LevelRefusal = 'minLevel' | 'maxLevel' | 'noParent' | 'childrenTooDeep';

export type LevelChange =
  { refusal: LevelRefusal; changeSet?: undefined } | { refusal?: undefined; changeSet: ChangeSet };

/** Why a row without children cannot have `level` after `previousRow`, or undefined if it can. */
export function getNewRowRefusal(
  previousRow: { level: number } | undefined,
  level: number,
): LevelRefusal | undefined {
  if (level < 1) return 'minLevel';
  if (level > MAX_LEVEL) return 'maxLevel';
  return level > getMaxLevelAfter(previousRow) ? 'noParent' : undefined;
}

/** Why the stored `item` cannot move to `level`, or undefined if it can. */
export function getLevelRefusal(source: ItemSource, item: ItemReference, level: number) {
  const location = locateItemInSubtree(source, item);
  return location && getLocationRefusal(location, level);
}

/**
 * Moves `item` to `level`, and its descendants by the same difference. `item` may hold other
 * edits, which the change set then includes.
 */
export function changeLevel(source: ItemSource, item: Item, level: number): LevelChange {
  const location = locateItemInSubtree(source, item);
  if (!location) return { changeSet: {} };
  const refusal = getLocationRefusal(location, level);
  if (refusal) return { refusal };

  const { sectionItems, startIndex, endIndex } = location;
  const subtree = sectionItems
    .slice(startIndex, endIndex)
    .map((row) => (row.id === item.id ? { ...item, level: row.level } : row));
  const items = [
    ...sectionItems.slice(0, startIndex),
    ...shiftSubtree(subtree, clampLevel(level)),
    ...sectionItems.slice(endIndex),
  ];
  return { changeSet: { items: diffSectionItems(source, item.listId, items) } };
}

/** Indents for a `difference` of 1 and outdents for -1, from the level at which the row shows. */
export function shiftLevel(
  source: ItemSource,
  reference: ItemReference,
  difference: 1 | -1,
): LevelChange {
  const location = locateItemInSubtree(source, reference);
  const item = location?.sectionItems[location.startIndex];
  return item ? changeLevel(source, item, item.level + difference) : { changeSet: {} };
}

/** The rows that contain `item`, nearest first. */
export function findAncestors(source: ItemSource, item: ItemReference): Item[] {
  const location = locateItemInSubtree(source, item);
  return location ? getAncestors(location.sectionItems, location.startIndex) : [];
}

function getLocationRefusal(
  { sectionItems, startIndex, endIndex }: ItemLocation,
  level: number,
): LevelRefusal | undefined {
  const refusal = getNewRowRefusal(sectionItems[startIndex - 1], level);
  if (refusal) return refusal;
  const maxRootLevel = getMaxRootLevel(sectionItems.slice(startIndex, endIndex));
  return level > maxRootLevel ? 'childrenTooDeep' : undefined;
}
