import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';

import type { LocalDate } from '@/lib/model/values';

const LOCAL_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})(?:T(?:[01]\d|2[0-3]):[0-5]\d)?$/;

export function isLocalDate(text: string): boolean {
  const match = LOCAL_DATE_PATTERN.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

/** Returns the `YYYY-MM-DD` part. */
export function getDay(localDate: LocalDate): LocalDate {
  return localDate.slice(0, 10);
}

/** Returns the `HH:mm` part, or undefined for an all-day date. */
export function getTime(localDate: LocalDate): string | undefined {
  return localDate.slice(11) || undefined;
}

export function toLocalDay(date: Date): LocalDate {
  return format(date, 'yyyy-MM-dd');
}

export function toLocalDateTime(date: Date): LocalDate {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

/** Returns the instant of `localDate` in the device's time zone. An all-day date gives noon. */
export function toDate(localDate: LocalDate): Date {
  return new Date(`${getDay(localDate)}T${getTime(localDate) ?? '12:00'}:00`);
}

/** An all-day date is past from the next day, and a date with a time from the next minute. */
export function isPast(localDate: LocalDate, now: Date): boolean {
  return localDate < (getTime(localDate) ? toLocalDateTime(now) : toLocalDay(now));
}

/** Replaces the `HH:mm` part. An undefined `time` gives an all-day date. */
export function setTime(localDate: LocalDate, time: string | undefined): LocalDate {
  return time ? `${getDay(localDate)}T${time}` : getDay(localDate);
}

/** Returns `time` on a fixed day, which keeps a time that daylight saving skips, such as 02:30. */
export function timeToDate(time: string): Date {
  return toDate(`2000-01-01T${time}`);
}
