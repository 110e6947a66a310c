import { joinTexts } from '@/lib/i18n/joinTexts';
import type { Item } from '@/lib/model/item';
import { formatNumber } from '@/lib/numbers/formatNumber';

import { defineField, relabelField } from '../defineField';
import { formatAmount } from '../formatTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getAmount, getQuantity, getText } from '../storedValues';
import { validateLineTotal } from '../validateLineTotal';

function getValue(item: Item): number | undefined {
  return getAmount(item, 'unitValue', getQuantity(item));
}

export const catalog: ListTypeDefinition = {
  id: 'catalog',
  pickerGroup: 'people',
  defaultOptions: { icon: 'archive-outline', tint: 'green', marker: 'plain', sortMode: 'title' },
  markers: ['plain', 'checkbox'],
  fields: [
    relabelField('title', 'name'),
    defineField('manufacturer', 'text'),
    defineField('model', 'text'),
    defineField('serialNumber', 'text'),
    defineField('quantity', 'integer', { minimum: 0 }),
    defineField('unitValue', 'money', { minimum: 0 }),
    defineField('storageLocation', 'text'),
    relabelField('content', 'note'),
  ],
  validateItem: (item, context) => validateLineTotal(getValue(item), context),
  getItemTotals: (item) => ({ amount: getValue(item), pieceCount: Math.round(getQuantity(item)) }),
  summarize: ({ activeCount = 0, amount = 0 }, _list, context) => ({
    text: context.t('listTypes.summary.catalogItemCount', { count: activeCount }),
    amountText: amount === 0 ? undefined : formatAmount(amount, context),
  }),
  describeRow(item, { list }, context) {
    const value = getValue(item);
    const quantity = getQuantity(item);
    const storageLocation = getText(item, 'storageLocation');
    return {
      leading: { kind: 'icon', icon: 'cube-outline', tint: list.tint },
      thumbnail: 'leading',
      detail: joinTexts(getText(item, 'manufacturer'), getText(item, 'model')),
      pills: [
        quantity !== 1 && { text: `× ${formatNumber(quantity, context)}`, tint: 'yellow' },
        storageLocation !== undefined && {
          text: storageLocation,
          tint: 'blue',
          icon: 'map-marker-outline',
        },
      ],
      amount: value === undefined ? undefined : { text: formatAmount(value, context) },
    };
  },
  subtotal: { getValue, format: formatAmount },
  describeSummaryCard: ({ activeCount = 0, pieceCount = 0, amount = 0 }, _options, context) => ({
    figures: [
      { label: context.t('listTypes.card.items'), text: formatNumber(activeCount, context) },
      pieceCount !== activeCount && {
        label: context.t('listTypes.card.pieces'),
        text: formatNumber(pieceCount, context),
      },
      { label: context.t('listTypes.card.totalValue'), text: formatAmount(amount, context) },
    ],
  }),
};
