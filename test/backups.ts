import { addDays } from 'date-fns/addDays';

import { createSampleData } from '@/dev/sampleData/createSampleData';
import { ignoreProgress, type ReportProgress } from '@/lib/async/progress';
import { insertRow } from '@/lib/changes/changeSet';
import type { Services } from '@/services/services';
import { deleteList } from '@/stores/actions/lists';
import type { AppStore } from '@/stores/appStore';
import { openBackup } from '@/stores/backups/backupFiles';
import { restoreBackup } from '@/stores/backups/restoreBackup';
import { createFullBackupExport } from '@/stores/backups/writeBackup';
import { runOperation } from '@/stores/runOperation';

import { buildItem, buildList, buildMedia, TEST_NOW } from './builders';
import { createTestStore } from './createTestStore';
import type { FakeServices } from './fakes/createFakeServices';

export const PHOTO = buildMedia({ id: 'photo', fileName: 'photo.jpg' });
export const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

/** A store with a list of each type, an attachment, a deleted list and a changed setting. */
export async function createFilledStore(services?: Services): Promise<AppStore> {
  const list = buildList({ id: 'album', name: 'Album' });
  const deletedList = buildList({ id: 'deleted', name: 'Deleted' });
  const items = [
    buildItem(list, { id: 'album-1', title: 'Puffin', mediaIds: [PHOTO.id] }),
    buildItem(deletedList, { id: 'deleted-1', title: 'Old' }),
  ];
  const store = await createTestStore(
    { lists: [list, deletedList], items, media: [PHOTO], settings: { currency: 'ISK' } },
    services,
  );
  await store.services.fileStore.writeFile('media', PHOTO.fileName, PHOTO_BYTES);
  await runOperation(store, { computeChanges: () => createSampleData(TEST_NOW) });
  await deleteList(store, deletedList);
  return store;
}

export async function createFullBackup(store: AppStore): Promise<Uint8Array> {
  const address = { directory: 'temporary', fileName: 'full' } as const;
  await createFullBackupExport(store).write(address, ignoreProgress);
  return store.services.fileStore.readFile(address.directory, address.fileName);
}

export async function restoreBytes(
  store: AppStore,
  bytes: Uint8Array,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<boolean> {
  await store.services.fileStore.writeFile('inbox', 'backup', bytes);
  const archive = await openBackup(store, { directory: 'inbox', fileName: 'backup' });
  return restoreBackup(store, archive, reportProgress);
}

/** Moves the clock one day on, and adds an item to the first list. */
export async function addItemNextDay(store: AppStore, services: Pick<FakeServices, 'setNow'>) {
  services.setNow(addDays(store.services.getNow(), 1));
  await runOperation(store, {
    computeChanges: ({ lists }) => ({
      items: [...lists.values()].slice(0, 1).map((list) => insertRow(buildItem(list))),
    }),
  });
}
