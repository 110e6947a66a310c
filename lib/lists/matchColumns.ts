import type { Item } from '@/lib/model/item';
import type { DataColumn, List } from '@/lib/model/list';

/** Maps the id of each source column to that of a target column with the same name and kind. */
export function matchColumns(
  sourceColumns: readonly DataColumn[],
  targetColumns: readonly DataColumn[],
): Map<string, string> {
  const targetIdsBySourceId = new Map<string, string>();
  let unmatchedColumns = targetColumns;
  for (const column of sourceColumns) {
    const match = unmatchedColumns.find(
      ({ name, kind }) => kind === column.kind && name.toLowerCase() === column.name.toLowerCase(),
    );
    unmatchedColumns = unmatchedColumns.filter((other) => other !== match);
    if (match) targetIdsBySourceId.set(column.id, match.id);
  }
  return targetIdsBySourceId;
}

/** Stores the item's column values under their target ids. */
export function remapColumnValues(item: Item, targetIdsBySourceId: ReadonlyMap<string, string>) {
  if (targetIdsBySourceId.size === 0) return item;
  const entries = Object.entries(item.fields).map(
    ([id, value]) => [targetIdsBySourceId.get(id) ?? id, value] as const,
  );
  return { ...item, fields: Object.fromEntries(entries) };
}

/**
 * The ids under which an item's column values are stored after it moves to `targetList`. A value
 * without a matching column is hidden under an id that names its list, because the first column of
 * every list has the same id. It returns to its column if the item moves back.
 */
export function mapMovedColumnIds(sourceList: List, targetList: List): Map<string, string> {
  const getHiddenId = (list: List, columnId: string) => `${list.id}:${columnId}`;
  const matchedIds = matchColumns(sourceList.columns, targetList.columns);
  const filledIds = new Set(matchedIds.values());
  const targetIdsBySourceId = new Map<string, string>();
  for (const { id } of sourceList.columns) {
    targetIdsBySourceId.set(id, matchedIds.get(id) ?? getHiddenId(sourceList, id));
  }
  for (const { id } of targetList.columns) {
    if (!filledIds.has(id)) targetIdsBySourceId.set(getHiddenId(targetList, id), id);
  }
  return targetIdsBySourceId;
}
