import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import type { FormatContext } from '@/lib/i18n/formatContext';
import { formatNumber } from '@/lib/numbers/formatNumber';
import { formatDistance } from '@/lib/units/formatMeasurement';
import { METERS_PER_UNIT } from '@/lib/units/units';

import { normalizeBearing } from './angles';

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

/** Distances below `limit` of the short unit are shown in it. */
const SHORT_UNITS = { km: { unit: 'm', limit: 1000 }, mi: { unit: 'ft', limit: 1000 } } as const;
/** From this many kilometers or miles, a decimal is less exact than the spherical earth. */
const MIN_WHOLE_DISTANCE = 100;

/** The unit in which a distance of `meters` reads best. */
export function selectRangeUnit(meters: number, { units }: FormatContext) {
  const { unit, limit } = SHORT_UNITS[units.distance];
  return Math.round(meters / METERS_PER_UNIT[unit]) < limit ? unit : units.distance;
}

/** Formats a distance of any size: "40 m", "1.6 km" or "3,973 km". */
export function formatRange(meters: number, context: FormatContext): string {
  const unit = selectRangeUnit(meters, context);
  const amount = meters / METERS_PER_UNIT[unit];
  if (unit === context.units.distance && amount < MIN_WHOLE_DISTANCE) {
    return formatDistance(meters, context);
  }
  return `${formatNumber(Math.round(amount), context)} ${unit}`;
}

export function formatDegrees(degrees: number): string {
  return `${normalizeBearing(Math.round(degrees))}°`;
}

/** Formats a bearing as "25° NNE". */
export function formatBearing(bearing: number, { t }: FormatContext): string {
  const index = Math.round((normalizeBearing(bearing) / 360) * COMPASS_POINTS.length);
  const point = COMPASS_POINTS[index] ?? 'N';
  return `${formatDegrees(bearing)} ${t(`map.compassPoints.${point}`)}`;
}

export function formatFixAge(takenAt: Date, { t, now }: FormatContext): string {
  const minutes = Math.floor((now.getTime() - takenAt.getTime()) / millisecondsInMinute);
  if (minutes < 1) return t('map.fixAge.now');
  if (minutes < minutesInHour) return t('map.fixAge.minutes', { count: minutes });
  if (minutes < minutesInDay) {
    return t('map.fixAge.hours', { count: Math.floor(minutes / minutesInHour) });
  }
  return t('map.fixAge.days', { count: Math.floor(minutes / minutesInDay) });
}
