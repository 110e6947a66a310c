import type { Money } from '@/lib/model/values';
import { fromSumUnits, toSumUnits } from '@/lib/money/money';

import type { Entry } from './readEntries';

/** A transaction, or a row that only states the balance. */
export interface BalanceStep {
  amount?: Money;
  /** The balance after `amount`. */
  balance?: Money;
}

/** Only a date or a page may follow `labels`, because "Previous balance payment" is a transaction. */
function createBalanceRowPattern(labels: string): RegExp {
  const suffix = String.raw`[^a-z]*$|\W+(\d|(as of|as at|at|on|per|am|from previous|to next) )`;
  return new RegExp(`^(${labels})(${suffix})`, 'i');
}

const OPENING_ROW_PATTERN = createBalanceRowPattern(
  '(opening|beginning|previous) balance|(balance )?brought forward|anfangssaldo',
);
const CLOSING_ROW_PATTERN = createBalanceRowPattern(
  '(closing|ending) balance|(balance )?carried forward|endsaldo',
);

/** Splits off rows such as "Opening balance", which state a balance and are no transactions. */
export function separateBalanceRows(entries: readonly Entry[]) {
  const transactions: Entry[] = [];
  const openingRows: Entry[] = [];
  const closingRows: Entry[] = [];
  for (const entry of entries) {
    const { title = '' } = entry.item;
    if (OPENING_ROW_PATTERN.test(title)) openingRows.push(entry);
    else if (CLOSING_ROW_PATTERN.test(title)) closingRows.push(entry);
    else transactions.push(entry);
  }
  return { transactions, openingRows, closingRows };
}

export function getEntryAmount({ item }: Entry): Money | undefined {
  return item.fields.amount as Money | undefined;
}

export function toBalanceStep(entry: Entry): BalanceStep {
  return { amount: getEntryAmount(entry), balance: entry.balance };
}

/** The opening balances that the running balances imply, in sum units, the earliest first. */
function getOpeningBalances(chronologicalSteps: readonly BalanceStep[]): Set<number> {
  const openingBalances = new Set<number>();
  let total = 0;
  for (const { amount, balance } of chronologicalSteps) {
    total += amount ? toSumUnits(amount) : 0;
    if (balance) openingBalances.add(toSumUnits(balance) - total);
  }
  return openingBalances;
}

export function isNewestFirst(entries: readonly Entry[]): boolean {
  const datedEntries = entries.filter(({ item }) => item.date);
  const firstDate = datedEntries[0]?.item.date ?? '';
  const lastDate = datedEntries.at(-1)?.item.date ?? '';
  if (firstDate !== lastDate) return firstDate > lastDate;
  const steps = entries.map(toBalanceStep);
  return getOpeningBalances([...steps].reverse()).size < getOpeningBalances(steps).size;
}

/** Returns the balance before the first step, or undefined if no step has a balance. */
export function deriveOpeningBalance(chronologicalSteps: readonly BalanceStep[]) {
  const openingBalances = getOpeningBalances(chronologicalSteps);
  const [sumUnits] = openingBalances;
  if (sumUnits === undefined) return undefined;
  const exponent = chronologicalSteps.reduce(
    (maxExponent, { amount, balance }) =>
      Math.max(maxExponent, balance?.exponent ?? 0, amount?.exponent ?? 0),
    0,
  );
  return {
    openingBalance: fromSumUnits(sumUnits, exponent),
    isConsistent: openingBalances.size === 1,
  };
}
