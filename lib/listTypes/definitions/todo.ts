import { getDay, isPast, toLocalDay } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { dueDoneField, isOpen } from '@/lib/items/dueState';
import type { Item } from '@/lib/model/item';

import { relabelField } from '../defineField';
import { getKeyedTotals, getTotalsKey } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { formatRelativeDay, formatTimeOfDate } from '../rowDates';
import type { RowDueDate } from '../rowDescription';
import { summarizeNoActiveItems } from '../summarizeNoActiveItems';

function isDueDateOpen(item: Item): boolean {
  return (item.dateKind ?? 'due') === 'due' && isOpen(item);
}

function describeDueDate(item: Item, context: FormatContext): RowDueDate | undefined {
  const { date, dateKind = 'due', state } = item;
  if (!date || dateKind !== 'due' || state !== 'normal') return undefined;
  const isMet = !isDueDateOpen(item);
  const isOverdue = !isMet && isPast(date, context.now);
  const upcomingTint = getDay(date) === toLocalDay(context.now) ? 'yellow' : 'teal';
  const openTint = isOverdue ? 'red' : upcomingTint;
  return {
    text: formatRelativeDay(date, context),
    timeText: formatTimeOfDate(date, context),
    tint: isMet ? 'green' : openTint,
    isOverdue,
    isMet,
  };
}

export const todo: ListTypeDefinition = {
  id: 'todo',
  pickerGroup: 'basics',
  defaultOptions: { icon: 'checkbox-marked-circle-outline', tint: 'red', sortMode: 'date' },
  markers: ['checkbox'],
  fields: [
    relabelField('title', 'task', 'task'),
    relabelField('content', 'note', 'note'),
    relabelField('date', 'dueDate'),
    dueDoneField,
  ],
  defaultDateKind: 'due',
  hasAddField: true,
  addFieldReads: 'dueDate',
  getItemTotals: (item) =>
    item.date && isDueDateOpen(item) ? { [getTotalsKey('due', item.date)]: 1 } : {},
  summarize(totals, _list, { t, now }) {
    const { activeCount = 0, completedCount = 0 } = totals;
    if (activeCount === 0) return summarizeNoActiveItems(totals, t);
    const openCount = activeCount - completedCount;
    const overdueCount = getKeyedTotals(totals, 'due')
      .filter(({ member }) => isPast(member, now))
      .reduce((count, { sum }) => count + sum, 0);
    return {
      text: openCount ? t('listTypes.summary.open', { openCount }) : t('listTypes.summary.allDone'),
      alertText: overdueCount ? t('listTypes.summary.overdue', { overdueCount }) : undefined,
      progress: completedCount / activeCount,
    };
  },
  describeRow(item, _options, context) {
    const dueDate = describeDueDate(item, context);
    return { detail: item.content, dueDate, includesDate: dueDate !== undefined };
  },
};
