import { getDay, toDate } from '@/lib/dates/localDate';
import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';
import { commonFields } from '@/lib/fields/commonFields';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinTexts } from '@/lib/i18n/joinTexts';
import type { Item } from '@/lib/model/item';

import { defineField, relabelField } from '../defineField';
import { getKeyedTotals, getTotalsKey } from '../keyedTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { DATE_KIND_TINTS, formatShortDay, formatTimeOfDate } from '../rowDates';
import type { DerivedRowValues, PillDescription } from '../rowDescription';
import { sortChronologically } from '../sortChronologically';
import { getText } from '../storedValues';

const ACTIVITY_TYPES = ['flight', 'train', 'car', 'lodging', 'food', 'outing', 'other'] as const;

const ACTIVITY_STYLES: Record<(typeof ACTIVITY_TYPES)[number], { icon: IconName; tint: TintName }> =
  {
    flight: { icon: 'airplane', tint: 'blue' },
    train: { icon: 'train', tint: 'purple' },
    car: { icon: 'car-outline', tint: 'yellow' },
    lodging: { icon: 'bed-outline', tint: 'teal' },
    food: { icon: 'silverware-fork-knife', tint: 'red' },
    outing: { icon: 'hiking', tint: 'green' },
    other: { icon: 'map-marker-outline', tint: 'purple' },
  };

function describeEnd(item: Item, context: FormatContext): PillDescription | undefined {
  const endDate = getText(item, 'endDate');
  if (!endDate) return undefined;
  const timeText = formatTimeOfDate(endDate, context);
  const isStartDay = getDay(endDate) === getDay(item.date ?? '');
  const date =
    isStartDay && timeText ? timeText : joinTexts(formatShortDay(endDate, context.now), timeText);
  return { text: context.t('listTypes.row.until', { date }), tint: 'teal' };
}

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
    defineField('endDate', 'date', { followsItemDate: true }),
    defineField('confirmationNumber', 'text'),
    relabelField('content', 'note'),
  ],
  defaultDateKind: 'about',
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
    const days = getKeyedTotals(totals, 'day').map(({ member }) => member);
    const [firstDay, lastDay] = [days[0], days.at(-1)];
    if (!firstDay || !lastDay) {
      return { text: t('listTypes.summary.planCount', { count: totals.activeCount ?? 0 }) };
    }
    if (firstDay === lastDay) return { text: formatShortDay(firstDay, now) };
    return {
      text: `${formatShortDay(firstDay, toDate(lastDay))} – ${formatShortDay(lastDay, now)}`,
    };
  },
  deriveValues(items) {
    const plans = sortChronologically(items);
    const rowValues = plans.map(({ id, date = '' }, index): [string, DerivedRowValues] => [
      id,
      { continuesTimeline: date !== '' && getDay(date) === getDay(plans[index + 1]?.date ?? '') },
    ]);
    return { rowValuesByItemId: new Map(rowValues) };
  },
  describeRow(item, { list, derived, isGrouped }, context) {
    const { t } = context;
    const { date, dateKind } = item;
    const activityType = ACTIVITY_TYPES.find((value) => value === item.fields.activityType);
    const confirmationNumber = getText(item, 'confirmationNumber');
    const isGroupedByDay = Boolean(isGrouped) && list.sortMode === 'date';
    // "About" is every new plan's tag, and says nothing about a plan without a time.
    const showsDateKind = date !== undefined && (dateKind !== 'about' || getDay(date) !== date);
    return {
      detail: item.content,
      detailLineCount: 2,
      hasStrongTitle: true,
      includesDate: true,
      timeline: {
        ...ACTIVITY_STYLES[activityType ?? 'other'],
        iconLabel: activityType && t(`listTypes.activityTypes.${activityType}`),
        dayText: date && !isGroupedByDay ? formatShortDay(date, toDate(date)) : undefined,
        timeText: date && formatTimeOfDate(date, context),
        continuesBelow: isGroupedByDay && Boolean(derived?.continuesTimeline),
      },
      pills: [
        showsDateKind && dateKind
          ? { text: t(`fields.dateKinds.${dateKind}`), tint: DATE_KIND_TINTS[dateKind] }
          : undefined,
        describeEnd(item, context),
        confirmationNumber !== undefined && {
          text: confirmationNumber,
          label: t('listTypes.row.confirmation', { confirmationNumber }),
          tint: 'yellow',
          icon: 'ticket-confirmation-outline',
        },
      ],
    };
  },
};
