import type { Bundle } from '@/lib/model/bundle';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';
import type { Settings } from '@/lib/model/settings';
import type { TrashEntry } from '@/lib/model/trashEntry';

export interface RowTypes {
  bundles: Bundle;
  lists: List;
  sections: Section;
  items: Item;
  media: Media;
  trashEntries: TrashEntry;
  settings: Settings;
}

export type TableName = keyof RowTypes;

export const TABLE_NAMES: readonly TableName[] = [
  'bundles',
  'lists',
  'sections',
  'items',
  'media',
  'trashEntries',
  'settings',
];

/** An insertion has no `before`, and a deletion has no `after`. */
export interface RowChange<Row> {
  id: string;
  before?: Row;
  after?: Row;
}

/** The rows that one operation changes, child rows included, with at most one change per row. */
export type ChangeSet = { [Table in TableName]?: readonly RowChange<RowTypes[Table]>[] };

export function insertRow<Row extends { id: string }>(row: Row): RowChange<Row> {
  return { id: row.id, after: row };
}

export function updateRow<Row extends { id: string }>(
  row: Row,
  changedValues: Partial<NoInfer<Row>>,
): RowChange<Row> {
  return { id: row.id, before: row, after: { ...row, ...changedValues } };
}

export function deleteRow<Row extends { id: string }>(row: Row): RowChange<Row> {
  return { id: row.id, before: row };
}

export function countRowChanges(changeSet: ChangeSet): number {
  return TABLE_NAMES.reduce((sum, tableName) => sum + (changeSet[tableName]?.length ?? 0), 0);
}

export function isChangeSetEmpty(changeSet: ChangeSet): boolean {
  return countRowChanges(changeSet) === 0;
}

/** Joins change sets that change different rows. */
export function mergeChangeSets(changeSets: readonly ChangeSet[]): ChangeSet {
  return Object.fromEntries(
    TABLE_NAMES.map((tableName) => [
      tableName,
      changeSets.flatMap((changeSet): readonly RowChange<unknown>[] => changeSet[tableName] ?? []),
    ]),
  );
}

/** Returns `rowsById` itself when there is no change, so that its subscribers do not render. */
export function applyRowChanges<Row>(
  rowsById: ReadonlyMap<string, Row>,
  changes: readonly RowChange<Row>[] = [],
): ReadonlyMap<string, Row> {
  if (changes.length === 0) return rowsById;
  const nextRowsById = new Map(rowsById);
  for (const { id, after } of changes) {
    if (after) nextRowsById.set(id, after);
    else nextRowsById.delete(id);
  }
  return nextRowsById;
}

/** The ids of the lists whose own row, sections or items change. It includes deleted lists. */
export function getAffectedListIds(
  { lists = [], sections = [], items = [] }: ChangeSet,
  isListId: (id: string) => boolean,
): Set<string> {
  const listIds = new Set(lists.map(({ id }) => id));
  for (const { before, after } of sections) {
    const ownerId = (after ?? before)?.ownerId;
    if (ownerId && isListId(ownerId)) listIds.add(ownerId);
  }
  for (const { before, after } of items) {
    if (before) listIds.add(before.listId);
    if (after) listIds.add(after.listId);
  }
  return listIds;
}
