import initSqlJs, { type Database, type Statement } from 'sql.js';

import type { SqlConnection } from '@/services/database/sqlDriver';

const sqlJs = initSqlJs();

/** Real SQLite in memory, empty or with the contents of a database file. */
export async function createSqlJsDatabase(fileBytes?: Uint8Array): Promise<Database> {
  return new (await sqlJs).Database(fileBytes);
}

/** Closing the connection leaves `database` open, as it would leave a file in place. */
export function connectToSqlJs(database: Database): SqlConnection {
  const statementsBySql = new Map<string, Statement>();
  return {
    runScript: async (sql) => void database.exec(sql),
    async run(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? database.prepare(sql);
      statementsBySql.set(sql, statement);
      statement.run(parameters);
    },
    async query<Row>(sql: string, parameters: (string | number | null)[]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => undefined,
  };
}
