import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceDatabaseFiles } from '../deviceDatabaseFiles';

const directory = new Directory(Paths.document, 'SQLite');
const close = jest.fn(async () => undefined);
const databaseFiles = createDeviceDatabaseFiles({ close }, 'app.db');
const ORIGINAL_NAMES = ['app.db', 'app.db-shm', 'app.db-wal'];

const listNames = () =>
  directory
    .list()
    .map(({ name }) => name)
    .sort();

beforeEach(() => {
  if (directory.exists) directory.delete();
  directory.create();
  for (const name of ORIGINAL_NAMES) new File(directory, name).write('original');
});
afterEach(() => jest.restoreAllMocks());

test('moveAside renames the database with its -wal and -shm files', async () => {
  await databaseFiles.moveAside('kept.db');

  expect(listNames()).toEqual(['kept.db', 'kept.db-shm', 'kept.db-wal']);
});

test('moveAside renames nothing if the connection does not close', async () => {
  close.mockRejectedValueOnce(new Error('database is locked'));

  await expect(databaseFiles.moveAside('kept.db')).rejects.toThrow('locked');

  expect(listNames()).toEqual(ORIGINAL_NAMES);
});

test('moveBack replaces the new database with the kept one', async () => {
  await databaseFiles.moveAside('kept.db');
  new File(directory, 'app.db').write('new');

  await databaseFiles.moveBack('kept.db');

  expect(listNames()).toEqual(ORIGINAL_NAMES);
  expect(await new File(directory, 'app.db').text()).toBe('original');
});
