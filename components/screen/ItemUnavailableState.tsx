import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { ItemLoading } from '@/hooks/useListData';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface ItemUnavailableStateProps {
  isListMissing: boolean;
  /** With the status `complete`, the item does not exist. */
  loading: ItemLoading;
  onLeave(): void;
}

/** What an item's screen shows in place of the item: loading, a failed load, or not found. */
export function ItemUnavailableState({
  isListMissing,
  loading,
  onLeave,
}: ItemUnavailableStateProps) {
  const { t } = useTranslation();
  if (isListMissing || loading.status === 'complete') {
    return (
      <EmptyState
        scene="notFound"
        title={t(isListMissing ? 'common.notFound.list' : 'common.notFound.item')}
        message={t('common.notFound.deletedMessage')}
      >
        <Button label={t('quickLook.goBack')} onPress={onLeave} />
      </EmptyState>
    );
  }
  if (loading.status !== 'failed') return <LoadingState />;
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
