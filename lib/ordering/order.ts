import { findSortedIndex } from '@/lib/collections/findSortedIndex';

export const ORDER_GAP = 2 ** 20;

interface Ordered {
  id: string;
  order: number;
}

export function compareOrder(first: Ordered, second: Ordered): number {
  if (first.order !== second.order) return first.order - second.order;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

export function sortByOrder<Row extends Ordered>(rows: Iterable<Row>): Row[] {
  return [...rows].sort(compareOrder);
}

/** The index of `row` in `sortedRows`, or the index at which it belongs. */
export function findOrderIndex(sortedRows: readonly Ordered[], row: Ordered): number {
  return findSortedIndex(sortedRows, row, compareOrder);
}

export function getOrderAfter(rows: Iterable<Ordered>): number {
  let maxOrder = 0;
  for (const { order } of rows) maxOrder = Math.max(maxOrder, order);
  return maxOrder + ORDER_GAP;
}

/**
 * Positions `insertedRows` at `index` of the sorted `siblings`, which must not contain them.
 * Returns the rows whose order must be written: the inserted rows, and the following siblings
 * only if the gap at `index` is too small.
 */
export function insertInOrder<Row extends Ordered>(
  siblings: readonly Row[],
  index: number,
  insertedRows: readonly Row[],
): Row[] {
  const span = (insertedRows.length + 1) * ORDER_GAP;
  const nextOrder = siblings[index]?.order;
  const lowerBound = siblings[index - 1]?.order ?? (nextOrder === undefined ? 0 : nextOrder - span);
  const upperBound = nextOrder ?? lowerBound + span;
  const step = Math.floor((upperBound - lowerBound) / (insertedRows.length + 1));

  const hasRoom = step >= 1;
  const rows = hasRoom ? insertedRows : [...insertedRows, ...siblings.slice(index)];
  const gap = hasRoom ? step : ORDER_GAP;
  return rows.map((row, rowIndex) => ({ ...row, order: lowerBound + (rowIndex + 1) * gap }));
}
