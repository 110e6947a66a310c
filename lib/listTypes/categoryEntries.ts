import type { FormatContext } from '@/lib/i18n/formatContext';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Totals } from '@/lib/totals/totals';

import { getCategoryTint } from './categoryTint';
import { getKeyedTotals } from './keyedTotals';
import type { ChartEntry } from './summaryCardDescription';

/** One per chart colour. */
const MAX_ENTRY_COUNT = 6;

interface CategoryEntryOptions {
  list: List;
  order: 'largestFirst' | 'listOrder';
  formatValue(value: number, context: FormatContext): string;
}

/** The category totals. Beyond `MAX_ENTRY_COUNT`, the smallest ones merge into a last entry. */
export function getCategoryEntries(
  totals: Totals,
  { list, order, formatValue }: CategoryEntryOptions,
  context: FormatContext,
): ChartEntry[] {
  const { t } = context;
  const sums = getKeyedTotals(totals, 'category').sort((first, second) => second.sum - first.sum);
  const mergedSums = sums.length > MAX_ENTRY_COUNT ? sums.splice(MAX_ENTRY_COUNT - 1) : [];
  if (order === 'listOrder') {
    sums.sort(
      (first, second) =>
        list.categories.indexOf(first.member) - list.categories.indexOf(second.member),
    );
  }

  const entries = sums.map(({ member, sum }) => ({
    label: member === NO_CATEGORY ? t('common.noCategory') : member,
    value: sum,
    text: formatValue(sum, context),
    tint: getCategoryTint(member, list),
  }));
  if (mergedSums.length === 0) return entries;
  const value = mergedSums.reduce((total, { sum }) => total + sum, 0);
  const label = t('listTypes.card.moreCategories', { categoryCount: mergedSums.length });
  return [...entries, { label, value, text: formatValue(value, context) }];
}
