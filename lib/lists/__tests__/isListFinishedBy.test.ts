import { updateRow } from '@/lib/changes/changeSet';
import { indexById } from '@/lib/collections/indexById';
import type { List } from '@/lib/model/list';
import { buildItem, buildList } from '@/test/builders';

import { isListFinishedBy } from '../isListFinishedBy';

function isFinishedByTick(list: List, completedCount: number, activeCount: number) {
  const changeSet = { items: [updateRow(buildItem(list), { state: 'completed' })] };
  const totals = new Map([[list.id, { completedCount, activeCount }]]);
  return isListFinishedBy(changeSet, indexById([list]), totals);
}

test('ticking the last of three items finishes a checklist', () => {
  expect(isFinishedByTick(buildList(), 3, 3)).toBe(true);
});

test('ticking the second of three items does not finish it', () => {
  expect(isFinishedByTick(buildList(), 2, 3)).toBe(false);
});

test('clearing the last entry of an account does not finish it', () => {
  expect(isFinishedByTick(buildList({ type: 'account' }), 3, 3)).toBe(false);
});
