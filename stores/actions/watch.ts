import type { List } from '@/lib/model/list';
import { isTooLongForWatch } from '@/lib/watch/createWatchPayload';
import type { LinkFailure } from '@/lib/watch/linkError';
import { MAX_WATCH_ITEM_COUNT, MAX_WATCH_LIST_COUNT } from '@/lib/watch/protocol';
import { t } from '@/locales/i18n';
import type { WatchDevice } from '@/services/watch/watchLink';

import { scheduleSendLists, sendLists } from '../watch/sendLists';
import { findEntry, markListChanged, updateStoredState, type WatchSync } from '../watch/watchSync';
import { showError, showNotice } from './notices';

export function formatLinkFailure(failure: LinkFailure): string {
  return t(`watch.failures.${failure}`, { maxCount: MAX_WATCH_LIST_COUNT });
}

/** Queues the list, tries to send it, and reports the outcome in a notice. */
export async function sendToWatch(
  sync: WatchSync,
  { id: listId, name }: Pick<List, 'id' | 'name'>,
  openWatchSettings: () => void,
) {
  const { appStore } = sync;
  if (!appStore.services.watchLink.isSupported) {
    showNotice(appStore, { message: t('watch.unsupported.notice') });
    return;
  }
  if (isTooLongForWatch(appStore.getState().totalsByListId.get(listId))) {
    showError(appStore, t('watch.tooLong', { name, maxCount: MAX_WATCH_ITEM_COUNT }));
    return;
  }

  if (findEntry(sync, listId)) {
    await markListChanged(sync, listId);
  } else {
    const entries = [...sync.getState().entries, { listId, needsSend: true }];
    await updateStoredState(sync, { entries });
  }
  if (!sync.getState().device) {
    showNotice(appStore, {
      message: t('watch.queued', { name, reason: t('watch.noDevice') }),
      action: { label: t('watch.setUp'), run: openWatchSettings },
    });
    return;
  }

  showNotice(appStore, { message: t('watch.sending', { name }) });
  const failure = await sendLists(sync);
  const entry = findEntry(sync, listId);
  if (!entry) return;
  if (failure && entry.needsSend) {
    showNotice(appStore, {
      message: t('watch.queued', { name, reason: formatLinkFailure(failure) }),
      action: { label: t('watch.viewQueue'), run: openWatchSettings },
    });
  } else {
    showNotice(appStore, { message: t('watch.sent', { name }) });
  }
}

/** Cancels a queued send, or removes a sent list from the watch at the next sync. */
export async function removeFromWatch(sync: WatchSync, listId: string) {
  const entries = sync.getState().entries.filter((entry) => entry.listId !== listId);
  await updateStoredState(sync, { entries });
  scheduleSendLists(sync);
}

/** Sends every list, which also refills a watch that has lost its data. */
export async function syncWatchNow(sync: WatchSync) {
  const { appStore } = sync;
  const previousNotice = appStore.getState().notice;
  for (const { listId } of sync.getState().entries) await markListChanged(sync, listId);
  const failure = await sendLists(sync);
  const { notice } = appStore.getState();
  // A notice from this sync says what was sent or what came back, which is more specific.
  const hasNewNotice = notice !== undefined && notice !== previousNotice;
  if (failure) showError(appStore, formatLinkFailure(failure));
  else if (!hasNewNotice) showNotice(appStore, { message: t('watch.synced') });
}

/** Every list is queued for the new device. */
export async function selectWatch(sync: WatchSync, device: WatchDevice) {
  sync.appStore.services.watchLink.selectDevice(device.id);
  sync.setState({ isConnected: false, failure: undefined });
  const entries = sync.getState().entries.map(({ listId }) => ({ listId, needsSend: true }));
  await updateStoredState(sync, { device, entries });
  await sendLists(sync);
}

/** A connected watch deletes its lists first. */
export async function forgetWatch(sync: WatchSync) {
  await updateStoredState(sync, { entries: [] });
  if (sync.getState().isConnected) await sendLists(sync);
  sync.appStore.services.watchLink.selectDevice(undefined);
  sync.setState({ isConnected: false, failure: undefined });
  await updateStoredState(sync, { device: undefined });
}
