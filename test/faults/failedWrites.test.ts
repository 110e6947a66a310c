import isEqual from 'fast-deep-equal';

import { ignoreProgress } from '@/lib/async/progress';
import { DAILY_BACKUP_COUNT } from '@/lib/backups/retention';
import { migrateDatabase, MIGRATIONS } from '@/services/database/migrations';
import { ROWS_PER_STATEMENT } from '@/services/database/writeCommits';
import { addItems, moveItemsToList } from '@/stores/actions/items';
import { toggleItem } from '@/stores/actions/itemState';
import { deleteList } from '@/stores/actions/lists';
import { loadFile } from '@/stores/actions/loadFile';
import type { AppStore } from '@/stores/appStore';
import { listBackups, openBackup } from '@/stores/backups/backupFiles';
import { runDailyBackup } from '@/stores/backups/dailyBackup';
import { restoreBackup } from '@/stores/backups/restoreBackup';

import { addItemNextDay, createFilledStore, createFullBackup } from '../backups';
import { buildItems, buildList } from '../builders';
import { createTestStore } from '../createTestStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSqliteRepository } from '../fakes/createSqliteRepository';
import { readFixture } from '../files';
import { failEachWrite, type FaultInjector } from './faultInjector';
import { readStoredState } from './storedState';

const list = buildList();
const otherList = buildList();
const items = buildItems(list, ['Tent', 'Stove']);
const itemIds = items.map(({ id }) => id);
const appFile = { directory: 'inbox', fileName: 'app file' } as const;
const backupFile = { directory: 'inbox', fileName: 'backup' } as const;

let backupBytes: Uint8Array;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  backupBytes = await createFullBackup(await createFilledStore());
});

async function setUp(injector?: FaultInjector) {
  const { connection, repository } = await createSqliteRepository();
  const services = { ...createFakeServices(), repository };
  const store = await createTestStore({ lists: [list, otherList], items }, services);
  await services.fileStore.writeFile('inbox', appFile.fileName, readFixture('version2.puffling'));
  await services.fileStore.writeFile('inbox', backupFile.fileName, backupBytes);
  injector?.attachToConnection(connection);
  injector?.attachToFileStore(services.fileStore);
  return { connection, services, store };
}

/** The stored rows, the media files, and what the screens would show. */
async function readState(store: AppStore) {
  const { repository, fileStore } = store.services;
  return {
    ...(await readStoredState(repository)),
    mediaFiles: await fileStore.listFiles('media'),
    publishedLists: store.getState().lists,
    publishedTotals: store.getState().totalsByListId,
  };
}

function expectOldOrNew<State>(states: readonly State[], oldState: State, newState: State) {
  expect(newState).not.toEqual(oldState);
  expect(states.length).toBeGreaterThan(0);
  for (const state of states) if (!isEqual(state, newState)) expect(state).toEqual(oldState);
}

const operations: Record<string, (store: AppStore) => Promise<unknown>> = {
  'a tick': (store) => toggleItem(store, { id: itemIds[0] ?? '', listId: list.id }),
  'a paste that needs two statements': (store) =>
    addItems(store, list.id, Array(ROWS_PER_STATEMENT + 1).fill({ title: 'Peg' })),
  'a move between lists': (store) => moveItemsToList(store, list.id, itemIds, otherList),
  'a deletion': (store) => deleteList(store, list),
  'an import': (store) => loadFile(store, appFile, { reportProgress: ignoreProgress }),
  'a restore': async (store) =>
    restoreBackup(store, await openBackup(store, backupFile), ignoreProgress),
};

test.each(Object.entries(operations))(
  'a failure at any write of %s leaves the old state or the new one',
  async (_name, runOperation) => {
    const oldState = await readState((await setUp()).store);

    const { failedOutcomes, successfulOutcome } = await failEachWrite(async (injector, count) => {
      const { store } = await setUp(injector);
      injector.failAfter(count);
      await runOperation(store);
      return readState(store);
    });

    expectOldOrNew(failedOutcomes, oldState, successfulOutcome);
  },
);

test('a failure in the last table that a tick’s statement writes leaves the old state', async () => {
  const { connection, store } = await setUp();
  const oldState = await readState(store);
  await connection.runScript(
    `CREATE TRIGGER fail_write BEFORE INSERT ON list_updates
     BEGIN SELECT RAISE(ABORT, 'Injected write failure'); END`,
  );

  await operations['a tick'](store);

  expect(await readState(store)).toEqual(oldState);
});

test('a failure at any write of a backup leaves the seven old backups or the seven new ones', async () => {
  const { failedOutcomes, successfulOutcome } = await failEachWrite(async (injector, count) => {
    const { services, store } = await setUp(injector);
    for (let day = 0; day <= DAILY_BACKUP_COUNT; day++) {
      await addItemNextDay(store, services);
      if (day === DAILY_BACKUP_COUNT) injector.failAfter(count);
      await runDailyBackup(store, ignoreProgress);
    }
    const backups = await listBackups(store);
    return backups.slice(0, DAILY_BACKUP_COUNT).map(({ overview }) => overview?.itemCount);
  });

  expectOldOrNew(failedOutcomes, [9, 8, 7, 6, 5, 4, 3], successfulOutcome);
});

test.each([
  ['an empty file', undefined, MIGRATIONS.slice(0, 1)],
  [
    'a database with rows',
    readFixture('database1.db'),
    [...MIGRATIONS.slice(0, 1), 'CREATE TABLE tags (id TEXT); DELETE FROM list_totals'],
  ],
])(
  'a failure at any write of a migration of %s leaves the old schema or the new one',
  async (_name, fileBytes, migrations) => {
    const oldBytes = (await createSqliteRepository(fileBytes?.slice())).database.export();

    const { failedOutcomes, successfulOutcome } = await failEachWrite(async (injector, count) => {
      const { connection, database, driver } = await createSqliteRepository(fileBytes?.slice());
      injector.attachToConnection(connection);
      injector.failAfter(count);
      await migrateDatabase(driver, migrations).catch(() => undefined);
      return database.export();
    });

    expectOldOrNew(failedOutcomes, oldBytes, successfulOutcome);
  },
);
