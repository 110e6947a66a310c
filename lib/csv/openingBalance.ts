import type { Item } from '@/lib/model/item';
import type { Money } from '@/lib/model/values';
import { fromSumUnits, toSumUnits } from '@/lib/money/money';

export interface StatementRow {
  item: Item;
  /** The bank's running balance after this row. */
  balance?: Money;
}

export function isNewestFirst(rows: readonly StatementRow[]): boolean {
  const dates = rows.flatMap(({ item }) => item.date ?? []);
  const [firstDate = '', lastDate = ''] = [dates[0], dates.at(-1)];
  if (firstDate !== lastDate) return firstDate > lastDate;
  return getOpeningBalances([...rows].reverse()).size < getOpeningBalances(rows).size;
}

/** The opening balances that the running balances imply, in sum units, the earliest first. */
function getOpeningBalances(chronologicalRows: readonly StatementRow[]): Set<number> {
  const openingBalances = new Set<number>();
  let total = 0;
  for (const { item, balance } of chronologicalRows) {
    const amount = item.fields.amount as Money | undefined;
    total += amount ? toSumUnits(amount) : 0;
    if (balance) openingBalances.add(toSumUnits(balance) - total);
  }
  return openingBalances;
}

/** Returns the balance before the first row, or undefined if no row has a running balance. */
export function deriveOpeningBalance(chronologicalRows: readonly StatementRow[]) {
  const [sumUnits, ...otherBalances] = getOpeningBalances(chronologicalRows);
  if (sumUnits === undefined) return undefined;
  const exponent = chronologicalRows.reduce(
    (maxExponent, { item, balance }) =>
      Math.max(
        maxExponent,
        balance?.exponent ?? 0,
        (item.fields.amount as Money | undefined)?.exponent ?? 0,
      ),
    0,
  );

  return {
    openingBalance: fromSumUnits(sumUnits, exponent),
    isConsistent: otherBalances.length === 0,
  };
}
