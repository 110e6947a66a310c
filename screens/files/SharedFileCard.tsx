import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useFormatContext } from '@/contexts/FormatContext';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { spacing } from '@/lib/design/metrics';
import { useRestore } from '@/screens/backups/useRestore';
import type { FileInfo } from '@/services/fileStore/fileStore';
import { discardSharedFile } from '@/stores/actions/inbox';

import { describeFile } from './describeFile';
import { FileHeading } from './FileHeading';
import { FilePreviewBody } from './FilePreviewBody';
import { KeyEntryDialog } from './KeyEntryDialog';
import { useFileLoader } from './useFileLoader';
import { useFilePreview } from './useFilePreview';

export function SharedFileCard({ file }: { file: FileInfo }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const isLargeText = useIsLargeText();
  const { showOverlay } = useOverlays();
  const { preview, key, tryKey } = useFilePreview('inbox', file);
  const { load, review } = useFileLoader('inbox', file.fileName);
  const { previewBackup } = useRestore();
  const heading = describeFile(file, preview, useFormatContext());

  const actionsByKind = {
    appFile: { label: t('files.actions.load'), run: () => void load(heading.title, key) },
    text: { label: t('files.actions.review'), run: review },
    encrypted: {
      label: t('files.actions.enterKey'),
      run: () => showOverlay((close) => <KeyEntryDialog tryKey={tryKey} onClose={close} />),
    },
    refused: undefined,
  };
  const restoreAction = {
    label: t('backups.restore.action'),
    run: () => void previewBackup({ directory: 'inbox', fileName: file.fileName }),
  };
  const isBackup = preview?.kind === 'appFile' && preview.summary.isBackup;
  const mainAction = isBackup ? restoreAction : preview && actionsByKind[preview.kind];
  const buttonStyle = !isLargeText && styles.button;
  const nameAction = (action: string) =>
    t('files.actions.forFile', { action, name: heading.title });

  return (
    <Card style={styles.card}>
      <FileHeading {...heading} />
      {preview && <FilePreviewBody preview={preview} title={heading.title} />}
      <View style={isLargeText ? styles.stackedButtons : styles.buttons}>
        <Button
          label={t('files.actions.discard')}
          accessibilityLabel={nameAction(t('files.actions.discard'))}
          variant="secondary"
          onPress={() => void discardSharedFile(store, file.fileName, heading.title)}
          style={buttonStyle}
        />
        {mainAction && (
          <Button
            label={mainAction.label}
            accessibilityLabel={nameAction(mainAction.label)}
            onPress={mainAction.run}
            style={buttonStyle}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.md },
  stackedButtons: { flexDirection: 'column-reverse', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
