import { openAppFile } from '@/lib/appFile/openAppFile';
import { ignoreProgress } from '@/lib/async/progress';
import { findPendingLists } from '@/lib/cloud/cloudRecord';
import { startApp } from '@/stores/actions/startApp';
import { createAppStore, type AppStore } from '@/stores/appStore';
import { addItemNextDay, PHOTO, PHOTO_BYTES } from '@/test/backups';
import { buildItem, buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { toByteSource } from '@/test/files';

import { getCloudStore, loadCloudRecord } from '../cloudStore';
import { createPendingListsCopy } from '../outgoingCopies';
import { chooseDriveDirectory, saveToDirectory } from '../saveToDirectory';

const list = buildList({ name: 'Packing' });
const lists = [list, buildList({ name: 'Chores' })];

async function setUp(cloudSave = true) {
  const services = createFakeServices();
  const items = [buildItem(list, { mediaIds: [PHOTO.id] })];
  const data = { lists, items, media: [PHOTO], settings: { cloudSave } };
  const store = await createTestStore(data, services);
  await services.fileStore.writeFile('media', PHOTO.fileName, PHOTO_BYTES);
  await chooseDriveDirectory(store);
  return { services, store, save: () => saveToDirectory(store, ignoreProgress) };
}

async function getPendingNames(store: AppStore) {
  const record = await loadCloudRecord(store);
  return findPendingLists(store.getState(), record).map(({ name }) => name);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('a save to the directory leaves nothing pending', async () => {
  const { store, save } = await setUp();

  await save();

  expect(await getPendingNames(store)).toEqual([]);
});

test('a saved file opens with its list and its attachment', async () => {
  const { services, save } = await setUp();

  await save();

  const [bytes = new Uint8Array()] = services.drive.filesByUri.values();
  const { summary } = await openAppFile(toByteSource(bytes), services.cryptography);
  expect(summary).toMatchObject({ lists: [{ list: { name: 'Packing' } }], media: [PHOTO] });
});

test('a changed list is still pending after a restart', async () => {
  const { services, store, save } = await setUp();
  await save();
  await addItemNextDay(store, services);

  const restartedStore = createAppStore(services);
  await startApp(restartedStore);

  expect(await getPendingNames(restartedStore)).toEqual(['Packing']);
});

test('a new copy of a list replaces its previous one', async () => {
  const { services, store, save } = await setUp();
  await save();
  await addItemNextDay(store, services);

  await save();

  expect([...services.drive.filesByUri.keys()]).toEqual([
    expect.stringContaining('Chores 2027-01-10'),
    expect.stringContaining('Packing 2027-01-11'),
  ]);
});

test('offline, the lists stay pending', async () => {
  const { services, store, save } = await setUp();
  services.network.setOnline(false);

  await save();

  expect(await getPendingNames(store)).toHaveLength(2);
});

test('with Cloud save off, nothing is written', async () => {
  const { services, save } = await setUp(false);

  await save();

  expect(services.drive.filesByUri.size).toBe(0);
});

test('a refused write keeps the previous copy, and the list stays pending', async () => {
  const { services, store, save } = await setUp();
  await save();
  await addItemNextDay(store, services);
  services.drive.writeError = new Error('Permission denied');

  await save();

  expect(services.drive.filesByUri.size).toBe(2);
  expect(await getPendingNames(store)).toEqual(['Packing']);
  expect(getCloudStore(store).getState().activity).toBe('failed');
});

test('a list that changes during its export stays pending', async () => {
  const { services, store } = await setUp();

  await saveToDirectory(store, () => addItemNextDay(store, services));

  expect(await getPendingNames(store)).toEqual(['Packing']);
});

test('another directory makes every list pending', async () => {
  const { services, store, save } = await setUp();
  await save();
  services.drive.pickedDirectory = { uri: 'content://other' };

  await chooseDriveDirectory(store);

  expect(await getPendingNames(store)).toHaveLength(2);
});

test('a list that changes while the share sheet is open stays pending', async () => {
  const { services, store } = await setUp();
  const copy = createPendingListsCopy(store, await loadCloudRecord(store));
  await addItemNextDay(store, services);

  await copy.markSaved();

  expect(await getPendingNames(store)).toEqual(['Packing']);
});
