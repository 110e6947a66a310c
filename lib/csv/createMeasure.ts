import { formatAmount } from '@/lib/listTypes/formatTotals';
import { listTypes } from '@/lib/listTypes/listTypes';
import { getAmount } from '@/lib/listTypes/storedValues';
import type { Item } from '@/lib/model/item';

import type { ColumnPlan } from './planColumns';

/** Sheets round each weight and its total separately. */
const WEIGHT_TOLERANCE = 0.01;

/** The value that the list adds up, and how it is compared with a sum. */
export function createMeasure({ type }: ColumnPlan) {
  const tolerance = type === 'packWeight' ? WEIGHT_TOLERANCE : 0;
  const { subtotal } = listTypes[type];
  return {
    getValue: (item: Item) => getAmount(item, 'amount') ?? subtotal?.getValue(item) ?? 0,
    formatValue: subtotal?.format ?? formatAmount,
    equalsSum: (value: number, sum: number) =>
      value !== 0 && Math.abs(value - sum) <= Math.abs(value) * tolerance,
  };
}
