import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue, type EnqueueTask } from '@/lib/async/createTaskQueue';
import type { LinkFailure } from '@/lib/watch/linkError';
import type { MessageChannel } from '@/lib/watch/messageChannel';
import { changeSchema, payloadSchema, type WatchRequest } from '@/lib/watch/protocol';
import type { Replica } from '@/lib/watch/replica';

import type { WatchServices } from '../services/watchServices';

/** Lists are written first: after a crash in between, an acknowledged change is only sent again. */
const STORAGE_KEYS = ['lists', 'changes'] as const;

export interface ReplicaState extends Replica {
  status: 'loading' | 'ready' | 'unreadable';
  /** Defined while the phone is connected. */
  channel?: MessageChannel<WatchRequest>;
  /** Why the watch cannot listen for the phone. */
  failure?: LinkFailure;
  hasSaveFailed: boolean;
}

export interface ReplicaStore extends StoreApi<ReplicaState> {
  services: WatchServices;
  enqueueWrite: EnqueueTask;
  /** Separate from the writes, so that a tick never waits for the phone. */
  enqueueReport: EnqueueTask;
}

export function createReplicaStore(services: WatchServices): ReplicaStore {
  return {
    ...createStore<ReplicaState>(() => ({
      status: 'loading',
      lists: [],
      changes: [],
      hasSaveFailed: false,
    })),
    services,
    enqueueWrite: createTaskQueue(),
    enqueueReport: createTaskQueue(),
  };
}

/** A missing or invalid value reads as empty. The phone can send the lists again. */
function parseStoredArray<Value>(schema: v.GenericSchema<unknown, Value>, json: string | null) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), v.array(schema)), json);
  return result.success ? result.output : [];
}

export async function loadReplica({ services: { storage }, setState }: ReplicaStore) {
  setState({
    lists: parseStoredArray(payloadSchema, await storage.getItem('lists')),
    changes: parseStoredArray(changeSchema, await storage.getItem('changes')),
  });
}

/** Stores the result of `update` and then publishes it. It rejects if storing fails. */
export function updateReplica(store: ReplicaStore, update: (replica: Replica) => Replica) {
  return store.enqueueWrite(async () => {
    const { lists, changes } = store.getState();
    const replica: Replica = { lists, changes };
    const nextReplica = update(replica);
    for (const key of STORAGE_KEYS) {
      if (nextReplica[key] === replica[key]) continue;
      await store.services.storage.setItem(key, JSON.stringify(nextReplica[key]));
    }
    store.setState(nextReplica);
  });
}
