import fc from 'fast-check';

import type { FormatContext } from '@/lib/i18n/formatContext';
import type { FieldValue, Money } from '@/lib/model/values';
import { formatMoney, fromSumUnits, toSumUnits } from '@/lib/money/money';
import { UNIT_PRESETS } from '@/lib/units/units';
import { buildFormatContext } from '@/test/builders';

import type { FieldDefinition, FieldKindId } from '../fieldDefinition';
import { fieldKinds } from '../fieldKinds';

const METRIC = buildFormatContext();
const US = buildFormatContext({ units: UNIT_PRESETS.us });
const GERMAN = buildFormatContext({ languageTag: 'de-DE', decimalSeparator: ',', currency: 'EUR' });

function buildField(kind: FieldKindId, values: Partial<FieldDefinition> = {}): FieldDefinition {
  return { key: 'value', kind, label: { userText: 'Value' }, ...values };
}

/** Returns the value, or `{ message }` for refused text. */
function parseText(kind: FieldKindId, text: string, context: FormatContext = METRIC) {
  const result = fieldKinds[kind].parse(text, buildField(kind), context);
  return result.isValid ? result.value : { message: result.message };
}

function formatValue(kind: FieldKindId, value: FieldValue, context: FormatContext = METRIC) {
  return fieldKinds[kind].format(value, buildField(kind), context);
}

describe('numbers', () => {
  test.each([
    ['12.5', 12.5],
    ['.5', 0.5],
    ['−3', -3],
    ['1,234.5', 1234.5],
    ['1 234', 1234],
    ['١٢', 12],
  ])('%s is %d', (text, expected) => {
    expect(parseText('decimal', text)).toBe(expected);
  });

  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['1.234,5', 1234.5],
  ])('%s is %d on a German keyboard', (text, expected) => {
    expect(parseText('decimal', text, GERMAN)).toBe(expected);
  });

  test('1.234 is refused as ambiguous on a German keyboard', () => {
    expect(parseText('decimal', '1.234', GERMAN)).toEqual({
      message: expect.stringContaining('two ways'),
    });
  });

  test.each(['abc', '-', '1.2.3', '1e5', '0x10', 'Infinity', '12 5'])('%s is refused', (text) => {
    expect(parseText('decimal', text)).toEqual({ message: `“${text}” is not a number.` });
  });

  test('2.5 is refused as an integer', () => {
    expect(parseText('integer', '2.5')).toEqual({ message: '“2.5” is not a whole number.' });
  });

  test('6 is refused where the maximum is 5', () => {
    expect(fieldKinds.decimal.parse('6', buildField('decimal', { maximum: 5 }), METRIC)).toEqual({
      isValid: false,
      message: 'Enter 5 or less.',
    });
  });
});

describe('money', () => {
  test.each([
    ['12.50', 'USD', 1250, 2],
    ['-$0.05', 'USD', -5, 2],
    ['12 usd', 'USD', 1200, 2],
    ['1200', 'JPY', 1200, 0],
    ['1.25', 'KWD', 1250, 3],
  ])('%s in %s is %d minor units', (text, currency, minorUnits, exponent) => {
    expect(parseText('money', text, { ...METRIC, currency })).toEqual({ minorUnits, exponent });
  });

  test('12.5 is refused in JPY', () => {
    expect(parseText('money', '12.5', { ...METRIC, currency: 'JPY' })).toEqual({
      message: '“12.5” has too many decimals for JPY.',
    });
  });

  test('0.10 + 0.20 is $0.30', () => {
    const toUnits = (text: string) => toSumUnits(parseText('money', text) as Money);

    expect(formatMoney(fromSumUnits(toUnits('0.10') + toUnits('0.20')), METRIC)).toBe('$0.30');
  });

  test('¥1,200 is $1,200.00 after a change of currency', () => {
    expect(formatValue('money', { minorUnits: 1200, exponent: 0 })).toBe('$1,200.00');
  });

  test('the editor text of any amount reads back as that amount on a German keyboard', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e12, max: 1e12 }), (minorUnits) => {
        const money = { minorUnits, exponent: 2 };
        const text = fieldKinds.money.formatForEditing(money, buildField('money'), GERMAN);
        expect(parseText('money', text, GERMAN)).toEqual(money);
      }),
    );
  });
});

describe('weights and distances', () => {
  test.each([
    ['250', 250],
    ['1.1 kg', 1100],
    ['3oz', 85.048569375],
    ['1 LB.', 453.59237],
    ['2 lb 3 oz', 992.233309375],
  ])('%s is %d g', (text, expected) => {
    expect(parseText('weight', text)).toBe(expected);
  });

  test('a bare 16 is one pound in US units', () => {
    expect(parseText('weight', '16', US)).toBe(453.59237);
  });

  test('1,5 kg is 1500 g on a German keyboard', () => {
    expect(parseText('weight', '1,5 kg', GERMAN)).toBe(1500);
  });

  test.each(['-5', 'kg', '5 stone', '5 km', '2 lb 3'])('%s is refused as a weight', (text) => {
    expect(parseText('weight', text)).toEqual({ message: expect.stringContaining('not a weight') });
  });

  test('100 g shows as 3.53 oz in US units', () => {
    expect(formatValue('weight', 100, US)).toBe('3.53 oz');
  });

  test('a bare 10 is ten miles in US units', () => {
    expect(parseText('distance', '10', US)).toBe(16093.44);
  });

  test('any weight in tenths of a gram survives a CSV file written in US units', () => {
    const field = buildField('weight');
    fc.assert(
      fc.property(fc.nat(1e8), (tenths) => {
        const text = fieldKinds.weight.formatCsv(tenths / 10, field, US);
        expect(fieldKinds.weight.parseCsv(text, field, GERMAN)).toEqual({
          isValid: true,
          value: tenths / 10,
        });
      }),
    );
  });
});

describe('dates', () => {
  test.each(['2027-02-29', '2027-01-10T24:00', '2027-01-10T09:00Z'])('%s is refused', (text) => {
    expect(parseText('date', text)).toEqual({ message: `“${text}” is not a date.` });
  });

  test('02:30 on the day that daylight saving starts shows as entered', () => {
    expect(formatValue('date', '2027-03-14T02:30')).toBe('Sun, Mar 14 · 2:30\u00A0AM');
  });

  test('a date in another year shows its year', () => {
    expect(formatValue('date', '2025-12-31')).toBe('Dec 31, 2025');
  });
});

test.each([
  ['coordinate', '91, 0', 'Latitude must be between −90 and 90.'],
  ['coordinate', '0, 181', 'Longitude must be between −180 and 180.'],
  ['phone', 'call me', '“call me” is not a phone number.'],
  ['email', 'ada.example.com', '“ada.example.com” is not an email address.'],
  ['url', 'ftp://example.com', '“ftp://example.com” is not a web address.'],
] as const)('the %s "%s" is refused', (kind, text, message) => {
  expect(parseText(kind, text)).toEqual({ message });
});
