import { importFile } from '@/test/importFile';

const importLines = (...lines: string[]) => importFile(`${lines.join('\n')}\n`);

describe('balance rows', () => {
  test.each(['Previous balance payment', 'Opening balance transfer', 'Closing balance fee'])(
    '"%s" is a transaction',
    async (title) => {
      const { rows } = await importLines('Date,Name,Amount', `2026-03-03,${title},-200`);

      expect(rows).toMatchObject([{ title, amount: '-200.00' }]);
    },
  );

  test.each([
    'Beginning balance as of 03/01/2026',
    'Opening balance 1 March',
    'Balance brought forward from previous statement',
  ])('"%s" gives the opening balance', async (title) => {
    const { rows } = await importLines(
      'Date,Name,Amount',
      `2026-03-01,${title},50`,
      '2026-03-03,Tea,-3',
    );

    expect(rows).toMatchObject([{ title: 'Tea', openingBalance: '50.00' }]);
  });

  test('a second opening balance is left out with a notice', async () => {
    const { notices } = await importLines(
      'Date,Name,Amount',
      '2026-03-01,Opening balance,1000',
      '2026-03-02,Tea,-3',
      '2026-04-01,Opening balance,250',
      '2026-04-02,Jam,-4',
    );

    expect(notices).toEqual([expect.stringContaining('Row 4')]);
  });
});

describe('signs', () => {
  test('one reversal beside one deposit leaves the credit column’s signs', async () => {
    const { rows } = await importLines(
      'Date,Name,Debit,Credit',
      '2026-03-02,Salary,,2000',
      '2026-03-03,Correction,,-100',
    );

    expect(rows.map(({ amount }) => amount)).toEqual(['2000.00', '-100.00']);
  });

  test('a negative credit in a statement with a running balance is money out', async () => {
    const { rows } = await importLines(
      'Date,Name,Debit,Credit,Balance',
      '2026-03-01,Tea,4,,96',
      '2026-03-03,Returned deposit,,-50,46',
    );

    expect(rows.map(({ amount }) => amount)).toEqual(['-4.00', '-50.00']);
  });

  test('among expenses, an amount marked "CR" is the refund', async () => {
    const { rows } = await importLines(
      'Date,Name,Amount,Payment method',
      '2026-03-01,Shoes,40,Visa',
      '2026-03-03,Return,10 CR,Visa',
    );

    expect(rows.map(({ amount }) => amount)).toEqual(['40.00', '-10.00']);
  });

  test('reversed signs leave a question open', async () => {
    const { openQuestions } = await importLines(
      'Date,Name,Amount',
      '2026-03-01,Client A,2000',
      '2026-03-02,Client B,300',
      '2026-03-03,DISCOVER DIRECTPAY,-40',
    );

    expect(openQuestions).toEqual([expect.stringContaining('reversed')]);
  });
});

describe('headings and totals', () => {
  test('upper-case products without quantities leave a question open', async () => {
    const { openQuestions } = await importLines(
      'Item,Qty',
      'BBQ SAUCE,',
      'Milk,2',
      'SPAM,',
      'Eggs,6',
    );

    expect(openQuestions).toEqual([expect.stringContaining('heading')]);
  });

  test('gear that weighs as much as the rows below it is named in a notice', async () => {
    const { notices } = await importLines(
      'Item,g',
      ...['Tent,1200', 'Quilt,700', 'Pad,500', 'Stove,300', 'Pot,200', 'Fuel,100'],
    );

    expect(notices).toEqual([expect.stringContaining('Tent')]);
  });

  test('gear with its own category stays gear if it weighs as much as the rows below', async () => {
    const { items } = await importLines(
      'Item,Category,g',
      ...['Pack,Big,1200', 'Quilt,Big,700', 'Pad,Big,500'],
      ...['Stove,Food,300', 'Pot,Food,200', 'Fuel,Food,100'],
    );

    expect(items).toHaveLength(6);
  });

  test('"Pack weight" with a category and a quantity is an item', async () => {
    const { items } = await importLines('Item,Category,Qty,g', 'Pack weight,Big,1,900');

    expect(items).toHaveLength(1);
  });

  test('a category without items is no section for the rows below it', async () => {
    const { list, sections } = await importLines(
      'Category,Item,Price',
      'Snacks,,',
      'Produce,Apples,3',
    );

    expect(sections).toEqual([]);
    expect(list.categories).toContain('Snacks');
  });

  test('a shop named "Total" with a street address is an item', async () => {
    const { items } = await importLines('Name,Address', 'Total,12 Main Street');

    expect(items).toHaveLength(1);
  });
});

test.each([
  ['empty', 'Tent,300,,'],
  ['rounded', 'Tent,300,1,10.6'],
])('%s pounds and ounces do not replace a column of grams', async (_name, line) => {
  const { rows } = await importLines('Item,Weight (g),lbs,oz', line);

  expect(rows).toMatchObject([{ weight: '300 g' }]);
});

test('an empty section named "0" in the app’s own export is kept', async () => {
  const { sections } = await importLines(
    'title,content,state,section,createdAt',
    'Tent,,normal,,2026-03-01T10:00:00.000Z',
    ',,,0,',
  );

  expect(sections).toMatchObject([{ title: '0' }]);
});
