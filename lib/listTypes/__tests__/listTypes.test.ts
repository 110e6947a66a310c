import { getFieldLabel } from '@/lib/fields/fieldAccess';
import { LIST_TYPE_IDS } from '@/lib/model/list';
import { buildFormatContext, buildList } from '@/test/builders';

import { getItemFields, listTypes } from '../listTypes';
import { buildListOfItems } from './buildListOfItems';

describe.each(LIST_TYPE_IDS)('the %s type', (type) => {
  test('has fields with unique keys and labels', () => {
    const fields = getItemFields(buildList({ type }));
    const labels = fields.map((field) => getFieldLabel(field, buildFormatContext()));

    expect(new Set(fields.map(({ key }) => key)).size).toBe(fields.length);
    expect(new Set(labels).size).toBe(fields.length);
  });

  test('offers its default marker', () => {
    expect(listTypes[type].markers).toContain(buildList({ type }).marker);
  });

  test('ignores values that another type stored as another kind', () => {
    const fields = {
      amount: 'text',
      price: 3,
      quantity: 'two',
      weight: true,
      odometerEnd: 'far',
      mood: 7,
    };

    const { summary, rows, card } = buildListOfItems({ type }, [{ fields }]);

    expect(JSON.stringify({ summary, rows, card })).not.toMatch(/NaN|undefined|null/);
  });

  test('leaves an inactive item out of its summary', () => {
    const money = { minorUnits: 500, exponent: 2 };
    const fields = {
      amount: money,
      price: money,
      unitValue: money,
      weight: 9,
      odometerStart: 0,
      odometerEnd: 900,
    };

    const { summary } = buildListOfItems({ type }, [
      {},
      { state: 'inactive', date: '2027-01-01', fields },
    ]);

    expect(summary).toEqual(buildListOfItems({ type }, [{}]).summary);
  });
});

test('only four types have a condensed mode', () => {
  const types = LIST_TYPE_IDS.filter((type) => listTypes[type].hasCondensedMode);

  expect(types).toEqual(['shopping', 'miniList', 'mileage', 'diary']);
});

test.each([
  ['contacts', '2 contacts'],
  ['business', '2 businesses'],
  ['diary', 'Diary · 2 entries'],
  ['faq', '2 questions'],
  ['faq2', '2 questions'],
  ['waypoints', '2 waypoints'],
  ['data', '2 records'],
  ['miniList', '1 of 2 done'],
  ['multiList', '1 of 2 done'],
  ['packWeight', '1 of 2 packed'],
] as const)('a %s list with an open and a completed item reads "%s"', (type, expected) => {
  expect(buildListOfItems({ type }, [{}, { state: 'completed' }]).summary.text).toBe(expected);
});

test.each(['standard', 'shopping', 'packWeight', 'todo'] as const)(
  'a %s list with only an inactive item reads "All items inactive"',
  (type) => {
    const { summary } = buildListOfItems({ type, threeState: true }, [{ state: 'inactive' }]);

    expect(summary.text).toBe('All items inactive');
  },
);

describe('a to-do list', () => {
  test.each([
    [{ date: '2027-01-09' }, '1 overdue'],
    [{ date: '2027-01-10T09:00' }, '1 overdue'],
    [{ date: '2027-01-10' }, undefined],
    [{ date: '2027-01-09', fields: { dueDone: true } }, undefined],
    [{ date: '2027-01-09', state: 'completed' }, undefined],
    [{ date: '2027-01-09', dateKind: 'about' }, undefined],
  ] as const)('with the task %j has the alert %s', (values, expected) => {
    expect(buildListOfItems({ type: 'todo' }, [values]).summary.alertText).toBe(expected);
  });

  test('shows a past due date as a red pill until it is ticked', () => {
    const { rows } = buildListOfItems({ type: 'todo' }, [
      { date: '2027-01-09' },
      { date: '2027-01-09', fields: { dueDone: true } },
    ]);

    expect(rows.map(({ dueDate }) => dueDate?.tint)).toEqual(['red', 'green']);
  });
});

describe('a data list', () => {
  const columns = [
    { id: 'jars', name: 'Jars', kind: 'decimal' },
    { id: 'flavor', name: 'Flavor', kind: 'text' },
  ] as const;

  test('sums a numeric column, and leaves an empty cell out of the mean', () => {
    const { card } = buildListOfItems({ type: 'data', columns }, [
      { fields: { jars: 0.1 } },
      { fields: { jars: 0.2 } },
      {},
    ]);

    expect(card?.statistics).toEqual([{ label: 'Jars', sumText: '0.3', meanText: '0.15' }]);
  });

  test('shows a pair for each filled column', () => {
    const { rows } = buildListOfItems({ type: 'data', columns }, [
      { fields: { flavor: 'Clover' } },
    ]);

    expect(rows[0]?.pairs).toEqual([{ label: 'Flavor', text: 'Clover' }]);
  });
});
