import type { FormatContext } from '@/lib/i18n/formatContext';
import { formatNumber } from '@/lib/numbers/formatNumber';

import { GRAMS_PER_UNIT, METERS_PER_UNIT, OUNCES_PER_POUND, type UnitSelection } from './units';

const WEIGHT_DECIMAL_COUNTS = { g: 1, kg: 2, oz: 2, lb: 2 } as const;
const OUNCE_TENTHS_PER_POUND = OUNCES_PER_POUND * 10;

export function formatWeight(
  grams: number,
  unit: UnitSelection['totalWeight'],
  context: FormatContext,
): string {
  if (unit === 'lbOz') return formatPoundsAndOunces(grams, context);
  const options = { maximumFractionDigits: WEIGHT_DECIMAL_COUNTS[unit] };
  return `${formatNumber(grams / GRAMS_PER_UNIT[unit], context, options)} ${unit}`;
}

export function formatDistance(meters: number, context: FormatContext): string {
  const unit = context.units.distance;
  const options = { maximumFractionDigits: 1 };
  return `${formatNumber(meters / METERS_PER_UNIT[unit], context, options)} ${unit}`;
}

function formatPoundsAndOunces(grams: number, context: FormatContext): string {
  // Rounding before the division avoids "1 lb 16 oz".
  const ounceTenths = Math.round((grams / GRAMS_PER_UNIT.oz) * 10);
  const pounds = Math.floor(ounceTenths / OUNCE_TENTHS_PER_POUND);
  const ounces = (ounceTenths % OUNCE_TENTHS_PER_POUND) / 10;
  const ouncesText = `${formatNumber(ounces, context)} oz`;
  if (pounds === 0) return ouncesText;
  const poundsText = `${formatNumber(pounds, context)} lb`;
  return ounces === 0 ? poundsText : `${poundsText} ${ouncesText}`;
}
