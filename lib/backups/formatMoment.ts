import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatDay, formatTime } from '@/lib/dates/formatDate';
import { getTime, toLocalDateTime } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Instant } from '@/lib/model/values';

/** Formats as "today, 7:02 AM", "yesterday, 7:02 AM" or "Fri, Jan 8, 7:02 AM". */
export function formatMoment(instant: Instant, context: FormatContext): string {
  const { t, now } = context;
  const localDate = toLocalDateTime(new Date(instant));
  const relativeDays = [t('backups.today'), t('backups.yesterday')];
  return t('backups.moment', {
    day: relativeDays[differenceInCalendarDays(now, instant)] ?? formatDay(localDate, context),
    time: formatTime(getTime(localDate) ?? '', context),
  });
}

export function formatMomentAsTitle(instant: Instant, context: FormatContext): string {
  const text = formatMoment(instant, context);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
