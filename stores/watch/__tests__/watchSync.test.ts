import { updateRow } from '@/lib/changes/changeSet';
import type { Item } from '@/lib/model/item';
import { MAX_WATCH_ITEM_COUNT } from '@/lib/watch/protocol';
import { buildItem, buildItems, buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { TEST_WATCH } from '@/test/fakes/fakeWatchLink';

import { moveItemsToList } from '../../actions/items';
import { toggleItem } from '../../actions/itemState';
import { addList } from '../../actions/listEditor';
import { deleteList } from '../../actions/lists';
import { forgetWatch, removeFromWatch, selectWatch, sendToWatch } from '../../actions/watch';
import { runOperation } from '../../runOperation';
import { UPDATE_DEBOUNCE_MS } from '../sendLists';
import { startWatchSync, SYNC_INTERVAL_MS } from '../startWatchSync';
import { createWatchSync } from '../watchSync';

const list = buildList({ name: 'Camping' });
const [tent, stove] = buildItems(list, ['Tent', 'Stove']) as [Item, Item];

async function startPhone(items = [tent, stove]) {
  const services = createFakeServices();
  const store = await createTestStore({ lists: [list], items }, services);
  const sync = createWatchSync(store);
  const stopSync = startWatchSync(sync);
  await jest.advanceTimersByTimeAsync(0);
  await selectWatch(sync, TEST_WATCH);
  return {
    services,
    store,
    sync,
    stopSync,
    link: services.watchLink,
    sendList: () => sendToWatch(sync, list, () => undefined),
    getNoticeText: () => store.getState().notice?.message,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['unreachable', 'Your watch can’t be reached.'],
  ['bluetoothOff', 'Bluetooth is off.'],
  ['tooManyLists', 'Your watch already has 20 lists.'],
] as const)('failure %s queues the send and names the reason', async (failure, reason) => {
  const { link, sendList, getNoticeText } = await startPhone();
  link.failure = failure;

  await sendList();

  expect(getNoticeText()).toContain(`“Camping” is queued. ${reason}`);
});

test('two queued sends of one list deliver only the newest payload', async () => {
  const { link, store, sendList } = await startPhone();
  link.failure = 'unreachable';
  await sendList();
  await toggleItem(store, tent);
  await sendList();

  link.failure = undefined;
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  expect(link.receivedPayloads).toMatchObject([
    { items: [{ state: 'completed' }, { state: 'normal' }] },
  ]);
});

test('a queued send is delivered after a restart', async () => {
  const { link, services, sendList, stopSync } = await startPhone();
  link.failure = 'unreachable';
  await sendList();
  stopSync();

  link.failure = undefined;
  startWatchSync(createWatchSync(await createTestStore({}, services)));
  await jest.advanceTimersByTimeAsync(0);

  expect(link.replica.lists).toMatchObject([{ name: 'Camping' }]);
});

test('a cancelled send is never delivered', async () => {
  const { link, sync, sendList } = await startPhone();
  link.failure = 'unreachable';
  await sendList();

  await removeFromWatch(sync, list.id);
  link.failure = undefined;
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  expect(link.receivedPayloads).toEqual([]);
});

test('two quick ticks on the phone reach the watch in one payload', async () => {
  const { link, store, sendList } = await startPhone();
  await sendList();

  await toggleItem(store, tent);
  await toggleItem(store, stove);
  await jest.advanceTimersByTimeAsync(UPDATE_DEBOUNCE_MS);

  expect(link.receivedPayloads.slice(1)).toMatchObject([
    { items: [{ state: 'completed' }, { state: 'completed' }] },
  ]);
});

test('a list renamed on the phone is renamed on the watch', async () => {
  const { link, store, sendList } = await startPhone();
  await sendList();

  await runOperation(store, {
    computeChanges: () => ({ lists: [updateRow(list, { name: 'Hike' })] }),
  });
  await jest.advanceTimersByTimeAsync(UPDATE_DEBOUNCE_MS);

  expect(link.replica.lists).toMatchObject([{ name: 'Hike' }]);
});

test('a list deleted on the phone leaves the watch, and Undo brings it back', async () => {
  const { link, store, sendList } = await startPhone();
  await sendList();

  await deleteList(store, list);
  await jest.advanceTimersByTimeAsync(UPDATE_DEBOUNCE_MS);
  expect(link.replica.lists).toEqual([]);
  store.getState().notice?.action?.run();
  await jest.advanceTimersByTimeAsync(2 * UPDATE_DEBOUNCE_MS);

  expect(link.replica.lists).toMatchObject([{ name: 'Camping' }]);
});

test('a tick on the watch completes an item that has since moved to another list', async () => {
  const { link, services, store, sendList } = await startPhone();
  const otherList = buildList();
  await addList(store, otherList);
  await sendList();
  link.toggleItem('Tent');

  await moveItemsToList(store, list.id, [tent.id], otherList);
  await jest.advanceTimersByTimeAsync(UPDATE_DEBOUNCE_MS);

  expect(await services.repository.loadItems(otherList.id)).toMatchObject([{ state: 'completed' }]);
});

test('a list of 501 items is refused with the limit and is not queued', async () => {
  const items = Array.from({ length: MAX_WATCH_ITEM_COUNT + 1 }, () => buildItem(list));
  const { sync, sendList, getNoticeText } = await startPhone(items);

  await sendList();

  expect(getNoticeText()).toContain('takes up to 500 items');
  expect(sync.getState().entries).toEqual([]);
});

test('a phone without a link says so and queues nothing', async () => {
  const { link, sync, sendList, getNoticeText } = await startPhone();
  link.isSupported = false;

  await sendList();

  expect(getNoticeText()).toBe('This phone can’t reach a watch.');
  expect(sync.getState().entries).toEqual([]);
});

test('forgetting a connected watch removes its lists', async () => {
  const { link, sync, sendList } = await startPhone();
  await sendList();

  await forgetWatch(sync);

  expect(link.replica.lists).toEqual([]);
});
