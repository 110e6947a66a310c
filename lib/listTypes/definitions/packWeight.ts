import type { Item } from '@/lib/model/item';

import { defineField, relabelField } from '../defineField';
import { formatTotalWeight } from '../formatTotals';
import { getTotalsKey } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getAmount, getNumber, getQuantity } from '../storedValues';

function getMilligrams(item: Item): number {
  return Math.round((getNumber(item, 'weight') ?? 0) * getQuantity(item) * 1000);
}

/** An item that is both worn and consumable counts once, as worn. */
function getWeightClassKey({ fields }: Item): string {
  if (fields.worn === true) return 'wornMilligrams';
  return fields.consumable === true ? 'consumableMilligrams' : 'baseMilligrams';
}

export const packWeight: ListTypeDefinition = {
  id: 'packWeight',
  pickerGroup: 'travel',
  defaultOptions: { icon: 'bag-personal-outline', tint: 'yellow', sortMode: 'category' },
  markers: ['checkbox'],
  fields: [
    relabelField('title', 'item'),
    defineField('weight', 'weight'),
    defineField('quantity', 'integer', { minimum: 0 }),
    defineField('worn', 'boolean'),
    defineField('consumable', 'boolean'),
    defineField('price', 'money', { minimum: 0 }),
    relabelField('content', 'note'),
  ],
  showsCategories: true,
  keepsCompletedItems: true,
  getNewItemValues: () => ({ fields: { quantity: 1 } }),
  getItemTotals(item) {
    const milligrams = getMilligrams(item);
    return {
      milligrams,
      [getWeightClassKey(item)]: milligrams,
      [getTotalsKey('category', item.category)]: milligrams,
      amount: Math.round((getAmount(item, 'price') ?? 0) * getQuantity(item)),
    };
  },
  summarize({ activeCount = 0, completedCount = 0, milligrams = 0 }, _list, context) {
    const { t } = context;
    if (activeCount === 0) return { text: t('listTypes.summary.empty') };
    return {
      text: t('listTypes.summary.packed', { completedCount, activeCount }),
      amountText: formatTotalWeight(milligrams, context),
    };
  },
};
