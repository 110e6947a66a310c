import { createTaskQueue } from '@/lib/async/createTaskQueue';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs several statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  /** `sql` must be a constant, because a connection keeps each statement prepared. */
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqlDriver extends SqlConnection {
  runTransaction(task: (transaction: SqlExecutor) => Promise<void>): Promise<void>;
}

/**
 * Connects on first use, and again after `close`. All access is serialized, because a statement
 * from another caller would otherwise become part of an open transaction.
 */
export function createSqlDriver(connect: () => Promise<SqlConnection>): SqlDriver {
  const enqueue = createTaskQueue();
  let openConnection: SqlConnection | undefined;

  function withConnection<Result>(task: (connection: SqlConnection) => Promise<Result>) {
    return enqueue(async () => {
      openConnection ??= await connect();
      return task(openConnection);
    });
  }

  return {
    runScript: (sql) => withConnection((connection) => connection.runScript(sql)),
    run: (sql, parameters) => withConnection((connection) => connection.run(sql, parameters)),
    query: (sql, parameters) => withConnection((connection) => connection.query(sql, parameters)),
    runTransaction: (task) =>
      withConnection(async (connection) => {
        await connection.runScript('BEGIN IMMEDIATE');
        try {
          await task(connection);
          await connection.runScript('COMMIT');
        } catch (error) {
          // After some errors, such as a full disk, SQLite has already rolled back.
          await connection.runScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () =>
      enqueue(async () => {
        const connection = openConnection;
        openConnection = undefined;
        await connection?.close();
      }),
  };
}
