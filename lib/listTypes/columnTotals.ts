import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import type { Item } from '@/lib/model/item';
import type { DataColumn } from '@/lib/model/list';
import type { Totals } from '@/lib/totals/totals';

import { getTotalsKey } from './keyedTotals';
import { getAmount, getNumber } from './storedValues';

const NUMBER_KINDS: readonly FieldKindId[] = ['integer', 'decimal', 'weight', 'distance'];
/** Numbers are summed in ten-thousandths, as money is. */
const SUM_UNITS_PER_UNIT = 10_000;

function getSumUnits(item: Item, { id, kind }: DataColumn): number | undefined {
  if (kind === 'money') return getAmount(item, id);
  const value = NUMBER_KINDS.includes(kind) ? getNumber(item, id) : undefined;
  return value === undefined ? undefined : Math.round(value * SUM_UNITS_PER_UNIT);
}

/** The sum and the value count of each numeric column. An empty cell is not counted. */
export function getColumnTotals(item: Item, columns: readonly DataColumn[]): Totals {
  const totals: Record<string, number> = {};
  for (const column of columns) {
    const sumUnits = getSumUnits(item, column);
    if (sumUnits === undefined) continue;
    totals[getTotalsKey('sum', column.id)] = sumUnits;
    totals[getTotalsKey('count', column.id)] = 1;
  }
  return totals;
}
