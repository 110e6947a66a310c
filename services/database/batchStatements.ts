import { createProgressCounter, ignoreProgress } from '@/lib/async/progress';
import { splitIntoBatches } from '@/lib/collections/splitIntoBatches';

import type { SqlExecutor, SqlValue } from './sqlDriver';

/** Each statement is a native call, so many rows share one. SQLite allows 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

export function createPlaceholders(count: number): string {
  return `(${Array<string>(count).fill('?').join(',')})`;
}

/** Runs the statement from `createSql` for each batch of `rows`, given as a `VALUES` clause. */
export async function runWithRows<Row>(
  executor: SqlExecutor,
  rows: readonly Row[],
  toValues: (row: Row) => SqlValue[],
  createSql: (valuesClause: string) => string,
  reportProgress = ignoreProgress,
): Promise<void> {
  const countRows = createProgressCounter(reportProgress, rows.length);
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const valueRows = batch.map(toValues);
    const rowPlaceholders = createPlaceholders(valueRows[0]?.length ?? 0);
    const valuesClause = `VALUES ${valueRows.map(() => rowPlaceholders).join(',')}`;
    await executor.run(createSql(valuesClause), valueRows.flat());
    await countRows(batch.length);
  }
}
