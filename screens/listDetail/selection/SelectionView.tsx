import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useAppStore } from '@/contexts/StoreContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { sizes, spacing } from '@/lib/design/metrics';
import type { List } from '@/lib/model/list';
import { getDropTarget } from '@/lib/rows/dropTarget';
import type { Row } from '@/lib/rows/row';
import { moveItem } from '@/stores/actions/items';
import { updateListView } from '@/stores/actions/listView';

import { HeaderRowView } from '../HeaderRowView';
import { SelectableRow } from './SelectableRow';
import { SelectionBar } from './SelectionBar';
import { useRowPositions } from './useRowPositions';
import { useSelection } from './useSelection';

/** In screen heights. It keeps a long list under 100 mounted rows. */
const RENDER_WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 16;

interface SelectionViewProps {
  list: List;
  rows: Row[];
  query: string;
  initialRowIndex: number;
  onTopRowChange(rowIndex: number): void;
  onClose(): void;
}

/** The "Select and reorder" mode. */
export function SelectionView({
  list,
  rows: storedRows,
  query,
  initialRowIndex,
  onTopRowChange,
  onClose,
}: SelectionViewProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const selection = useSelection(storedRows);
  const { rowHeight, listProps } = useRowPositions(
    storedRows.length,
    initialRowIndex,
    onTopRowChange,
  );
  // Shown from a drop until it is stored, so that the row does not jump back in between.
  const [droppedRows, setDroppedRows] = useState<Row[]>();
  useHardwareBack(useIsFocused(), onClose);

  const rows = droppedRows ?? storedRows;
  const isManual = list.sortMode === 'manual';
  const completedIndex = rows.findLastIndex(
    (row) => row.kind === 'header' && row.heading.kind === 'completed',
  );
  const sortableRowCount = completedIndex < 0 ? rows.length : completedIndex;

  async function moveRow(fromIndex: number, toIndex: number) {
    const row = rows[fromIndex];
    if (!row || !rows[toIndex]) return;
    const reorderedRows = reorderItems(rows, fromIndex, toIndex);
    setDroppedRows(reorderedRows);
    await moveItem(store, { id: row.id, listId: list.id }, getDropTarget(reorderedRows, toIndex));
    setDroppedRows(undefined);
  }

  const renderRow = ({ item: row, index }: { item: Row; index: number }) => {
    if (row.kind === 'header') {
      return (
        <View style={[styles.header, { height: rowHeight }]}>
          <HeaderRowView list={list} row={row} showsCount isSearching={!!query} />
        </View>
      );
    }
    const shownDescendantCount = row.isCollapsed ? 0 : row.descendantCount;
    return (
      <SelectableRow
        list={list}
        entry={row}
        height={rowHeight}
        isSelected={selection.itemIds.has(row.id)}
        isInSelectedRow={selection.descendantIds.has(row.id)}
        canReorder={isManual && index < sortableRowCount}
        onToggle={() => selection.toggleItem(row.id)}
        onMoveUp={() => void moveRow(index, index - 1)}
        onMoveDown={() => void moveRow(index, index + shownDescendantCount + 1)}
      />
    );
  };

  const count = selection.itemIds.size;
  return (
    <Screen bottomBar={<SelectionBar list={list} itemIds={selection.itemIds} onDone={onClose} />}>
      <ScreenHeader
        title={t(count > 0 ? 'listDetail.selection.count' : 'listDetail.selection.title', {
          count,
        })}
        subtitle={list.name}
        onClose={onClose}
      >
        <Button
          variant="link"
          label={t(`listDetail.selection.${selection.isAllSelected ? 'deselectAll' : 'selectAll'}`)}
          onPress={selection.toggleAll}
        />
      </ScreenHeader>
      {!isManual && (
        <View style={styles.banner}>
          <Banner
            tint="teal"
            icon="swap-vertical"
            message={t('listDetail.selection.sortedHint')}
            action={{
              label: t('listDetail.selection.sortManually'),
              run: () => void updateListView(store, list.id, { sortMode: 'manual' }),
            }}
          />
        </View>
      )}
      <ReorderableList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        onReorder={({ from, to }) => void moveRow(from, to)}
        shouldUpdateActiveItem
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  header: { justifyContent: 'center' },
  content: { paddingBottom: sizes.addButtonClearance },
});
