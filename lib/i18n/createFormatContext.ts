import type { TFunction } from 'i18next';

import type { Settings } from '@/lib/model/settings';
import { UNIT_PRESETS } from '@/lib/units/units';

import type { FormatContext, LocaleConventions } from './formatContext';

export function createFormatContext(
  t: TFunction,
  { languageTag, decimalSeparator, uses24HourClock }: LocaleConventions,
  { currency, units, customUnits }: Settings,
  now: Date,
): FormatContext {
  return {
    t,
    languageTag,
    decimalSeparator,
    uses24HourClock,
    currency,
    units: units === 'custom' ? customUnits : UNIT_PRESETS[units],
    now,
  };
}

export function withListCurrency(context: FormatContext, currency?: string): FormatContext {
  return currency ? { ...context, currency } : context;
}
