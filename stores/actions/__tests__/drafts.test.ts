import { buildItem, buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';

import { eraseExpiredTrashEntries } from '../trash';

const list = buildList({ id: 'stored-list' });
const item = buildItem(list, { id: 'stored-item' });

async function readValueAfterCleanup(key: string) {
  const store = await createTestStore({ lists: [list], items: [item] });
  await store.services.repository.writeValue(key, {});
  await eraseExpiredTrashEntries(store);
  return store.services.repository.readValue(key);
}

test.each([
  'draft:item:deleted',
  'draft:newItem:deleted',
  'draft:list:deleted',
  'draft:addField:deleted',
  'pendingAttachments:deleted',
])('the daily cleanup removes %s', async (key) => {
  expect(await readValueAfterCleanup(key)).toBeUndefined();
});

test.each([
  'draft:item:stored-item',
  'draft:newItem:stored-list',
  'draft:newList:standard',
  'pendingAttachments:stored-item',
])('the daily cleanup keeps %s', async (key) => {
  expect(await readValueAfterCleanup(key)).toEqual({});
});
