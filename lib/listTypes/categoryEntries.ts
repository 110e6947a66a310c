import type { FormatContext } from '@/lib/i18n/formatContext';
import { NO_CATEGORY } from '@/lib/model/item';
import type { Totals } from '@/lib/totals/totals';

import { getKeyedTotals } from './keyedTotals';
import type { ChartEntry } from './summaryCardDescription';

/** One per chart colour. */
const MAX_ENTRY_COUNT = 6;

/**
 * The category totals, largest first, or in the order of `categoryOrder` if it is given. Beyond
 * `MAX_ENTRY_COUNT`, the smallest ones are merged into a last entry.
 */
export function getCategoryEntries(
  totals: Totals,
  formatValue: (value: number, context: FormatContext) => string,
  context: FormatContext,
  categoryOrder?: readonly string[],
): ChartEntry[] {
  const { t } = context;
  const createEntry = (label: string, value: number) => ({
    label,
    value,
    text: formatValue(value, context),
  });

  const sums = getKeyedTotals(totals, 'category').sort((first, second) => second.sum - first.sum);
  const mergedSums = sums.length > MAX_ENTRY_COUNT ? sums.splice(MAX_ENTRY_COUNT - 1) : [];
  if (categoryOrder) {
    sums.sort(
      (first, second) => categoryOrder.indexOf(first.member) - categoryOrder.indexOf(second.member),
    );
  }

  const entries = sums.map(({ member, sum }) =>
    createEntry(member === NO_CATEGORY ? t('common.noCategory') : member, sum),
  );
  if (mergedSums.length === 0) return entries;
  const mergedSum = mergedSums.reduce((total, { sum }) => total + sum, 0);
  const mergedLabel = t('listTypes.card.moreCategories', { categoryCount: mergedSums.length });
  return [...entries, createEntry(mergedLabel, mergedSum)];
}
