import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatDay } from '@/lib/dates/formatDate';
import { getDay, toDate } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { LocalDate } from '@/lib/model/values';

const DAYS_PER_WEEK = 7;

/** "Yesterday", "Today", "Tomorrow", a weekday within a week of today, or else the date. */
export function formatAgendaDay(date: LocalDate, context: FormatContext): string {
  const day = toDate(getDay(date));
  const dayOffset = differenceInCalendarDays(day, context.now);
  if (dayOffset === -1) return context.t('today.days.yesterday');
  if (dayOffset === 0) return context.t('today.days.today');
  if (dayOffset === 1) return context.t('today.days.tomorrow');
  return Math.abs(dayOffset) < DAYS_PER_WEEK ? format(day, 'EEEE') : formatDay(date, context);
}
