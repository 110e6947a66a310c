import { toLocalDay } from '@/lib/dates/localDate';
import type { LocalDate } from '@/lib/model/values';
import type { Totals } from '@/lib/totals/totals';

/** A family of totals with one member per category, month, date or column. */
type TotalsFamily =
  'category' | 'month' | 'deposits' | 'withdrawals' | 'due' | 'day' | 'sum' | 'count';

export function getTotalsKey(family: TotalsFamily, member: string): string {
  return `${family}:${member}`;
}

/** Returns the family's members that have a sum other than zero, in ascending order. */
export function getKeyedTotals(
  totals: Totals,
  family: TotalsFamily,
): { member: string; sum: number }[] {
  const prefix = getTotalsKey(family, '');
  return Object.keys(totals)
    .filter((key) => key.startsWith(prefix))
    .sort()
    .map((key) => ({ member: key.slice(prefix.length), sum: totals[key] ?? 0 }));
}

/** Returns the `YYYY-MM` part. */
function getMonth(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}

/** The total of `value` in the month of `date`. An undated item is in no month. */
export function createMonthTotal(
  family: TotalsFamily,
  date: LocalDate | undefined,
  value: number,
): Totals {
  return date ? { [getTotalsKey(family, getMonth(date))]: value } : {};
}

export function getMonthTotal(totals: Totals, family: TotalsFamily, date: Date): number {
  return totals[getTotalsKey(family, getMonth(toLocalDay(date)))] ?? 0;
}
