import { buildItem, buildList } from '@/test/builders';

import { getExcerpt } from '../getExcerpt';
import { createSearchTextReader } from '../itemSearchText';
import { normalizeQuery, normalizeSearchText } from '../normalizeSearchText';
import { splitByMatches } from '../splitByMatches';

test.each([
  ['Crème Brûlée', 'creme brulee'],
  ['Tromsø', 'TROMSO'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Diyarbakır', 'diyarbakir'],
  ['Grandma’s', "grandma's"],
])('"%s" matches the query "%s"', (text, query) => {
  expect(normalizeSearchText(text)).toBe(normalizeQuery(query));
});

test('the search text of an item covers its common fields and its category', () => {
  const list = buildList();
  const item = buildItem(list, {
    title: 'Tent',
    phone: '555',
    address: 'Pier',
    category: 'Shelter',
  });

  expect(createSearchTextReader(list)(item)).toBe('tent\n555\npier\nshelter');
});

test('a match is highlighted in the original spelling, even where its length differs', () => {
  expect(splitByMatches('Große Straße 5', 'strasse')).toEqual([
    { text: 'Große ', isMatch: false },
    { text: 'Straße', isMatch: true },
    { text: ' 5', isMatch: false },
  ]);
});

test('a match of half of "ß" highlights the letter once', () => {
  expect(splitByMatches('aß', 's')).toEqual([
    { text: 'a', isMatch: false },
    { text: 'ß', isMatch: true },
  ]);
});

test('a match includes the combining accent of its last letter', () => {
  expect(splitByMatches('Cafe\u0301', 'cafe')).toEqual([{ text: 'Cafe\u0301', isMatch: true }]);
});

test('the excerpt of a long text starts at a word shortly before the match', () => {
  const text = `First line\n${'filler '.repeat(40)}needle here`;

  expect(getExcerpt(text, 'needle')).toBe('…filler filler filler needle here');
});
