import { getOwnedSections } from '@/lib/changes/operationContext';
import type { Bundle } from '@/lib/model/bundle';
import type { List } from '@/lib/model/list';
import { LISTS_TAB_OWNER_ID, type Section } from '@/lib/model/section';

import { groupEntries, isList, type ListsTabData, type Placement } from './placement';

export type EntryRow =
  | { kind: 'list'; id: string; list: List }
  | { kind: 'bundle'; id: string; bundle: Bundle; listCount: number };

export type ListsTabRow =
  EntryRow | { kind: 'section'; id: string; section: Section; entryCount: number };

interface RowOptions {
  /** Gives the lists of this bundle instead of the Lists tab. */
  bundleId?: string;
  includesCollapsed?: boolean;
}

/** The entries without a section come first, then each section with its entries. */
export function buildListsTabRows(
  data: ListsTabData,
  { bundleId, includesCollapsed }: RowOptions = {},
): ListsTabRow[] {
  const entriesByContainerId = groupEntries(data);
  const getEntryRows = (containerId?: string) =>
    (entriesByContainerId.get(containerId) ?? []).map((entry): EntryRow => {
      const { id } = entry;
      if (isList(entry)) return { kind: 'list', id, list: entry };
      const listCount = entriesByContainerId.get(id)?.length ?? 0;
      return { kind: 'bundle', id, bundle: entry, listCount };
    });
  if (bundleId) return getEntryRows(bundleId);

  const sectionRows = getOwnedSections(data.sections, LISTS_TAB_OWNER_ID).flatMap(
    (section): ListsTabRow[] => {
      const entryRows = getEntryRows(section.id);
      return [
        { kind: 'section', id: section.id, section, entryCount: entryRows.length },
        ...(section.collapsed && !includesCollapsed ? [] : entryRows),
      ];
    },
  );
  return [...getEntryRows(), ...sectionRows];
}

/** The section and the index in it of the entry at `rowIndex`, once `rows` are rearranged. */
export function getDropTarget(
  rows: readonly ListsTabRow[],
  rowIndex: number,
): Pick<Placement, 'sectionId'> & { index: number } {
  const headerIndex = rows.slice(0, rowIndex).findLastIndex(({ kind }) => kind === 'section');
  return { sectionId: rows[headerIndex]?.id, index: rowIndex - headerIndex - 1 };
}
