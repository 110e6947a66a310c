import { toLocalDay } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';
import type { List } from '@/lib/model/list';

import { defineField, relabelField } from '../defineField';
import { formatAmount } from '../formatTotals';
import { createMonthTotal } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getAmount } from '../storedValues';

function getOpeningBalance(list: List): number {
  return getAmount(list, 'openingBalance') ?? 0;
}

export const account: ListTypeDefinition = {
  id: 'account',
  pickerGroup: 'money',
  defaultOptions: { icon: 'wallet-outline', tint: 'blue', sortMode: 'date' },
  markers: ['checkbox'],
  fields: [
    relabelField('title', 'description'),
    // A deposit is positive and a withdrawal is negative.
    defineField('amount', 'money'),
    commonFields.date,
    defineField('referenceNumber', 'text'),
    relabelField('content', 'note'),
  ],
  listFields: [defineField('openingBalance', 'money')],
  keepsCompletedItems: true,
  hasLogDates: true,
  dateGrouping: 'month',
  getNewItemValues: (_existingItems, now) => ({ date: toLocalDay(now) }),
  getItemTotals(item) {
    const amount = getAmount(item, 'amount') ?? 0;
    return {
      amount,
      clearedAmount: item.state === 'completed' ? amount : 0,
      ...createMonthTotal(amount > 0 ? 'deposits' : 'withdrawals', item.date, amount),
    };
  },
  summarize: ({ activeCount = 0, amount = 0 }, list, context) => ({
    text: context.t('listTypes.summary.transactionCount', { count: activeCount }),
    amountText: formatAmount(getOpeningBalance(list) + amount, context),
  }),
};
