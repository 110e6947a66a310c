import { weightKind } from '@/lib/fields/kinds/measurementKinds';
import { defineField } from '@/lib/listTypes/defineField';
import { buildFormatContext } from '@/test/builders';

import { parseFraction } from '../fractions';

test.each([
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['½', 0.5],
  ['11½', 11.5],
  ['2 ⅛', 2.125],
])('the fraction "%s" is %d', (text, value) => {
  expect(parseFraction(text)).toBe(value);
});

test.each(['1/0', '0/0', '1/2/3', '1.5/2', '12', '/2'])('"%s" is not a fraction', (text) => {
  expect(parseFraction(text)).toBeUndefined();
});

test.each([
  ['1/2 lb', 226.796185],
  ['1 1/2 oz', 42.5242846875],
  ['½ kg', 500],
  ['1 lb, 4 oz', 566.9904625],
  ['1 lb 3½ oz', 552.8157009375],
])('the typed weight "%s" is %d g', (text, grams) => {
  const result = weightKind.parse(text, defineField('weight', 'weight'), buildFormatContext());

  expect(result).toEqual({ isValid: true, value: grams });
});
