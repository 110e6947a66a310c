import { buildFormatContext, buildList } from '@/test/builders';

import { listTypes } from '../listTypes';
import { sumSubtotal } from '../sumSubtotal';
import { buildCents, buildListOfItems } from './buildListOfItems';

describe('a shopping list', () => {
  test.each([
    [{ quantity: 3 }, '$4.50'],
    [{ quantity: 2, unit: 'cans' }, '$3.00'],
    [{ quantity: 500, unit: 'g' }, '$1.50'],
    [{ quantity: 2, unit: 'L' }, '$1.50'],
    [{}, '$1.50'],
  ])('prices %j at $1.50 as %s', (fields, expected) => {
    const { rows } = buildListOfItems({ type: 'shopping' }, [
      { fields: { ...fields, price: buildCents(150) } },
    ]);

    expect(rows[0]?.amount?.text).toBe(expected);
  });

  test('adds up the rounded line totals', () => {
    const item = { fields: { quantity: 1.5, price: buildCents(99) } };

    expect(buildListOfItems({ type: 'shopping' }, [item, item]).summary.text).toBe(
      '2 to buy · $2.98',
    );
  });

  test('separates what is left to buy from what is in the cart', () => {
    const { figureTexts } = buildListOfItems({ type: 'shopping' }, [
      { fields: { price: buildCents(450) } },
      { fields: { price: buildCents(610) }, state: 'completed' },
    ]);

    expect(figureTexts).toEqual(['Left to buy $4.50', 'In the cart $6.10', 'Total $10.60']);
  });
});

describe('an expenditures list', () => {
  const buildExpense = (cents: number, category = 'None', date = '2027-01-05') => ({
    category,
    date,
    fields: { amount: buildCents(cents) },
  });

  test('adds 0.10 and 0.20 to 0.30', () => {
    const { summary } = buildListOfItems({ type: 'expenditures' }, [
      buildExpense(10),
      buildExpense(20),
    ]);

    expect(summary.amountText).toBe('$0.30');
  });

  test.each([
    ['JPY', { minorUnits: 1200, exponent: 0 }, '¥1,200'],
    ['KWD', { minorUnits: 1250, exponent: 3 }, 'KWD\u00a01.250'],
  ])('totals in %s without a scale error', (currency, amount, expected) => {
    const { summary } = buildListOfItems({ type: 'expenditures' }, [{ fields: { amount } }], {
      currency,
    });

    expect(summary.amountText).toBe(expected);
  });

  test('counts only January in "this month"', () => {
    const { card } = buildListOfItems({ type: 'expenditures' }, [
      buildExpense(500),
      buildExpense(900, 'None', '2026-12-31'),
    ]);

    expect(card?.pill?.text).toBe('$5.00 this month');
  });

  test('charts categories largest first, with refunds subtracted', () => {
    const { chartText } = buildListOfItems({ type: 'expenditures' }, [
      buildExpense(900, 'Food'),
      buildExpense(-600, 'Food'),
      buildExpense(500, 'Tools'),
    ]);

    expect(chartText).toBe('Spending by category: Tools $5.00, Food $3.00');
  });

  test('merges the two smallest of seven categories', () => {
    const expenses = [...'ABCDEFG'].map((category, index) =>
      buildExpense(700 - index * 100, category),
    );

    expect(buildListOfItems({ type: 'expenditures' }, expenses).chartText).toMatch(
      /E \$3.00, 2 more \$3.00$/,
    );
  });

  test('leaves an inactive expense out of a subtotal', () => {
    const { subtotal } = listTypes.expenditures;
    const { items } = buildListOfItems({ type: 'expenditures' }, [
      buildExpense(100),
      { ...buildExpense(900), state: 'inactive' },
    ]);

    expect(subtotal && sumSubtotal(subtotal, items)).toBe(10_000);
  });
});

describe('an account that opened with $100', () => {
  const buildAccount = () =>
    buildListOfItems({ type: 'account', fields: { openingBalance: buildCents(10_000) } }, [
      { date: '2027-01-08', fields: { amount: buildCents(-3000) } },
      { date: '2026-12-20', fields: { amount: buildCents(5000) }, state: 'completed' },
      { date: '2027-01-02', fields: { amount: buildCents(-900) }, state: 'inactive' },
      { date: '2027-01-08', fields: { amount: buildCents(500) } },
    ]);

  test('runs its balance in date order, then in manual order', () => {
    const balances = buildAccount().rows.map(({ amount }) => amount?.detail);

    expect(balances).toEqual(['$120.00', '$150.00', undefined, '$125.00']);
  });

  test('shows the balance on its card', () => {
    expect(buildAccount().summary.amountText).toBe('$125.00');
  });

  test('counts only ticked entries in the cleared balance', () => {
    expect(buildAccount().card?.pill?.text).toBe('$150.00 cleared');
  });

  test('sums the deposits and the withdrawals of this month', () => {
    expect(buildAccount().figureTexts).toEqual(['In this month +$5.00', 'Out this month −$30.00']);
  });

  test('describes its chart as text', () => {
    expect(buildAccount().chartText).toBe(
      'Recent balance: from $100.00 to $125.00, lowest $100.00, highest $150.00',
    );
  });

  test('does not strike through a cleared entry', () => {
    expect(buildAccount().rows[1]?.isStruckThrough).toBe(false);
  });
});

test('a catalog multiplies each value by its quantity', () => {
  const { figureTexts } = buildListOfItems({ type: 'catalog' }, [
    { fields: { unitValue: buildCents(14_500), quantity: 6 } },
    { fields: { unitValue: buildCents(3000) } },
  ]);

  expect(figureTexts).toEqual(['Items 2', 'Pieces 7', 'Total value $900.00']);
});

test('an account with only last month’s transactions shows that month’s deposits', () => {
  const totals = { 'deposits:2026-12': 500_000, 'withdrawals:2027-03': -10_000 };
  const list = buildList({ type: 'account' });

  const card = listTypes.account.describeSummaryCard?.(totals, { list }, buildFormatContext());

  expect(card?.figures?.[0]).toEqual({ label: 'In, Dec 2026', text: '+$50.00' });
});
