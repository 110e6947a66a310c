import type { Item } from '@/lib/model/item';
import { formatNumber } from '@/lib/numbers/formatNumber';
import { formatWeight } from '@/lib/units/formatMeasurement';

import { getCategoryEntries } from '../categoryEntries';
import { defineField, relabelField } from '../defineField';
import { formatTotalWeight } from '../formatTotals';
import { getTotalsKey } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { parseGearText } from '../parseGearText';
import { getNumber, getQuantity } from '../storedValues';
import { summarizeNoActiveItems } from '../summarizeNoActiveItems';
import { validateLineTotal } from '../validateLineTotal';

const EXAMPLE_WEIGHTS = { g: '850 g', kg: '0.85 kg', oz: '30 oz', lb: '2 lb' };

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
  hasAddField: true,
  addFieldReads: 'values',
  addFieldParser: {
    parseLine: parseGearText,
    getPlaceholder: ({ t, units }) =>
      t('listDetail.addField.gearPlaceholder', { weight: EXAMPLE_WEIGHTS[units.itemWeight] }),
  },
  keepsCompletedItems: true,
  getNewItemValues: () => ({ fields: { quantity: 1 } }),
  validateItem: (item, context) => validateLineTotal(getMilligrams(item), context),
  getItemTotals(item) {
    const milligrams = getMilligrams(item);
    return {
      milligrams,
      [getWeightClassKey(item)]: milligrams,
      [getTotalsKey('category', item.category)]: milligrams,
    };
  },
  summarize(totals, _list, context) {
    const { activeCount = 0, completedCount = 0, milligrams = 0 } = totals;
    const { t } = context;
    if (activeCount === 0) return summarizeNoActiveItems(totals, t);
    return {
      text: t('listTypes.summary.packed', { completedCount, activeCount }),
      amountText: formatTotalWeight(milligrams, context),
    };
  },
  describeRow(item, _options, context) {
    const { t, units } = context;
    const grams = getNumber(item, 'weight');
    const quantity = getQuantity(item);
    const unitWeightText =
      grams === undefined ? undefined : formatWeight(grams, units.itemWeight, context);
    const quantityText = formatNumber(quantity, context);
    return {
      detail: item.content,
      pills: [
        quantity !== 1 && {
          text: unitWeightText ? `${quantityText} × ${unitWeightText}` : `× ${quantityText}`,
          tint: 'yellow',
        },
        item.fields.worn === true && {
          text: t('listTypes.labels.worn'),
          tint: 'blue',
          icon: 'tshirt-crew-outline',
        },
        item.fields.consumable === true && {
          text: t('listTypes.labels.consumable'),
          tint: 'green',
          icon: 'food-apple-outline',
        },
      ],
      amount:
        grams === undefined
          ? undefined
          : { text: formatWeight(grams * quantity, units.itemWeight, context) },
    };
  },
  subtotal: { getValue: getMilligrams, format: formatTotalWeight },
  describeSummaryCard(totals, { list }, context) {
    const { t } = context;
    if (!totals.milligrams) return undefined;
    const describeWeight = (label: string, milligrams = 0) => ({
      label,
      text: formatTotalWeight(milligrams, context),
    });
    return {
      chart: {
        kind: 'donut',
        label: t('listTypes.card.weightByCategory'),
        entries: getCategoryEntries(
          totals,
          { list, order: 'listOrder', formatValue: formatTotalWeight },
          context,
        ),
        center: describeWeight(t('listTypes.card.total'), totals.milligrams),
      },
      figures: [
        describeWeight(t('listTypes.card.base'), totals.baseMilligrams),
        describeWeight(t('listTypes.labels.worn'), totals.wornMilligrams),
        describeWeight(t('listTypes.labels.consumable'), totals.consumableMilligrams),
      ],
    };
  },
};
