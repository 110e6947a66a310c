import { createDeferred } from '@/lib/async/createDeferred';
import { buildItem, buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';

import type { AppStore } from '../appStore';
import {
  FIRST_ROWS_TIMEOUT_MS,
  OPENING_ITEM_COUNT,
  openList,
  removeOpeningItemIdsOfDeletedLists,
  retainItems,
  saveOpeningItemIds,
} from '../itemLoading';

const list = buildList();
const otherList = buildList();
const items = Array.from({ length: 2500 }, () => buildItem(list));

function recordLoadedIds(store: AppStore) {
  const loadedIds: (readonly string[])[] = [];
  store.subscribe((state) =>
    loadedIds.push([...state.itemIndexesByListId.get(list.id).itemsById.keys()]),
  );
  return loadedIds;
}

test('start-up loads no items', async () => {
  const store = await createTestStore({ lists: [list], items });

  expect(store.getState().itemIndexesByListId.size).toBe(0);
});

test('a long list publishes its opening items first and then all items', async () => {
  const store = await createTestStore({ lists: [list], items });
  const loadedIds = recordLoadedIds(store);

  await openList(store, list.id);

  expect(loadedIds.map(({ length }) => length)).toEqual([OPENING_ITEM_COUNT, items.length]);
});

test('a long list opens with the items that it last showed first', async () => {
  const store = await createTestStore({ lists: [list], items });
  await saveOpeningItemIds(store, list.id, [items[2000].id]);
  const loadedIds = recordLoadedIds(store);

  await openList(store, list.id);

  expect(loadedIds[0]).toEqual([items[2000].id]);
});

test('an aborted opening loads only the opening items', async () => {
  const store = await createTestStore({ lists: [list], items });
  const loadedIds = recordLoadedIds(store);

  await openList(store, list.id, { signal: AbortSignal.abort() });

  expect(loadedIds.map(({ length }) => length)).toEqual([OPENING_ITEM_COUNT]);
});

describe('a long list that waits for its first rows', () => {
  afterEach(() => jest.useRealTimers());

  async function startOpening() {
    const store = await createTestStore({ lists: [list], items });
    const firstRows = createDeferred();
    jest.useFakeTimers();
    void openList(store, list.id, { firstRowsShown: firstRows.promise });
    await jest.advanceTimersByTimeAsync(FIRST_ROWS_TIMEOUT_MS / 2);
    const getItemCount = () => store.getState().itemIndexesByListId.get(list.id).itemsById.size;
    return { store, firstRows, getItemCount };
  }

  test('has only its opening items', async () => {
    const { getItemCount } = await startOpening();

    expect(getItemCount()).toBe(OPENING_ITEM_COUNT);
  });

  test('does not block the queue', async () => {
    const { store } = await startOpening();

    await expect(store.enqueue(async () => 'finished')).resolves.toBe('finished');
  });

  test('loads all items once the rows are shown', async () => {
    const { firstRows, getItemCount } = await startOpening();

    firstRows.resolve();
    await jest.advanceTimersByTimeAsync(0);

    expect(getItemCount()).toBe(items.length);
  });

  test('loads all items after the timeout if the rows are never shown', async () => {
    const { getItemCount } = await startOpening();

    await jest.advanceTimersByTimeAsync(FIRST_ROWS_TIMEOUT_MS);

    expect(getItemCount()).toBe(items.length);
  });
});

test('removing the opening items of deleted lists keeps those of an existing list', async () => {
  const store = await createTestStore({ lists: [list] });
  await saveOpeningItemIds(store, list.id, ['kept']);
  await saveOpeningItemIds(store, 'deleted-list', ['removed']);

  await removeOpeningItemIdsOfDeletedLists(store);

  expect([...(await store.services.repository.readValues('')).values()]).toEqual([['kept']]);
});

test('opening another list unloads a list that is not on screen', async () => {
  const store = await createTestStore({ lists: [list, otherList] });
  await openList(store, list.id);

  await openList(store, otherList.id);

  expect([...store.getState().itemIndexesByListId.keys()]).toEqual([otherList.id]);
});

test('opening another list keeps a list that is on screen', async () => {
  const store = await createTestStore({ lists: [list, otherList] });
  retainItems(store, list.id);
  await openList(store, list.id);

  await openList(store, otherList.id);

  expect(store.getState().itemIndexesByListId.has(list.id)).toBe(true);
});
