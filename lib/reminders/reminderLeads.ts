import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { formatTime } from '@/lib/dates/formatDate';
import { getTime } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { LocalDate } from '@/lib/model/values';

/** The time from which the reminder of an all-day date counts. */
export const ALL_DAY_REMINDER_TIME = '09:00';

const DAY_LEADS = [1, 2, 7].map((dayCount) => dayCount * minutesInDay);

/** The lead times, in minutes, that the editor offers for `date`. */
export function getReminderLeads(date: LocalDate): number[] {
  return getTime(date) ? [0, 10, 30, 60, 120, ...DAY_LEADS] : [0, ...DAY_LEADS];
}

export function formatReminderLead(leadMinutes: number, date: LocalDate, context: FormatContext) {
  const { t } = context;
  if (leadMinutes === 0) {
    return getTime(date)
      ? t('today.reminder.atTime')
      : t('today.reminder.onTheDay', { time: formatTime(ALL_DAY_REMINDER_TIME, context) });
  }
  if (leadMinutes % minutesInDay === 0) {
    return t('today.reminder.daysBefore', { count: leadMinutes / minutesInDay });
  }
  if (leadMinutes % minutesInHour === 0) {
    return t('today.reminder.hoursBefore', { count: leadMinutes / minutesInHour });
  }
  return t('today.reminder.minutesBefore', { count: leadMinutes });
}
