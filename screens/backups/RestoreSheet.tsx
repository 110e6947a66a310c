import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAppState } from '@/contexts/StoreContext';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { OpenedBackup } from '@/lib/backups/backupRows';
import { BEFORE_RESTORE_DAY_COUNT } from '@/lib/backups/retention';
import { spacing } from '@/lib/design/metrics';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { FileLists } from '@/screens/files/FilePreviewBody';
import { getBackupOverview } from '@/stores/backups/backupFiles';

import { describeOverview } from './describeOverview';

/** With more lists, the buttons are below the bottom edge of a short window. */
const SHORT_WINDOW_LIST_COUNT = 3;

interface RestoreSheetProps {
  archive: OpenedBackup;
  onRestore(): void;
  onDelete?(): void;
  onClose(): void;
}

export function RestoreSheet({ archive, onRestore, onDelete, onClose }: RestoreSheetProps) {
  const { t } = useTranslation();
  const isRecovery = useAppState((state) => state.status !== 'ready');
  const isShortWindow = useIsShortWindow();
  const overview = getBackupOverview(archive);
  const count = overview.mediaIds.length;
  const details = [
    describeOverview(overview, t),
    count > 0 && t('files.attachmentCount', { count }),
  ];
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <View style={styles.content}>
      <AppText variant="secondary" color="secondaryText">
        {joinTexts(...details)}
      </AppText>
      <FileLists
        lists={archive.summary.lists}
        initialCount={isShortWindow ? SHORT_WINDOW_LIST_COUNT : undefined}
      />
      <Banner
        icon="information-outline"
        message={
          isRecovery
            ? t('backups.restore.recoveryWarning')
            : t('backups.restore.warning', { dayCount: BEFORE_RESTORE_DAY_COUNT })
        }
      />
      <Button label={t('backups.restore.confirm')} onPress={closeAndRun(onRestore)} />
      {onDelete && (
        <Button
          label={t('backups.deleteAction')}
          variant="destructive"
          onPress={closeAndRun(onDelete)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginTop: -spacing.xs, paddingHorizontal: spacing.gutter },
});
