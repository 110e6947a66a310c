import type { Item, OutlineLevel } from '@/lib/model/item';
import { clamp } from '@/lib/numbers/clamp';

export const MAX_LEVEL = 3;

type Leveled = { level: number };

export function clampLevel(level: number): OutlineLevel {
  return clamp(level, 1, MAX_LEVEL) as OutlineLevel;
}

/** The deepest level of a row that follows `previousRow`, or that is the first of its section. */
export function getMaxLevelAfter(previousRow: Leveled | undefined): OutlineLevel {
  return clampLevel((previousRow?.level ?? 0) + 1);
}

/**
 * Sets each level to the row's depth below the preceding rows of a lower level, so that levels
 * 1, 3, 3 become 1, 2, 2. An item whose level is already correct keeps its identity.
 */
export function closeLevelGaps(items: readonly Item[]): Item[] {
  const ancestorLevels: number[] = [];
  return items.map((item) => {
    while ((ancestorLevels[ancestorLevels.length - 1] ?? 0) >= item.level) ancestorLevels.pop();
    const depth = ancestorLevels.push(item.level);
    return depth === item.level ? item : { ...item, level: clampLevel(depth) };
  });
}

/** The index after the last descendant of `rows[rootIndex]`. */
export function findSubtreeEnd(rows: readonly Leveled[], rootIndex: number): number {
  const rootLevel = rows[rootIndex]?.level ?? MAX_LEVEL;
  let endIndex = rootIndex + 1;
  while ((rows[endIndex]?.level ?? 0) > rootLevel) endIndex++;
  return endIndex;
}

/** The ancestors of `rows[rowIndex]`, nearest first. */
export function getAncestors<Row extends Leveled>(rows: readonly Row[], rowIndex: number): Row[] {
  const ancestors: Row[] = [];
  let level = rows[rowIndex]?.level ?? 1;
  for (let index = rowIndex - 1; index >= 0 && level > 1; index--) {
    const row = rows[index];
    if (!row || row.level >= level) continue;
    ancestors.push(row);
    level = row.level;
  }
  return ancestors;
}

/** The deepest level of the root of `subtree` at which all its descendants still fit. */
export function getMaxRootLevel(subtree: readonly Leveled[]): OutlineLevel {
  const deepestLevel = subtree.reduce((deepest, { level }) => Math.max(deepest, level), 1);
  return clampLevel((subtree[0]?.level ?? 1) + MAX_LEVEL - deepestLevel);
}

/** Moves the root of `subtree` to `rootLevel`, and its descendants by the same difference. */
export function shiftSubtree(subtree: readonly Item[], rootLevel: OutlineLevel): Item[] {
  const difference = rootLevel - (subtree[0]?.level ?? rootLevel);
  return subtree.map((item) => ({ ...item, level: clampLevel(item.level + difference) }));
}
