import { changeItemStates } from '@/lib/items/itemState';
import type { RepeatFrequency } from '@/lib/model/item';
import { deleteItems } from '@/stores/actions/items';
import { toggleItem } from '@/stores/actions/itemState';
import { rescheduleItem } from '@/stores/actions/reschedule';
import { undoChangeSet } from '@/stores/runOperation';
import { buildItem, buildList, buildOperationContext, TEST_NOW } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';

import { getNextOccurrence } from '../getNextOccurrence';

function listOccurrences(frequency: RepeatFrequency, anchorDate: string, count: number) {
  const dates = [anchorDate];
  while (dates.length <= count) {
    dates.push(getNextOccurrence({ frequency, anchorDate }, dates.at(-1), TEST_NOW));
  }
  return dates.slice(1);
}

describe('getNextOccurrence', () => {
  test.each<[RepeatFrequency, string, string[]]>([
    ['daily', '2027-03-13T02:30', ['2027-03-14T02:30', '2027-03-15T02:30']],
    ['weekdays', '2027-01-14', ['2027-01-15', '2027-01-18']],
    ['weekly', '2027-01-10', ['2027-01-17', '2027-01-24']],
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
    ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('%s from %s continues with %j', (frequency, anchorDate, expectedDates) => {
    expect(listOccurrences(frequency, anchorDate, expectedDates.length)).toEqual(expectedDates);
  });

  test('a weekly item that is months overdue continues with its next weekday from today', () => {
    expect(listOccurrences('weekly', '2026-10-06', 1)).toEqual(['2027-01-12']);
  });

  test('after one occurrence was postponed, the series continues on its own weekday', () => {
    const repeat = { frequency: 'weekly', anchorDate: '2027-01-11' } as const;

    expect(getNextOccurrence(repeat, '2027-01-13', TEST_NOW)).toBe('2027-01-18');
  });

  test('after the first occurrence was brought forward, the next one is the second', () => {
    const repeat = { frequency: 'weekly', anchorDate: '2027-01-13' } as const;

    expect(getNextOccurrence(repeat, '2027-01-11', TEST_NOW)).toBe('2027-01-20');
  });
});

describe('completing a repeating item', () => {
  const list = buildList({ type: 'todo' });
  const item = buildItem(list, {
    title: 'Water the ferns',
    date: '2027-01-10',
    dateKind: 'due',
    repeat: { frequency: 'weekly', anchorDate: '2027-01-10' },
  });

  function getNextItem(values: Partial<typeof item>) {
    const { items } = changeItemStates(
      buildOperationContext(),
      [{ ...item, ...values }],
      'completed',
    );
    return items[1].after;
  }

  test('ticking, unticking and ticking again creates one next occurrence', async () => {
    const store = await createTestStore({ lists: [list], items: [item] });

    for (let tickCount = 0; tickCount < 3; tickCount++) await toggleItem(store, item);

    expect(await store.services.repository.loadItems(list.id)).toMatchObject([
      { date: '2027-01-17', state: 'normal' },
      { date: '2027-01-10', state: 'completed' },
    ]);
  });

  test('undoing the tick removes the next occurrence', async () => {
    const store = await createTestStore({ lists: [list], items: [item] });

    await undoChangeSet(store, await toggleItem(store, item));

    expect(await store.services.repository.loadItems(list.id)).toEqual([{ ...item, revision: 2 }]);
  });

  test('ticking again after the next occurrence was deleted continues the series', async () => {
    const store = await createTestStore({ lists: [list], items: [item] });
    const { items } = await toggleItem(store, item);
    await toggleItem(store, item);
    await deleteItems(store, list.id, [items[1].id]);

    await toggleItem(store, item);

    expect(await store.services.repository.loadItems(list.id)).toMatchObject([
      { date: '2027-01-17', state: 'normal' },
      { date: '2027-01-10', state: 'completed' },
    ]);
  });

  test.each([[['2027-01-12']], [['2027-01-12', '2027-01-11']]])(
    'a monthly item of 15 January that was moved to %j continues on 15 February',
    async (days) => {
      const repeat = { frequency: 'monthly', anchorDate: '2026-11-15' } as const;
      const rent = { ...item, date: '2027-01-15', repeat };
      const store = await createTestStore({ lists: [list], items: [rent] });
      for (const day of days) await rescheduleItem(store, rent, day);

      const { items } = await toggleItem(store, rent);

      expect(items[1].after).toEqual(expect.objectContaining({ date: '2027-02-15', repeat }));
    },
  );

  test('clearing a transaction that was a repeating task creates no other transaction', async () => {
    const store = await createTestStore({ lists: [{ ...list, type: 'account' }], items: [item] });

    await toggleItem(store, item);

    expect(await store.services.repository.loadItems(list.id)).toHaveLength(1);
  });

  test('a series ends with the year 9999', () => {
    const lastItem = { ...item, date: '9999-12-31' };

    const { items } = changeItemStates(buildOperationContext(), [lastItem], 'completed');

    expect(items).toHaveLength(1);
  });

  test('the next occurrence has its subitems and its due date unticked', () => {
    const subitems = [{ id: 'step', text: 'Fill the can', done: true }];

    const nextItem = getNextItem({ subitems, fields: { dueDone: true } });

    expect([nextItem.subitems[0].done, nextItem.fields]).toEqual([false, {}]);
  });

  test('the end date of the next occurrence moves with its start', () => {
    const nextItem = getNextItem({ fields: { endDate: '2027-01-11T08:00' } });

    expect(nextItem.fields.endDate).toBe('2027-01-18T08:00');
  });
});
