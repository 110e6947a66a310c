import { createTaskQueue, type EnqueueTask } from './createTaskQueue';

export interface BatchingQueue<Entry, Result> {
  enqueue: EnqueueTask;
  /**
   * Adds `entry` to the queue's last task if that is a batch which has not started, and otherwise
   * enqueues a new batch. `runBatch` resolves to one result for each entry.
   */
  enqueueInBatch(
    entry: Entry,
    runBatch: (entries: readonly Entry[]) => Promise<readonly Result[]>,
  ): Promise<Result | undefined>;
}

/** A task queue in which consecutive waiting entries run as one task. Nothing is reordered. */
export function createBatchingQueue<Entry, Result>(): BatchingQueue<Entry, Result> {
  const enqueueTask = createTaskQueue();
  let openBatch: { entries: Entry[]; results: Promise<readonly Result[]> } | undefined;

  return {
    enqueue(task) {
      openBatch = undefined;
      return enqueueTask(task);
    },

    async enqueueInBatch(entry, runBatch) {
      if (!openBatch) {
        const entries: Entry[] = [];
        const results = enqueueTask(() => {
          if (openBatch?.entries === entries) openBatch = undefined;
          return runBatch(entries);
        });
        openBatch = { entries, results };
      }
      const index = openBatch.entries.push(entry) - 1;
      return (await openBatch.results)[index];
    },
  };
}
