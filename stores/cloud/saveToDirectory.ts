import type { ReportProgress } from '@/lib/async/progress';
import { createTimestampedName } from '@/lib/backups/timestampedName';
import { findPendingLists, type SavedCopy } from '@/lib/cloud/cloudRecord';
import { sanitizeBaseName } from '@/lib/files/fileNames';
import { t } from '@/locales/i18n';

import { createAppFileExport } from '../actions/exportFile';
import { showError } from '../actions/notices';
import type { AppStore } from '../appStore';
import { getCloudStore, loadCloudRecord, updateCloudRecord } from './cloudStore';

/** Resolves to false on failure or Cancel. Every list is pending for a new directory. */
export async function chooseDriveDirectory(store: AppStore): Promise<boolean> {
  const cloudStore = getCloudStore(store);
  try {
    const directory = await store.services.drive.pickDirectory();
    if (!directory) return false;
    await cloudStore.enqueue(() =>
      updateCloudRecord(store, (record) =>
        record.directory?.uri === directory.uri ? {} : { directory, copiesByListId: {} },
      ),
    );
    cloudStore.setState({ activity: 'idle' });
    return true;
  } catch (error) {
    showError(store, t('cloud.chooseFailed'), error);
    return false;
  }
}

/** Writes each pending list to the remembered directory, if there is one. It never rejects. */
export function saveToDirectory(store: AppStore, reportProgress: ReportProgress): Promise<void> {
  const cloudStore = getCloudStore(store);
  return cloudStore.enqueue(async () => {
    const hadFailed = cloudStore.getState().activity === 'failed';
    try {
      await savePendingLists(store, reportProgress);
      cloudStore.setState({ activity: 'idle' });
    } catch (error) {
      if (!hadFailed) showError(store, t('cloud.failedNotice'), error);
      cloudStore.setState({ activity: 'failed' });
    }
  });
}

async function savePendingLists(store: AppStore, reportProgress: ReportProgress) {
  const { drive, network } = store.services;
  const record = await loadCloudRecord(store);
  if (!drive.canRememberDirectory || !record.directory) return;

  for (const { id } of findPendingLists(store.getState(), record)) {
    if (!store.getState().settings.cloudSave || !network.isOnline()) return;
    getCloudStore(store).setState({ activity: 'saving' });
    await saveList(store, id, record.directory.uri, reportProgress);
  }
}

async function saveList(
  store: AppStore,
  listId: string,
  directoryUri: string,
  reportProgress: ReportProgress,
) {
  const { drive, fileStore, getNow } = store.services;
  const getUpdateTime = () => store.getState().updatedAtByListId.get(listId);
  const list = store.getState().lists.get(listId);
  if (!list) return;

  const updatedAt = getUpdateTime();
  const fileExport = createAppFileExport(store, { bundles: [], lists: [list] });
  const baseName = sanitizeBaseName(createTimestampedName(list.name, getNow()));
  const fileName = `${baseName} ${listId.slice(-4)}${fileExport.extension}`;
  try {
    await fileExport.write({ directory: 'temporary', fileName }, reportProgress);
    // An export that overlaps a commit may hold half of it. The list stays pending instead.
    if ((await store.enqueue(async () => getUpdateTime())) !== updatedAt) return;
    const fileUri = await drive.addFile(directoryUri, fileStore.getUri('temporary', fileName));
    await recordCopy(store, listId, { updatedAt, fileUri });
  } finally {
    await fileStore.deleteFile('temporary', fileName);
  }
}

/** The previous copy is deleted only once the new one is in the directory and on record. */
async function recordCopy(store: AppStore, listId: string, copy: SavedCopy) {
  const { drive, getNow } = store.services;
  const previousUri = (await loadCloudRecord(store)).copiesByListId[listId]?.fileUri;
  await updateCloudRecord(store, ({ copiesByListId }) => ({
    copiesByListId: { ...copiesByListId, [listId]: copy },
    listsSavedAt: getNow().toISOString(),
  }));
  if (!previousUri || previousUri === copy.fileUri) return;
  await drive.deleteFile(previousUri).catch((error: unknown) => {
    console.warn(`Deleting the previous copy ${previousUri} failed`, error);
  });
}
