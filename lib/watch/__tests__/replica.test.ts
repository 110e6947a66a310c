import { buildItem, buildList, TEST_NOW } from '@/test/builders';

import { createWatchPayload } from '../createWatchPayload';
import {
  acknowledgeChanges,
  applyChanges,
  retainLists,
  storeList,
  toggleReplicaItem,
  type Replica,
} from '../replica';

const list = buildList();
const item = buildItem(list, { title: 'Tent' });
const payload = createWatchPayload(list, [item], TEST_NOW);
const tickedReplica = toggleReplicaItem({ lists: [payload], changes: [] }, list.id, item.id);

function getShownState({ lists, changes }: Replica) {
  return applyChanges(lists[0]!, changes).items[0]!.state;
}

test('a re-sent list does not erase an unacknowledged tick', () => {
  expect(getShownState(storeList(tickedReplica, payload))).toBe('completed');
});

test('a re-sent item with an equal revision shows the phone’s state', () => {
  const tiedPayload = createWatchPayload(list, [{ ...item, revision: 1 }], TEST_NOW);

  expect(getShownState(storeList(tickedReplica, tiedPayload))).toBe('normal');
});

test('an acknowledged tick stays visible', () => {
  expect(getShownState(acknowledgeChanges(tickedReplica, tickedReplica.changes))).toBe('completed');
});

test('an acknowledgement keeps a newer change of the same item', () => {
  const untickedReplica = toggleReplicaItem(tickedReplica, list.id, item.id);

  expect(acknowledgeChanges(untickedReplica, tickedReplica.changes).changes).toMatchObject([
    { state: 'normal', revision: 2 },
  ]);
});

test('removing a list keeps its unacknowledged changes', () => {
  expect(retainLists(tickedReplica, [])).toEqual({ lists: [], changes: tickedReplica.changes });
});
