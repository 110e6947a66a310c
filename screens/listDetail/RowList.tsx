import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlidingList } from '@/components/SlidingList';
import { ListSummaryCard } from '@/components/summary/ListSummaryCard';
import { useDerivedValues } from '@/hooks/useDerivedValues';
import { sizes } from '@/lib/design/metrics';
import type { List } from '@/lib/model/list';
import type { Row } from '@/lib/rows/row';

import { EntryRowView } from './EntryRowView';
import { HeaderRowView } from './HeaderRowView';
import { RowHighlight } from './RowHighlight';
import type { ItemReveal } from './useItemReveal';

/** With this on, ticking the first visible row would scroll along with it to Completed. */
const CONTENT_POSITION_OPTIONS = { disabled: true };
/** By default the first screen fills two rows at a time, with a layout pass after each batch. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

interface RowListProps {
  list: List;
  rows: readonly Row[];
  query: string;
  showsCounts: boolean;
  reveal: ItemReveal;
  onAddBelow?(itemId: string): void;
}

export function RowList({ list, rows, query, showsCounts, reveal, onAddBelow }: RowListProps) {
  const { listRef, highlightedItemId, onListLoad } = reveal;
  const derived = useDerivedValues(list);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [listRef, query, list.sortMode]);

  const renderRow = ({ item: row }: { item: Row }) => {
    if (row.kind === 'header') {
      return <HeaderRowView list={list} row={row} showsCount={showsCounts} isSearching={!!query} />;
    }
    return (
      <View>
        <EntryRowView
          {...row}
          derived={derived?.rowValuesByItemId.get(row.id)}
          list={list}
          query={query}
          onAddBelow={onAddBelow}
        />
        {row.id === highlightedItemId && <RowHighlight />}
      </View>
    );
  };

  return (
    <SlidingList
      ref={listRef}
      aria-busy={!showsCounts}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <ListSummaryCard hidesChart={query !== ''} list={list} derived={derived} />
      }
      getItemType={getRowKind}
      overrideProps={FIRST_RENDER_OPTIONS}
      onLoad={onListLoad}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function getRowKind({ kind }: Row): string {
  return kind;
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.addButtonClearance },
});
