import { writeArchive } from '@/lib/archive/writeArchive';
import { scaleProgress, type ReportProgress } from '@/lib/async/progress';
import { formatBackupName, type BackupKind } from '@/lib/backups/backupName';
import { encodeUtf8 } from '@/lib/files/bytes';
import { computeChecksum } from '@/lib/files/checksum';
import { APP_FILE_EXTENSION } from '@/lib/files/fileNames';
import type { FileAddress } from '@/services/fileStore/fileStore';

import type { FileExport } from '../actions/exportFile';
import type { AppStore } from '../appStore';
import { listBackups, openBackup } from './backupFiles';
import { withSnapshot, type MediaMode } from './snapshot';

const FINGERPRINT_LENGTH = 16;

/** The update time of a list stands for its items, so no item is read. */
export async function computeFingerprint(store: AppStore): Promise<string> {
  const { bundles, sections, settings, updatedAtByListId } = store.getState();
  const trashSummaries = await store.services.repository.loadTrashSummaries();
  const rows = [
    settings,
    ...bundles.values(),
    ...sections.values(),
    ...updatedAtByListId,
    ...trashSummaries.map(({ id }) => id),
  ];
  const bytes = encodeUtf8(
    rows
      .map((row) => JSON.stringify(row))
      .sort()
      .join(),
  );
  const checksum = await computeChecksum(bytes, store.services.cryptography);
  return checksum.slice(0, FINGERPRINT_LENGTH);
}

async function openNewestBackup(store: AppStore) {
  const backup = (await listBackups(store)).find(({ overview }) => overview);
  return backup && openBackup(store, { directory: 'backups', fileName: backup.fileName });
}

async function writeVerifiedBackup(
  store: AppStore,
  address: FileAddress,
  mediaMode: MediaMode,
  reportProgress: ReportProgress,
) {
  const { cryptography, fileStore, getNow } = store.services;
  const previousBackup = await openNewestBackup(store).catch(() => undefined);
  await withSnapshot(store, mediaMode, ({ source, backup }) =>
    fileStore.writeChunks(address.directory, address.fileName, (appendChunk) =>
      writeArchive(source, appendChunk, {
        cryptography,
        backup,
        findDeflatedItems: previousBackup?.findDeflatedItems,
        now: getNow(),
        reportProgress: scaleProgress(reportProgress, 0, 0.6),
      }),
    ),
  );
  const archive = await openBackup(store, address);
  await archive.verify(scaleProgress(reportProgress, 0.6, 1));
}

/** The file enters the backups directory only after it has been read back. */
export async function writeDeviceBackup(
  store: AppStore,
  kind: BackupKind,
  reportProgress: ReportProgress,
): Promise<void> {
  const { createId, fileStore, getNow } = store.services;
  const fingerprint = await computeFingerprint(store);
  const fileName = formatBackupName({ kind, fingerprint, createdAt: getNow().toISOString() });
  const unverifiedFile: FileAddress = { directory: 'temporary', fileName: createId() };
  try {
    await writeVerifiedBackup(store, unverifiedFile, 'linked', reportProgress);
    await fileStore.moveFile(unverifiedFile, { directory: 'backups', fileName });
  } catch (error) {
    await fileStore.deleteFile(unverifiedFile.directory, unverifiedFile.fileName);
    throw error;
  }
}

/** One archive with everything, the bytes of all attachments included. */
export function createFullBackupExport(store: AppStore): FileExport {
  return {
    extension: APP_FILE_EXTENSION,
    write: (address, reportProgress) =>
      writeVerifiedBackup(store, address, 'embedded', reportProgress),
  };
}
