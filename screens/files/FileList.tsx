import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { useAppStore } from '@/contexts/StoreContext';
import { useFileListing } from '@/hooks/useFileListing';
import { sizes, spacing } from '@/lib/design/metrics';
import type { FileInfo } from '@/services/fileStore/fileStore';
import { refreshFileListing, type ListedDirectoryName } from '@/stores/fileListings';

interface FileListProps {
  directory: ListedDirectoryName;
  errorTitle: string;
  emptyState: ReactElement;
  renderFile(file: FileInfo): ReactElement;
}

export function FileList({ directory, errorTitle, emptyState, renderFile }: FileListProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const files = useFileListing(directory);

  if (!files) return <LoadingState />;
  if (files === 'unreadable') {
    return (
      <EmptyState scene="error" title={errorTitle} message={t('files.unreadableMessage')}>
        <Button
          label={t('common.tryAgain')}
          onPress={() => void refreshFileListing(store, directory)}
        />
      </EmptyState>
    );
  }
  if (files.length === 0) return emptyState;

  // Cards hold their preview and key in state, so they must not be recycled as FlashList would.
  return (
    <FlatList
      data={files}
      keyExtractor={({ fileName, modifiedAt }) => `${fileName} ${modifiedAt}`}
      renderItem={({ item }) => renderFile(item)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.addButtonClearance,
  },
});
