import { toLocalDay } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';

import { defineField, relabelField } from '../defineField';
import { formatAmount } from '../formatTotals';
import { createMonthTotal, getTotalsKey } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getAmount } from '../storedValues';

export const expenditures: ListTypeDefinition = {
  id: 'expenditures',
  pickerGroup: 'money',
  defaultOptions: {
    icon: 'receipt-text-outline',
    tint: 'yellow',
    marker: 'plain',
    sortMode: 'date',
  },
  markers: ['plain', 'checkbox'],
  fields: [
    relabelField('title', 'description'),
    defineField('amount', 'money'),
    commonFields.date,
    defineField('payee', 'text'),
    defineField('paymentMethod', 'text'),
    relabelField('content', 'note'),
  ],
  showsCategories: true,
  hasLogDates: true,
  dateGrouping: 'month',
  getNewItemValues: (_existingItems, now) => ({ date: toLocalDay(now) }),
  getItemTotals(item) {
    const amount = getAmount(item, 'amount') ?? 0;
    return {
      amount,
      [getTotalsKey('category', item.category)]: amount,
      ...createMonthTotal('month', item.date, amount),
    };
  },
  summarize: ({ activeCount = 0, amount = 0 }, _list, context) => ({
    text: context.t('listTypes.summary.expenseCount', { count: activeCount }),
    amountText: formatAmount(amount, context),
  }),
};
