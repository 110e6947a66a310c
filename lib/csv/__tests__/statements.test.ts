import { importFile } from '@/test/importFile';

const FEE_HEADER = 'Started Date,Description,Amount,Fee,State,Balance\n';
const TOP_UP = '2026-11-01,Top-up,500.00,0.00,COMPLETED,600.00\n';

describe('fees', () => {
  test('a fee that the running balance subtracts is charged to its row', async () => {
    const { rows, notices, openQuestions } = await importFile(
      `${FEE_HEADER}${TOP_UP}2026-11-03,Cash,-100.00,2.00,COMPLETED,498.00\n`,
    );

    expect(rows[1]).toMatchObject({ amount: '-102.00', content: 'Fee: 2.00' });
    expect([...notices, ...openQuestions]).toEqual([]);
  });

  test('a fee that the amount includes is not charged again', async () => {
    const { rows } = await importFile(
      `${FEE_HEADER}${TOP_UP}2026-11-03,Cash,-102.00,2.00,COMPLETED,498.00\n`,
    );

    expect(rows[1]).toMatchObject({ amount: '-102.00' });
  });

  test('a negative fee without a balance is charged, with a question', async () => {
    const { rows, openQuestions } = await importFile(
      'Date,Name,Amount,Fee\n2026-11-03,Cash,-50.00,-1.50\n',
    );

    expect(rows).toMatchObject([{ amount: '-51.50' }]);
    expect(openQuestions).toEqual([expect.stringContaining('fees')]);
  });

  test('PayPal’s net amount is the amount', async () => {
    const { rows } = await importFile(
      'Date,Name,Gross,Fee,Net,Balance\n2026-11-03,Sale,100.00,-3.20,96.80,196.80\n',
    );

    expect(rows).toMatchObject([{ amount: '96.80', openingBalance: '100.00' }]);
  });
});

describe('status', () => {
  test.each(['REVERTED', 'Declined'])('a %s row is left out with a notice', async (status) => {
    const { rows, notices } = await importFile(
      `${FEE_HEADER}${TOP_UP}2026-11-05,Taxi,-15.00,0.00,${status},\n`,
    );

    expect(rows).toMatchObject([{ title: 'Top-up' }]);
    expect(notices).toEqual([expect.stringContaining('Row 3')]);
  });

  test('a pending first row does not change the opening balance', async () => {
    const { rows } = await importFile(`${FEE_HEADER}2026-10-31,Taxi,-15.00,0,PENDING,\n${TOP_UP}`);

    expect(rows[0]).toMatchObject({ state: 'normal', openingBalance: '100.00' });
  });

  test('without a status, a past row is cleared and a future row is not', async () => {
    const { rows } = await importFile('Date,Name,Amount\n2026-11-03,Tea,-3\n2031-01-01,Rent,-9\n');

    expect(rows).toMatchObject([{ state: 'completed' }, { state: 'normal' }]);
  });

  test('without a status, the newest row is not cleared if it has no balance yet', async () => {
    const { rows } = await importFile(
      'Date,Name,Amount,Balance\n2026-11-04,Jam,-4.00,\n2026-11-03,Tea,-3.00,97.00\n',
    );

    expect(rows).toMatchObject([{ state: 'normal' }, { state: 'completed' }]);
  });
});

test('opening and closing balance rows give the opening balance and no items', async () => {
  const { rows, notices, openQuestions } = await importFile(`Date,Description,Amount
2026-01-01,Opening balance,1000.00
2026-01-22,Rent,-300.00
2026-01-31,Closing balance,700.00
`);

  expect(rows).toMatchObject([{ title: 'Rent', openingBalance: '1000.00' }]);
  expect([...notices, ...openQuestions]).toEqual([]);
});

describe('signs', () => {
  const createStatement = (paymentTitle: string) =>
    `Date,Description,Amount\n2026-12-18,Fuel,40\n2026-12-20,Shop,60\n2026-12-31,${paymentTitle},-90\n`;

  test('the positive charges of a card statement are money out', async () => {
    const { rows } = await importFile(createStatement('PAYMENT - THANK YOU'));

    expect(rows.map(({ amount }) => amount)).toEqual(['-40.00', '-60.00', '90.00']);
  });

  test('mostly positive amounts with no sign of a card stay positive, with a question', async () => {
    const { rows, openQuestions } = await importFile(createStatement('Transfer'));

    expect(rows[0]).toMatchObject({ amount: '40.00' });
    expect(openQuestions).toEqual([expect.stringContaining('credit card')]);
  });

  test('the answer "Money out" reverses the signs', async () => {
    const { rows } = await importFile(createStatement('Transfer'), {
      answersByQuestionId: { 'positiveAmounts:2': 'out' },
    });

    expect(rows[0]).toMatchObject({ amount: '-40.00' });
  });

  test('where only credits are marked "CR", the other amounts are debits', async () => {
    const { rows } = await importFile(
      'Date,Name,Amount\n2026-01-14,Shop,12\n2026-01-15,Refund,5 CR\n',
    );

    expect(rows).toMatchObject([{ amount: '-12.00' }, { amount: '5.00' }]);
  });

  test('a negative number in the credit column is money in', async () => {
    const { rows } = await importFile(
      'Date,Name,Debit,Credit\n2026-01-14,Shop,20,\n2026-01-15,Payment,,-100\n',
    );

    expect(rows).toMatchObject([{ amount: '-20.00' }, { amount: '100.00' }]);
  });

  test('a withdrawal read as Expenditures is a positive expense', async () => {
    const { rows } = await importFile('Date,Name,Amount\n2026-01-14,Shop,-12\n', {
      listType: 'expenditures',
    });

    expect(rows).toMatchObject([{ amount: '12.00' }]);
  });
});
