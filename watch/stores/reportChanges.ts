import { splitIntoBatches } from '@/lib/collections/splitIntoBatches';
import { MAX_WATCH_ITEM_COUNT } from '@/lib/watch/protocol';
import { acknowledgeChanges } from '@/lib/watch/replica';

import { updateReplica, type ReplicaStore } from './replicaStore';

/** Sends the unacknowledged changes, if the phone is connected. It never rejects. */
export function reportChanges(store: ReplicaStore): Promise<void> {
  return store.enqueueReport(async () => {
    const { channel, changes } = store.getState();
    if (!channel) return;
    try {
      for (const batch of splitIntoBatches(changes, MAX_WATCH_ITEM_COUNT)) {
        await channel.sendRequest({ type: 'mergeChanges', changes: batch });
        await updateReplica(store, (replica) => acknowledgeChanges(replica, batch));
      }
    } catch {
      // The changes stay stored, and the phone's next sync asks for them again.
    }
  });
}
