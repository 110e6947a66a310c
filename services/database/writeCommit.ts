import type { ReportProgress } from '@/lib/async/progress';
import type { RowChange } from '@/lib/changes/changeSet';
import type { Commit } from '@/lib/changes/prepareCommit';

import { runWithRows } from './batchStatements';
import { toItemValues, WRITTEN_ITEM_COLUMNS } from './itemRecord';
import type { SqlExecutor } from './sqlDriver';

const JSON_TABLE_NAMES = ['bundles', 'lists', 'sections', 'media', 'settings'] as const;

export async function writeCommit(
  transaction: SqlExecutor,
  commit: Commit,
  reportProgress?: ReportProgress,
): Promise<void> {
  const { changeSet } = commit;
  for (const tableName of JSON_TABLE_NAMES) {
    await writeJsonRows(transaction, tableName, changeSet[tableName]);
  }
  await writeItems(transaction, commit, reportProgress);
  await writeTrashEntries(transaction, commit);
  await writeTotals(transaction, commit);
}

function getWrittenRows<Row>(changes: readonly RowChange<Row>[] = []): Row[] {
  return changes.map(({ after }) => after).filter((row) => row !== undefined);
}

function deleteRows(
  transaction: SqlExecutor,
  tableName: string,
  changes: readonly RowChange<unknown>[] = [],
) {
  return runWithRows(
    transaction,
    changes.filter(({ after }) => !after),
    ({ id }) => [id],
    (values) => `DELETE FROM ${tableName} WHERE id IN (${values})`,
  );
}

async function writeJsonRows(
  transaction: SqlExecutor,
  tableName: string,
  changes?: readonly RowChange<{ id: string }>[],
) {
  await deleteRows(transaction, tableName, changes);
  await runWithRows(
    transaction,
    getWrittenRows(changes),
    (row) => [row.id, JSON.stringify(row)],
    (values) => `INSERT INTO ${tableName} ${values} ON CONFLICT DO UPDATE SET data = excluded.data`,
  );
}

async function writeItems(
  transaction: SqlExecutor,
  { changeSet, searchTextsByItemId }: Commit,
  reportProgress?: ReportProgress,
) {
  const items = getWrittenRows(changeSet.items);
  await deleteRows(transaction, 'items', changeSet.items);
  await runWithRows(
    transaction,
    items.filter(({ id }) => searchTextsByItemId.has(id)),
    (item) => toItemValues(item, searchTextsByItemId.get(item.id) ?? ''),
    (values) => `REPLACE INTO items (${WRITTEN_ITEM_COLUMNS.join(',')}) ${values}`,
    reportProgress,
  );
  await runWithRows(
    transaction,
    items.filter(({ id }) => !searchTextsByItemId.has(id)),
    (item) => [item.id, item.state, item.completedAt ?? null, item.revision],
    (values) =>
      `UPDATE items SET state = column2, completed_at = column3, revision = column4
       FROM (${values}) WHERE id = column1`,
  );
}

async function writeTrashEntries(transaction: SqlExecutor, { changeSet }: Commit) {
  await deleteRows(transaction, 'trash_entries', changeSet.trashEntries);
  await runWithRows(
    transaction,
    getWrittenRows(changeSet.trashEntries),
    ({ rows, ...summary }) => [summary.id, JSON.stringify(summary), JSON.stringify(rows)],
    (values) => `REPLACE INTO trash_entries ${values}`,
  );
}

async function writeTotals(transaction: SqlExecutor, commit: Commit) {
  const deltas = [...commit.totalsDeltasByListId];
  await runWithRows(
    transaction,
    deltas.flatMap(([listId, totals]) =>
      Object.entries(totals).map(([key, value = 0]) => [listId, key, value]),
    ),
    (values) => values,
    (values) =>
      `INSERT INTO list_totals ${values} ON CONFLICT DO UPDATE SET value = value + excluded.value`,
  );
  await runWithRows(
    transaction,
    deltas,
    ([listId]) => [listId, commit.committedAt],
    (values) => `REPLACE INTO list_updates ${values}`,
  );
}
