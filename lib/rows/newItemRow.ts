import { listTypes } from '@/lib/listTypes/listTypes';
import type { OutlineLevel } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import type { EntryGroup, EntryRow, Row } from './row';

/**
 * The index of the row that a new item without a date or a category will follow, or 0 if it will
 * be the first. Undefined in a sort that does not put such an item last.
 */
export function findRowIndexBeforeNewItem(list: List, rows: readonly Row[]): number | undefined {
  const { hasLevels, hasLogDates } = listTypes[list.type];
  if (list.sortMode === 'title' || (list.sortMode === 'date' && hasLogDates)) return undefined;

  // An outline continues its last section. Any other list takes the item above its sections.
  const nextRowIndex = rows.findIndex(
    (row) =>
      row.kind === 'header' &&
      (row.heading.kind === 'completed' || (row.heading.kind === 'section' && !hasLevels)),
  );
  return Math.max((nextRowIndex < 0 ? rows.length : nextRowIndex) - 1, 0);
}

export interface NewRowContext {
  /** The row that will be directly above the new one in its section. */
  previousRow?: Pick<EntryRow, 'id' | 'level'>;
  /** The number that the new row's number follows, which may be in an earlier section. */
  previousNumber?: string;
  /** The level that the new row copies. */
  level: OutlineLevel;
}

/** Describes a new row after `afterItemId` and its descendants, or at the end of the outline. */
export function getNewRowContext(
  groups: readonly EntryGroup[],
  afterItemId: string | undefined,
): NewRowContext {
  for (const { entries } of afterItemId ? groups : []) {
    const anchorIndex = entries.findIndex(({ id }) => id === afterItemId);
    const anchor = entries[anchorIndex];
    if (!anchor) continue;
    const previousRow = entries[anchorIndex + anchor.descendantCount];
    return { previousRow, previousNumber: previousRow?.outlineNumber, level: anchor.level };
  }

  const previousRow = groups.at(-1)?.entries.at(-1);
  const lastRow = groups.findLast(({ entries }) => entries.length > 0)?.entries.at(-1);
  return { previousRow, previousNumber: lastRow?.outlineNumber, level: previousRow?.level ?? 1 };
}
