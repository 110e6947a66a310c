import { importFile } from '@/test/importFile';

const GROUPED_ROWS = [
  { title: 'Tent', weight: '560 g', category: 'Shelter' },
  { title: 'Stakes', weight: '60 g', category: 'Shelter' },
  { title: 'Stove', weight: '80 g', category: 'Kitchen' },
  { title: 'Pot', weight: '120 g', category: 'Kitchen' },
];

/** Builds a file from rows that are separated by " / ". */
const importRows = (text: string, setup?: Parameters<typeof importFile>[1]) =>
  importFile(`${text.split(' / ').join('\n')}\n`, setup);

test.each([
  ['a colon', 'Item,g / Shelter:, / Tent,560 / Stakes,60 / Kitchen:, / Stove,80 / Pot,120'],
  [
    'a colon, in numbered rows',
    '#,Item,g / 1,Shelter:, / 2,Tent,560 / 3,Stakes,60 / 4,Kitchen:, / 5,Stove,80 / 6,Pot,120',
  ],
  ['blank rows', 'Item,g / Shelter, / Tent,560 / Stakes,60 / , / Kitchen, / Stove,80 / Pot,120'],
  [
    'their totals',
    'Item,g / Shelter,620 / Tent,560 / Stakes,60 / Kitchen,200 / Stove,80 / Pot,120',
  ],
  [
    'a repeated header',
    'Shelter, / Item,Grams / Tent,560 / Stakes,60 / Kitchen, / Item,Grams / Stove,80 / Pot,120',
  ],
  [
    'their own column',
    'Category,Item,g / Shelter,, / ,Tent,560 / ,Stakes,60 / Kitchen,, / ,Stove,80 / ,Pot,120',
  ],
  [
    'their own column and their totals',
    'Category,Item,g / Shelter,,620 / ,Tent,560 / ,Stakes,60 / Kitchen,,200 / ,Stove,80 / ,Pot,120',
  ],
  ['merged cells', 'Category,Item,g / Shelter,Tent,560 / ,Stakes,60 / Kitchen,Stove,80 / ,Pot,120'],
])('headings marked by %s become categories', async (_mark, text) => {
  const { rows, openQuestions } = await importRows(text);

  expect(rows).toMatchObject(GROUPED_ROWS);
  expect(openQuestions).toEqual([]);
});

test('among upper-case headings, an item without a weight stays an item', async () => {
  const { rows } = await importRows('Item,g / SHELTER, / Tarp, / Tent,560 / SLEEP, / Quilt,600');

  expect(rows).toMatchObject([
    { title: 'Tarp', category: 'SHELTER' },
    { title: 'Tent', category: 'SHELTER' },
    { title: 'Quilt', category: 'SLEEP' },
  ]);
});

test('"GPS" and "DEET" without weights are items in a sheet without headings', async () => {
  const { items } = await importRows('Item,g / Tent,560 / GPS, / Pot,120 / DEET, / Map,30');

  expect(items).toHaveLength(5);
});

test('unmarked rows without weights leave a question open', async () => {
  const { openQuestions } = await importRows('Item,g / Shelter, / Tent,560 / Spoon, / Pot,120');

  expect(openQuestions).toEqual([expect.stringContaining('heading')]);
});

test('the answer "Items" loads the headings as items', async () => {
  const { items } = await importRows('Item,g / SHELTER, / Tent,560 / SLEEP, / Quilt,600', {
    answersByQuestionId: { headings: 'items' },
  });

  expect(items).toHaveLength(4);
});

test('a heading in a list type without categories becomes a section', async () => {
  const { rows } = await importRows('Task,Due / Garden:, / Mow,2026-05-20');

  expect(rows).toMatchObject([{ task: 'Mow', section: 'Garden' }]);
});

test.each(['Subtotal,620', 'Shelter total,620', ',620', 'BASE WEIGHT:,1 lb 6 oz', 'Total (g),620'])(
  'the row "%s" is left out as a total',
  async (totalRow) => {
    const { items, notices } = await importRows(`Item,g / Tent,560 / Stakes,60 / ${totalRow}`);

    expect(items).toHaveLength(2);
    expect(notices).toEqual([expect.stringContaining('is a total')]);
  },
);

test.each([
  'Item,Price / Milk,1.20 / Eggs,2.00 / Total cereal,4.50',
  'Date,Name,Amount / 2026-01-14,Tea,-3 / 2026-01-15,Jam,-4 / 2026-01-16,Total,-50',
])('a product or shop named "Total" stays an item in "%s"', async (text) => {
  expect((await importRows(text)).items).toHaveLength(3);
});

test.each([
  ['Item,Weight (lb) / Pad,1/2', 226.796185],
  ['Item,Weight / Pad,½ lb', 226.796185],
  ['Item,Weight, / Pad,0.5,lb', 226.796185],
  ['Item,lb,oz / Tent,1,4', 566.9904625],
  ['Item,Weight (oz),Weight (lb) / Tent,20,1.25', 566.9904625],
])('the weight in "%s" is %d g', async (text, grams) => {
  expect((await importRows(text)).items[0]?.fields.weight).toBe(grams);
});

test.each([
  ['1 1/2 cups', { quantity: '1.5', unit: 'cups' }],
  ['½', { quantity: '0.5' }],
  ['1 lb 4 oz', { quantity: '20', unit: 'oz' }],
])('the shopping quantity "%s" gives %j', async (text, row) => {
  expect((await importRows(`Item,Qty / Rice,${text}`)).rows).toMatchObject([row]);
});

test('template rows with only an unticked box and a zero give no items', async () => {
  const { items } = await importRows('Packed,Item,g / TRUE,Tent,560 / FALSE,,0 / FALSE,,0');

  expect(items).toHaveLength(1);
});

test('"OJ" and "TP" without quantities are items, also from the first row', async () => {
  expect((await importRows('Item,Qty / OJ, / Milk,2 / TP, / Eggs,6')).items).toHaveLength(4);
});

test('a month in the date column is a section, and a footer there is a row error', async () => {
  const { rows, errors } = await importRows(
    'Date,Name,Amount / January,, / 2026-01-14,Tea,-3 / Made by Bank,, / End,,',
  );

  expect(rows).toMatchObject([{ title: 'Tea', section: 'January' }]);
  expect(errors).toMatchObject([{ row: 4 }, { row: 5 }]);
});
