import { joinTexts } from '@/lib/i18n/joinTexts';
import type { Item } from '@/lib/model/item';
import { formatQuantity } from '@/lib/shopping/formatQuantity';
import { isWeightOrVolumeUnit } from '@/lib/shopping/shoppingUnits';

import { defineField, relabelField } from '../defineField';
import { formatAmount } from '../formatTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import type { PillDescription } from '../rowDescription';
import { getAmount, getNumber, getQuantity, getText } from '../storedValues';
import { summarizeNoActiveItems } from '../summarizeNoActiveItems';
import { validateLineTotal } from '../validateLineTotal';

/** `price` is per piece, or for the whole amount when `unit` is a weight or a volume. */
function getLineTotal(item: Item): number | undefined {
  const isPricedWhole = isWeightOrVolumeUnit(getText(item, 'unit') ?? '');
  return getAmount(item, 'price', isPricedWhole ? 1 : getQuantity(item));
}

export const shopping: ListTypeDefinition = {
  id: 'shopping',
  pickerGroup: 'basics',
  defaultOptions: { icon: 'cart-outline', tint: 'green', completedSection: true },
  markers: ['checkbox'],
  fields: [
    relabelField('title', 'item'),
    defineField('quantity', 'decimal', { minimum: 0 }),
    defineField('unit', 'text'),
    defineField('price', 'money', { minimum: 0 }),
    defineField('storeName', 'text'),
    relabelField('content', 'note'),
  ],
  hasCondensedMode: true,
  showsCategories: true,
  hasAddField: true,
  addFieldReads: 'quantities',
  validateItem: (item, context) => validateLineTotal(getLineTotal(item), context),
  getItemTotals: (item) => ({
    [item.state === 'completed' ? 'cartAmount' : 'remainingAmount']: getLineTotal(item),
  }),
  summarize(totals, _list, context) {
    const { activeCount = 0, completedCount = 0, remainingAmount = 0 } = totals;
    const { t } = context;
    if (activeCount === 0) return summarizeNoActiveItems(totals, t);
    const openCount = activeCount - completedCount;
    return {
      text: joinTexts(
        openCount ? t('listTypes.summary.toBuy', { openCount }) : t('listTypes.summary.allBought'),
        remainingAmount !== 0 && formatAmount(remainingAmount, context),
      ),
      progress: completedCount / activeCount,
    };
  },
  describeRow(item, { list }, context) {
    const lineTotal = getLineTotal(item);
    const storeName = getText(item, 'storeName');
    const quantityText = formatQuantity(
      getNumber(item, 'quantity'),
      getText(item, 'unit'),
      context,
    );
    const quantityPill: PillDescription | undefined = quantityText
      ? { text: quantityText, tint: 'yellow' }
      : undefined;
    return {
      detail: item.content,
      pills: [
        quantityPill,
        storeName !== undefined && { text: storeName, tint: 'purple', icon: 'storefront-outline' },
      ],
      badge: list.condensed ? quantityPill : undefined,
      amount: lineTotal === undefined ? undefined : { text: formatAmount(lineTotal, context) },
    };
  },
  subtotal: { getValue: getLineTotal, format: formatAmount },
  describeSummaryCard({ remainingAmount = 0, cartAmount = 0 }, _options, context) {
    if (remainingAmount === 0 && cartAmount === 0) return undefined;
    const { t } = context;
    return {
      figures: [
        {
          label: t('listTypes.card.leftToBuy'),
          text: formatAmount(remainingAmount, context),
        },
        { label: t('listTypes.card.inCart'), text: formatAmount(cartAmount, context) },
        {
          label: t('listTypes.card.total'),
          text: formatAmount(remainingAmount + cartAmount, context),
        },
      ],
    };
  },
};
