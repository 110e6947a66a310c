import { openArchive } from '@/lib/archive/openArchive';
import { parseBackupName } from '@/lib/backups/backupName';
import type { OpenedBackup } from '@/lib/backups/backupRows';
import type { BackupOverview, DeviceBackup } from '@/lib/backups/deviceBackup';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import { t } from '@/locales/i18n';
import type { FileAddress } from '@/services/fileStore/fileStore';

import { showFileError } from '../actions/fileErrors';
import type { AppStore } from '../appStore';
import { openByteSource } from '../fileAccess';
import { getBackupStore } from './backupStore';

/** Reads the manifest only. Rejects with `FileRefusedError` for any file but a backup. */
export async function openBackup(store: AppStore, address: FileAddress): Promise<OpenedBackup> {
  const source = await openByteSource(store, address);
  const { backup, ...archive } = await openArchive(source, store.services.cryptography);
  if (!backup) throw new FileRefusedError('notAppFile', `${address.fileName} is not a backup`);
  return { ...archive, backup };
}

export function getBackupOverview({ summary, backup }: OpenedBackup): BackupOverview {
  return {
    listCount: summary.lists.length,
    itemCount: summary.lists.reduce((sum, { itemCount }) => sum + itemCount, 0),
    mediaIds: [...summary.media, ...backup.linkedMedia].map(({ id }) => id),
  };
}

/** Newest first. It does not use the database, so it also serves the recovery screen. */
export async function listBackups(store: AppStore): Promise<DeviceBackup[]> {
  const backups: DeviceBackup[] = [];
  for (const { fileName, byteCount } of await store.services.fileStore.listFiles('backups')) {
    const name = parseBackupName(fileName);
    if (!name) continue;
    const overview =
      findKnownOverview(store, fileName, byteCount) ?? (await readOverview(store, fileName));
    backups.push({ ...name, fileName, byteCount, overview });
  }
  return backups.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

/** A backup is never rewritten, so its manifest is parsed once per launch. */
function findKnownOverview(store: AppStore, fileName: string, byteCount: number) {
  const { backups } = getBackupStore(store).getState();
  if (backups === 'unreadable') return undefined;
  return backups?.find((backup) => backup.fileName === fileName && backup.byteCount === byteCount)
    ?.overview;
}

async function readOverview(store: AppStore, fileName: string) {
  try {
    return getBackupOverview(await openBackup(store, { directory: 'backups', fileName }));
  } catch (error) {
    if (error instanceof FileRefusedError) return undefined;
    throw error;
  }
}

export async function refreshBackups(store: AppStore): Promise<void> {
  try {
    getBackupStore(store).setState({ backups: await listBackups(store) });
  } catch (error) {
    console.warn('Listing the backups failed', error);
    getBackupStore(store).setState({ backups: 'unreadable' });
  }
}

export function deleteBackup(store: AppStore, fileName: string): Promise<void> {
  return getBackupStore(store).enqueue(async () => {
    try {
      await store.services.fileStore.deleteFile('backups', fileName);
    } catch (error) {
      showFileError(store, t('files.errors.deleteFailed'), error);
    }
    await refreshBackups(store);
  });
}

/** Copies a picked file to the temporary directory. Resolves to undefined on failure or Cancel. */
export async function pickBackupFile(store: AppStore): Promise<FileAddress | undefined> {
  const { createId, documentPicker, fileStore } = store.services;
  try {
    const [file] = await documentPicker.pickFiles();
    if (!file) return undefined;
    const fileName = createId();
    await fileStore.importFile('temporary', fileName, file.uri);
    return { directory: 'temporary', fileName };
  } catch (error) {
    showFileError(store, t('files.errors.readFailed'), error);
    return undefined;
  }
}
