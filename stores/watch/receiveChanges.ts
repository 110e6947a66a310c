import { indexById } from '@/lib/collections/indexById';
import {
  mergeWatchChanges,
  summarizeMerge,
  type MergeSummary,
} from '@/lib/watch/mergeWatchChanges';
import type { WatchChange } from '@/lib/watch/protocol';
import { t } from '@/locales/i18n';

import { showNotice } from '../actions/notices';
import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';
import { scheduleSendLists } from './sendLists';
import { markListChanged, type WatchSync } from './watchSync';

/** Merges the watch's changes, and resolves to true once they are stored. */
export async function receiveChanges(sync: WatchSync, changes: readonly WatchChange[]) {
  const locatedChanges = await locateChanges(sync.appStore, changes);
  const changeSet = await runOperation(sync.appStore, {
    listIds: getListIds(locatedChanges),
    computeChanges: (context) => mergeWatchChanges(context, locatedChanges),
  });
  if (!changeSet) return false;

  // The list is sent again even if nothing changed, because the watch still shows a losing change.
  for (const listId of getListIds(changes)) await markListChanged(sync, listId);
  scheduleSendLists(sync);
  showMergeNotice(sync, summarizeMerge(changeSet));
  return true;
}

/** Gives the change of an item that has moved since it was sent the item's current list. */
async function locateChanges({ services }: AppStore, changes: readonly WatchChange[]) {
  const items = await services.repository.loadItemsById(changes.map(({ itemId }) => itemId));
  const itemsById = indexById(items);
  return changes.map((change) => ({
    ...change,
    listId: itemsById.get(change.itemId)?.listId ?? change.listId,
  }));
}

function getListIds(changes: readonly WatchChange[]): string[] {
  return [...new Set(changes.map(({ listId }) => listId))];
}

/** Ticks arrive one by one while the watch is connected, so a visible notice keeps counting. */
function showMergeNotice(sync: WatchSync, { completedCount, reopenedCount }: MergeSummary) {
  if (completedCount + reopenedCount === 0) return;
  const { appStore, lastMerge } = sync;
  const shownMerge = lastMerge?.notice === appStore.getState().notice ? lastMerge : undefined;
  const summary = {
    completedCount: completedCount + (shownMerge?.completedCount ?? 0),
    reopenedCount: reopenedCount + (shownMerge?.reopenedCount ?? 0),
  };
  const notice = { message: formatMergeSummary(summary) };
  sync.lastMerge = { ...summary, notice };
  showNotice(appStore, notice);
}

function formatMergeSummary({ completedCount, reopenedCount }: MergeSummary): string {
  if (reopenedCount === 0) return t('watch.completed', { count: completedCount });
  if (completedCount === 0) return t('watch.reopened', { count: reopenedCount });
  return t('watch.completedAndReopened', { count: completedCount, reopenedCount });
}
