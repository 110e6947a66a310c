import type { Item } from '@/lib/model/item';
import type { DataColumn } from '@/lib/model/list';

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

/** Stores the item's column values under the target ids from `matchColumns`. */
export function remapColumnValues(item: Item, targetIdsBySourceId: ReadonlyMap<string, string>) {
  if (targetIdsBySourceId.size === 0) return item;
  const entries = Object.entries(item.fields).map(
    ([id, value]) => [targetIdsBySourceId.get(id) ?? id, value] as const,
  );
  return { ...item, fields: Object.fromEntries(entries) };
}
