import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatTime } from '@/lib/dates/formatDate';
import { getDay, getTime, toDate } from '@/lib/dates/localDate';
import type { TintName } from '@/lib/design/theme';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { DateKind } from '@/lib/model/item';
import type { LocalDate } from '@/lib/model/values';

export const DATE_KIND_TINTS: Record<DateKind, TintName> = {
  due: 'red',
  reservation: 'blue',
  appointment: 'purple',
  about: 'yellow',
};

/** Formats the day as "Jan 16", with the year if it differs from that of `referenceDate`. */
export function formatShortDay(localDate: LocalDate, referenceDate: Date): string {
  const date = toDate(getDay(localDate));
  return format(date, date.getFullYear() === referenceDate.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats the day as "Yesterday", "Today", "Tomorrow" or "Jan 16". */
export function formatRelativeDay(localDate: LocalDate, { t, now }: FormatContext): string {
  const dayOffset = differenceInCalendarDays(toDate(getDay(localDate)), now);
  if (dayOffset === -1) return t('listTypes.row.yesterday');
  if (dayOffset === 0) return t('listTypes.row.today');
  if (dayOffset === 1) return t('listTypes.row.tomorrow');
  return formatShortDay(localDate, now);
}

/** Returns undefined for an all-day date. */
export function formatTimeOfDate(localDate: LocalDate, context: FormatContext): string | undefined {
  const time = getTime(localDate);
  return time && formatTime(time, context);
}
