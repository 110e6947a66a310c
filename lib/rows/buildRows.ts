import type { ItemIndex } from '@/lib/items/itemIndex';

import { getGroupKey } from './automaticGroups';
import type { EntryGroup, EntryRow, Row } from './row';

export interface RowOptions {
  collapsedGroupKeys: readonly string[];
  /** Given for a list with a Completed section, to read the current states from. */
  completionIndex?: ItemIndex;
  /** Given during a search, which shows these items and their ancestors and ignores collapsing. */
  matchingIds?: ReadonlySet<string>;
}

/** Flattens `groups` into the rows on screen. */
export function buildRows(
  groups: readonly EntryGroup[],
  { collapsedGroupKeys, completionIndex, matchingIds }: RowOptions,
): Row[] {
  const collapsedKeys = new Set(collapsedGroupKeys);
  const rows: Row[] = [];
  for (const group of completionIndex ? separateCompleted(groups, completionIndex) : groups) {
    const { heading } = group;
    const entries = matchingIds ? filterMatches(group.entries, matchingIds) : group.entries;
    // An empty section stays, so that it can be filled, renamed or deleted.
    if (entries.length === 0 && (matchingIds || heading?.kind !== 'section')) continue;

    if (heading) {
      const id = getGroupKey(heading);
      const isStoredCollapsed =
        heading.kind === 'section' ? heading.section.collapsed : collapsedKeys.has(id);
      const isCollapsed = isStoredCollapsed && !matchingIds;
      rows.push({ kind: 'header', id, heading, entries, isCollapsed });
      if (isCollapsed) continue;
    }
    appendExpandedEntries(rows, entries);
  }
  return rows;
}

/** An outline's top-level row moves to Completed once it and all its descendants are completed. */
function separateCompleted(groups: readonly EntryGroup[], { itemsById }: ItemIndex): EntryGroup[] {
  const isCompleted = ({ id }: EntryRow) => itemsById.get(id)?.state === 'completed';
  const completedEntries: EntryRow[] = [];
  const openGroups = groups.map(({ heading, entries }) => {
    const openEntries: EntryRow[] = [];
    let isSubtreeCompleted = false;
    entries.forEach((entry, index) => {
      if (entry.level === 1) {
        isSubtreeCompleted =
          isCompleted(entry) &&
          (entry.descendantCount === 0 || getSubtree(entries, index).every(isCompleted));
      }
      if (!isSubtreeCompleted) openEntries.push(entry);
      // The Completed header states no date or category, so the row has to.
      else completedEntries.push(entry.isGrouped ? { ...entry, isGrouped: false } : entry);
    });
    return { heading, entries: openEntries };
  });
  return [...openGroups, { heading: { kind: 'completed' }, entries: completedEntries }];
}

function filterMatches(entries: readonly EntryRow[], matchingIds: ReadonlySet<string>) {
  const isMatch = ({ id }: EntryRow) => matchingIds.has(id);
  return entries
    .filter(
      (entry, index) =>
        isMatch(entry) || (entry.descendantCount > 0 && getSubtree(entries, index).some(isMatch)),
    )
    .map((entry) => ({ ...entry, descendantCount: 0, isCollapsed: false }));
}

function getSubtree(entries: readonly EntryRow[], rootIndex: number): EntryRow[] {
  return entries.slice(rootIndex, rootIndex + 1 + (entries[rootIndex]?.descendantCount ?? 0));
}

function appendExpandedEntries(rows: Row[], entries: readonly EntryRow[]): void {
  for (let index = 0, entry = entries[0]; entry; entry = entries[index]) {
    rows.push(entry);
    index += entry.isCollapsed ? entry.descendantCount + 1 : 1;
  }
}
