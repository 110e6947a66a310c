import { importFile } from '@/test/importFile';

function importAmounts(amounts: readonly string[], answersByQuestionId = {}) {
  const lines = amounts.map((amount) => `2026-01-20;Tea;${amount}\n`);
  return importFile(`date;title;amount\n${lines.join('')}`, { answersByQuestionId });
}

function importDates(dates: readonly string[], setup: Parameters<typeof importFile>[1] = {}) {
  return importFile(`task;due\n${dates.map((date) => `Call;${date}\n`).join('')}`, setup);
}

describe('amounts', () => {
  test.each([
    ['$1,234.50', '1234.50'],
    ['-$5.25', '-5.25'],
    ['($5.25)', '-5.25'],
    ['5,25-', '-5.25'],
    ['−5,25 €', '-5.25'],
    ['5.25 DR', '-5.25'],
    ['1 234,50', '1234.50'],
    ["CHF 1'234.50", '1234.50'],
    ['1,23,456.00', '123456.00'],
    ['12,-', '12.00'],
    ['1.5E+3', '1500.00'],
    ['１２', '12.00'],
  ])('%s is %s', async (text, amount) => {
    expect((await importAmounts([text])).rows).toMatchObject([{ amount }]);
  });

  test.each(['n/a', 'about 5', '5k', '1½', '5%', '#REF!', '10-20'])(
    '%s fails its row',
    async (text) => {
      expect((await importAmounts(['1', text])).errors).toMatchObject([{ row: 3 }]);
    },
  );

  test('"2,50" makes "1.234" in its column a thousand', async () => {
    const { rows, openQuestions } = await importAmounts(['1.234', '2,50']);

    expect(rows).toMatchObject([{ amount: '1234.00' }, { amount: '2.50' }]);
    expect(openQuestions).toEqual([]);
  });

  test('"1.234" alone leaves a question open', async () => {
    expect((await importAmounts(['1.234'])).openQuestions).toEqual([
      expect.stringContaining('1.234'),
    ]);
  });

  test('choosing the point reads "1.234" as a fraction', async () => {
    const { rows, openQuestions } = await importAmounts(['1.234'], { 'decimalSeparator:2': '.' });

    expect(rows).toMatchObject([{ amount: '1.234' }]);
    expect(openQuestions).toEqual([]);
  });

  test('one decimal comma among decimal points fails its row', async () => {
    expect((await importAmounts(['1.50', '2.50', '3,50'])).errors).toMatchObject([{ row: 4 }]);
  });

  test('a euro sign sets the currency of the list', async () => {
    expect((await importAmounts(['€5'])).list.currency).toBe('EUR');
  });

  test('a row in another currency fails instead of joining the total', async () => {
    expect((await importAmounts(['€5', '€6', '£7'])).errors).toEqual([
      { row: 4, message: 'amount: The amount is in GBP, but the list is in EUR.' },
    ]);
  });
});

describe('dates', () => {
  test.each([
    ['2026.03.14', '2026-03-14'],
    ['20260314', '2026-03-14'],
    ['3/14/26', '2026-03-14'],
    ['14-Mar-26', '2026-03-14'],
    ['Saturday, March 14th, 2026', '2026-03-14'],
    ['3/14/2026 2:30 PM', '2026-03-14T14:30'],
    ['2026-03-14 00:00:00', '2026-03-14'],
    ['2026-03-14T00:00:00.000Z', '2026-03-14'],
    ['14. März 2026', '2026-03-14'],
    ['14 févr. 2026', '2026-02-14'],
    ['March 14, 2026 2:30 PM (GMT+1)', '2026-03-14T14:30'],
    ['46095', '2026-03-14'],
  ])('%s is %s', async (text, date) => {
    expect((await importDates([text])).rows).toMatchObject([{ date }]);
  });

  test('14/3/2026 makes 3/4/2026 the 3rd of April', async () => {
    const { rows, openQuestions } = await importDates(['3/4/2026', '14/3/2026']);

    expect(rows).toMatchObject([{ date: '2026-04-03' }, { date: '2026-03-14' }]);
    expect(openQuestions).toEqual([]);
  });

  test.each([
    ['en-US', '2026-03-04'],
    ['en-GB', '2026-04-03'],
  ])('3/4/2026 alone on an %s device is %s, with a question', async (languageTag, date) => {
    const { rows, openQuestions } = await importDates(['3/4/2026'], { format: { languageTag } });

    expect(rows).toMatchObject([{ date }]);
    expect(openQuestions).toHaveLength(1);
  });

  test('a chosen order replaces the inferred one', async () => {
    const { rows } = await importDates(['3/4/2026'], {
      answersByQuestionId: { 'dateOrder:1': 'dmy' },
    });

    expect(rows).toMatchObject([{ date: '2026-04-03' }]);
  });

  test('a month-first date among day-first dates fails its row', async () => {
    expect((await importDates(['14/3/2026', '15/3/2026', '3/16/2026'])).errors).toMatchObject([
      { row: 4 },
    ]);
  });

  test('the 30th of February fails its row', async () => {
    expect((await importDates(['2026-02-30'])).errors).toMatchObject([{ row: 2 }]);
  });

  test('a birthday with the year 45 lies in the past', async () => {
    expect((await importFile('name,birthday\nAda,14/3/45\n')).rows).toMatchObject([
      { birthday: '1945-03-14' },
    ]);
  });
});

describe('units', () => {
  test('a unit in the header applies to its column', async () => {
    expect((await importFile('Item,Weight (kg)\nTent,1.2\n')).items[0]?.fields.weight).toBe(1200);
  });

  test('a weight without any unit leaves a question open', async () => {
    expect((await importFile('Item,Weight\nTent,40\n')).openQuestions).toEqual([
      expect.stringContaining('unit'),
    ]);
  });

  test('degrees with three decimals are never read as thousands', async () => {
    const { rows } = await importFile('Name;Lat;Lon\nPeak;46,5;8,25\nHut;46.123;-8.456\n');

    expect(rows).toMatchObject([{ coordinate: '46.5, 8.25' }, { coordinate: '46.123, -8.456' }]);
  });

  test('a shopping quantity of "2 cups" fills the unit too', async () => {
    expect((await importFile('Item,Qty\nRice,2 cups\n')).rows).toMatchObject([
      { quantity: '2', unit: 'cups' },
    ]);
  });
});

describe('columns', () => {
  test('an unknown column goes into the content with its label', async () => {
    expect((await importFile('title,content,Color\nTent,Light,Green\n')).items[0]?.content).toBe(
      'Light\nColor: Green',
    );
  });

  test('a "Level" column of words does not make an outline', async () => {
    const { list, items } = await importFile('Name,Level\nAda,High\nKofi,Low\n');

    expect([list.type, items[0]?.content]).toEqual(['standard', 'Level: High']);
  });

  test('a chosen mapping replaces the inferred one', async () => {
    const setup = { targetKeysByColumnIndex: { 1: 'skipped', 2: 'category' } };

    const { items } = await importFile('title,Id,Color\nTent,7,Green\n', setup);

    expect(items).toMatchObject([{ category: 'Green' }]);
    expect(items[0]?.content).toBeUndefined();
  });

  test('a column chosen as the title moves the inferred title into the content', async () => {
    const { items } = await importFile('Name,Model name\nTent,Dome 2\n', {
      targetKeysByColumnIndex: { 1: 'title' },
    });

    expect(items).toMatchObject([{ title: 'Dome 2', content: 'Name: Tent' }]);
  });

  test('a fee mapped to money out is subtracted from the amount', async () => {
    const content = 'Date,Name,Amount,Fee\n2026-01-20,Cash,-50.00,1.50\n';

    const { rows } = await importFile(content, { targetKeysByColumnIndex: { 3: 'debit' } });

    expect(rows).toMatchObject([{ amount: '-51.50' }]);
  });

  test('choosing the Data type turns unknown columns into columns of their kind', async () => {
    const { list } = await importFile('Name,Height,Zip\nOak,21.5,08123\n', { listType: 'data' });

    expect(list.columns).toMatchObject([
      { name: 'Height', kind: 'decimal' },
      { name: 'Zip', kind: 'text' },
    ]);
  });

  test('a trip that ends below its start fails its row', async () => {
    const content = 'Purpose,Start odometer (km),End odometer (km)\nClient,200,100\n';

    expect((await importFile(content)).errors).toMatchObject([{ row: 2 }]);
  });
});

test('a reminder lead of 99,999,999 minutes is reduced to the 366 days that a backup can hold', async () => {
  const { items } = await importFile('task,date,reminderLeadMinutes\nCall,2027-01-20,99999999\n');

  expect(items[0].reminderLeadMinutes).toBe(366 * 24 * 60);
});
