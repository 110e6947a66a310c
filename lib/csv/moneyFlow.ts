import { listTypes } from '@/lib/listTypes/listTypes';
import type { ListTypeId } from '@/lib/model/list';
import type { Money } from '@/lib/model/values';
import { fromSumUnits, toSumUnits } from '@/lib/money/money';

import type { CsvColumn } from './findTable';
import { splitNumberText } from './numberText';

/** Money that leaves is negative in an account, and positive in a list of expenses. */
export function getOutflowSign(type: ListTypeId): number {
  return listTypes[type].hasPositiveOutflows ? 1 : -1;
}

/** Banks write debits and credits with either sign. The rarer sign marks a reversal. */
export function getUsualSign(column: CsvColumn | undefined): number {
  const amounts = column?.samples.filter((text) => /[1-9]/.test(text)) ?? [];
  const negativeCount = amounts.filter((text) => splitNumberText(text)?.isNegative).length;
  return negativeCount > 0 && negativeCount * 2 >= amounts.length ? -1 : 1;
}

/** Returns `first + sign * second`, or undefined if both are absent. */
export function addMoney(
  first: Money | undefined,
  second: Money | undefined,
  sign: number,
): Money | undefined {
  if (!second) return first;
  const exponent = Math.max(first?.exponent ?? 0, second.exponent);
  const sumUnits = (first ? toSumUnits(first) : 0) + sign * toSumUnits(second);
  return fromSumUnits(sumUnits, exponent);
}
