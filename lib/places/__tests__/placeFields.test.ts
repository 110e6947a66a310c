import { buildFormatContext } from '@/test/builders';

import type { Place } from '../place';
import { getPlaceFieldChanges } from '../placeFields';

const URL = 'https://www.starbucks.com/';
const BRAND: Place = { id: 1, kind: 'business', name: 'Starbucks', url: URL };

function getChanges(currentTexts: Record<string, string>) {
  return getPlaceFieldChanges(BRAND, currentTexts, buildFormatContext());
}

test('empty fields get the values that the place has', () => {
  expect(getChanges({ title: ' ' }).additions).toEqual([
    { property: 'title', text: 'Starbucks' },
    { property: 'url', text: URL },
  ]);
});

test('a different value in a filled field is a replacement', () => {
  expect(getChanges({ url: 'example.com' }).replacements).toEqual([{ property: 'url', text: URL }]);
});

test.each([
  ['a field that the place lacks', { address: '18 Pier Lane' }],
  ['a field with the same value', { url: URL }],
  ['the title', { title: 'Morning coffee' }],
])('%s is not replaced', (_description, currentTexts) => {
  expect(getChanges(currentTexts).replacements).toEqual([]);
});
