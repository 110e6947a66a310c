import { sortByOrder } from '@/lib/ordering/order';
import { importFile } from '@/test/importFile';

const NEWEST_FIRST_STATEMENT = `"Date","Status","CheckNumber","Description","Withdrawal","Deposit","RunningBalance"
"09/21/2026","Posted","","Refund","","$15.00","$1,040.00"
"09/21/2026","Posted","77","Plumber","$200.00","","$1,025.00"
"09/02/2026","Posted","","Bakery","$25.00","","$1,225.00"
`;

describe('bank statements', () => {
  test('withdrawal and deposit columns give signed, cleared amounts', async () => {
    const { list, rows } = await importFile(NEWEST_FIRST_STATEMENT);

    expect(list.type).toBe('account');
    expect(rows).toMatchObject([
      { amount: '15.00', state: 'completed' },
      { amount: '-200.00', referenceNumber: '77' },
      { amount: '-25.00' },
    ]);
  });

  test('a running balance sets the opening balance', async () => {
    const { list } = await importFile(NEWEST_FIRST_STATEMENT);

    expect(list.fields.openingBalance).toEqual({ minorUnits: 125_000, exponent: 2 });
  });

  test('the transactions of one day keep the order of the bank’s balance', async () => {
    const { items } = await importFile(NEWEST_FIRST_STATEMENT);

    expect(sortByOrder(items).map(({ title }) => title)).toEqual(['Bakery', 'Plumber', 'Refund']);
  });

  test('a running balance that contradicts the amounts gives a notice', async () => {
    const { notices } = await importFile(NEWEST_FIRST_STATEMENT.replace('1,040', '9,040'));

    expect(notices).toContainEqual(expect.stringContaining('doesn’t match'));
  });

  test('debits that are already negative stay negative', async () => {
    const content =
      'Date,Details,Debit,Credit\n2026-01-20,Tea,-3.00,0.00\n2026-01-21,Pay,0.00,9.00\n';

    expect((await importFile(content)).rows).toMatchObject([
      { amount: '-3.00' },
      { amount: '9.00' },
    ]);
  });

  test('a "Transaction Type" column gives the sign', async () => {
    const content =
      'Date,Description,Amount,Transaction Type\r6/20/26,Rent,"1,100.00",debit\r6/21/26,Pay,50.00,credit\r';

    expect((await importFile(content)).rows).toMatchObject([
      { amount: '-1100.00' },
      { amount: '50.00' },
    ]);
  });

  test('a German statement keeps its currency and its other columns', async () => {
    const content =
      'Buchungstag;Auftraggeber/Empfänger;VWZ1;Betrag;Kontostand;Währung\n02.02.2026;Stadtwerke;Strom;-45,10;2.000,00;EUR';

    expect((await importFile(Buffer.from(content, 'latin1'))).rows).toMatchObject([
      {
        title: 'Stadtwerke',
        amount: '-45.10',
        currency: 'EUR',
        content: 'VWZ1: Strom',
        openingBalance: '2045.10',
      },
    ]);
  });

  test('positive amounts with categories are expenses', async () => {
    const content = 'Date,Description,Amount,Category\n2026-01-20,Tea,3.00,Food\n';

    expect((await importFile(content)).list.type).toBe('expenditures');
  });
});

test('LighterPack gives a pack weight list with each row’s own unit and flags', async () => {
  const { list, items } =
    await importFile(`Item Name,Category,desc,qty,weight,unit,url,price,worn,consumable
Jacket,Clothing,Rain shell,1,0.5,pound,https://example.com,120,Worn,
Dinner,Food,,4,160,gram,,0,,Consumable
`);

  expect(list).toMatchObject({ type: 'packWeight', categories: ['Clothing', 'Food', 'None'] });
  expect(items).toMatchObject([
    {
      title: 'Jacket',
      content: 'Rain shell',
      url: 'https://example.com',
      fields: { weight: 226.796185, worn: true },
    },
    { title: 'Dinner', fields: { weight: 160, quantity: 4, consumable: true } },
  ]);
});

describe('Todoist', () => {
  const HEADER =
    'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE\n';

  test('sections, comments and subtasks keep their place', async () => {
    const { list, rows } = await importFile(
      `${HEADER}meta,view_style=list,,,,,,,,\nsection,Garden,,,,,,,,\ntask,Plant bulbs,Tulips,,1,,,,en,\nnote,Before frost,,,,,,,,\n,,,,,,,,,\ntask,Buy bulbs,,4,2,,,,en,\n`,
    );

    expect(list.type).toBe('todo');
    expect(rows).toMatchObject([
      { task: 'Plant bulbs', note: 'Tulips\nBefore frost', section: 'Garden' },
      { task: 'Buy bulbs', note: 'Subtask of: Plant bulbs\nPRIORITY: 4', section: 'Garden' },
    ]);
  });

  test.each([
    ['tomorrow at 5pm', { date: '2027-01-11T17:00' }],
    ['Feb 3', { date: '2027-02-03' }],
    ['every friday', { date: '2027-01-15', repeat: 'weekly' }],
    ['every month', { date: '2027-01-10', repeat: 'monthly' }],
    ['every 3rd tuesday', { date: '', note: 'Due: every 3rd tuesday' }],
  ])('the date "%s" gives %j', async (text, row) => {
    expect((await importFile(`${HEADER}task,Call,,,1,,,${text},en,\n`)).rows).toMatchObject([row]);
  });
});

describe('contacts', () => {
  test('Outlook’s "Title" is an honorific, and its address parts are joined', async () => {
    const { list, items } = await importFile(
      'Title,First Name,Last Name,Home Street,Home City,Home State,Business City,Home Phone,Mobile Phone,Birthday\n' +
        'Dr.,Maya,Okoro,1 Elm St,Boulder,CO,Denver,555 0101,555 0102,0/0/00\n',
    );

    expect(list.type).toBe('contacts');
    expect(items).toMatchObject([
      {
        title: 'Maya Okoro',
        address: '1 Elm St, Boulder, CO',
        phone: '555 0102',
        fields: { secondaryPhone: '555 0101' },
        content: 'Business City: Denver\nTitle: Dr.',
      },
    ]);
  });

  test('Google’s joined values fill both phones, and a birthday without a year is kept', async () => {
    const { items } = await importFile(
      'First Name,Last Name,Birthday,E-mail 1 - Value,Phone 1 - Value,Address 1 - Formatted,Address 1 - City\n' +
        'Maya,Okoro,--03-14,maya@example.com,555 0101 ::: 555 0102,"1 Elm St\nBoulder",Boulder\n',
    );

    expect(items).toMatchObject([
      {
        phone: '555 0101',
        address: '1 Elm St\nBoulder',
        fields: { secondaryPhone: '555 0102', email: 'maya@example.com' },
        content: 'Birthday: --03-14',
      },
    ]);
  });

  test('an older Google export does not repeat the name', async () => {
    const { items } = await importFile('Name,Given Name,Family Name\nMaya Okoro,Maya,Okoro\n');

    expect(items).toMatchObject([{ title: 'Maya Okoro' }]);
  });
});
