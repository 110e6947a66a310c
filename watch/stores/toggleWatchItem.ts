import { toggleReplicaItem } from '@/lib/watch/replica';

import { updateReplica, type ReplicaStore } from './replicaStore';
import { reportChanges } from './reportChanges';

export async function toggleWatchItem(store: ReplicaStore, listId: string, itemId: string) {
  const { haptics } = store.services;
  try {
    await updateReplica(store, (replica) => toggleReplicaItem(replica, listId, itemId));
  } catch (error) {
    console.warn(`Storing the state of item ${itemId} failed`, error);
    haptics.play('refusal');
    store.setState({ hasSaveFailed: true });
    return;
  }
  haptics.play('tick');
  void reportChanges(store);
}
