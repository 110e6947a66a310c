import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Money } from '@/lib/model/values';
import {
  formatMoney,
  fromDecimalText,
  getCurrencyExponent,
  MAX_MONEY_EXPONENT,
  toDecimalText,
} from '@/lib/money/money';
import { isAmbiguousNumberText, normalizeNumberText } from '@/lib/numbers/normalizeNumberText';

import type { FieldDefinition } from '../fieldDefinition';
import { acceptValue, rejectValue, type FieldKind, type ParseResult } from '../fieldKind';
import { getRangeError } from './numberKinds';

function parseMoney(
  text: string,
  field: FieldDefinition,
  context: FormatContext,
  decimalSeparator: string,
  maxExponent: number,
): ParseResult<Money> {
  const { t, currency } = context;
  const numberText = text
    .toUpperCase()
    .replace(currency, '')
    .replace(/\p{Sc}/u, '');
  if (isAmbiguousNumberText(numberText, decimalSeparator)) {
    return rejectValue(t('fields.errors.ambiguousNumber', { text }));
  }
  const digits = normalizeNumberText(numberText, decimalSeparator);
  if (digits === undefined) return rejectValue(t('fields.errors.notAmount', { text }));

  const rangeError = getRangeError(Number(digits), text, field, context);
  if (rangeError) return rejectValue(rangeError);

  const money = fromDecimalText(digits, getCurrencyExponent(currency));
  return money.exponent > maxExponent
    ? rejectValue(t('fields.errors.tooManyDecimals', { text, currency }))
    : acceptValue(money);
}

export const moneyKind: FieldKind<Money> = {
  isValue: (value) => typeof value === 'object' && 'minorUnits' in value,
  parse: (text, field, context) =>
    parseMoney(
      text,
      field,
      context,
      context.decimalSeparator,
      getCurrencyExponent(context.currency),
    ),
  format: (value, _field, context) => formatMoney(value, context),
  formatForEditing: (value, _field, context) =>
    toDecimalText(value).replace('.', context.decimalSeparator),
  formatCsv: (value, _field, context) => `${toDecimalText(value)} ${context.currency}`,
  // An amount keeps its decimals when the currency changes, so a file may hold "12.50 JPY".
  parseCsv: (text, field, context) => parseMoney(text, field, context, '.', MAX_MONEY_EXPONENT),
  getSearchText: toDecimalText,
};
