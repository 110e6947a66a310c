import type { ReportProgress } from '@/lib/async/progress';
import { findExpiredBackups, isDailyBackupDue } from '@/lib/backups/retention';
import { t } from '@/locales/i18n';
import { DiskFullError } from '@/services/fileStore/fileStore';

import { showError } from '../actions/notices';
import type { AppStore } from '../appStore';
import { listBackups, refreshBackups } from './backupFiles';
import { getBackupStore } from './backupStore';
import { computeFingerprint, writeDeviceBackup } from './writeBackup';

/** Makes today's backup if it is due. It never rejects: a failure sets `failureMessage`. */
export function runDailyBackup(store: AppStore, reportProgress: ReportProgress): Promise<void> {
  const backupStore = getBackupStore(store);
  return backupStore.enqueue(async () => {
    try {
      await backUpAndPrune(store, reportProgress);
      backupStore.setState({ failureMessage: undefined });
    } catch (error) {
      // The snackbar appears once, so that each retry does not interrupt the user again.
      if (!backupStore.getState().failureMessage) showError(store, t('backups.failed'), error);
      const isDiskFull = error instanceof DiskFullError;
      backupStore.setState({
        failureMessage: isDiskFull ? t('files.errors.diskFull') : t('backups.failedDetail'),
      });
    }
    await refreshBackups(store);
  });
}

async function backUpAndPrune(store: AppStore, reportProgress: ReportProgress) {
  const { fileStore, getNow } = store.services;
  const { settings, totalsByListId } = store.getState();
  const hasItems = [...totalsByListId.values()].some(({ itemCount }) => itemCount);
  if (!settings.dailyBackups || !hasItems) return;

  const olderBackups = await listBackups(store);
  if (!isDailyBackupDue(olderBackups, await computeFingerprint(store), getNow())) return;

  await writeDeviceBackup(store, 'daily', reportProgress);
  // A file that cannot be deleted is tried again after the next backup.
  await Promise.allSettled(
    findExpiredBackups(olderBackups, getNow()).map(({ fileName }) =>
      fileStore.deleteFile('backups', fileName),
    ),
  );
}
