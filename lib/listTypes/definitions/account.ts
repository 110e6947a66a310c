import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import { toDate, toLocalDay } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Totals } from '@/lib/totals/totals';

import { defineField, relabelField } from '../defineField';
import { formatAmount, formatSignedAmount } from '../formatTotals';
import { createMonthTotal, getKeyedTotals, getMonthTotal } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import type { DerivedRowValues, LabeledText } from '../rowDescription';
import { sortChronologically } from '../sortChronologically';
import { getAmount, getText } from '../storedValues';
import type { ChartDescription } from '../summaryCardDescription';

const MAX_CHART_BALANCE_COUNT = 40;
const FLOW_FAMILIES = ['deposits', 'withdrawals'] as const;

function getOpeningBalance(list: List): number {
  return getAmount(list, 'openingBalance') ?? 0;
}

function describeBalanceChart(values: readonly number[], context: FormatContext): ChartDescription {
  const name = context.t('listTypes.card.recentBalance');
  if (values.length === 0) return { kind: 'steps', label: name, values };
  const label = context.t('listTypes.card.balanceRange', {
    first: formatAmount(values[0] ?? 0, context),
    last: formatAmount(values.at(-1) ?? 0, context),
    lowest: formatAmount(Math.min(...values), context),
    highest: formatAmount(Math.max(...values), context),
  });
  return { kind: 'steps', label: `${name}: ${label}`, values };
}

/** Uses the latest month with transactions up to now, because a statement covers a past month. */
function describeLatestMonth(totals: Totals, context: FormatContext): LabeledText[] {
  const { t, now } = context;
  const latestStart = FLOW_FAMILIES.flatMap((family) => getKeyedTotals(totals, family))
    .map(({ member }) => `${member}-01`)
    .filter((monthStart) => monthStart <= toLocalDay(now))
    .sort()
    .at(-1);
  const date = latestStart ? toDate(latestStart) : now;
  const month = format(date, isSameYear(date, now) ? 'MMMM' : 'MMM yyyy');
  return FLOW_FAMILIES.map((family) => ({
    label: isSameMonth(date, now)
      ? t(`listTypes.card.${family}`)
      : t(`listTypes.card.${family}InMonth`, { month }),
    text: formatSignedAmount(getMonthTotal(totals, family, date), context),
  }));
}

export const account: ListTypeDefinition = {
  id: 'account',
  pickerGroup: 'money',
  defaultOptions: { icon: 'wallet-outline', tint: 'blue', sortMode: 'date' },
  markers: ['checkbox'],
  fields: [
    relabelField('title', 'description'),
    defineField('amount', 'money', {
      signChoice: {
        defaultSign: 'negative',
        labelKeys: { positive: 'fields.signs.deposit', negative: 'fields.signs.withdrawal' },
      },
    }),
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
  deriveValues(items, list) {
    const rowValuesByItemId = new Map<string, DerivedRowValues>();
    let runningBalance = getOpeningBalance(list);
    const balances = [runningBalance];
    for (const item of sortChronologically(items)) {
      if (item.state === 'inactive') continue;
      runningBalance += getAmount(item, 'amount') ?? 0;
      rowValuesByItemId.set(item.id, { runningBalance });
      balances.push(runningBalance);
    }
    return { rowValuesByItemId, balanceHistory: balances.slice(-MAX_CHART_BALANCE_COUNT) };
  },
  describeRow(item, { derived }, context) {
    const amount = getAmount(item, 'amount') ?? 0;
    const runningBalance = derived?.runningBalance;
    return {
      leading: { kind: 'date', date: item.date },
      includesDate: true,
      includesCategory: true,
      detail:
        joinTexts(
          item.category !== NO_CATEGORY && item.category,
          getText(item, 'referenceNumber'),
        ) || item.content,
      amount: {
        text: formatSignedAmount(amount, context),
        detail: runningBalance === undefined ? undefined : formatAmount(runningBalance, context),
        tint: amount > 0 ? 'green' : undefined,
      },
    };
  },
  describeSummaryCard(totals, { list, derived }, context) {
    const { t } = context;
    const formatBalance = (amount = 0) => formatAmount(getOpeningBalance(list) + amount, context);
    return {
      headline: { label: t('listTypes.card.balance'), text: formatBalance(totals.amount) },
      pill: {
        text: t('listTypes.card.cleared', { value: formatBalance(totals.clearedAmount) }),
        tint: 'green',
        icon: 'check',
      },
      chart: describeBalanceChart(derived?.balanceHistory ?? [], context),
      figures: describeLatestMonth(totals, context),
    };
  },
};
