import { createItemIndex, type ItemIndex } from '@/lib/items/itemIndex';
import type { Item } from '@/lib/model/item';

import type { AppStore } from './appStore';

/** A longer list shows its opening items first and loads the rest afterwards. */
export const MAX_SINGLE_LOAD_ITEM_COUNT = 200;
export const OPENING_ITEM_COUNT = 30;
const PAGE_SIZE = 1000;
/** The first rows never show if all opening items are hidden. */
export const FIRST_ROWS_TIMEOUT_MS = 1000;

const OPENING_ITEMS_KEY_PREFIX = 'openingItems:';

function getOpeningItemsKey(listId: string): string {
  return OPENING_ITEMS_KEY_PREFIX + listId;
}

/** Remembers which items a long list shows first, which SQL cannot derive for every sort. */
export function saveOpeningItemIds(store: AppStore, listId: string, itemIds: readonly string[]) {
  return store.services.repository.writeValue(getOpeningItemsKey(listId), itemIds);
}

export async function removeOpeningItemIdsOfDeletedLists(store: AppStore): Promise<void> {
  const { repository } = store.services;
  for (const key of (await repository.readValues(OPENING_ITEMS_KEY_PREFIX)).keys()) {
    const listId = key.slice(OPENING_ITEMS_KEY_PREFIX.length);
    if (!store.getState().lists.has(listId)) await repository.writeValue(key, undefined);
  }
}

/** Keeps the list's items in memory until the returned function is called. */
export function retainItems({ retainCountsByListId }: AppStore, listId: string): () => void {
  const changeRetainCount = (difference: number) => {
    retainCountsByListId.set(listId, (retainCountsByListId.get(listId) ?? 0) + difference);
  };
  changeRetainCount(1);
  return () => changeRetainCount(-1);
}

interface OpeningOptions {
  /** Stops the loading of the remaining items, which every other queued task waits for. */
  signal?: AbortSignal;
  /** The remaining items wait for this, because parsing them would delay the first rows. */
  firstRowsShown?: Promise<void>;
}

/** Loads a list for display, in a time to the first rows that does not depend on its length. */
export async function openList(
  store: AppStore,
  listId: string,
  { signal, firstRowsShown }: OpeningOptions = {},
): Promise<void> {
  const isPartial = await store.enqueue(() => loadFirstItems(store, listId, signal));
  if (!isPartial) return;
  // This wait is outside the queue, so that no operation waits for the screen.
  if (firstRowsShown) await waitUntilResolved(firstRowsShown, FIRST_ROWS_TIMEOUT_MS);
  await store.enqueue(() => ensureItemsLoaded(store, [listId], signal));
}

/** Loads a short list, or the opening items of a long one. Resolves to true if items remain. */
async function loadFirstItems(store: AppStore, listId: string, signal?: AbortSignal) {
  const { itemIndexesByListId, totalsByListId } = store.getState();
  const index = itemIndexesByListId.get(listId);
  if (index) return !index.isComplete;

  if ((totalsByListId.get(listId)?.itemCount ?? 0) <= MAX_SINGLE_LOAD_ITEM_COUNT) {
    await ensureItemsLoaded(store, [listId], signal);
    return false;
  }
  const openingIndex = createItemIndex(await loadOpeningItems(store, listId), false);
  publishItemIndex(store, listId, openingIndex, [listId]);
  return true;
}

/** Resolves with `promise`, or after `timeoutMs`. */
function waitUntilResolved(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, timeoutMs);
    void promise.then(() => {
      clearTimeout(timeout);
      resolve();
    });
  });
}

/** Loads all items of those lists that exist. Call it only from a queued task. */
export async function ensureItemsLoaded(
  store: AppStore,
  listIds: readonly string[],
  signal?: AbortSignal,
) {
  for (const listId of listIds) {
    const { lists, itemIndexesByListId } = store.getState();
    if (!lists.has(listId) || itemIndexesByListId.get(listId)?.isComplete) continue;
    const items = await loadAllItems(store, listId, signal);
    if (items) publishItemIndex(store, listId, createItemIndex(items), listIds);
  }
}

async function loadOpeningItems({ services: { repository } }: AppStore, listId: string) {
  const savedIds = (await repository.readValue(getOpeningItemsKey(listId))) as string[] | undefined;
  const savedItems = await repository.loadItemsById(savedIds ?? []);
  const items = savedItems.filter((item) => item.listId === listId);
  return items.length > 0 ? items : repository.loadItems(listId, { limit: OPENING_ITEM_COUNT });
}

/** Reads in pages, so that no single step blocks input. Resolves to undefined once aborted. */
async function loadAllItems(
  { services: { repository } }: AppStore,
  listId: string,
  signal?: AbortSignal,
) {
  const items: Item[] = [];
  let page: Item[];
  do {
    if (signal?.aborted) return undefined;
    page = await repository.loadItems(listId, { limit: PAGE_SIZE, after: items.at(-1) });
    items.push(...page);
  } while (page.length === PAGE_SIZE);
  return items;
}

/** Also unloads every list that is neither on screen nor in `requiredListIds`. */
function publishItemIndex(
  store: AppStore,
  listId: string,
  index: ItemIndex,
  requiredListIds: readonly string[],
) {
  const itemIndexesByListId = getRetainedIndexes(store, requiredListIds).set(listId, index);
  store.setState({ itemIndexesByListId });
}

/** Frees the items of the lists that are not on screen, before a task that needs much memory. */
export function unloadHiddenLists(store: AppStore): Promise<void> {
  return store.enqueue(async () => {
    store.setState({ itemIndexesByListId: getRetainedIndexes(store, []) });
  });
}

function getRetainedIndexes(store: AppStore, requiredListIds: readonly string[]) {
  const entries = [...store.getState().itemIndexesByListId];
  return new Map(
    entries.filter(([id]) => store.retainCountsByListId.get(id) || requiredListIds.includes(id)),
  );
}
