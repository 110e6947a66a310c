import { getLinkFailure } from '@/lib/watch/linkError';
import { createMessageChannel } from '@/lib/watch/messageChannel';
import {
  MAX_WATCH_LIST_COUNT,
  phoneRequestSchema,
  type PhoneRequest,
  type Refusal,
  type WatchRequest,
} from '@/lib/watch/protocol';
import { retainLists, storeList } from '@/lib/watch/replica';

import { loadReplica, updateReplica, type ReplicaStore } from './replicaStore';
import { reportChanges } from './reportChanges';

const LISTEN_RETRY_DELAY_MS = 5000;

/** Loads the stored lists, then serves the phone for as long as the process runs. */
export async function startWatchApp(store: ReplicaStore) {
  store.setState({ status: 'loading' });
  try {
    await loadReplica(store);
  } catch (error) {
    console.warn('Reading the watch storage failed', error);
    store.setState({ status: 'unreadable' });
    return;
  }
  store.setState({ status: 'ready' });
  void servePhone(store);
}

async function servePhone(store: ReplicaStore) {
  // The permission is requested once per launch. Later attempts only check it.
  for (let requestsPermission = true; ; requestsPermission = false) {
    try {
      await store.services.ensureLinkReady({ requestsPermission });
      store.setState({ failure: undefined });
      const stream = await store.services.acceptStream();
      const channel = createMessageChannel<PhoneRequest, WatchRequest>(
        stream,
        phoneRequestSchema,
        (request) => handleRequest(store, request),
      );
      store.setState({ channel });
      await channel.whenClosed;
      store.setState({ channel: undefined });
    } catch (error) {
      store.setState({ failure: getLinkFailure(error) });
      await new Promise((resolve) => setTimeout(resolve, LISTEN_RETRY_DELAY_MS));
    }
  }
}

async function handleRequest(
  store: ReplicaStore,
  request: PhoneRequest,
): Promise<Refusal | undefined> {
  if (request.type === 'retainLists') {
    void reportChanges(store);
    await updateReplica(store, (replica) => retainLists(replica, request.listIds));
    return undefined;
  }
  const { payload } = request;
  if (storeList(store.getState(), payload).lists.length > MAX_WATCH_LIST_COUNT)
    return 'tooManyLists';
  await updateReplica(store, (replica) => storeList(replica, payload));
  return undefined;
}
