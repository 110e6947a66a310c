import { File, Paths } from 'expo-file-system';

import type { DatabaseFiles } from './databaseFiles';
import type { SqlConnection } from './sqlDriver';

/** The main file moves last, because SQLite discards a `-wal` file that has no database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/** This is expo-sqlite's default directory on iOS and Android. */
function getFile(fileName: string): File {
  return new File(Paths.document, 'SQLite', fileName);
}

async function renameDatabase(sourceName: string, destinationName: string) {
  for (const suffix of FILE_SUFFIXES) {
    const file = getFile(sourceName + suffix);
    if (file.exists) await file.move(getFile(destinationName + suffix));
  }
}

export function createDeviceDatabaseFiles(
  connection: Pick<SqlConnection, 'close'>,
  databaseName: string,
): DatabaseFiles {
  return {
    async moveAside(name) {
      await connection.close();
      try {
        await renameDatabase(databaseName, name);
      } catch (error) {
        await renameDatabase(name, databaseName);
        throw error;
      }
    },

    async moveBack(name) {
      await connection.close();
      for (const suffix of FILE_SUFFIXES) {
        const file = getFile(databaseName + suffix);
        if (file.exists) file.delete();
      }
      await renameDatabase(name, databaseName);
    },
  };
}
