import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { getDay, toDate } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { formatRelativeDay } from '@/lib/listTypes/rowDates';
import type { LocalDate } from '@/lib/model/values';

const DAYS_PER_WEEK = 7;

/** "Yesterday", "Today", "Tomorrow", a weekday within a week of today, or else the date. */
export function formatAgendaDay(date: LocalDate, context: FormatContext): string {
  const day = toDate(getDay(date));
  const dayDistance = Math.abs(differenceInCalendarDays(day, context.now));
  const isNamedByWeekday = dayDistance > 1 && dayDistance < DAYS_PER_WEEK;
  return isNamedByWeekday ? format(day, 'EEEE') : formatRelativeDay(date, context);
}
