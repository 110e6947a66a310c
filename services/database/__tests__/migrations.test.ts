import { createSqliteRepository } from '@/test/fakes/createSqliteRepository';

import { NewerDatabaseError } from '../listRepository';
import { migrateDatabase, MIGRATIONS } from '../migrations';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

test('an older database gets only the pending migrations and keeps its rows', async () => {
  const { driver } = await createSqliteRepository();
  await migrateDatabase(driver, [CREATE_NOTES]);
  await driver.run('INSERT INTO notes VALUES (?)', ['Tent']);

  await migrateDatabase(driver, [CREATE_NOTES, 'ALTER TABLE notes ADD COLUMN rank DEFAULT 1']);

  expect(await driver.query('SELECT * FROM notes', [])).toEqual([{ text: 'Tent', rank: 1 }]);
});

test('a migration that fails halfway leaves the previous schema and version', async () => {
  const { driver } = await createSqliteRepository();

  const result = migrateDatabase(driver, [CREATE_NOTES, 'DROP TABLE notes; DROP TABLE missing']);

  await expect(result).rejects.toThrow('no such table');
  expect(await driver.query('SELECT * FROM notes', [])).toEqual([]);
  expect(await driver.query('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
});

test('a newer database is refused and keeps its bytes', async () => {
  const { database, repository } = await createSqliteRepository();
  database.exec(`${CREATE_NOTES}; PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const originalBytes = database.export();

  await expect(repository.open()).rejects.toBeInstanceOf(NewerDatabaseError);

  expect(database.export()).toEqual(originalBytes);
});

test('a file that is not a database is refused before any write', async () => {
  const { connection, repository } = await createSqliteRepository(new Uint8Array(4096).fill(7));
  const runScript = jest.spyOn(connection, 'runScript');

  await expect(repository.open()).rejects.toThrow('not a database');

  expect(runScript).not.toHaveBeenCalled();
});
