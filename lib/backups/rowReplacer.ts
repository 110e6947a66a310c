import isEqual from 'fast-deep-equal';

import { insertRow, type RowChange } from '@/lib/changes/changeSet';
import { indexById } from '@/lib/collections/indexById';

/**
 * Computes the changes that turn a table into `nextRows`. The current rows arrive in pages, and an
 * unchanged one is not retained, so a large table is never in memory twice.
 */
export function createRowReplacer<Row extends { id: string }>(nextRows: readonly Row[]) {
  const unmatchedRowsById = indexById(nextRows);
  const changes: RowChange<Row>[] = [];
  return {
    addCurrentRows(rows: Iterable<Row>) {
      for (const before of rows) {
        const after = unmatchedRowsById.get(before.id);
        unmatchedRowsById.delete(before.id);
        if (!after || !isStoredAs(after, before)) changes.push({ id: before.id, before, after });
      }
    },
    getChanges: () => changes.concat([...unmatchedRowsById.values()].map(insertRow)),
  };
}

export function replaceRows<Row extends { id: string }>(
  currentRows: Iterable<Row>,
  nextRows: readonly Row[],
): RowChange<Row>[] {
  const replacer = createRowReplacer(nextRows);
  replacer.addCurrentRows(currentRows);
  return replacer.getChanges();
}

/** Storage drops undefined properties, which `isEqual` would count as a difference. */
function isStoredAs(row: unknown, storedRow: unknown): boolean {
  return isEqual(JSON.parse(JSON.stringify(row)), storedRow);
}
