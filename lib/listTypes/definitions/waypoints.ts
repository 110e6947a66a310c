import { commonFields } from '@/lib/fields/commonFields';
import { formatRange } from '@/lib/geo/formatNavigation';
import { calculateDistance } from '@/lib/geo/greatCircle';
import type { Coordinate } from '@/lib/model/values';
import { formatNumber } from '@/lib/numbers/formatNumber';

import { defineField, relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import type { DerivedRowValues } from '../rowDescription';
import { getNumber } from '../storedValues';
import { createCountSummarizer } from '../summarizeCount';
import { parseWaypointText } from '../parseWaypointText';

export const waypoints: ListTypeDefinition = {
  id: 'waypoints',
  pickerGroup: 'travel',
  defaultOptions: { icon: 'map-marker-path', tint: 'green', marker: 'plain' },
  markers: ['plain', 'checkbox'],
  fields: [
    relabelField('title', 'name', 'name'),
    relabelField('content', 'note', 'note'),
    commonFields.coordinate,
    defineField('mileMarker', 'decimal', { minimum: 0 }),
    defineField('contactName', 'text'),
    commonFields.phone,
    commonFields.address,
  ],
  hasAddField: true,
  addFieldReads: 'values',
  addFieldParser: {
    parseLine: parseWaypointText,
    getPlaceholder: ({ t }) => t('listDetail.addField.waypointPlaceholder'),
  },
  hasMap: true,
  summarize: createCountSummarizer('waypoint'),
  deriveValues(items) {
    const rowValuesByItemId = new Map<string, DerivedRowValues>();
    let previousCoordinate: Coordinate | undefined;
    let routeMeters = 0;
    items.forEach(({ id, state, coordinate }, index) => {
      const rowValues: DerivedRowValues = { pinNumber: index + 1 };
      rowValuesByItemId.set(id, rowValues);
      if (!coordinate || state === 'inactive') return;
      if (previousCoordinate) {
        rowValues.metersFromPrevious = calculateDistance(previousCoordinate, coordinate);
        routeMeters += rowValues.metersFromPrevious;
      }
      previousCoordinate = coordinate;
    });
    return { rowValuesByItemId, routeMeters };
  },
  describeRow(item, { derived }, context) {
    const { t } = context;
    const mileMarker = getNumber(item, 'mileMarker');
    const meters = derived?.metersFromPrevious;
    return {
      leading: { kind: 'pin' },
      detail: item.content ?? item.address,
      pills: [
        mileMarker !== undefined && {
          text: t('listTypes.row.mile', { mileMarker: formatNumber(mileMarker, context) }),
          tint: 'yellow',
        },
        !item.coordinate && {
          text: t('listTypes.row.noLocation'),
          tint: 'red',
          icon: 'map-marker-off-outline',
        },
      ],
      amount:
        meters === undefined
          ? undefined
          : { text: formatRange(meters, context), detail: t('listTypes.row.fromPrevious') },
    };
  },
  describeSummaryCard({ activeCount = 0 }, { derived }, context) {
    const { t } = context;
    const routeMeters = derived?.routeMeters;
    return {
      figures: [
        { label: t('listTypes.waypoints.name'), text: formatNumber(activeCount, context) },
        routeMeters !== undefined && {
          label: t('listTypes.card.routeLength'),
          text: formatRange(routeMeters, context),
        },
      ],
    };
  },
};
