import { addDays } from 'date-fns/addDays';

import { ignoreProgress } from '@/lib/async/progress';
import { deleteItems } from '@/stores/actions/items';
import { deleteList } from '@/stores/actions/lists';
import { updateSettings } from '@/stores/actions/settings';
import { eraseTrashEntries } from '@/stores/actions/trash';
import { loadMediaInventory } from '@/stores/mediaUsage';
import { addItemNextDay, PHOTO } from '@/test/backups';
import { buildItem, buildList, TEST_NOW } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { listBackups } from '../backupFiles';
import { getBackupStore } from '../backupStore';
import { runDailyBackup } from '../dailyBackup';
import { writeDeviceBackup } from '../writeBackup';

const list = buildList();
const item = buildItem(list, { mediaIds: [PHOTO.id] });

async function setUp() {
  const services = createFakeServices();
  const store = await createTestStore({ lists: [list], items: [item], media: [PHOTO] }, services);
  const backUp = () => runDailyBackup(store, ignoreProgress);
  return {
    services,
    store,
    backUp,
    async backUpOnDays(dayCount: number) {
      for (let day = 0; day < dayCount; day++) {
        await addItemNextDay(store, services);
        await backUp();
      }
    },
    getItemCounts: async () =>
      (await listBackups(store)).map(({ overview }) => overview?.itemCount),
  };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('nine days of changes leave the newest seven backups', async () => {
  const { backUpOnDays, getItemCounts } = await setUp();

  await backUpOnDays(9);

  expect(await getItemCounts()).toEqual([10, 9, 8, 7, 6, 5, 4]);
});

test('a change later on the same day makes no second backup', async () => {
  const { store, backUp, getItemCounts } = await setUp();
  await backUp();

  await updateSettings(store, { currency: 'EUR' });
  await backUp();

  expect(await getItemCounts()).toEqual([1]);
});

test('a new day without a change makes no backup', async () => {
  const { services, backUp, getItemCounts } = await setUp();
  await backUp();

  services.setNow(addDays(TEST_NOW, 1));
  await backUp();

  expect(await getItemCounts()).toEqual([1]);
});

test('an empty database makes no backup', async () => {
  const { store, backUp, getItemCounts } = await setUp();

  await deleteList(store, list);
  await backUp();

  expect(await getItemCounts()).toEqual([]);
});

test('with daily backups off, none is made', async () => {
  const { store, backUp, getItemCounts } = await setUp();

  await updateSettings(store, { dailyBackups: false });
  await backUp();

  expect(await getItemCounts()).toEqual([]);
});

test('a backup that reads back damaged is dropped and prunes nothing', async () => {
  const { services, backUpOnDays, getItemCounts } = await setUp();
  await backUpOnDays(7);
  const { fileStore } = services;
  const writeFile = fileStore.writeFile.bind(fileStore);
  fileStore.writeFile = (directory, name, bytes) =>
    writeFile(directory, name, bytes.fill(0, 20, 24));

  await backUpOnDays(1);

  expect(await getItemCounts()).toEqual([8, 7, 6, 5, 4, 3, 2]);
});

test('a damaged backup does not count among the seven', async () => {
  const { services, store, backUpOnDays, getItemCounts } = await setUp();
  await backUpOnDays(7);
  const [newest] = await listBackups(store);
  await services.fileStore.writeFile('backups', newest?.fileName ?? '', Uint8Array.of(0));

  await backUpOnDays(1);

  expect(await getItemCounts()).toEqual([9, undefined, 7, 6, 5, 4, 3, 2]);
});

test('a backup made after the clock was set back is kept', async () => {
  const { services, backUpOnDays, getItemCounts } = await setUp();
  await backUpOnDays(7);

  services.setNow(addDays(TEST_NOW, -100));
  await backUpOnDays(1);

  expect(await getItemCounts()).toContain(9);
});

test.each([
  [30, 1],
  [31, 0],
])('after %d days, %d backups from before a restore remain', async (dayCount, expectedCount) => {
  const { store, backUpOnDays } = await setUp();
  await writeDeviceBackup(store, 'beforeRestore', ignoreProgress);

  await backUpOnDays(dayCount);

  const backups = await listBackups(store);
  expect(backups.filter(({ kind }) => kind === 'beforeRestore')).toHaveLength(expectedCount);
});

test('a full disk is reported as the cause of the failure', async () => {
  const { services, store, backUp } = await setUp();

  services.fileStore.isFull = true;
  await backUp();

  expect(getBackupStore(store).getState().failureMessage).toMatch(/out of storage/);
});

test('a daily backup does not contain the bytes of an attachment', async () => {
  const { services, store, backUp } = await setUp();
  await services.fileStore.writeFile('media', PHOTO.fileName, new Uint8Array(100_000));

  await backUp();

  expect((await listBackups(store))[0]?.byteCount).toBeLessThan(5000);
});

test('an attachment that only a backup needs counts as used', async () => {
  const { services, store, backUp } = await setUp();
  await backUp();

  await deleteItems(store, list.id, [item.id]);
  await eraseTrashEntries(store, await services.repository.loadTrashSummaries());

  expect((await loadMediaInventory(store)).usages).toMatchObject([{ sources: ['backup'] }]);
});
