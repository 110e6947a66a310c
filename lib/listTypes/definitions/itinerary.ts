import { format } from 'date-fns/format';

import { getDay, toDate } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';

import { defineField, relabelField } from '../defineField';
import { getKeyedTotals, getTotalsKey } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getText } from '../storedValues';

const ACTIVITY_TYPES = ['flight', 'train', 'car', 'lodging', 'food', 'outing', 'other'] as const;

export const itinerary: ListTypeDefinition = {
  id: 'itinerary',
  pickerGroup: 'travel',
  defaultOptions: { icon: 'airplane-takeoff', tint: 'blue', marker: 'plain', sortMode: 'date' },
  markers: ['plain', 'checkbox'],
  fields: [
    commonFields.title,
    defineField('activityType', 'choice', {
      choices: ACTIVITY_TYPES.map((value) => ({
        value,
        labelKey: `listTypes.activityTypes.${value}`,
      })),
    }),
    relabelField('date', 'startDate'),
    // Not validated against the start: a flight may land at an earlier local time than it left.
    defineField('endDate', 'date'),
    defineField('confirmationNumber', 'text'),
    relabelField('content', 'note'),
  ],
  dateGrouping: 'day',
  getNewItemValues(existingItems) {
    const previousDate = existingItems.at(-1)?.date;
    return { date: previousDate && getDay(previousDate), dateKind: 'about' };
  },
  getItemTotals(item) {
    const dates = [item.date, getText(item, 'endDate')].filter((date) => date !== undefined);
    return Object.fromEntries(dates.map((date) => [getTotalsKey('day', getDay(date)), 1]));
  },
  summarize(totals, _list, { t, now }) {
    const days = getKeyedTotals(totals, 'day').map(({ member }) => toDate(member));
    const [firstDay, lastDay] = [days[0], days.at(-1)];
    if (!firstDay || !lastDay) {
      return { text: t('listTypes.summary.planCount', { count: totals.activeCount ?? 0 }) };
    }
    const formatRangeEnd = (day: Date, referenceDay: Date) =>
      format(day, day.getFullYear() === referenceDay.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
    if (days.length === 1) return { text: formatRangeEnd(firstDay, now) };
    return { text: `${formatRangeEnd(firstDay, lastDay)} – ${formatRangeEnd(lastDay, now)}` };
  },
};
