import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isWeekend } from 'date-fns/isWeekend';
import { max } from 'date-fns/max';

import { getDay, getTime, setTime, toDate, toLocalDay } from '@/lib/dates/localDate';
import type { Repeat, RepeatFrequency } from '@/lib/model/item';
import type { LocalDate } from '@/lib/model/values';

const DAYS = { add: addDays, count: differenceInCalendarDays };
const MONTHS = { add: addMonths, count: differenceInCalendarMonths };

const INTERVALS = {
  daily: { unit: DAYS, length: 1 },
  weekdays: { unit: DAYS, length: 1 },
  weekly: { unit: DAYS, length: 7 },
  monthly: { unit: MONTHS, length: 1 },
  yearly: { unit: MONTHS, length: 12 },
} satisfies Record<RepeatFrequency, unknown>;

/**
 * The first date of the series that is after `currentDate` and `repeat.originalDay` and not before
 * today, at the anchor's time. Counting from the anchor brings the 31st back after a shorter month.
 */
export function getNextOccurrence(repeat: Repeat, currentDate: LocalDate, now: Date): LocalDate {
  const { unit, length } = INTERVALS[repeat.frequency];
  const anchor = toDate(getDay(repeat.anchorDate));
  const lastDay = max([currentDate, repeat.originalDay ?? currentDate].map(getDay).map(toDate));
  const earliestDay = max([addDays(lastDay, 1), toDate(toLocalDay(now))]);

  let intervalCount = Math.max(1, Math.floor(unit.count(earliestDay, anchor) / length));
  const isAcceptable = (date: Date) =>
    date >= earliestDay && !(repeat.frequency === 'weekdays' && isWeekend(date));
  while (!isAcceptable(unit.add(anchor, intervalCount * length))) intervalCount++;

  return setTime(toLocalDay(unit.add(anchor, intervalCount * length)), getTime(repeat.anchorDate));
}
