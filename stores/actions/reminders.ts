import { millisecondsInMinute } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';

import type { ChangeSet } from '@/lib/changes/changeSet';
import { indexById } from '@/lib/collections/indexById';
import { toLocalDay } from '@/lib/dates/localDate';
import { getItemLabel } from '@/lib/items/itemLabel';
import { changeItemStates } from '@/lib/items/itemState';
import type { ItemReference } from '@/lib/items/sectionItems';
import {
  hasActiveReminder,
  planReminders,
  type Reminder,
  type SnoozesByItemId,
} from '@/lib/reminders/planReminders';
import { t } from '@/locales/i18n';
import type { ReminderResponse } from '@/services/notifications/notifier';

import type { AppStore } from '../appStore';
import { getFormatContext } from '../getFormatContext';
import { runOperation } from '../runOperation';
import { showNotice } from './notices';

const SNOOZES_KEY = 'reminderSnoozes';
const SNOOZE_MINUTES = 60;

/** True if the pending notifications may differ after `changeSet`. */
export function affectsReminders({ items = [], lists = [] }: ChangeSet): boolean {
  return (
    lists.some(
      ({ before, after }) => before?.name !== after?.name || before?.type !== after?.type,
    ) ||
    items.some(
      ({ before, after }) =>
        before?.reminderLeadMinutes !== undefined || after?.reminderLeadMinutes !== undefined,
    )
  );
}

/**
 * Makes the pending notifications equal to the soonest reminders of the stored items.
 * `reschedulesAll` also replaces the unchanged ones.
 */
export async function synchronizeReminders(store: AppStore, { reschedulesAll = false } = {}) {
  const { repository, notifier } = store.services;
  if ((await notifier.getPermission()) !== 'granted') return;

  const context = getFormatContext(store);
  const snoozes = await loadSnoozes(store);
  const scheduled = await notifier.getScheduledReminders();
  const items = indexById([
    ...(await repository.loadDatedItems(toLocalDay(context.now))),
    // A snooze can run past midnight, when its item is no longer among the dated ones.
    ...(await repository.loadItemsById(Object.keys(snoozes))),
  ]);
  const { lists } = store.getState();
  const planned = planReminders([...items.values()], lists, snoozes, context);

  /** Android's inexact alarms stay pending after their time, and must still be delivered. */
  function isAwaitingDelivery({ itemId, fireAtMs }: Reminder): boolean {
    const item = items.get(itemId);
    const list = item && lists.get(item.listId);
    if (!item || !list) return false;
    return fireAtMs <= context.now.getTime() && hasActiveReminder(item, list);
  }

  for (const reminder of scheduled) {
    const isPlanned = planned.some(({ itemId }) => itemId === reminder.itemId);
    if (!isPlanned && !isAwaitingDelivery(reminder)) await notifier.cancelReminder(reminder.itemId);
  }
  for (const reminder of planned) {
    const isScheduled = scheduled.some((other) => isEqual(other, reminder));
    if (reschedulesAll || !isScheduled) await notifier.scheduleReminder(reminder);
  }
}

/** The item may have moved to another list since its notification was delivered. Never rejects. */
export async function locateRemindedItem(
  { services: { repository } }: AppStore,
  { itemId, listId }: ReminderResponse,
): Promise<ItemReference> {
  const [item] = await repository.loadItemsById([itemId]).catch((error: unknown) => {
    console.warn(`Loading item ${itemId} failed`, error);
    return [];
  });
  return item ?? { id: itemId, listId };
}

export function completeRemindedItem(store: AppStore, { id, listId }: ItemReference) {
  return runOperation(store, {
    listIds: [listId],
    computeChanges(context) {
      const item = context.getItemIndex(listId).itemsById.get(id);
      return item ? changeItemStates(context, [item], 'completed') : {};
    },
    undoMessage({ items }) {
      const item = items?.[0]?.after;
      return t('today.reminder.completed', { name: (item && getItemLabel(item)) ?? '' });
    },
  });
}

/** Stores the snooze. The next `synchronizeReminders` schedules it. */
export async function snoozeReminder(store: AppStore, itemId: string): Promise<void> {
  const { repository, getNow } = store.services;
  const [item] = await repository.loadItemsById([itemId]);
  if (!item?.date) return;

  const snooze = {
    untilMs: getNow().getTime() + SNOOZE_MINUTES * millisecondsInMinute,
    itemDate: item.date,
  };
  await repository.writeValue(SNOOZES_KEY, { ...(await loadSnoozes(store)), [itemId]: snooze });
  showNotice(store, { message: t('today.reminder.snoozed') });
}

/** The snoozes that have not ended. */
async function loadSnoozes({ services }: AppStore): Promise<SnoozesByItemId> {
  const snoozes = ((await services.repository.readValue(SNOOZES_KEY)) ?? {}) as SnoozesByItemId;
  const nowMs = services.getNow().getTime();
  return Object.fromEntries(
    Object.entries(snoozes).filter(([, snooze]) => snooze && snooze.untilMs > nowMs),
  );
}
