import { toLocalDay } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';
import type { Item } from '@/lib/model/item';

import { defineField, relabelField } from '../defineField';
import { formatTotalDistance } from '../formatTotals';
import { createMonthTotal } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { sortChronologically } from '../sortChronologically';
import { getNumber, getText } from '../storedValues';

/** Undefined until the trip has both odometer readings. */
function getMillimeters(item: Item): number | undefined {
  const start = getNumber(item, 'odometerStart');
  const end = getNumber(item, 'odometerEnd');
  return start === undefined || end === undefined ? undefined : Math.round((end - start) * 1000);
}

export const mileage: ListTypeDefinition = {
  id: 'mileage',
  pickerGroup: 'travel',
  defaultOptions: { icon: 'car-outline', tint: 'blue', marker: 'plain', sortMode: 'date' },
  markers: ['plain', 'checkbox'],
  fields: [
    relabelField('title', 'purpose'),
    commonFields.date,
    defineField('odometerStart', 'distance'),
    defineField('odometerEnd', 'distance'),
    defineField('vehicle', 'text'),
    relabelField('content', 'note'),
  ],
  hasCondensedMode: true,
  hasLogDates: true,
  dateGrouping: 'month',
  getNewItemValues(existingItems, now) {
    const trips = sortChronologically(existingItems).reverse();
    const vehicle = trips[0] && getText(trips[0], 'vehicle');
    const odometerStart = trips
      .filter((trip) => getText(trip, 'vehicle') === vehicle)
      .map((trip) => getNumber(trip, 'odometerEnd'))
      .find((odometerEnd) => odometerEnd !== undefined);
    return { date: toLocalDay(now), fields: { vehicle, odometerStart } };
  },
  validateItem: (item, { t }) =>
    (getMillimeters(item) ?? 0) < 0
      ? { fieldKey: 'odometerEnd', message: t('listTypes.errors.odometerEndBelowStart') }
      : undefined,
  getItemTotals(item) {
    const millimeters = Math.max(0, getMillimeters(item) ?? 0);
    return { millimeters, ...createMonthTotal('month', item.date, millimeters) };
  },
  summarize: ({ activeCount = 0, millimeters = 0 }, _list, context) => ({
    text: context.t('listTypes.summary.tripCount', { count: activeCount }),
    amountText: formatTotalDistance(millimeters, context),
  }),
};
