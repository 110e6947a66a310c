import { CancelledError, ignoreProgress } from '@/lib/async/progress';
import { deleteRow, insertRow, updateRow } from '@/lib/changes/changeSet';
import { getDraftKey } from '@/lib/drafts/draftKey';
import { NewerDatabaseError } from '@/services/database/listRepository';
import { deleteList } from '@/stores/actions/lists';
import { startApp } from '@/stores/actions/startApp';
import { createAppStore, type AppStore } from '@/stores/appStore';
import { runOperation } from '@/stores/runOperation';
import {
  createFilledStore,
  createFullBackup,
  PHOTO,
  PHOTO_BYTES,
  restoreBytes,
} from '@/test/backups';
import { buildItem, buildItems, buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSqliteRepository } from '@/test/fakes/createSqliteRepository';
import { readStoredState } from '@/test/faults/storedState';

import { listBackups, openBackup } from '../backupFiles';
import { restoreBackup } from '../restoreBackup';
import { createFullBackupExport } from '../writeBackup';

const readState = (store: AppStore) => readStoredState(store.services.repository);
const list = buildList({ name: 'Current' });
const currentData = { lists: [list], items: buildItems(list, ['Tent']) };

async function createSqliteServices() {
  return { ...createFakeServices(), repository: (await createSqliteRepository()).repository };
}

function corruptBytes(bytes: Uint8Array): Uint8Array {
  return bytes.slice().fill(0, 20, 24);
}

let originalState: Awaited<ReturnType<typeof readState>>;
let backupBytes: Uint8Array;

beforeAll(async () => {
  const store = await createFilledStore(await createSqliteServices());
  originalState = await readState(store);
  backupBytes = await createFullBackup(store);
});
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('a backup restored onto an empty install equals the original', async () => {
  const store = await createTestStore({}, await createSqliteServices());

  await restoreBytes(store, backupBytes);

  expect(await readState(store)).toEqual(originalState);
  expect(await store.services.fileStore.readFile('media', PHOTO.fileName)).toEqual(PHOTO_BYTES);
});

test('a restore removes added rows and reverts changed ones', async () => {
  const store = await createFilledStore(await createSqliteServices());
  const bytes = await createFullBackup(store);
  const expectedState = await readState(store);
  await runOperation(store, {
    computeChanges: ({ lists }) => ({
      lists: [
        insertRow(list),
        ...[...lists.values()].map((row) => updateRow(row, { type: 'todo' })),
      ],
      items: expectedState.items.slice(0, 9).map((item) => updateRow(item, { listId: list.id })),
    }),
  });
  await deleteList(store, list);

  await restoreBytes(store, bytes);

  expect(await readState(store)).toEqual(expectedState);
});

test('restoring the backup made before a restore brings the replaced lists back', async () => {
  const store = await createTestStore(currentData);
  const { lists, items } = await readState(store);
  await restoreBytes(store, backupBytes);
  const [{ fileName = '' } = {}] = await listBackups(store);

  const archive = await openBackup(store, { directory: 'backups', fileName });
  await restoreBackup(store, archive, ignoreProgress);

  expect(await readState(store)).toMatchObject({ lists, items });
});

test('a restore deletes the drafts', async () => {
  const store = await createTestStore(currentData);
  await store.services.repository.writeValue(getDraftKey('item'), { title: 'Stale' });

  await restoreBytes(store, backupBytes);

  expect(await store.services.repository.readValue(getDraftKey('item'))).toBeUndefined();
});

test('Cancel near the end leaves the rows and the media directory as they were', async () => {
  const store = await createTestStore(currentData, await createSqliteServices());
  const expectedState = await readState(store);

  await restoreBytes(store, backupBytes, async (fraction) => {
    if (fraction > 0.9) throw new CancelledError();
  });

  expect(await readState(store)).toEqual(expectedState);
  expect(await store.services.fileStore.listFiles('media')).toEqual([]);
});

test('a damaged backup is refused with a message', async () => {
  const store = await createTestStore(currentData);

  await restoreBytes(store, corruptBytes(backupBytes));

  expect(store.getState().notice?.message).toMatch(/backup is damaged/);
});

test('commits during a backup complete, and are not in it', async () => {
  const otherList = buildList();
  const items = buildItems(list, Array<string>(500).fill('Before'));
  const store = await createTestStore({ lists: [list, otherList], items });
  const expectedState = await readState(store);
  const changedItems = items.filter((_item, index) => index % 50 === 0);
  let isChanged = false;

  await createFullBackupExport(store).write({ directory: 'inbox', fileName: 'a' }, async () => {
    if (isChanged) return;
    isChanged = true;
    await runOperation(store, {
      computeChanges: () => ({
        items: [
          ...changedItems.map((item) => updateRow(item, { listId: otherList.id, title: 'After' })),
          ...items.slice(1, 2).map((item) => updateRow(item, { order: 1e12 })),
          ...items.slice(-1).map(deleteRow),
          insertRow(buildItem(list)),
        ],
      }),
    });
  });

  const emptyStore = await createTestStore();
  await restoreBytes(emptyStore, await store.services.fileStore.readFile('inbox', 'a'));
  expect(await readState(store)).not.toEqual(expectedState);
  expect(await readState(emptyStore)).toEqual(expectedState);
});

describe('on a database that does not open', () => {
  async function startWith(openError: Error) {
    const services = createFakeServices();
    services.repository.openError = openError;
    const store = createAppStore(services);
    await startApp(store);
    return { store, services, getKeptNames: services.databaseFiles.getKeptNames };
  }

  test('a restore keeps the unreadable file and starts the app on the backup', async () => {
    const { store, getKeptNames } = await startWith(new Error('not a database'));

    await restoreBytes(store, backupBytes);

    expect(getKeptNames()).toHaveLength(1);
    expect(store.getState().status).toBe('ready');
    expect(await readState(store)).toEqual(originalState);
  });

  test('a damaged backup renames nothing', async () => {
    const { store, services } = await startWith(new Error('not a database'));
    const moveAside = jest.spyOn(services.databaseFiles, 'moveAside');

    await restoreBytes(store, corruptBytes(backupBytes));

    expect(moveAside).not.toHaveBeenCalled();
  });

  test('a failed commit gives the unreadable file its name back', async () => {
    const { store, services, getKeptNames } = await startWith(new Error('not a database'));
    services.repository.commitError = new Error('disk is full');

    await restoreBytes(store, backupBytes);

    expect(getKeptNames()).toEqual([]);
  });

  test('a newer database is never renamed', async () => {
    const { store, services } = await startWith(new NewerDatabaseError(2, 1));
    const moveAside = jest.spyOn(services.databaseFiles, 'moveAside');

    await restoreBytes(store, backupBytes);

    expect(moveAside).not.toHaveBeenCalled();
  });
});

describe('on a database that opens but has corrupt items', () => {
  async function startWithCorruptItems() {
    const services = createFakeServices();
    const store = await createTestStore(currentData, services);
    jest
      .spyOn(services.repository, 'loadItems')
      .mockRejectedValue(new Error('Error code 11: database disk image is malformed'));
    return store;
  }

  test('a restore leads to the recovery screen, which can set the database aside', async () => {
    const store = await startWithCorruptItems();

    await restoreBytes(store, backupBytes);

    expect(store.getState().status).toBe('unreadableDatabase');
  });

  test('the recovery screen compares a backup with no list of the corrupt database', async () => {
    const store = await startWithCorruptItems();

    await restoreBytes(store, backupBytes);

    expect(store.getState().lists.size).toBe(0);
  });
});
