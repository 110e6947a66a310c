import { createProgressCounter, scaleProgress, type ReportProgress } from '@/lib/async/progress';
import { readBackupRows, type BackupRows, type OpenedBackup } from '@/lib/backups/backupRows';
import { DRAFT_KEY_PREFIX } from '@/lib/drafts/draftKey';
import { sumByteCounts } from '@/lib/files/bytes';
import { FileRefusedError, type RefusalReason } from '@/lib/files/fileRefusal';
import { t } from '@/locales/i18n';
import { isDatabaseCorruptError } from '@/services/database/listRepository';

import { showFileError } from '../actions/fileErrors';
import { showError } from '../actions/notices';
import type { AppStore } from '../appStore';
import { unloadHiddenLists } from '../itemLoading';
import { refreshBackups } from './backupFiles';
import { getBackupStore } from './backupStore';
import { replaceAllData } from './replaceAllData';
import { markDatabaseUnreadable, replaceUnreadableDatabase } from './replaceDatabase';
import { writeDeviceBackup } from './writeBackup';

/** The general messages for these reasons speak of a file that someone sent. */
const BACKUP_REFUSALS: Partial<Record<RefusalReason, 'notBackup' | 'damaged'>> = {
  notAppFile: 'notBackup',
  keyRequired: 'notBackup',
  damaged: 'damaged',
  truncated: 'damaged',
};

export function showRestoreError(store: AppStore, error: unknown): void {
  const refusal = error instanceof FileRefusedError && BACKUP_REFUSALS[error.reason];
  if (refusal) showError(store, t(`backups.restore.${refusal}`));
  else showFileError(store, t('backups.restore.failed'), error);
}

/**
 * Replaces all data, or an unreadable database, with `archive`. Nothing changes before all of it
 * has been read and checked. On failure or Cancel it resolves to false and the data is as it was.
 */
export function restoreBackup(
  store: AppStore,
  archive: OpenedBackup,
  reportProgress: ReportProgress,
): Promise<boolean> {
  const { fileStore } = store.services;
  return getBackupStore(store).enqueue(async () => {
    const addedFileNames: string[] = [];
    try {
      await unloadHiddenLists(store);
      const rows = await readBackupRows(archive, scaleProgress(reportProgress, 0, 0.3));
      await addMediaFiles(store, archive, addedFileNames, scaleProgress(reportProgress, 0.3, 0.5));
      await storeRows(store, rows, scaleProgress(reportProgress, 0.5, 1));
      await deleteDrafts(store);
      return true;
    } catch (error) {
      await Promise.allSettled(addedFileNames.map((name) => fileStore.deleteFile('media', name)));
      // Corrupt data cannot be backed up first, so the user must agree to set it aside.
      if (isDatabaseCorruptError(error)) await markDatabaseUnreadable(store);
      else showRestoreError(store, error);
      return false;
    } finally {
      await refreshBackups(store);
    }
  });
}

/** A media file never changes, so an existing one is kept. Each new name joins `addedFileNames`. */
async function addMediaFiles(
  { services: { fileStore } }: AppStore,
  archive: OpenedBackup,
  addedFileNames: string[],
  reportProgress: ReportProgress,
) {
  const { media } = archive.summary;
  const countBytes = createProgressCounter(reportProgress, sumByteCounts(media));
  for (const { id, fileName } of media) {
    if (await fileStore.getFileInfo('media', fileName)) continue;
    await fileStore.writeChunks('media', fileName, (appendChunk) =>
      archive.readAttachment(id, (chunk) =>
        appendChunk(chunk).then(() => countBytes(chunk.length)),
      ),
    );
    addedFileNames.push(fileName);
  }
}

async function storeRows(store: AppStore, rows: BackupRows, reportProgress: ReportProgress) {
  if (store.getState().status !== 'ready') {
    await replaceUnreadableDatabase(store, () => replaceAllData(store, rows, reportProgress));
    return;
  }
  await backUpCurrentData(store, scaleProgress(reportProgress, 0, 0.6));
  await replaceAllData(store, rows, scaleProgress(reportProgress, 0.6, 1));
}

async function backUpCurrentData(store: AppStore, reportProgress: ReportProgress) {
  const { bundles, lists } = store.getState();
  const trashSummaries = await store.services.repository.loadTrashSummaries();
  if (bundles.size + lists.size + trashSummaries.length === 0) return;
  try {
    await writeDeviceBackup(store, 'beforeRestore', reportProgress);
  } catch (error) {
    // This refusal is of the new backup, and must not be reported as one of the chosen backup.
    if (!(error instanceof FileRefusedError)) throw error;
    throw new Error('The backup of the current data failed verification', { cause: error });
  }
}

/** A draft of replaced data would overwrite what was restored. */
async function deleteDrafts({ services: { repository } }: AppStore) {
  try {
    const drafts = await repository.readValues(DRAFT_KEY_PREFIX);
    for (const key of drafts.keys()) await repository.writeValue(key, undefined);
  } catch (error) {
    console.warn('Deleting the drafts failed', error);
  }
}
