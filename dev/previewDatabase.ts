import type { DatabaseFiles } from '@/services/database/databaseFiles';
import { connectToExpoSqlite, DATABASE_NAME } from '@/services/database/expoSqliteConnection';
import { MIGRATIONS } from '@/services/database/migrations';
import { createSqlDriver } from '@/services/database/sqlDriver';
import { SqliteListRepository } from '@/services/database/sqliteListRepository';

const IN_MEMORY_NAME = ':memory:';

/** A current version number without any table is unreadable. */
const USER_VERSIONS = new Map([
  ['unreadable', MIGRATIONS.length],
  ['newer', MIGRATIONS.length + 1],
]);

/**
 * `?database=unreadable` and `?database=newer` start on such a database in memory. The browser
 * cannot rename a database, so after a recovery the new one is in memory too, until a reload.
 */
export function createPreviewDatabase(condition: string | null) {
  const userVersion = USER_VERSIONS.get(condition ?? '');
  let isMovedAside = false;

  const driver = createSqlDriver(async () => {
    if (isMovedAside) return connectToExpoSqlite(IN_MEMORY_NAME);
    if (userVersion === undefined) return connectToExpoSqlite(DATABASE_NAME);
    const connection = await connectToExpoSqlite(IN_MEMORY_NAME);
    await connection.runScript(`PRAGMA user_version = ${userVersion}`);
    return connection;
  });

  async function switchDatabase(nextIsMovedAside: boolean) {
    await driver.close();
    isMovedAside = nextIsMovedAside;
  }

  const databaseFiles: DatabaseFiles = {
    moveAside: () => switchDatabase(true),
    moveBack: () => switchDatabase(false),
  };
  return { repository: new SqliteListRepository(driver), databaseFiles };
}
