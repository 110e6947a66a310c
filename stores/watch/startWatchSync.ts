import { getAffectedListIds, type ChangeSet } from '@/lib/changes/changeSet';

import { receiveChanges } from './receiveChanges';
import { scheduleSendLists, sendLists } from './sendLists';
import { findEntry, loadStoredState, markListChanged, type WatchSync } from './watchSync';

/** Only the phone can open a connection, so it retries while the app runs. */
export const SYNC_INTERVAL_MS = 30_000;

/** Loads the queue and keeps the watch up to date until the returned function is called. */
export function startWatchSync(sync: WatchSync): () => void {
  const { commitListeners, services } = sync.appStore;
  const { watchLink } = services;
  if (!watchLink.isSupported) return () => undefined;

  function handleCommit(changeSet: ChangeSet) {
    if (sync.getState().entries.length === 0) return;
    const hasEntry = (listId: string) => findEntry(sync, listId) !== undefined;
    const listIds = [...getAffectedListIds(changeSet, hasEntry)].filter(hasEntry);
    for (const listId of listIds) void markListChanged(sync, listId);
    if (listIds.length > 0) scheduleSendLists(sync);
  }

  async function restoreState() {
    await loadStoredState(sync);
    watchLink.selectDevice(sync.getState().device?.id);
  }

  commitListeners.add(handleCommit);
  const removeChangesListener = watchLink.onChanges((changes) => receiveChanges(sync, changes));
  const removeDisconnectListener = watchLink.onDisconnect(() => {
    sync.setState({ isConnected: false });
  });
  sync.enqueue(restoreState).catch((error: unknown) => {
    console.warn('Loading the watch queue failed', error);
    sync.setState({ isLoaded: true });
  });
  void sendLists(sync);
  const interval = setInterval(() => void sendLists(sync), SYNC_INTERVAL_MS);

  return () => {
    clearInterval(interval);
    clearTimeout(sync.updateTimeout);
    commitListeners.delete(handleCommit);
    removeChangesListener();
    removeDisconnectListener();
    watchLink.selectDevice(undefined);
  };
}
