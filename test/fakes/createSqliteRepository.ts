import { createSqlDriver } from '@/services/database/sqlDriver';
import { SqliteListRepository } from '@/services/database/sqliteListRepository';

import { connectToSqlJs, createSqlJsDatabase } from './sqlJsConnection';

/** The production repository on SQLite in memory. It is not open yet. */
export async function createSqliteRepository(fileBytes?: Uint8Array) {
  const database = await createSqlJsDatabase(fileBytes);
  const connection = connectToSqlJs(database);
  const driver = createSqlDriver(async () => connection);
  return { database, connection, driver, repository: new SqliteListRepository(driver) };
}
