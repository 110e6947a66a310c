import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { VirtualList } from '@/components/VirtualList';
import { sizes, spacing } from '@/lib/design/metrics';

import { MediaRow } from './MediaRow';
import { StorageSummary } from './StorageSummary';
import { useMediaInventory } from './useMediaInventory';

export function MediaArea() {
  const { t } = useTranslation();
  const { inventory, reload } = useMediaInventory();

  if (!inventory) return <LoadingState />;
  if (inventory === 'unreadable') {
    return (
      <EmptyState
        scene="error"
        title={t('media.unreadable')}
        message={t('files.unreadableMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={reload} />
      </EmptyState>
    );
  }
  if (inventory.usages.length + inventory.unusedFiles.length === 0) {
    return (
      <EmptyState scene="media" title={t('media.emptyTitle')} message={t('media.emptyMessage')}>
        <HelpLink topicId="attachments" />
      </EmptyState>
    );
  }
  return (
    <VirtualList
      data={inventory.usages}
      keyExtractor={({ media }) => media.id}
      renderItem={({ item }) => <MediaRow usage={item} />}
      ListHeaderComponent={<StorageSummary inventory={inventory} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.addButtonClearance },
});
