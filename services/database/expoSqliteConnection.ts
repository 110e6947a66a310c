import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './sqlDriver';

export const DATABASE_NAME = 'puffling.db';

export async function connectToExpoSqlite(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    runScript: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
