import { openDatabaseAsync } from 'expo-sqlite';

import { connectToExpoSqlite } from '../expoSqliteConnection';
import { createSqlDriver } from '../sqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn(async () => undefined) };
const database = {
  getAllAsync: jest.fn(async () => [{ count: 1 }]),
  prepareAsync: jest.fn(async () => statement),
};

beforeEach(() => jest.clearAllMocks());

test('a query passes its parameters to expo-sqlite separately from the SQL', async () => {
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  const connection = await connectToExpoSqlite('test.db');

  expect(await connection.query('SELECT ?', ['text'])).toEqual([{ count: 1 }]);
  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT ?', ['text']);
});

test('after opening has failed, the next query opens the database again', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('Locked'));
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  const driver = createSqlDriver(() => connectToExpoSqlite('test.db'));

  await expect(driver.query('SELECT 1', [])).rejects.toThrow('Locked');

  expect(await driver.query('SELECT 1', [])).toEqual([{ count: 1 }]);
});

test('a statement that runs twice is prepared once', async () => {
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  const connection = await connectToExpoSqlite('test.db');

  await connection.run('INSERT INTO notes VALUES (?)', ['first']);
  await connection.run('INSERT INTO notes VALUES (?)', ['second']);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
  expect(statement.executeAsync.mock.calls).toEqual([[['first']], [['second']]]);
});

test('a statement that has failed is prepared again', async () => {
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  const connection = await connectToExpoSqlite('test.db');
  statement.executeAsync.mockRejectedValueOnce(new Error('Disk full'));

  await expect(connection.run('DELETE FROM notes', [])).rejects.toThrow('Disk full');
  await connection.run('DELETE FROM notes', []);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});
