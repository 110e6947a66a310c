import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from './sqlDriver';

export const DATABASE_NAME = 'puffling.db';

export async function connectToExpoSqlite(databaseName: string): Promise<SqlConnection> {
  return createConnection(await openDatabaseAsync(databaseName));
}

/** Opens the contents of a database file in memory. */
export async function deserializeExpoSqlite(fileBytes: Uint8Array): Promise<SqlConnection> {
  return createConnection(await deserializeDatabaseAsync(fileBytes));
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    runScript: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
