import type { SqlConnection } from '@/services/database/sqlDriver';
import type { FileStore } from '@/services/fileStore/fileStore';

/** Counts every SQL statement that writes and every file operation, and fails a chosen one. */
export class FaultInjector {
  hasFailed = false;
  private remainingWriteCount = Infinity;

  /** Lets `writeCount` writes succeed and fails the next one. */
  failAfter(writeCount: number) {
    this.remainingWriteCount = writeCount;
  }

  attachToConnection(connection: SqlConnection) {
    connection.run = this.guard(connection.run);
    connection.runScript = this.guard(connection.runScript);
  }

  attachToFileStore(fileStore: FileStore) {
    const writeChunks = fileStore.writeChunks.bind(fileStore);
    fileStore.writeChunks = (directory, fileName, produceChunks) =>
      writeChunks(directory, fileName, (appendChunk) => produceChunks(this.guard(appendChunk)));
    fileStore.writeFile = this.guard(fileStore.writeFile.bind(fileStore));
    fileStore.moveFile = this.guard(fileStore.moveFile.bind(fileStore));
    fileStore.deleteFile = this.guard(fileStore.deleteFile.bind(fileStore));
  }

  private guard<Arguments extends unknown[]>(write: (...values: Arguments) => Promise<void>) {
    return async (...values: Arguments) => {
      if (this.remainingWriteCount-- === 0) {
        this.hasFailed = true;
        throw new Error('Injected write failure');
      }
      await write(...values);
    };
  }
}

/** Calls `attempt` with 0, 1, 2… writes before the failure, until one ends without reaching it. */
export async function failEachWrite<Outcome>(
  attempt: (injector: FaultInjector, writeCount: number) => Promise<Outcome>,
) {
  const failedOutcomes: Outcome[] = [];
  for (;;) {
    const injector = new FaultInjector();
    const outcome = await attempt(injector, failedOutcomes.length);
    if (!injector.hasFailed) return { failedOutcomes, successfulOutcome: outcome };
    failedOutcomes.push(outcome);
  }
}
