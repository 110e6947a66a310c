import { useMemo, useState } from 'react';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { useAppStore } from '@/contexts/StoreContext';
import { buildListsTabRows, getDropTarget, type ListsTabRow } from '@/lib/lists/listsTabRows';
import { moveEntries } from '@/stores/actions/lists';

import { cardListProps } from './cardListProps';
import { ReorderEntryRow, ReorderSectionRow } from './ReorderRows';
import { useListsTabData } from './useListsTabData';

/** Drags the lists of a bundle, or the entries of the Lists tab within and across sections. */
export function ReorderList({ bundleId }: { bundleId?: string }) {
  const store = useAppStore();
  const data = useListsTabData();
  const storedRows = useMemo(
    () => buildListsTabRows(data, { bundleId, includesCollapsed: true }),
    [data, bundleId],
  );
  // A dropped row keeps its new position while the move is being stored.
  const [pendingRows, setPendingRows] = useState<ListsTabRow[]>();
  const rows = pendingRows ?? storedRows;

  async function moveRow(fromIndex: number, toIndex: number) {
    const row = rows[fromIndex];
    if (!row || !rows[toIndex] || fromIndex === toIndex) return;
    const movedRows = reorderItems(rows, fromIndex, toIndex);
    const { sectionId, index } = getDropTarget(movedRows, toIndex);
    setPendingRows(movedRows);
    await moveEntries(store, [row.id], { bundleId, sectionId }, index);
    setPendingRows((currentRows) => (currentRows === movedRows ? undefined : currentRows));
  }

  return (
    <ReorderableList
      data={rows}
      keyExtractor={cardListProps.keyExtractor}
      contentContainerStyle={cardListProps.contentContainerStyle}
      onReorder={({ from, to }) => void moveRow(from, to)}
      renderItem={({ item: row, index }) =>
        row.kind === 'section' ? (
          <ReorderSectionRow
            section={row.section}
            isFirst={rows.findIndex(({ kind }) => kind === 'section') === index}
            isLast={rows.findLastIndex(({ kind }) => kind === 'section') === index}
          />
        ) : (
          <ReorderEntryRow row={row} onShift={(offset) => void moveRow(index, index + offset)} />
        )
      }
    />
  );
}
