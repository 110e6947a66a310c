import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { VirtualList } from '@/components/VirtualList';
import { useAppStore } from '@/contexts/StoreContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { sizes, spacing } from '@/lib/design/metrics';
import type { TrashSummary } from '@/lib/model/trashEntry';
import { TRASH_RETENTION_DAYS } from '@/lib/trash/retention';
import { eraseTrashEntries } from '@/stores/actions/trash';

import { TrashCard } from './TrashCard';
import { useTrashSummaries } from './useTrashSummaries';

export function TrashScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { summaries, hasFailed, reload } = useTrashSummaries();

  async function confirmErasure(title: string, erasedSummaries: readonly TrashSummary[]) {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('trash.eraseWarning'),
      confirmLabel: t('trash.erase'),
    });
    if (isConfirmed) await eraseTrashEntries(store, erasedSummaries);
  }

  function renderContent() {
    if (hasFailed) {
      return (
        <EmptyState scene="error" title={t('trash.failed')} message={t('trash.failedMessage')}>
          <Button label={t('common.tryAgain')} onPress={reload} />
        </EmptyState>
      );
    }
    if (!summaries) return <LoadingState />;
    if (summaries.length === 0) {
      const message = t('trash.emptyMessage', { dayCount: TRASH_RETENTION_DAYS });
      return <EmptyState scene="trash" title={t('trash.emptyTitle')} message={message} />;
    }
    return (
      <VirtualList
        data={summaries}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        renderItem={({ item: summary }) => (
          <TrashCard
            summary={summary}
            onErase={(name) => void confirmErasure(t('trash.eraseTitle', { name }), [summary])}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('trash.title')}
        subtitle={t('trash.subtitle', { dayCount: TRASH_RETENTION_DAYS })}
      >
        {summaries && summaries.length > 0 && (
          <IconButton
            isRaised
            icon="delete-sweep-outline"
            label={t('trash.eraseAll')}
            onPress={() => void confirmErasure(t('trash.eraseAllTitle'), summaries)}
          />
        )}
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: sizes.addButtonClearance },
});
