import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { toDate } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Totals } from '@/lib/totals/totals';

import { getKeyedTotals, getMonthTotal } from './keyedTotals';
import type { ChartEntry } from './summaryCardDescription';

const MONTH_COUNT = 6;

/** The consecutive months up to the last one that has a total, oldest first. */
export function getMonthEntries(
  totals: Totals,
  formatValue: (value: number, context: FormatContext) => string,
  context: FormatContext,
): ChartEntry[] {
  const lastMonth = getKeyedTotals(totals, 'month').at(-1)?.member;
  if (!lastMonth) return [];
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const date = subMonths(toDate(`${lastMonth}-01`), MONTH_COUNT - 1 - index);
    const value = getMonthTotal(totals, 'month', date);
    return { label: format(date, 'MMM'), value, text: formatValue(value, context) };
  });
}
