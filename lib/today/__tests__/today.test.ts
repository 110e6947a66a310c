import { indexById } from '@/lib/collections/indexById';
import type { Item } from '@/lib/model/item';
import { buildItem, buildList, TEST_NOW } from '@/test/builders';

import { belongsOnAgenda, buildAgenda } from '../buildAgenda';
import { extractDueDate } from '../extractDueDate';

describe('the agenda at 09:41 on 2027-01-10', () => {
  const list = buildList({ type: 'todo' });

  function getGroupKeys(values: Partial<Item>, itemList = list) {
    const items = [buildItem(itemList, values)].filter((item) => belongsOnAgenda(item, TEST_NOW));
    return buildAgenda(items, indexById([itemList]), TEST_NOW).map(({ id }) => id);
  }

  test.each<[Partial<Item>, string[]]>([
    [{ date: '2027-01-08', dateKind: 'due' }, ['overdue']],
    [{ date: '2027-01-10T09:00', dateKind: 'due' }, ['overdue']],
    [{ date: '2027-01-10', dateKind: 'due' }, ['2027-01-10']],
    [{ date: '2027-01-10T09:00', dateKind: 'appointment' }, ['2027-01-10']],
    [{ date: '2027-01-16T09:00', dateKind: 'reservation' }, ['2027-01-16']],
    [{ date: '2027-01-08', dateKind: 'about' }, []],
    [{ date: '2027-01-08', dateKind: 'due', state: 'completed' }, []],
    [{ date: '2027-01-08', dateKind: 'due', fields: { dueDone: true } }, []],
    [{ date: '2027-01-11', dateKind: 'due', state: 'inactive' }, []],
  ])('an item with %j is in the groups %j', (values, expectedKeys) => {
    expect(getGroupKeys(values)).toEqual(expectedKeys);
  });

  test.each(['diary', 'account'] as const)('a tagged date in a %s list stays out', (type) => {
    expect(getGroupKeys({ date: '2027-01-10', dateKind: 'due' }, buildList({ type }))).toEqual([]);
  });
});

describe('extractDueDate on Sunday 2027-01-10', () => {
  test.each([
    ['pay rent tomorrow 9am', 'pay rent', '2027-01-11T09:00'],
    ['Call the vet on Friday', 'Call the vet', '2027-01-15'],
    ['taxes by April 15', 'taxes', '2027-04-15'],
    ['in 2 weeks renew passport', 'renew passport', '2027-01-24'],
    ['pick up Sam at 5pm', 'pick up Sam', '2027-01-10T17:00'],
  ])('"%s" is "%s" on %s', (text, title, date) => {
    expect(extractDueDate(text, TEST_NOW)).toEqual({ title, date });
  });

  test.each([
    'buy sun cream',
    'call May',
    'morning run',
    'add 1/2 cup',
    'order 12 eggs',
    'open the capsule in 9000 years',
    'tomorrow',
  ])('"%s" has no date', (text) => {
    expect(extractDueDate(text, TEST_NOW)).toBeUndefined();
  });
});
