import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue, type EnqueueTask } from '@/lib/async/createTaskQueue';
import type { LinkFailure } from '@/lib/watch/linkError';
import type { MergeSummary } from '@/lib/watch/mergeWatchChanges';
import { t } from '@/locales/i18n';

import { showError } from '../actions/notices';
import type { AppStore, Notice } from '../appStore';

const STORAGE_KEY = 'watchSync';

/** A list that belongs on the watch. Its payload is built when it is sent, so it is the newest. */
const entrySchema = v.object({
  listId: v.string(),
  /** Undefined while the first send is queued. */
  sentAt: v.optional(v.string()),
  needsSend: v.boolean(),
});

const storedStateSchema = v.object({
  device: v.optional(v.object({ id: v.string(), name: v.string() })),
  entries: v.array(entrySchema),
});

export type WatchEntry = v.InferOutput<typeof entrySchema>;
type StoredState = v.InferOutput<typeof storedStateSchema>;

export interface WatchSyncState extends StoredState {
  isLoaded: boolean;
  isConnected: boolean;
  /** Why the last sync stopped. */
  failure?: LinkFailure;
}

/** The phone's side of the watch sync. */
export interface WatchSync extends StoreApi<WatchSyncState> {
  appStore: AppStore;
  /** Runs one sync at a time. */
  enqueue: EnqueueTask;
  /** The lists that have changed since their payload was last built. */
  changedListIds: Set<string>;
  updateTimeout?: ReturnType<typeof setTimeout>;
  lastMerge?: MergeSummary & { notice: Notice };
}

export function createWatchSync(appStore: AppStore): WatchSync {
  return {
    ...createStore<WatchSyncState>(() => ({ entries: [], isLoaded: false, isConnected: false })),
    appStore,
    enqueue: createTaskQueue(),
    changedListIds: new Set(),
  };
}

/** The entry of a deleted list stays until the next start, so that Undo also restores it here. */
export async function loadStoredState({ appStore, setState }: WatchSync) {
  const storedValue = await appStore.services.repository.readValue(STORAGE_KEY);
  const { device, entries } = v.parse(v.fallback(storedStateSchema, { entries: [] }), storedValue);
  const { lists } = appStore.getState();
  setState({ device, entries: entries.filter(({ listId }) => lists.has(listId)), isLoaded: true });
}

export async function updateStoredState(sync: WatchSync, changedValues: Partial<StoredState>) {
  sync.setState(changedValues);
  const { device, entries } = sync.getState();
  try {
    await sync.appStore.services.repository.writeValue(STORAGE_KEY, { device, entries });
  } catch (error) {
    showError(sync.appStore, t('common.saveFailed'), error);
  }
}

export function findEntry(sync: WatchSync, listId: string): WatchEntry | undefined {
  return sync.getState().entries.find((entry) => entry.listId === listId);
}

export function updateEntry(sync: WatchSync, listId: string, changedValues: Partial<WatchEntry>) {
  const entries = sync
    .getState()
    .entries.map((entry) => (entry.listId === listId ? { ...entry, ...changedValues } : entry));
  return updateStoredState(sync, { entries });
}

/** Writes to storage only for the first change since the list was sent. */
export async function markListChanged(sync: WatchSync, listId: string) {
  const entry = findEntry(sync, listId);
  if (!entry) return;
  sync.changedListIds.add(listId);
  if (!entry.needsSend) await updateEntry(sync, listId, { needsSend: true });
}
