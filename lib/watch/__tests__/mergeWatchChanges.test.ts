import type { Item } from '@/lib/model/item';
import { buildItem, buildList, buildOperationContext, TEST_NOW } from '@/test/builders';

import { mergeWatchChanges } from '../mergeWatchChanges';
import type { WatchChange } from '../protocol';

const list = buildList();

function mergeChange(item: Item, values: Partial<WatchChange>, otherItems: Item[] = []) {
  const context = buildOperationContext({ lists: [list], items: [item, ...otherItems] });
  const change = { listId: list.id, itemId: item.id, state: 'completed', revision: 3 } as const;
  return mergeWatchChanges(context, [{ ...change, ...values }]).items?.map(({ after }) => after!);
}

test('a higher revision completes the item, sets completedAt and keeps that revision', () => {
  expect(mergeChange(buildItem(list, { revision: 1 }), { revision: 3 })).toMatchObject([
    { state: 'completed', completedAt: TEST_NOW.toISOString(), revision: 3 },
  ]);
});

test('a higher revision reopens the item and clears completedAt', () => {
  const item = buildItem(list, { state: 'completed', completedAt: TEST_NOW.toISOString() });

  expect(mergeChange(item, { state: 'normal' })).toMatchObject([
    { state: 'normal', completedAt: undefined },
  ]);
});

test('a higher revision with the same state changes only the revision', () => {
  const item = buildItem(list, { state: 'completed', completedAt: '2026-01-01T00:00:00.000Z' });

  expect(mergeChange(item, { revision: 3 })).toEqual([{ ...item, revision: 3 }]);
});

test.each([2, 1])('revision %i loses to revision 2 on the phone', (revision) => {
  expect(mergeChange(buildItem(list, { revision: 2 }), { revision })).toEqual([]);
});

test('an item made inactive on the phone stays inactive on a tie', () => {
  const item = buildItem(list, { state: 'inactive', revision: 1 });

  expect(mergeChange(item, { revision: 1 })).toEqual([]);
});

test.each([{ itemId: 'deleted' }, { listId: 'deleted' }])(
  'a change with %j is ignored',
  (values) => {
    expect(mergeChange(buildItem(list), values)).toEqual([]);
  },
);

test('merging a change a second time changes nothing', () => {
  const [mergedItem] = mergeChange(buildItem(list), {})!;

  expect(mergeChange(mergedItem!, {})).toEqual([]);
});

test('completing a repeating item creates its next occurrence only the first time', () => {
  const repeat = { frequency: 'daily', anchorDate: '2027-01-10' } as const;
  const item = buildItem(list, { date: '2027-01-10', dateKind: 'due', repeat });

  const [completedItem, nextItem] = mergeChange(item, { revision: 1 })!;
  const [reopenedItem] = mergeChange(completedItem!, { state: 'normal', revision: 2 })!;

  expect(nextItem).toMatchObject({ date: '2027-01-11', state: 'normal' });
  expect(mergeChange(reopenedItem!, { revision: 3 }, [nextItem!])).toHaveLength(1);
});
