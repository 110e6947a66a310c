import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { formatLocalDate } from '@/lib/dates/formatDate';
import { getTime, setTime, toDate } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { isOpen } from '@/lib/items/dueState';
import { getItemLabel } from '@/lib/items/itemLabel';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { LocalDate } from '@/lib/model/values';
import { isAgendaItem, type DatedItem } from '@/lib/today/agendaItems';

import { ALL_DAY_REMINDER_TIME } from './reminderLeads';

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_REMINDER_COUNT = 60;

export interface Reminder {
  itemId: string;
  listId: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  fireAtMs: number;
}

export interface Snooze {
  untilMs: number;
  /** The item's date at the time. Rescheduling the item ends the snooze. */
  itemDate: LocalDate;
}

export type SnoozesByItemId = Readonly<Record<string, Snooze | undefined>>;

/** When a reminder fires, in the device's current time zone. */
export function getReminderTimeMs(date: LocalDate, leadMinutes: number): number {
  const start = toDate(setTime(date, getTime(date) ?? ALL_DAY_REMINDER_TIME));
  // Whole days are counted on the calendar, so that daylight saving does not shift the hour.
  start.setDate(start.getDate() - Math.floor(leadMinutes / minutesInDay));
  return start.getTime() - (leadMinutes % minutesInDay) * millisecondsInMinute;
}

/** True for an open item on the agenda that has a reminder, whether or not its time has passed. */
export function hasActiveReminder(
  item: Item,
  list: List,
): item is DatedItem & { reminderLeadMinutes: number } {
  return item.reminderLeadMinutes !== undefined && isAgendaItem(item, list) && isOpen(item);
}

/** The soonest future reminders of `items`. */
export function planReminders(
  items: readonly Item[],
  lists: ReadonlyMap<string, List>,
  snoozes: SnoozesByItemId,
  context: FormatContext,
): Reminder[] {
  const upcoming = items.flatMap((item) => {
    const list = lists.get(item.listId);
    if (!list || !hasActiveReminder(item, list)) return [];
    const snooze = snoozes[item.id];
    const snoozedUntilMs = snooze?.itemDate === item.date ? snooze.untilMs : 0;
    const fireAtMs = Math.max(
      getReminderTimeMs(item.date, item.reminderLeadMinutes),
      snoozedUntilMs,
    );
    return fireAtMs > context.now.getTime() ? { item, list, fireAtMs } : [];
  });

  return upcoming
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT)
    .map(({ item, list, fireAtMs }) => ({
      itemId: item.id,
      listId: list.id,
      title: getItemLabel(item) ?? list.name,
      body: [
        context.t(`fields.dateKinds.${item.dateKind}`),
        formatLocalDate(item.date, context),
        list.name,
      ].join(' · '),
      fireAtMs,
    }));
}
