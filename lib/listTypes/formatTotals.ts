import type { FormatContext } from '@/lib/i18n/formatContext';
import {
  formatMoney,
  fromSumUnits,
  getCurrencyExponent,
  MAX_MONEY_EXPONENT,
} from '@/lib/money/money';
import { formatNumber } from '@/lib/numbers/formatNumber';
import { formatDistance, formatWeight } from '@/lib/units/formatMeasurement';
import { METERS_PER_UNIT } from '@/lib/units/units';

export function formatAmount(sumUnits: number, context: FormatContext): string {
  return formatMoney(fromSumUnits(sumUnits), context);
}

/** For a computed amount, such as a mean, that has more decimals than the currency. */
export function formatRoundedAmount(sumUnits: number, context: FormatContext): string {
  const minorUnit = 10 ** (MAX_MONEY_EXPONENT - getCurrencyExponent(context.currency));
  return formatAmount(Math.round(sumUnits / minorUnit) * minorUnit || 0, context);
}

export function formatSignedAmount(sumUnits: number, context: FormatContext): string {
  return (sumUnits > 0 ? '+' : '') + formatAmount(sumUnits, context);
}

export function formatTotalWeight(milligrams: number, context: FormatContext): string {
  return formatWeight(milligrams / 1000, context.units.totalWeight, context);
}

export function formatTotalDistance(millimeters: number, context: FormatContext): string {
  return formatDistance(millimeters / 1000, context);
}

/** The distance in the display unit, without the unit. */
export function formatDistanceNumber(meters: number, context: FormatContext): string {
  const options = { maximumFractionDigits: 1 };
  return formatNumber(meters / METERS_PER_UNIT[context.units.distance], context, options);
}
