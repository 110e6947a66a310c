import { insertRow } from '@/lib/changes/changeSet';
import { getDraftKey } from '@/lib/drafts/draftKey';
import { buildItem, buildList, buildMedia, TEST_NOW } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import type { AppStore } from '../../appStore';
import { loadMediaInventory, retainMedia } from '../../mediaUsage';
import { runOperation } from '../../runOperation';
import { addPendingAttachment } from '../pendingAttachments';
import { removeUnusedMedia } from '../removeUnusedMedia';

const DAY_MS = 86_400_000;
const list = buildList();
const photo = buildMedia();
const mediaIds = [photo.id];
const item = buildItem(list, { mediaIds });

async function setUp(media = [photo]) {
  const services = createFakeServices();
  const store = await createTestStore({ lists: [list], media }, services);
  await services.fileStore.writeFile('media', photo.fileName, new Uint8Array(3));
  const hasFile = async () => (await services.fileStore.listFiles('media')).length > 0;
  return { store, services, hasFile };
}

function insertTrashEntry(store: AppStore) {
  const rows = { bundles: [], lists: [], sections: [], items: [item] };
  const deletedAt = TEST_NOW.toISOString();
  const entry = { id: 'entry', kind: 'items', name: '', itemCount: 1, deletedAt } as const;
  return runOperation(store, {
    computeChanges: () => ({ trashEntries: [insertRow({ ...entry, mediaIds, rows })] }),
  });
}

afterEach(() => jest.restoreAllMocks());

test('an unused file loses its row and its file', async () => {
  const { store, hasFile } = await setUp();

  await removeUnusedMedia(store, [photo.fileName]);

  expect([store.getState().media.size, await hasFile()]).toEqual([0, false]);
});

test.each<[string, (store: AppStore) => unknown]>([
  [
    'an item',
    (store) => runOperation(store, { computeChanges: () => ({ items: [insertRow(item)] }) }),
  ],
  ['a draft', (store) => store.services.repository.writeValue(getDraftKey('item'), { mediaIds })],
  ['an open editor', (store) => retainMedia(store, mediaIds)],
  ['a closed editor', (store) => addPendingAttachment(store, { listId: list.id }, photo.id)],
  ['Recently deleted', insertTrashEntry],
])('a confirmed file stays if %s has come to need it', async (_name, addReference) => {
  const { store, hasFile } = await setUp();
  await addReference(store);

  await removeUnusedMedia(store, [photo.fileName]);

  expect([store.getState().media.size, await hasFile()]).toEqual([1, true]);
});

test('an unused file that was not confirmed stays', async () => {
  const { store, hasFile } = await setUp();

  await removeUnusedMedia(store, []);

  expect(await hasFile()).toBe(true);
});

test('a failed commit leaves the file', async () => {
  const { store, services, hasFile } = await setUp();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.repository, 'commit').mockRejectedValue(new Error('Disk error'));

  await removeUnusedMedia(store, [photo.fileName]);

  expect(await hasFile()).toBe(true);
});

test.each([
  { ageMs: DAY_MS, retainedIds: [], expectedCount: 1 },
  { ageMs: 0, retainedIds: [], expectedCount: 0 },
  { ageMs: DAY_MS, retainedIds: mediaIds, expectedCount: 0 },
])(
  'a file without a row, $ageMs ms old with references $retainedIds, counts as $expectedCount unused',
  async ({ ageMs, retainedIds, expectedCount }) => {
    const { store, services } = await setUp([]);
    services.setNow(new Date(TEST_NOW.getTime() + ageMs));
    retainMedia(store, retainedIds);

    expect((await loadMediaInventory(store)).unusedFiles).toHaveLength(expectedCount);
  },
);
