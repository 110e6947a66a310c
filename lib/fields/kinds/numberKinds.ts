import type { FormatContext } from '@/lib/i18n/formatContext';
import { MAX_MAGNITUDE } from '@/lib/model/values';
import { formatNumber, formatPlainNumber } from '@/lib/numbers/formatNumber';
import { parseFraction } from '@/lib/numbers/fractions';
import { isAmbiguousNumberText, normalizeNumberText } from '@/lib/numbers/normalizeNumberText';

import type { FieldDefinition } from '../fieldDefinition';
import { acceptValue, isNumber, rejectValue, type FieldKind, type ParseResult } from '../fieldKind';

/** Returns the message for a `value` outside the field's range, or undefined. */
export function getRangeError(
  value: number,
  text: string,
  { minimum, maximum }: FieldDefinition,
  { t }: FormatContext,
): string | undefined {
  if (Math.abs(value) >= MAX_MAGNITUDE) return t('fields.errors.tooLarge', { text });
  if (minimum !== undefined && value < minimum) return t('fields.errors.belowMinimum', { minimum });
  if (maximum !== undefined && value > maximum) return t('fields.errors.aboveMaximum', { maximum });
  return undefined;
}

function createNumberKind(isInteger: boolean): FieldKind<number> {
  function parse(
    text: string,
    field: FieldDefinition,
    context: FormatContext,
  ): ParseResult<number> {
    const { t, decimalSeparator } = context;
    if (isAmbiguousNumberText(text, decimalSeparator)) {
      return rejectValue(t('fields.errors.ambiguousNumber', { text }));
    }
    const number = normalizeNumberText(text, decimalSeparator) ?? parseFraction(text);
    if (number === undefined) return rejectValue(t('fields.errors.notNumber', { text }));

    const value = Number(number) || 0;
    if (isInteger && !Number.isInteger(value)) {
      return rejectValue(t('fields.errors.notWholeNumber', { text }));
    }
    const rangeError = getRangeError(value, text, field, context);
    return rangeError ? rejectValue(rangeError) : acceptValue(value);
  }

  return {
    isValue: isNumber,
    parse,
    format: (value, _field, context) => formatNumber(value, context, { maximumFractionDigits: 6 }),
    formatForEditing: (value, _field, context) =>
      formatPlainNumber(value, context.decimalSeparator),
    formatCsv: (value) => formatPlainNumber(value),
    parseCsv: (text, field, context) => parse(text, field, { ...context, decimalSeparator: '.' }),
    getSearchText: (value) => formatPlainNumber(value),
  };
}

export const integerKind = createNumberKind(true);
export const decimalKind = createNumberKind(false);
