import type { Item } from '@/lib/model/item';

import { defineField, relabelField } from '../defineField';
import { formatAmount } from '../formatTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getAmount, getQuantity } from '../storedValues';

function getValue(item: Item): number | undefined {
  const unitValue = getAmount(item, 'unitValue');
  return unitValue === undefined ? undefined : Math.round(unitValue * getQuantity(item));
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
  getItemTotals: (item) => ({ amount: getValue(item), pieceCount: Math.round(getQuantity(item)) }),
  summarize: ({ activeCount = 0, amount = 0 }, _list, context) => ({
    text: context.t('listTypes.summary.catalogItemCount', { count: activeCount }),
    amountText: amount === 0 ? undefined : formatAmount(amount, context),
  }),
};
