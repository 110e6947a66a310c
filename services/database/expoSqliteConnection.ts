import {
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './sqlDriver';

export const DATABASE_NAME = 'puffling.db';

/** A prepared statement retains its last parameters, so one with a longer text is not reused. */
const MAX_RETAINED_TEXT_LENGTH = 1_000_000;

export async function connectToExpoSqlite(databaseName: string): Promise<SqlConnection> {
  return createConnection(await openDatabaseAsync(databaseName));
}

/** Opens the contents of a database file in memory. */
export async function deserializeExpoSqlite(fileBytes: Uint8Array): Promise<SqlConnection> {
  return createConnection(await deserializeDatabaseAsync(fileBytes));
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  const statementsBySql = new Map<string, SQLiteStatement>();

  /** Makes one native call where `runAsync` makes three. Closing finalizes the statements. */
  async function runPrepared(sql: string, parameters: SqlValue[]) {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      await statement.executeAsync(parameters);
    } catch (error) {
      statementsBySql.delete(sql);
      // Finalizing a failed statement reports its error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    runScript: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      if (parameters.some(isLongText)) await database.runAsync(sql, parameters);
      else await runPrepared(sql, parameters);
    },
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

function isLongText(value: SqlValue): boolean {
  return typeof value === 'string' && value.length > MAX_RETAINED_TEXT_LENGTH;
}
