import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { VirtualList } from '@/components/VirtualList';
import { spacing } from '@/lib/design/metrics';
import { buildSearchRows, type SearchRow } from '@/lib/lists/searchResults';

import { BundleCard } from './BundleCard';
import { cardListProps } from './cardListProps';
import { ListCard } from './ListCard';
import { SearchGroupHeader, SearchItemRow } from './SearchRows';
import { MAX_RESULT_COUNT, useItemSearch } from './useItemSearch';
import { useListsTabData } from './useListsTabData';

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const data = useListsTabData();
  const { result, retry } = useItemSearch(query);
  const rows = useMemo(
    () => (result ? buildSearchRows(data, result.items, result.query) : []),
    [data, result],
  );

  if (!result) return <LoadingState />;
  if (result.status === 'failed') {
    return (
      <EmptyState
        isAboveAddButton
        scene="error"
        title={t('lists.search.failedTitle')}
        message={t('lists.search.failedMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        isAboveAddButton
        scene="noResults"
        title={t('lists.search.emptyTitle')}
        message={t('lists.search.emptyMessage', { query: result.query })}
      />
    );
  }

  const renderRow = ({ item: row }: { item: SearchRow }) => {
    switch (row.kind) {
      case 'bundle':
        return <BundleCard bundle={row.bundle} listCount={row.listCount} query={result.query} />;
      case 'list':
        return <ListCard list={row.list} query={result.query} />;
      case 'itemGroup':
        return <SearchGroupHeader list={row.list} itemCount={row.itemCount} />;
      case 'item':
        return <SearchItemRow row={row} query={result.query} />;
    }
  };

  return (
    <>
      {result.status === 'truncated' && (
        <View style={styles.note}>
          <Banner
            icon="information-outline"
            message={t('lists.search.truncated', { maxCount: MAX_RESULT_COUNT })}
          />
        </View>
      )}
      <VirtualList
        {...cardListProps}
        key={result.query}
        data={rows}
        getItemType={({ kind }) => kind}
        renderItem={renderRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
