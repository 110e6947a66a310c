import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

import { SlidingList } from '@/components/SlidingList';
import { ListSummaryCard } from '@/components/summary/ListSummaryCard';
import { useDerivedValues } from '@/hooks/useDerivedValues';
import { sizes } from '@/lib/design/metrics';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';
import type { Row } from '@/lib/rows/row';

import { EntryRowView } from './EntryRowView';
import { HeaderRowView } from './HeaderRowView';
import { RowHighlight } from './RowHighlight';

/** With this on, ticking the first visible row would scroll along with it to Completed. */
const CONTENT_POSITION_OPTIONS = { disabled: true };
/** By default the first screen fills two rows at a time, with a layout pass after each batch. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

interface RowListProps {
  list: List;
  rows: readonly Row[];
  query: string;
  /** False while only the opening items are loaded. */
  isComplete: boolean;
  listRef: RefObject<FlashListRef<Row> | null>;
  onLoad(): void;
  onAddBelow?(itemId: string): void;
}

export const RowList = memo(function RowList({
  list,
  rows,
  query,
  isComplete,
  listRef,
  onLoad,
  onAddBelow,
}: RowListProps) {
  const derived = useDerivedValues(list);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [listRef, query, list.sortMode]);

  // FlashList renders every cell again when this function changes.
  const renderRow = useCallback(
    ({ item: row }: { item: Row }) => {
      if (row.kind === 'header') {
        return (
          <HeaderRowView list={list} row={row} showsCount={isComplete} isSearching={!!query} />
        );
      }
      const { ordinal, ...entry } = row;
      const showsOrdinal = list.marker === 'number' || listTypes[list.type].hasMap;
      return (
        <>
          <EntryRowView
            list={list}
            entry={entry}
            number={showsOrdinal ? ordinal : undefined}
            derived={derived?.rowValuesByItemId.get(row.id)}
            query={query}
            onAddBelow={onAddBelow}
          />
          <RowHighlight itemId={row.id} />
        </>
      );
    },
    [list, query, isComplete, derived, onAddBelow],
  );

  return (
    <SlidingList
      ref={listRef}
      aria-busy={!isComplete}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <ListSummaryCard hidesChart={query !== ''} list={list} derived={derived} />
      }
      getItemType={getRowKind}
      overrideProps={FIRST_RENDER_OPTIONS}
      onLoad={onLoad}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

function getRowKind({ kind }: Row): string {
  return kind;
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.addButtonClearance },
});
