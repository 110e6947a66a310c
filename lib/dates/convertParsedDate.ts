import type { ParsedResult } from 'chrono-node/en';

import type { LocalDate } from '@/lib/model/values';

import { isLocalDate, toLocalDateTime, toLocalDay } from './localDate';

/** The date that chrono-node read. Undefined beyond the year 9999, which no file can hold. */
export function convertParsedDate(components: ParsedResult['start']): LocalDate | undefined {
  const formatDate = components.isCertain('hour') ? toLocalDateTime : toLocalDay;
  const date = formatDate(components.date());
  return isLocalDate(date) ? date : undefined;
}
