import {
  deleteRow,
  insertRow,
  TABLE_NAMES,
  type ChangeSet,
  type RowChange,
  type RowTypes,
  type TableName,
} from './changeSet';
import { copyChangedValues } from './copyChangedValues';

export type RowFinders = { [Table in TableName]: (id: string) => RowTypes[Table] | undefined };

/**
 * Returns the change set that undoes `changeSet` on the current rows. It reverts only the values
 * that `changeSet` changed, and skips a row that has since been deleted or restored.
 */
export function invertChangeSet(changeSet: ChangeSet, findCurrentRow: RowFinders): ChangeSet {
  function invertTable<Table extends TableName>(tableName: Table) {
    const changes: readonly RowChange<RowTypes[Table]>[] = changeSet[tableName] ?? [];
    return changes.flatMap((change) => invertChange(change, findCurrentRow[tableName](change.id)));
  }
  return Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, invertTable(tableName)]));
}

function invertChange<Row extends { id: string }>(
  { id, before, after }: RowChange<Row>,
  currentRow: Row | undefined,
): RowChange<Row>[] {
  if (!after) return before && !currentRow ? [insertRow(before)] : [];
  if (!currentRow) return [];
  if (!before) return [deleteRow(currentRow)];
  return [{ id, before: currentRow, after: copyChangedValues(currentRow, after, before) }];
}
