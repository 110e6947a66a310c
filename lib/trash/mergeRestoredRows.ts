import type { Item } from '@/lib/model/item';
import type { Instant } from '@/lib/model/values';
import { ORDER_GAP, sortByOrder } from '@/lib/ordering/order';

type Subtree = [root: Item, ...descendants: Item[]];

/**
 * Merges deleted outline rows into the ordered `siblings`. Rows that were added since may have the
 * same order values, so sorting alone would interleave their children with the restored ones.
 */
export function mergeRestoredRows(
  siblings: readonly Item[],
  restoredRows: readonly Item[],
  deletedAt: Instant,
): Item[] {
  const earlierSiblings = siblings.filter(({ createdAt }) => createdAt <= deletedAt);
  const runs: (readonly Item[])[] = [];
  let index = 0;
  for (const subtree of groupSubtrees(restoredRows, earlierSiblings)) {
    const startIndex = index;
    while (staysBefore(siblings[index], subtree[0])) index++;
    runs.push(siblings.slice(startIndex, index), subtree);
  }
  return ensureIncreasingOrder([...runs.flat(), ...siblings.slice(index)]);
}

/** A deeper row would become a child of `root` if it came after it. */
function staysBefore(sibling: Item | undefined, root: Item): boolean {
  return sibling !== undefined && (sibling.order < root.order || sibling.level > root.level);
}

/** A row that was not deleted ends a subtree, because the rows after it may be its children. */
function groupSubtrees(restoredRows: readonly Item[], keptRows: readonly Item[]): Subtree[] {
  const keptIds = new Set(keptRows.map(({ id }) => id));
  const subtrees: Subtree[] = [];
  let subtree: Subtree | undefined;
  for (const row of sortByOrder([...keptRows, ...restoredRows])) {
    if (keptIds.has(row.id)) {
      subtree = undefined;
    } else if (subtree && row.level > subtree[0].level) {
      subtree.push(row);
    } else {
      subtree = [row];
      subtrees.push(subtree);
    }
  }
  return subtrees;
}

/** Keeps the sequence of `items`, and raises only the order values that contradict it. */
export function ensureIncreasingOrder(items: readonly Item[]): Item[] {
  let order = -Infinity;
  return items.map((item) => {
    order = item.order > order ? item.order : order + ORDER_GAP;
    return order === item.order ? item : { ...item, order };
  });
}
