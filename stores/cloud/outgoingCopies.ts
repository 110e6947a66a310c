import { createTimestampedName } from '@/lib/backups/timestampedName';
import { findPendingLists, type CloudRecord } from '@/lib/cloud/cloudRecord';
import { t } from '@/locales/i18n';

import { createAppFileExport, type FileExport } from '../actions/exportFile';
import { showError } from '../actions/notices';
import type { AppStore } from '../appStore';
import { createFullBackupExport } from '../backups/writeBackup';
import { getCloudStore, updateCloudRecord } from './cloudStore';

/** A file for the share sheet, which does not report whether the file was saved. */
export interface OutgoingCopy {
  name: string;
  fileExport: FileExport;
  /** Call it only after the user has confirmed the save. */
  markSaved(): Promise<void>;
}

export function createFullBackupCopy(store: AppStore): OutgoingCopy {
  const now = store.services.getNow();
  return {
    name: createTimestampedName(t('backups.fileName'), now),
    fileExport: createFullBackupExport(store),
    markSaved: () => recordSave(store, () => ({ fullBackupSavedAt: now.toISOString() })),
  };
}

/** One file with all pending lists. A list that changes after this call stays pending. */
export function createPendingListsCopy(store: AppStore, record: CloudRecord): OutgoingCopy {
  const now = store.services.getNow();
  const state = store.getState();
  const lists = findPendingLists(state, record);
  const bundleIds = new Set(lists.map(({ bundleId }) => bundleId));
  const bundles = [...state.bundles.values()].filter(({ id }) => bundleIds.has(id));
  const onlyList = lists.length === 1 ? lists[0] : undefined;

  function addCopies({ copiesByListId }: CloudRecord) {
    const copies = { ...copiesByListId };
    for (const { id } of lists) {
      copies[id] = { ...copies[id], updatedAt: state.updatedAtByListId.get(id) };
    }
    return { copiesByListId: copies, listsSavedAt: now.toISOString() };
  }

  return {
    name: createTimestampedName(onlyList?.name ?? t('cloud.fileName'), now),
    fileExport: createAppFileExport(store, { bundles, lists }),
    markSaved: () => recordSave(store, addCopies),
  };
}

async function recordSave(
  store: AppStore,
  getChangedValues: (record: CloudRecord) => Partial<CloudRecord>,
) {
  try {
    await getCloudStore(store).enqueue(() => updateCloudRecord(store, getChangedValues));
  } catch (error) {
    showError(store, t('common.saveFailed'), error);
  }
}
