import { randomBytes } from 'node:crypto';

import { hasArchiveSignature } from '@/lib/archive/archiveBlocks';
import { CancelledError, ignoreProgress } from '@/lib/async/progress';
import { MAX_INLINE_ATTACHMENT_BYTE_COUNT } from '@/lib/files/limits';
import { t } from '@/locales/i18n';
import { buildBundle, buildItem, buildList, buildMedia, type TestData } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSqliteRepository } from '@/test/fakes/createSqliteRepository';
import { createSharedFile } from '@/test/files';

import { loadFile } from '../loadFile';

async function createReceiver(bytes: Uint8Array, data?: TestData) {
  const services = createFakeServices();
  const store = await createTestStore(data, services);
  await services.fileStore.writeFile('inbox', 'shared', bytes);
  const load = (reportProgress = ignoreProgress) =>
    loadFile(store, { directory: 'inbox', fileName: 'shared' }, { reportProgress });
  return { ...services, store, load };
}

function createFileWithAttachment(attachmentBytes?: Uint8Array) {
  const list = buildList();
  const media = buildMedia();
  const items = [buildItem(list, { mediaIds: [media.id] })];
  return createSharedFile({ lists: [list], items, media: [media], attachmentBytes });
}

async function loadFirstAttachment(bytes: Uint8Array) {
  const { fileStore, load, repository, store } = await createReceiver(bytes);
  await load();
  const [item] = await repository.loadItemsWithMedia();
  const media = store.getState().media.get(item?.mediaIds[0] ?? '');
  return fileStore.readFile('media', media?.fileName ?? '');
}

test('loading a list beside its original twice appends (2) and (3)', async () => {
  const list = buildList({ name: 'Packing' });
  const data = { lists: [list], items: [buildItem(list)] };
  const { load, store } = await createReceiver(await createSharedFile(data), data);

  await load();
  await load();

  const { lists, totalsByListId } = store.getState();
  expect(
    [...lists.values()].map(({ id, name }) => [name, totalsByListId.get(id)?.itemCount]),
  ).toEqual([
    ['Packing', 1],
    ['Packing (2)', 1],
    ['Packing (3)', 1],
  ]);
});

test('the lists of a bundle load into a new bundle', async () => {
  const bundle = buildBundle({ name: 'Trip' });
  const data = { bundles: [bundle], lists: [buildList({ bundleId: bundle.id })] };
  const { load } = await createReceiver(await createSharedFile(data), data);

  const loaded = await load();

  expect(loaded?.bundles).toMatchObject([{ name: 'Trip (2)', id: loaded?.lists[0]?.bundleId }]);
});

test.each([
  ['EUR', 'EUR'],
  ['USD', undefined],
])('an account in %s gets the currency %s on a device in USD', async (currency, expected) => {
  const data = { lists: [buildList({ type: 'account' })], settings: { currency } };
  const { load } = await createReceiver(await createSharedFile(data));

  expect((await load())?.lists[0]?.currency).toBe(expected);
});

test('an attachment loads byte for byte', async () => {
  const attachmentBytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  const loadedBytes = await loadFirstAttachment(await createFileWithAttachment(attachmentBytes));

  expect(loadedBytes).toEqual(attachmentBytes);
});

test('a list with large attachments travels as an archive', async () => {
  const attachmentBytes = randomBytes(MAX_INLINE_ATTACHMENT_BYTE_COUNT + 1);

  const bytes = await createFileWithAttachment(attachmentBytes);

  expect(hasArchiveSignature(bytes)).toBe(true);
  expect(attachmentBytes.equals(await loadFirstAttachment(bytes))).toBe(true);
});

test('an item whose attachment file was missing loads without it', async () => {
  const { load, repository } = await createReceiver(await createFileWithAttachment(undefined));

  const loaded = await load();

  expect(await repository.loadItems(loaded?.lists[0]?.id ?? '')).toMatchObject([{ mediaIds: [] }]);
});

test('Cancel after the attachments are written leaves no list and no media file', async () => {
  const { fileStore, load, store } = await createReceiver(
    await createFileWithAttachment(new Uint8Array(3)),
  );

  await load((fraction) =>
    fraction < 1 ? Promise.resolve() : Promise.reject(new CancelledError()),
  );

  expect(store.getState().lists.size).toBe(0);
  expect(await fileStore.listFiles('media')).toEqual([]);
});

test('Cancel between two batches of items rolls the SQLite transaction back', async () => {
  const list = buildList();
  const items = Array.from({ length: 1200 }, () => buildItem(list));
  const { repository } = await createSqliteRepository();
  const store = await createTestStore({}, { ...createFakeServices(), repository });
  await store.services.fileStore.writeFile(
    'inbox',
    'shared',
    await createSharedFile({ lists: [list], items }),
  );
  const reportProgress = async (fraction: number) => {
    if (fraction > 0.8) throw new CancelledError();
  };

  await loadFile(store, { directory: 'inbox', fileName: 'shared' }, { reportProgress });

  expect((await repository.loadOverview()).lists).toEqual([]);
  expect(store.getState().notice).toBeUndefined();
});

test('a failed commit leaves no media file', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { fileStore, load, repository } = await createReceiver(
    await createFileWithAttachment(new Uint8Array(3)),
  );
  repository.commitError = new Error('SQLITE_FULL');

  await load();

  expect(await fileStore.listFiles('media')).toEqual([]);
});

test('a full disk is reported as such', async () => {
  const { fileStore, load, store } = await createReceiver(
    await createFileWithAttachment(new Uint8Array(3)),
  );
  fileStore.isFull = true;

  await load();

  expect(store.getState().notice?.message).toBe(t('files.errors.diskFull'));
});
