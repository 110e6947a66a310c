import { createProgressCounter, ignoreProgress, type ReportProgress } from '@/lib/async/progress';
import { countRowChanges } from '@/lib/changes/changeSet';
import type { Commit } from '@/lib/changes/prepareCommit';
import { generateBatches } from '@/lib/collections/generateBatches';
import type { TrashEntry } from '@/lib/model/trashEntry';

import { APPLY_ROW_WRITES, generateRowWrites, type RowWrite } from './rowWrites';
import type { SqlDriver, SqlExecutor } from './sqlDriver';

/** Bounds the JSON that is in memory, and the time for which serializing it blocks input. */
export const ROWS_PER_STATEMENT = 500;

/**
 * Stores all of `commits` or none. A small change is a single statement, because each further one
 * would wait for a turn of the event loop, behind input and rendering.
 */
export async function writeCommits(
  driver: SqlDriver,
  commits: readonly Commit[],
  reportProgress: ReportProgress = ignoreProgress,
): Promise<void> {
  const rowCount = commits.reduce((sum, { changeSet }) => sum + countRowChanges(changeSet), 0);
  const hasTrashEntries = commits.some((commit) => getWrittenTrashEntries(commit).length > 0);

  if (rowCount <= ROWS_PER_STATEMENT && !hasTrashEntries) {
    const rowWrites = commits.flatMap((commit) => [...generateRowWrites(commit)]);
    await reportProgress(1);
    await applyRowWrites(driver, rowWrites);
    return;
  }

  await driver.runTransaction(async (transaction) => {
    const countRows = createProgressCounter(reportProgress, rowCount);
    for (const commit of commits) {
      for (const rowWrites of generateBatches(generateRowWrites(commit), ROWS_PER_STATEMENT)) {
        await applyRowWrites(transaction, rowWrites);
        await countRows(rowWrites.length);
      }
      for (const entry of getWrittenTrashEntries(commit)) {
        await putTrashEntry(transaction, entry);
        await countRows(1);
      }
    }
  });
}

function getWrittenTrashEntries({ changeSet }: Commit): TrashEntry[] {
  return changeSet.trashEntries?.flatMap(({ after }) => after ?? []) ?? [];
}

function applyRowWrites(executor: SqlExecutor, rowWrites: readonly RowWrite[]) {
  return executor.run(APPLY_ROW_WRITES, [JSON.stringify(rowWrites)]);
}

function putTrashEntry(executor: SqlExecutor, { rows, ...summary }: TrashEntry) {
  return executor.run('REPLACE INTO trash_entries VALUES (?, ?, ?)', [
    summary.id,
    JSON.stringify(summary),
    JSON.stringify(rows),
  ]);
}
