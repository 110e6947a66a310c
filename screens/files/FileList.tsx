import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { useAppStore } from '@/contexts/StoreContext';
import { useFileListing } from '@/hooks/useFileListing';
import { spacing } from '@/lib/design/metrics';
import type { FileInfo } from '@/services/fileStore/fileStore';
import { refreshFileListing, type ListedDirectoryName } from '@/stores/fileListings';

interface FileListProps {
  directory: ListedDirectoryName;
  /** Scrolls with the files. It follows the error state, so that "Try again" stays in view. */
  header?: ReactElement;
  errorTitle: string;
  emptyState: ReactElement;
  renderFile(file: FileInfo): ReactElement;
}

export function FileList({ directory, header, errorTitle, emptyState, renderFile }: FileListProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const files = useFileListing(directory);

  if (!files) return <LoadingState />;
  const isUnreadable = files === 'unreadable';
  const errorState = (
    <EmptyState scene="error" title={errorTitle} message={t('files.unreadableMessage')}>
      <Button
        label={t('common.tryAgain')}
        onPress={() => void refreshFileListing(store, directory)}
      />
    </EmptyState>
  );

  // Cards hold their preview and key in state, so they must not be recycled as FlashList would.
  return (
    <FlatList
      data={isUnreadable ? [] : files}
      keyExtractor={({ fileName, modifiedAt }) => `${fileName} ${modifiedAt}`}
      renderItem={({ item }) => <View style={styles.card}>{renderFile(item)}</View>}
      ListHeaderComponent={isUnreadable ? null : header}
      ListFooterComponent={isUnreadable ? header : null}
      ListEmptyComponent={isUnreadable ? errorState : emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm },
  card: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
