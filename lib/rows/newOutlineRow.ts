import type { OutlineLevel } from '@/lib/model/item';

import type { EntryGroup, EntryRow } from './row';

export interface NewRowContext {
  /** The row that will be directly above the new one in its section. */
  previousRow?: EntryRow;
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
