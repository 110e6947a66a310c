import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/screen/TabHeader';
import { SearchField } from '@/components/SearchField';
import { useOverlays } from '@/contexts/OverlayContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { spacing } from '@/lib/design/metrics';
import { buildListsTabRows } from '@/lib/lists/listsTabRows';
import { normalizeQuery } from '@/lib/search/normalizeSearchText';

import { CardList } from './CardList';
import { NoListsState } from './NoListsState';
import { ReorderList } from './ReorderList';
import { SearchResults } from './SearchResults';
import { useCreateActions } from './useCreateActions';
import { useListsTabData } from './useListsTabData';
import type { ReorderMode } from './useReorderMode';

const SEARCH_DEBOUNCE_MS = 150;

interface ListsPaneProps {
  /** The parent owns the mode, because its "+" would cover the drag handles. */
  reorderMode: ReorderMode;
  /** Marks the list that is open beside the pane. */
  selectedListId?: string;
  headerButton?: ReactNode;
}

/** The header, search and cards of the Lists tab. */
export function ListsPane({ reorderMode, selectedListId, headerButton }: ListsPaneProps) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const { newSectionAction } = useCreateActions();
  const { isReordering, reorderAction, stopReordering } = reorderMode;
  const data = useListsTabData();
  const rows = useMemo(() => buildListsTabRows(data), [data]);

  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const isSearching = searchText !== '' && normalizeQuery(query) !== '';
  useHardwareBack(useIsFocused() && isSearching, () => setSearchText(''));

  if (isReordering) {
    return (
      <>
        <TabHeader title={t('common.tabs.lists')} subtitle={t('lists.reorder.hint')}>
          <Button isRound label={t('common.done')} onPress={stopReordering} />
        </TabHeader>
        <ReorderList />
      </>
    );
  }

  const isEmpty = rows.length === 0;
  const counts = [
    t('common.listCount', { count: data.lists.size }),
    ...(data.bundles.size > 0 ? [t('lists.bundleCount', { count: data.bundles.size })] : []),
  ];
  const menuActions = [newSectionAction, ...(isEmpty ? [] : [reorderAction])];

  return (
    <>
      <TabHeader title={t('common.tabs.lists')} subtitle={isEmpty ? undefined : counts.join(' · ')}>
        {headerButton}
        <IconButton
          isRaised
          icon="dots-horizontal"
          label={t('common.moreActions')}
          onPress={() => showActionSheet(t('common.tabs.lists'), menuActions)}
        />
      </TabHeader>
      {isEmpty ? (
        <NoListsState />
      ) : (
        <>
          <View style={styles.search}>
            <SearchField
              label={t('lists.search.label')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          {isSearching ? (
            <SearchResults query={query} />
          ) : (
            <CardList rows={rows} selectedListId={selectedListId} />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
