import { getBucket } from '@/lib/collections/getBucket';
import type { Item } from '@/lib/model/item';

export interface OutlineTree {
  roots: Item[];
  childrenByParentId: Map<string, Item[]>;
}

/**
 * A row's parent is the nearest row above it, in the same section and in manual order, that has a
 * lower level. Siblings take the order of `sortedItems`, so a sort keeps subtrees together.
 */
export function buildOutlineTree(
  manualItems: readonly Item[],
  sortedItems: readonly Item[],
  getSectionKey: (item: Item) => string,
): OutlineTree {
  const parentIdsByItemId = new Map<string, string>();
  const ancestorsBySectionKey = new Map<string, Item[]>();
  for (const item of manualItems) {
    const ancestors = getBucket(ancestorsBySectionKey, getSectionKey(item));
    while ((ancestors[ancestors.length - 1]?.level ?? 0) >= item.level) ancestors.pop();
    const parent = ancestors[ancestors.length - 1];
    if (parent) parentIdsByItemId.set(item.id, parent.id);
    ancestors.push(item);
  }

  const tree: OutlineTree = { roots: [], childrenByParentId: new Map() };
  for (const item of sortedItems) {
    const parentId = parentIdsByItemId.get(item.id);
    (parentId ? getBucket(tree.childrenByParentId, parentId) : tree.roots).push(item);
  }
  return tree;
}

/** The number of a row at `level` that follows the row numbered `previousNumber`. */
export function getNextOutlineNumber(previousNumber: string | undefined, level: number): string {
  const parts = previousNumber?.split('.').map(Number) ?? [];
  return [...parts.slice(0, level - 1), (parts[level - 1] ?? 0) + 1].join('.');
}
