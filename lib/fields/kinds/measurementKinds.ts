import type { FormatContext } from '@/lib/i18n/formatContext';
import { formatPlainNumber } from '@/lib/numbers/formatNumber';
import { parseFraction } from '@/lib/numbers/fractions';
import { isAmbiguousNumberText, normalizeNumberText } from '@/lib/numbers/normalizeNumberText';
import { formatDistance, formatWeight } from '@/lib/units/formatMeasurement';
import { GRAMS_PER_UNIT, METERS_PER_UNIT } from '@/lib/units/units';

import type { FieldDefinition } from '../fieldDefinition';
import { acceptValue, isNumber, rejectValue, type FieldKind, type ParseResult } from '../fieldKind';
import { getRangeError } from './numberKinds';

interface Measure<Unit extends string> {
  baseUnit: Unit;
  baseUnitsPerUnit: Record<Unit, number>;
  unitPatterns: readonly (readonly [Unit, RegExp])[];
  errorKey: 'fields.errors.notWeight' | 'fields.errors.notDistance';
  getDisplayUnit(context: FormatContext): Unit;
  format(value: number, context: FormatContext): string;
}

/** A number and its optional unit. "2 lb 3 oz" has two terms. */
const TERM_PATTERN = /([^a-z]+)(?:([a-z]+)\.?(?:, )?)?/gi;

/** Removes floating-point noise, so that 1.1 kg is 1100 g and not 1100.0000000000002 g. */
function roundOffNoise(value: number): number {
  return Number(value.toPrecision(14));
}

function createMeasurementKind<Unit extends string>(measure: Measure<Unit>): FieldKind<number> {
  function parse(
    text: string,
    field: FieldDefinition,
    context: FormatContext,
  ): ParseResult<number> {
    const { t, decimalSeparator } = context;
    const terms = [...text.trim().matchAll(TERM_PATTERN)];
    // The unit of the 3 in "2 lb 3" would depend on the settings.
    const hasBareTerm = terms.length > 1 && terms.some(([, , unitText]) => !unitText);
    if (terms[0]?.index !== 0 || hasBareTerm) return rejectValue(t(measure.errorKey, { text }));

    let total = 0;
    for (const [, numberText = '', unitText = ''] of terms) {
      if (isAmbiguousNumberText(numberText, decimalSeparator)) {
        return rejectValue(t('fields.errors.ambiguousNumber', { text }));
      }
      const amount =
        parseFraction(numberText) ?? Number(normalizeNumberText(numberText, decimalSeparator));
      const unit = unitText
        ? measure.unitPatterns.find(([, pattern]) => pattern.test(unitText))?.[0]
        : measure.getDisplayUnit(context);
      if (!unit || !(amount >= 0)) return rejectValue(t(measure.errorKey, { text }));
      total += amount * measure.baseUnitsPerUnit[unit];
    }
    const rangeError = getRangeError(total, text, field, context);
    return rangeError ? rejectValue(rangeError) : acceptValue(roundOffNoise(total));
  }

  function toDisplayAmount(value: number, context: FormatContext): number {
    return Number((value / measure.baseUnitsPerUnit[measure.getDisplayUnit(context)]).toFixed(3));
  }

  return {
    isValue: isNumber,
    parse,
    format: (value, _field, context) => measure.format(value, context),
    formatForEditing: (value, _field, context) =>
      formatPlainNumber(toDisplayAmount(value, context), context.decimalSeparator),
    formatCsv(value, _field, context) {
      const unit = measure.getDisplayUnit(context);
      const amount = toDisplayAmount(value, context);
      const isExact = roundOffNoise(amount * measure.baseUnitsPerUnit[unit]) === value;
      return isExact
        ? `${formatPlainNumber(amount)} ${unit}`
        : `${formatPlainNumber(value)} ${measure.baseUnit}`;
    },
    parseCsv: (text, field, context) => parse(text, field, { ...context, decimalSeparator: '.' }),
  };
}

export const weightKind = createMeasurementKind({
  baseUnit: 'g',
  baseUnitsPerUnit: GRAMS_PER_UNIT,
  unitPatterns: [
    ['g', /^(g|grams?)$/i],
    ['kg', /^(kgs?|kilos?|kilograms?)$/i],
    ['oz', /^(oz|ounces?)$/i],
    ['lb', /^(lbs?|pounds?)$/i],
  ],
  errorKey: 'fields.errors.notWeight',
  getDisplayUnit: (context) => context.units.itemWeight,
  format: (grams, context) => formatWeight(grams, context.units.itemWeight, context),
});

export const distanceKind = createMeasurementKind({
  baseUnit: 'm',
  baseUnitsPerUnit: METERS_PER_UNIT,
  unitPatterns: [
    ['m', /^(m|met(er|re)s?)$/i],
    ['km', /^(km|kilomet(er|re)s?)$/i],
    ['ft', /^(ft|foot|feet)$/i],
    ['mi', /^(mi|miles?)$/i],
  ],
  errorKey: 'fields.errors.notDistance',
  getDisplayUnit: (context) => context.units.distance,
  format: formatDistance,
});
