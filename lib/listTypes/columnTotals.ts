import type { FieldDefinition, FieldKindId } from '@/lib/fields/fieldDefinition';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Item } from '@/lib/model/item';
import type { DataColumn } from '@/lib/model/list';
import { formatNumber } from '@/lib/numbers/formatNumber';
import type { Totals } from '@/lib/totals/totals';
import { formatDistance, formatWeight } from '@/lib/units/formatMeasurement';

import { formatRoundedAmount } from './formatTotals';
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

export function toColumnField({ id, name, kind }: DataColumn): FieldDefinition {
  return { key: id, kind, label: { userText: name } };
}

/** The sum and the mean of each numeric column that has a value. */
export function getColumnStatistics(
  totals: Totals,
  columns: readonly DataColumn[],
  context: FormatContext,
) {
  return columns.flatMap(({ id, name, kind }) => {
    const valueCount = totals[getTotalsKey('count', id)];
    if (!valueCount) return [];
    const sum = totals[getTotalsKey('sum', id)] ?? 0;
    return {
      label: name,
      sumText: formatSumUnits(sum, kind, context),
      meanText: formatSumUnits(sum / valueCount, kind, context),
    };
  });
}

function formatSumUnits(sumUnits: number, kind: FieldKindId, context: FormatContext): string {
  if (kind === 'money') return formatRoundedAmount(sumUnits, context);
  const value = sumUnits / SUM_UNITS_PER_UNIT;
  if (kind === 'weight') return formatWeight(value, context.units.itemWeight, context);
  if (kind === 'distance') return formatDistance(value, context);
  return formatNumber(value, context, { maximumFractionDigits: Math.abs(value) < 1 ? 4 : 2 });
}
