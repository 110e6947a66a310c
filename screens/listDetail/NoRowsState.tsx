import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { useAppStore } from '@/contexts/StoreContext';
import type { ItemLoading } from '@/hooks/useListData';
import type { List } from '@/lib/model/list';
import { updateListView } from '@/stores/actions/listView';

interface NoRowsStateProps {
  list: List;
  loading: ItemLoading;
  query: string;
  itemCount: number;
}

/** Says why the list shows no rows. */
export function NoRowsState({ list, loading, query, itemCount }: NoRowsStateProps) {
  const { t } = useTranslation();
  const store = useAppStore();

  if (loading.status === 'failed') {
    return (
      <EmptyState
        scene="error"
        title={t('listDetail.loadFailedTitle')}
        message={t('listDetail.loadFailedMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={loading.retry} />
      </EmptyState>
    );
  }
  if (loading.status !== 'complete') return <LoadingState />;
  if (query) {
    return (
      <EmptyState
        scene="noResults"
        title={t('listDetail.search.noResultsTitle')}
        message={t('listDetail.search.noResultsMessage', { query })}
      />
    );
  }
  if (itemCount === 0) {
    return (
      <EmptyState isAboveAddButton scene="noItems" title={t('listDetail.empty')}>
        <HelpLink topicId={list.type} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isAboveAddButton
      scene="threeStates"
      title={t('listDetail.allHiddenTitle')}
      message={t('listDetail.allHiddenMessage')}
    >
      <Button
        label={t('listDetail.showInactive')}
        onPress={() => void updateListView(store, list.id, { hideInactive: false })}
      />
      <HelpLink topicId="threeStates" />
    </EmptyState>
  );
}
