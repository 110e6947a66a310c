import { parseShoppingText } from '../parseShoppingText';

test.each([
  ['3 oranges', { title: 'oranges', quantity: 3 }],
  ['3x oranges', { title: 'oranges', quantity: 3 }],
  ['oranges x3', { title: 'oranges', quantity: 3 }],
  ['2 green peppers', { title: 'green peppers', quantity: 2 }],
  ['500g rice', { title: 'rice', quantity: 500, unit: 'g' }],
  ['rice 500 g', { title: 'rice', quantity: 500, unit: 'g' }],
  ['1,5 kg flour', { title: 'flour', quantity: 1.5, unit: 'kg' }],
  ['1,000 g flour', { title: 'flour', quantity: 1000, unit: 'g' }],
  ['1 1/2 lb butter', { title: 'butter', quantity: 1.5, unit: 'lb' }],
  ['½ gal milk', { title: 'milk', quantity: 0.5, unit: 'gal' }],
  ['12 fl oz cream', { title: 'cream', quantity: 12, unit: 'fl oz' }],
  ['2 cans of beans', { title: 'beans', quantity: 2, unit: 'cans' }],
  ['6 rolls', { title: 'rolls', quantity: 6 }],
])('"%s" is one entry, %j', (text, expected) => {
  expect(parseShoppingText(text, '.')).toEqual([expected]);
});

test.each([
  '2% milk',
  '7up',
  'Vitamin B12',
  '42',
  '500 g',
  '0 calorie soda',
  '1/0 apples',
  '4006381333931 pen',
])('"%s" stays as typed', (text) => {
  expect(parseShoppingText(text, '.')).toEqual([{ title: text }]);
});

test.each(['3 oranges, 500 g rice', '3 oranges,500 g rice', '3 oranges; 500 g rice,'])(
  '"%s" is two entries',
  (text) => {
    expect(parseShoppingText(text, '.')).toEqual([
      { title: 'oranges', quantity: 3 },
      { title: 'rice', quantity: 500, unit: 'g' },
    ]);
  },
);

test('"1.500 kg Mehl" stays as typed where the decimal separator is a comma', () => {
  expect(parseShoppingText('1.500 kg Mehl', ',')).toEqual([{ title: '1.500 kg Mehl' }]);
});

test('"7 Up" stays as typed once the list has had it', () => {
  expect(parseShoppingText('7 Up', '.', (title) => title === '7 Up')).toEqual([{ title: '7 Up' }]);
});

test('a 100,000-digit text is not read as a quantity', () => {
  const title = `${'1'.repeat(100_000)} eggs`;

  expect(parseShoppingText(title, '.')).toEqual([{ title }]);
});

test.each([
  ['1 lb 4 oz cheese', { title: 'cheese', quantity: 20, unit: 'oz' }],
  ['1 ½ lb apples', { title: 'apples', quantity: 1.5, unit: 'lb' }],
  ['⅛ lb ham', { title: 'ham', quantity: 0.125, unit: 'lb' }],
])('the US measure in "%s" gives %j', (text, entry) => {
  expect(parseShoppingText(text, '.')).toEqual([entry]);
});
