import { toLocalDay } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';
import { joinTexts } from '@/lib/i18n/joinTexts';

import { getCategoryEntries } from '../categoryEntries';
import { defineField, relabelField } from '../defineField';
import { formatAmount } from '../formatTotals';
import { createMonthTotal, getMonthTotal, getTotalsKey } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getAmount, getText } from '../storedValues';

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
    defineField('amount', 'money', {
      signChoice: {
        defaultSign: 'positive',
        labelKeys: { positive: 'fields.signs.expense', negative: 'fields.signs.refund' },
      },
    }),
    commonFields.date,
    defineField('payee', 'text'),
    defineField('paymentMethod', 'text'),
    relabelField('content', 'note'),
  ],
  showsCategories: true,
  hasPositiveOutflows: true,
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
  describeRow(item, _options, context) {
    const amount = getAmount(item, 'amount');
    const payee = getText(item, 'payee');
    const isRefund = amount !== undefined && amount < 0;
    return {
      title: item.title || payee,
      leading: { kind: 'date', date: item.date },
      includesDate: true,
      detail: joinTexts(Boolean(item.title) && payee, getText(item, 'paymentMethod')),
      amount:
        amount === undefined
          ? undefined
          : {
              text: formatAmount(amount, context),
              detail: isRefund ? context.t('listTypes.row.refund') : undefined,
              tint: isRefund ? 'green' : undefined,
            },
    };
  },
  subtotal: { getValue: (item) => getAmount(item, 'amount'), format: formatAmount },
  describeSummaryCard(totals, { list }, context) {
    const { t, now } = context;
    const entries = getCategoryEntries(
      totals,
      { list, order: 'largestFirst', formatValue: formatAmount },
      context,
    );
    const value = formatAmount(getMonthTotal(totals, 'month', now), context);
    return {
      headline: {
        label: t('listTypes.card.totalSpent'),
        text: formatAmount(totals.amount ?? 0, context),
      },
      pill: { text: t('listTypes.card.thisMonth', { value }), tint: 'yellow' },
      chart:
        entries.length > 1
          ? { kind: 'bars', label: t('listTypes.card.spendingByCategory'), entries }
          : undefined,
    };
  },
};
