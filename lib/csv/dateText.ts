import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { getDay, isLocalDate, toLocalDateTime } from '@/lib/dates/localDate';
import type { LocalDate } from '@/lib/model/values';

import { parseMonthName } from './monthNames';

export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date whose numbers have not been assigned to day, month and year yet. */
export interface DateParts {
  numbers: readonly string[];
  /** Present where the spelling fixes the order, as a leading four-digit year does. */
  order?: DateOrder;
  time?: string;
}

const MAX_DATE_TEXT_LENGTH = 60;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_DATE_PATTERN = /^[2-5]\d{4}([.,]\d+)?$/;
const ISO_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d:\d\d)(?::\d\d)?)?$/;
/** Notion appends the zone in which the time is shown. */
const ZONE_NAME_PATTERN = / \([a-z]{3,4}[-+\d:]*\)$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const TIME_PATTERN = /^(\d\d?)(?::(\d\d)(?::\d\d(?:[.,]\d+)?)?)? ?(?:([ap])\.?m\.?)?$/;
const DATE_TIME_PATTERN = /^(.*?\d\.?)(?:t|,? +(?:at )?)(\d\d?:\d\d.*?) ?(z|utc|[+-]\d\d:?\d\d)?$/;
const NUMERIC_DATE_PATTERN = /^(\d{1,4}) ?[-/.年 ] ?(\d\d?) ?[-/.月 ] ?(\d{1,4})[.日]?$/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const DAY_FIRST_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th|\.| de)?[-/ ]?([a-zäéû]{3,10})(?:\.| de)?[-/, ]*(\d{4}|\d\d)$/;
const MONTH_FIRST_PATTERN = /^([a-z]{3,9})\.?[-/ ]?(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/;

/** Reads "14:30", "2:30:15 PM" or "2pm" as `HH:mm`. */
export function parseTimeText(text: string): string | undefined {
  const [, hourText, minuteText, dayPeriod] = TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!hourText || !(minuteText ?? dayPeriod)) return undefined;
  const hour = Number(hourText);
  if (hour > (dayPeriod ? 12 : 23) || Number(minuteText) > 59) return undefined;
  const dayHour = dayPeriod ? (hour % 12) + (dayPeriod === 'p' ? 12 : 0) : hour;
  return `${String(dayHour).padStart(2, '0')}:${minuteText ?? '00'}`;
}

function splitDay(text: string): DateParts | undefined {
  const numbers = (NUMERIC_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text))?.slice(1);
  if (numbers) return { numbers, order: numbers[0]?.length === 4 ? 'ymd' : undefined };

  const dayFirstMatch = DAY_FIRST_PATTERN.exec(text);
  const [, first = '', second = '', year = ''] =
    dayFirstMatch ?? MONTH_FIRST_PATTERN.exec(text) ?? [];
  const [day, monthName] = dayFirstMatch ? [first, second] : [second, first];
  const month = year && parseMonthName(monthName);
  return month ? { numbers: [day, String(month), year], order: 'dmy' } : undefined;
}

/** Returns undefined if `text` is not spelled like a date with a year. */
export function splitDateText(text: string): DateParts | undefined {
  if (text.length > MAX_DATE_TEXT_LENGTH) return undefined;
  const isoMatch = ISO_PATTERN.exec(text);
  if (isoMatch) return { numbers: isoMatch.slice(1, 4), order: 'ymd', time: isoMatch[4] };

  const plainText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(ZONE_NAME_PATTERN, '');
  const [, dayText = plainText, timeText, zone] = DATE_TIME_PATTERN.exec(plainText) ?? [];
  const parts = splitDay(dayText);
  if (!parts || !timeText) return parts;

  const time = parseTimeText(timeText);
  if (!time) return undefined;
  // Midnight with a zone is how programs write an all-day date, which must not move to another day.
  if (!zone || parts.order !== 'ymd' || time === '00:00') return { ...parts, time };
  const offset = /\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(-2)}` : 'Z';
  const instant = new Date(`${joinDateParts({ ...parts, time }, 'ymd', 0)}:00${offset}`);
  return Number.isNaN(instant.getTime()) ? undefined : splitDateText(toLocalDateTime(instant));
}

/** Also reads the day count that a spreadsheet shows for an unformatted date, from 1954 to 2064. */
export function splitDateCell(text: string): DateParts | undefined {
  if (!SERIAL_DATE_PATTERN.test(text)) return splitDateText(text);
  const minuteCount = Math.round(Number(text.replace(',', '.')) * minutesInDay);
  const dateTime = new Date(SERIAL_EPOCH_MS + minuteCount * millisecondsInMinute)
    .toISOString()
    .slice(0, 16);
  return splitDateText(minuteCount % minutesInDay === 0 ? getDay(dateTime) : dateTime);
}

/** A two-digit year means the latest such year up to `maxYear`. An invalid date gives undefined. */
export function joinDateParts(
  parts: DateParts,
  columnOrder: DateOrder,
  maxYear: number,
): LocalDate | undefined {
  const order = parts.order ?? columnOrder;
  const getNumber = (letter: string) =>
    (parts.numbers[order.indexOf(letter)] ?? '').padStart(2, '0');
  const yearText = parts.numbers[order.indexOf('y')] ?? '';
  const year = yearText.length === 2 ? maxYear - ((maxYear - Number(yearText)) % 100) : yearText;
  const date = `${year}-${getNumber('m')}-${getNumber('d')}${parts.time ? `T${parts.time}` : ''}`;
  return isLocalDate(date) ? date : undefined;
}
