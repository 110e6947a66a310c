import { randomBytes } from 'node:crypto';

import { createSampleData } from '@/dev/sampleData/createSampleData';
import { openAppFile } from '@/lib/appFile/openAppFile';
import { ignoreProgress } from '@/lib/async/progress';
import { concatBytes, decodeUtf8 } from '@/lib/files/bytes';
import { LISTS_TAB_OWNER_ID } from '@/lib/model/section';
import type { TrashEntry } from '@/lib/model/trashEntry';
import {
  buildItem,
  buildItems,
  buildList,
  buildMedia,
  buildSection,
  buildSettings,
  TEST_NOW,
} from '@/test/builders';
import { nodeCryptography } from '@/test/fakes/nodeCryptography';
import { createArchive, readFixture, toByteSource } from '@/test/files';

import { openBlockReader, startBlockWriter } from '../archiveBlocks';
import { manifestSchema } from '../archiveManifest';
import { openArchive } from '../openArchive';
import type { BackupSource } from '../writeArchive';

const open = (bytes: Uint8Array, key?: Uint8Array) =>
  openArchive(toByteSource(bytes), nodeCryptography, key);

const list = buildList();
const fixture = readFixture('archive1.puffling');

function buildBackup(trashEntries: TrashEntry[] = []): BackupSource {
  return {
    settings: buildSettings({ appearance: 'dark' }),
    listsTabSections: [buildSection(LISTS_TAB_OWNER_ID)],
    linkedMedia: [],
    trashEntryIds: trashEntries.map(({ id }) => id),
    loadTrashEntry: async (entryId) => trashEntries.find(({ id }) => id === entryId),
  };
}

test('the fixture opens to the lists of the version 2 fixture', async () => {
  const source = toByteSource(readFixture('version2.puffling'));
  const appFile = await openAppFile(source, nodeCryptography);

  const archive = await open(fixture);

  expect(await archive.readLists(ignoreProgress)).toEqual(await appFile.readLists(ignoreProgress));
});

test('1,001 items, which span several blocks, come back in order', async () => {
  const items = buildItems(
    list,
    Array.from({ length: 1001 }, (_, index) => `Item ${index}`),
  );

  const archive = await open(await createArchive({ lists: [list], items }));

  expect((await archive.readLists(ignoreProgress))[0]?.items).toEqual(items);
});

test.each([
  ['a plain', undefined],
  ['an encrypted', new Uint8Array(16)],
])('an attachment of 2.5 MB comes back from %s archive byte for byte', async (_name, key) => {
  const media = buildMedia();
  const attachmentBytes = randomBytes(2_500_000);
  const items = [buildItem(list, { mediaIds: [media.id] })];
  const data = { lists: [list], items, media: [media], attachmentBytes };
  const chunks: Uint8Array[] = [];

  const archive = await open(await createArchive(data, { key }), key);
  await archive.readAttachment(media.id, async (chunk) => void chunks.push(chunk));

  expect(attachmentBytes.equals(concatBytes(chunks))).toBe(true);
});

test('another key is refused as wrongKey', async () => {
  const bytes = await createArchive({ lists: [list] }, { key: new Uint8Array(16) });

  await expect(open(bytes, new Uint8Array(16).fill(1))).rejects.toMatchObject({
    reason: 'wrongKey',
  });
});

test.each([
  ['a shared archive omits', undefined, {}],
  ['a backup keeps', buildBackup(), { payee: 'Hidden' }],
])('%s hidden values', async (_name, backup, expectedFields) => {
  const items = [buildItem(list, { fields: { payee: 'Hidden' } })];

  const archive = await open(await createArchive({ lists: [list], items }, { backup }));

  expect((await archive.readLists(ignoreProgress))[0]?.items[0]?.fields).toEqual(expectedFields);
});

test('a backup keeps the settings and the sections of the Lists tab', async () => {
  const backup = buildBackup();

  const archive = await open(await createArchive({}, { backup }));

  expect(archive.backup).toMatchObject({
    settings: backup.settings,
    listsTabSections: backup.listsTabSections,
  });
});

test('a backup of the sample data returns every list and item unchanged', async () => {
  const changeSet = createSampleData(TEST_NOW);
  const data = {
    lists: changeSet.lists?.flatMap(({ after }) => after ?? []),
    sections: changeSet.sections?.flatMap(({ after }) => after ?? []),
    items: changeSet.items?.flatMap(({ after }) => after ?? []),
  };

  const archive = await open(await createArchive(data, { backup: buildBackup() }));

  const lists = await archive.readLists(ignoreProgress);
  expect(lists.map((contents) => contents.list)).toEqual(data.lists);
  expect(lists.flatMap(({ items }) => items)).toEqual(data.items);
});

test('a backup keeps the trash', async () => {
  const entry: TrashEntry = {
    id: 'entry',
    kind: 'list',
    name: list.name,
    itemCount: 1,
    mediaIds: [],
    deletedAt: TEST_NOW.toISOString(),
    rows: { bundles: [], lists: [list], sections: [], items: buildItems(list, ['Tent']) },
  };

  const archive = await open(await createArchive({}, { backup: buildBackup([entry]) }));

  expect(await archive.readTrashEntries(ignoreProgress)).toEqual([entry]);
});

test('an archive without its last byte is refused as truncated', async () => {
  await expect(open(fixture.slice(0, -1))).rejects.toMatchObject({ reason: 'truncated' });
});

test('verification finds a changed byte in the first block', async () => {
  const bytes = fixture.map((byte, index) => (index === 30 ? byte ^ 1 : byte));

  const archive = await open(bytes);

  await expect(archive.verify(ignoreProgress)).rejects.toMatchObject({ reason: 'damaged' });
});

test('archive version 2 is refused as newer', async () => {
  const bytes = Buffer.from(fixture);
  bytes.write('"version":2', bytes.lastIndexOf('"version":1'));

  await expect(open(bytes)).rejects.toMatchObject({ reason: 'newerVersion' });
});

test('a block that unpacks to more than it states is refused', async () => {
  const chunks: Uint8Array[] = [];
  const appendChunk = async (chunk: Uint8Array) => void chunks.push(chunk);
  const writer = await startBlockWriter(appendChunk, nodeCryptography, undefined);
  await writer.finish(' '.repeat(1_000_000));
  const source = toByteSource(concatBytes(chunks));
  const reader = await openBlockReader(source, nodeCryptography, undefined);

  const reading = reader.readJson(
    { ...reader.manifestBlock, unpackedByteCount: 100 },
    manifestSchema,
  );

  await expect(reading).rejects.toMatchObject({ reason: 'unpacksTooLarge' });
});

test('an archive starts with a line that names its format', () => {
  expect(decodeUtf8(fixture).split('\n')[0]).toBe('PUFFLING-ARCHIVE');
});

describe('an archive that is written after another', () => {
  const items = Array.from({ length: 201 }, () => buildItem(list));
  const changedItems = [...items.slice(0, 200), { ...items[200], title: 'Changed' }];

  async function writeAfter(previousBytes: Uint8Array) {
    const findDeflatedItems = jest.fn((await open(previousBytes)).findDeflatedItems);
    const bytes = await createArchive(
      { lists: [list], items: changedItems },
      { findDeflatedItems },
    );
    const foundBlocks = await Promise.all(findDeflatedItems.mock.results.map(({ value }) => value));
    const [contents] = await (await open(bytes)).readLists(ignoreProgress);
    return { reusedBlockCount: foundBlocks.filter(Boolean).length, items: contents.items };
  }

  test('reuses the unchanged block and writes the changed one', async () => {
    const previousBytes = await createArchive({ lists: [list], items });

    expect(await writeAfter(previousBytes)).toEqual({ reusedBlockCount: 1, items: changedItems });
  });

  test('does not reuse a damaged block', async () => {
    const previousBytes = await createArchive({ lists: [list], items });
    previousBytes[100] ^= 1;

    expect(await writeAfter(previousBytes)).toEqual({ reusedBlockCount: 0, items: changedItems });
  });
});
