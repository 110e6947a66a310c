import { format } from 'date-fns/format';

import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Instant, LocalDate } from '@/lib/model/values';

import { getDay, getTime, timeToDate, toDate, toLocalDateTime } from './localDate';

/** Formats the day as "Sat, Jan 16", or as "Jan 16, 2025" outside the current year. */
export function formatDay(localDate: LocalDate, { now }: FormatContext): string {
  const date = toDate(getDay(localDate));
  return format(date, date.getFullYear() === now.getFullYear() ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** Formats an `HH:mm` time. A no-break space keeps AM or PM on the same line. */
export function formatTime(time: string, { uses24HourClock }: FormatContext): string {
  return uses24HourClock ? time : format(timeToDate(time), 'h:mm\u00A0a');
}

export function formatLocalDate(localDate: LocalDate, context: FormatContext): string {
  const time = getTime(localDate);
  const day = formatDay(localDate, context);
  return time ? `${day} · ${formatTime(time, context)}` : day;
}

export function formatInstant(instant: Instant, context: FormatContext): string {
  const date = new Date(instant);
  const time = toLocalDateTime(date).slice(11);
  return `${format(date, 'MMM d, yyyy')} · ${formatTime(time, context)}`;
}

/** Formats the day as "Jan 16, 2027", for a date such as a birthday, whose weekday is no help. */
export function formatFullDay(localDate: LocalDate): string {
  return format(toDate(getDay(localDate)), 'MMM d, yyyy');
}
