import { listTypes } from '@/lib/listTypes/listTypes';
import type { ListTypeId } from '@/lib/model/list';
import type { Money } from '@/lib/model/values';
import { fromSumUnits, toSumUnits } from '@/lib/money/money';

import { findMappedColumn, type ColumnMapping } from './mapColumns';
import { splitNumberText } from './numberText';

/** Money that leaves is negative in an account, and positive in a list of expenses. */
export function getOutflowSign(type: ListTypeId): number {
  return listTypes[type].hasPositiveOutflows ? 1 : -1;
}

/** The share of the non-zero amounts in the column of `targetKey` that are negative. */
function getNegativeShare(mapping: ColumnMapping, targetKey: string): number {
  const samples = findMappedColumn(mapping, targetKey)?.samples ?? [];
  const amounts = samples.filter((text) => /[1-9]/.test(text));
  const negativeCount = amounts.filter((text) => splitNumberText(text)?.isNegative).length;
  return negativeCount / Math.max(amounts.length, 1);
}

/** Banks write debits with either sign. The rarer sign marks a reversal. */
export function getUsualDebitSign(mapping: ColumnMapping): number {
  return getNegativeShare(mapping, 'debit') >= 0.5 ? -1 : 1;
}

/** Only card statements, which have no running balance, write their credits as negative. */
export function getUsualCreditSign(mapping: ColumnMapping): number {
  const hasBalance = findMappedColumn(mapping, 'balance') !== undefined;
  return !hasBalance && getNegativeShare(mapping, 'credit') > 0.5 ? -1 : 1;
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
