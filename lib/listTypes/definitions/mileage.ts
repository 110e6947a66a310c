import { getDay, toLocalDay } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';
import { joinTexts } from '@/lib/i18n/joinTexts';
import type { Item } from '@/lib/model/item';
import { normalizeQuery } from '@/lib/search/normalizeSearchText';

import { defineField, relabelField } from '../defineField';
import { formatDistanceNumber, formatTotalDistance } from '../formatTotals';
import { createMonthTotal, getMonthTotal } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getMonthEntries } from '../monthEntries';
import { sortChronologically } from '../sortChronologically';
import { getNumber, getText } from '../storedValues';

const odometerStartField = defineField('odometerStart', 'distance');
const vehicleField = defineField('vehicle', 'text');

/** Undefined until the trip has both odometer readings. */
function getMillimeters(item: Item): number | undefined {
  const start = getNumber(item, 'odometerStart');
  const end = getNumber(item, 'odometerEnd');
  return start === undefined || end === undefined ? undefined : Math.round((end - start) * 1000);
}

/** The highest end on the vehicle's last day, because a day's trips may be entered in any order. */
function findLastOdometerEnd(trips: readonly Item[], vehicle = ''): number | undefined {
  const vehicleKey = normalizeQuery(vehicle);
  const finishedTrips = trips.filter(
    (trip) =>
      getNumber(trip, 'odometerEnd') !== undefined &&
      normalizeQuery(getText(trip, 'vehicle') ?? '') === vehicleKey,
  );
  const lastTrip = sortChronologically(finishedTrips).at(-1);
  if (!lastTrip) return undefined;
  return finishedTrips
    .filter(({ date = '' }) => getDay(date) === getDay(lastTrip.date ?? ''))
    .reduce((highestEnd, trip) => Math.max(highestEnd, getNumber(trip, 'odometerEnd') ?? 0), 0);
}

export const mileage: ListTypeDefinition = {
  id: 'mileage',
  pickerGroup: 'travel',
  defaultOptions: { icon: 'car-outline', tint: 'blue', marker: 'plain', sortMode: 'date' },
  markers: ['plain', 'checkbox'],
  fields: [
    relabelField('title', 'purpose'),
    commonFields.date,
    odometerStartField,
    defineField('odometerEnd', 'distance'),
    vehicleField,
    relabelField('content', 'note'),
  ],
  hasCondensedMode: true,
  hasLogDates: true,
  dateGrouping: 'month',
  getNewItemValues(existingItems, now) {
    const lastTrip = sortChronologically(existingItems).at(-1);
    const vehicle = lastTrip && getText(lastTrip, 'vehicle');
    const odometerStart = findLastOdometerEnd(existingItems, vehicle);
    return { date: toLocalDay(now), fields: { vehicle, odometerStart } };
  },
  dependentDefault: {
    field: odometerStartField,
    sourceField: vehicleField,
    getValue: findLastOdometerEnd,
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
  describeRow(item, _options, context) {
    const { t } = context;
    const millimeters = getMillimeters(item);
    const [startText, endText] = ['odometerStart', 'odometerEnd'].map((key) => {
      const meters = getNumber(item, key);
      return meters === undefined ? undefined : formatDistanceNumber(meters, context);
    });
    const rangeText =
      startText &&
      (endText
        ? `${startText} – ${endText}`
        : t('listTypes.row.fromOdometer', { reading: startText }));
    return {
      title: item.title || t('listTypes.row.trip'),
      leading: { kind: 'date', date: item.date },
      includesDate: true,
      detail: joinTexts(getText(item, 'vehicle'), rangeText),
      badge:
        endText === undefined ? { text: t('listTypes.row.inProgress'), tint: 'yellow' } : undefined,
      amount:
        millimeters === undefined ? undefined : { text: formatTotalDistance(millimeters, context) },
    };
  },
  subtotal: { getValue: getMillimeters, format: formatTotalDistance },
  describeSummaryCard(totals, _options, context) {
    const { t, now } = context;
    const entries = getMonthEntries(
      totals,
      (millimeters) => formatDistanceNumber(millimeters / 1000, context),
      context,
    );
    const distance = formatTotalDistance(getMonthTotal(totals, 'month', now), context);
    return {
      headline: {
        label: t('listTypes.card.totalDistance'),
        text: formatTotalDistance(totals.millimeters ?? 0, context),
      },
      pill: { text: t('listTypes.card.thisMonth', { value: distance }), tint: 'blue' },
      chart:
        entries.length > 0
          ? {
              kind: 'columns',
              label: t('listTypes.card.distanceByMonth', { unit: context.units.distance }),
              entries,
            }
          : undefined,
    };
  },
};
