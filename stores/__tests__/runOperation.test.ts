import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import { updateRow } from '@/lib/changes/changeSet';
import { getItem, getOrderedItems } from '@/lib/items/itemIndex';
import { changeItemStates } from '@/lib/items/itemState';
import type { Item } from '@/lib/model/item';
import { buildItem, buildList, TEST_NOW } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSqliteRepository } from '@/test/fakes/createSqliteRepository';

import { addItems } from '../actions/items';
import { toggleItem } from '../actions/itemState';
import type { AppStore } from '../appStore';
import { runOperation, undoChangeSet } from '../runOperation';

const list = buildList();
const item = buildItem(list, { title: 'Tent' });

async function loadItem(store: AppStore) {
  const [storedItem] = await store.services.repository.loadItemsById([item.id]);
  return storedItem;
}

function editItem(store: AppStore, changedValues: Partial<Item>) {
  return runOperation(store, {
    listIds: [list.id],
    computeChanges: (context) => ({
      items: [updateRow(getItem(context.getItemIndex(list.id), item.id), changedValues)],
    }),
  });
}

test('a tick completes an item at the current time', async () => {
  const store = await createTestStore({ lists: [list], items: [item] });

  await toggleItem(store, item);

  expect(await loadItem(store)).toMatchObject({
    state: 'completed',
    completedAt: TEST_NOW.toISOString(),
  });
});

test('two ticks without waiting reopen the item and clear its completion time', async () => {
  const store = await createTestStore({ lists: [list], items: [item] });

  await Promise.all([toggleItem(store, item), toggleItem(store, item)]);

  expect(await loadItem(store)).toEqual({ ...item, revision: 2 });
});

test('a failed commit shows an error and leaves the item in the store unchanged', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const services = createFakeServices();
  const store = await createTestStore({ lists: [list], items: [item] }, services);
  services.repository.commitError = new Error('Disk full');

  await toggleItem(store, item);

  const { notice, itemIndexesByListId } = store.getState();
  expect(notice?.isError).toBe(true);
  expect(itemIndexesByListId.get(list.id)?.itemsById.get(item.id)).toEqual(item);
});

test('a tick is published before its commit has finished', async () => {
  const store = await createTestStore({ lists: [list], items: [item] });
  jest.spyOn(store.services.repository, 'commit').mockReturnValue(new Promise(() => undefined));

  void toggleItem(store, item);
  await yieldToEventLoop();

  expect(store.getState().totalsByListId.get(list.id)?.completedCount).toBe(1);
});

test('a tick whose commit fails leaves the totals unchanged', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const services = createFakeServices();
  const store = await createTestStore({ lists: [list], items: [item] }, services);
  const { totalsByListId } = store.getState();
  services.repository.commitError = new Error('Disk full');

  await toggleItem(store, item);

  expect(store.getState().totalsByListId).toEqual(totalsByListId);
});

test('an added item whose commit fails leaves the store again', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const services = createFakeServices();
  const store = await createTestStore({ lists: [list], items: [item] }, services);
  services.repository.commitError = new Error('Disk full');

  await addItems(store, list.id, [{ title: 'Stove' }]);

  expect(store.getState().itemIndexesByListId.get(list.id)?.orderedItems).toMatchObject([
    { id: item.id },
  ]);
});

test('undoing an edit keeps a tick that was made after it', async () => {
  const store = await createTestStore({ lists: [list], items: [item] });
  const edit = await editItem(store, { title: 'Tarp' });
  await toggleItem(store, item);

  await undoChangeSet(store, edit);

  expect(await loadItem(store)).toMatchObject({ title: 'Tent', state: 'completed' });
});

test('undoing a change to one field keeps a later change to another field', async () => {
  const store = await createTestStore({ lists: [list], items: [item] });
  const edit = await editItem(store, { fields: { weight: 100 } });
  await editItem(store, { fields: { weight: 100, quantity: 2 } });

  await undoChangeSet(store, edit);

  expect((await loadItem(store)).fields).toEqual({ quantity: 2 });
});

test('the Undo of a notice reverts the state and raises the revision again', async () => {
  const store = await createTestStore({ lists: [list], items: [item] });
  await runOperation(store, {
    computeChanges: (context) => changeItemStates(context, [item], 'completed'),
    undoMessage: 'Completed',
  });

  store.getState().notice?.action?.run();
  await store.enqueue(async () => undefined);

  expect(await loadItem(store)).toEqual({ ...item, revision: 2 });
});

test('a tick in a list of 10,000 long items sends under 2 KB to SQLite', async () => {
  const { connection, repository } = await createSqliteRepository();
  const items = Array.from({ length: 10_000 }, () => buildItem(list));
  items[5000] = { ...items[5000], content: 'A long note. '.repeat(1000) };
  const store = await createTestStore(
    { lists: [list], items },
    { ...createFakeServices(), repository },
  );
  const run = jest.spyOn(connection, 'run');

  await toggleItem(store, items[5000]);

  expect(store.getState().totalsByListId.get(list.id)?.completedCount).toBe(1);
  expect(Buffer.byteLength(JSON.stringify(run.mock.calls))).toBeLessThan(2048);
});

test('an added item is stored with one call to SQLite', async () => {
  const { connection, repository } = await createSqliteRepository();
  const store = await createTestStore({ lists: [list] }, { ...createFakeServices(), repository });
  const spies = [jest.spyOn(connection, 'run'), jest.spyOn(connection, 'runScript')];

  await addItems(store, list.id, [{ title: 'Stove' }]);

  expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(1);
});

test('40 items that are added during a write are stored in order by the next write', async () => {
  const store = await createTestStore({ lists: [list] });
  const { repository } = store.services;
  const commit = jest.spyOn(repository, 'commit');
  const titles = Array.from({ length: 40 }, (_, index) => `Item ${index}`);

  void store.enqueue(yieldToEventLoop);
  await Promise.all(titles.map((title) => addItems(store, list.id, [{ title }])));

  expect(commit).toHaveBeenCalledTimes(1);
  expect((await repository.loadItems(list.id)).map(({ title }) => title)).toEqual(titles);
});

test('a tick does not overtake a waiting operation to join an earlier tick', async () => {
  const store = await createTestStore({ lists: [list], items: [item] });

  await Promise.all([
    toggleItem(store, item),
    editItem(store, { state: 'normal' }),
    toggleItem(store, item),
  ]);

  expect((await loadItem(store)).state).toBe('completed');
});

test('a failed write reverts every operation that shared it', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const services = createFakeServices();
  const store = await createTestStore({ lists: [list], items: [item] }, services);
  const { lists } = store.getState();
  services.repository.commitError = new Error('Disk full');

  await Promise.all([
    addItems(store, list.id, [{ id: 'stove', category: 'Kitchen' }]),
    toggleItem(store, { id: 'stove', listId: list.id }),
    toggleItem(store, item),
  ]);

  expect(getOrderedItems(store.getState().itemIndexesByListId.get(list.id))).toEqual([item]);
  expect(store.getState().lists).toEqual(lists);
});

test('a commit listener that throws does not make a stored change count as failed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const store = await createTestStore({ lists: [list], items: [item] });
  store.commitListeners.add(() => {
    throw new Error('Listener failure');
  });

  expect(await editItem(store, { title: 'Tarp' })).toBeDefined();
});
