import { getOwnedSections } from '@/lib/changes/operationContext';
import {
  createWatchPayload,
  isTooLongForWatch,
  sortItemsForWatch,
} from '@/lib/watch/createWatchPayload';
import { getLinkFailure, type LinkFailure } from '@/lib/watch/linkError';
import { t } from '@/locales/i18n';

import { showNotice } from '../actions/notices';
import { findEntry, updateEntry, type WatchSync } from './watchSync';

export const UPDATE_DEBOUNCE_MS = 1000;

/** Brings the watch's lists up to date. It never rejects, and resolves to the failure, if any. */
export function sendLists(sync: WatchSync): Promise<LinkFailure | undefined> {
  return sync.enqueue(async () => {
    const { device, entries } = sync.getState();
    if (!device) return 'unreachable';
    const { lists } = sync.appStore.getState();
    const listIds = entries.map(({ listId }) => listId).filter((listId) => lists.has(listId));
    try {
      await sync.appStore.services.watchLink.retainLists(listIds);
      sync.setState({ isConnected: true });
      for (const listId of listIds) await sendListIfNeeded(sync, listId);
      sync.setState({ failure: undefined });
      return undefined;
    } catch (error) {
      const failure = getLinkFailure(error);
      sync.setState({ failure });
      return failure;
    }
  });
}

/** Sends once changes pause. Without a connection, the periodic sync sends them instead. */
export function scheduleSendLists(sync: WatchSync) {
  clearTimeout(sync.updateTimeout);
  if (!sync.getState().isConnected) return;
  sync.updateTimeout = setTimeout(() => void sendLists(sync), UPDATE_DEBOUNCE_MS);
}

async function sendListIfNeeded(sync: WatchSync, listId: string) {
  const { appStore, changedListIds } = sync;
  const { repository, watchLink, locale, getNow } = appStore.services;
  const { lists, sections, totalsByListId } = appStore.getState();
  const entry = findEntry(sync, listId);
  const list = lists.get(listId);
  if (!list || !entry?.needsSend || isTooLongForWatch(totalsByListId.get(listId))) return;

  changedListIds.delete(listId);
  const items = sortItemsForWatch(
    list,
    getOwnedSections(sections, listId),
    await repository.loadItems(listId),
    locale.getLocale().languageTag,
  );
  const payload = createWatchPayload(list, items, getNow());
  await watchLink.send(payload);
  await updateEntry(sync, listId, {
    sentAt: payload.sentAt,
    needsSend: changedListIds.has(listId),
  });
  if (!entry.sentAt) showNotice(appStore, { message: t('watch.sent', { name: list.name }) });
}
