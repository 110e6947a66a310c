import { getFieldValue } from '@/lib/fields/fieldAccess';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getHiddenItemLabels } from '@/lib/lists/hiddenFields';
import { matchColumns } from '@/lib/lists/matchColumns';
import { getItemFields } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

/**
 * Describes how `items` would differ in `targetList`: hidden values and another currency.
 * `context.currency` must be the one in Settings.
 */
export function getMoveWarnings(
  items: readonly Item[],
  sourceList: List,
  targetList: List,
  context: FormatContext,
): string[] {
  const { t } = context;
  const warnings: string[] = [];
  const matchedIds = matchColumns(sourceList.columns, targetList.columns);
  const targetShape = {
    type: targetList.type,
    columns: sourceList.columns.filter(({ id }) => matchedIds.has(id)),
  };

  const labels = getHiddenItemLabels(sourceList, items, targetShape, context);
  if (labels.length > 0) {
    warnings.push(t('listDetail.move.hiddenFields', { labels: labels.join(', ') }));
  }

  const sourceCurrency = sourceList.currency ?? context.currency;
  const targetCurrency = targetList.currency ?? context.currency;
  const showsAmounts = getItemFields(targetShape).some(
    (field) => field.kind === 'money' && items.some((item) => getFieldValue(item, field)),
  );
  if (showsAmounts && sourceCurrency !== targetCurrency) {
    warnings.push(t('listDetail.move.otherCurrency', { sourceCurrency, targetCurrency }));
  }
  return warnings;
}
