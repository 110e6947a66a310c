import fc from 'fast-check';

import { openArchive } from '@/lib/archive/openArchive';
import { ignoreProgress } from '@/lib/async/progress';
import { decodeUtf8, encodeUtf8 } from '@/lib/files/bytes';
import { LIST_TYPE_IDS } from '@/lib/model/list';
import { en } from '@/locales/en';
import { loadFile } from '@/stores/actions/loadFile';
import { createTestStore } from '@/test/createTestStore';
import { nodeCryptography } from '@/test/fakes/nodeCryptography';
import {
  createArchive,
  createSharedFile,
  readFixture,
  toByteSource,
  wrapContent,
} from '@/test/files';

import { openAppFile } from '../openAppFile';
import { createListContents } from './listArbitrary';

const SEED = 20270110;

describe.each([
  ['an app file', createSharedFile, openAppFile],
  ['an archive', createArchive, openArchive],
] as const)('%s', (_name, createFile, openFile) => {
  test.each(LIST_TYPE_IDS)('returns any %s list as it was written', async (type) => {
    const property = fc.asyncProperty(createListContents(type), async (contents) => {
      const bytes = await createFile({ ...contents, lists: [contents.list] });

      const file = await openFile(toByteSource(bytes), nodeCryptography);

      expect(await file.readLists(ignoreProgress)).toEqual([contents]);
    });
    await fc.assert(property, { seed: SEED, numRuns: 15 });
  });
});

async function expectLoadOrRefusal(bytes: Uint8Array) {
  const store = await createTestStore();
  await store.services.fileStore.writeFile('inbox', 'a.puffling', bytes);

  const address = { directory: 'inbox', fileName: 'a.puffling' } as const;
  if (await loadFile(store, address, { reportProgress: ignoreProgress })) return;

  expect(Object.values(en.files.refusals)).toContain(store.getState().notice?.message);
  expect(store.getState().lists.size).toBe(0);
  expect(await store.services.fileStore.listFiles('media')).toEqual([]);
}

test.each(['version1.puffling', 'version2.puffling', 'archive1.puffling'])(
  '%s with any byte changed loads or is refused with a cause',
  async (fileName) => {
    const original = readFixture(fileName);
    const property = fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), (index, byte) => {
      const bytes = original.slice();
      bytes[index] = byte;
      return expectLoadOrRefusal(bytes);
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  },
);

type Container = Record<string, unknown>;

function listProperties(value: unknown): [Container, string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [value as Container, key],
    ...listProperties(child),
  ]);
}

const replacement = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, '', '__proto__', 'constructor', '../x', 1e308, -1, 0.5, '2027-02-30'),
);

function mutateJson(json: unknown, index: number, value: unknown): unknown {
  const copy = structuredClone(json);
  const properties = listProperties(copy);
  const [container, key] = properties[index % properties.length] as [Container, string];
  container[key] = value;
  return copy;
}

test.each([
  [
    'version1.puffling',
    (file: Container) => file,
    (json: unknown) => encodeUtf8(JSON.stringify(json)),
  ],
  ['version2.puffling', (file: Container) => file.content, wrapContent],
])(
  '%s with any value replaced loads or is refused with a cause',
  async (fileName, select, encode) => {
    const json = select(JSON.parse(decodeUtf8(readFixture(fileName))));
    const property = fc.asyncProperty(fc.nat(), replacement, (index, value) =>
      expectLoadOrRefusal(encode(mutateJson(json, index, value))),
    );
    await fc.assert(property, { seed: SEED, numRuns: 600 });
  },
);
