import { File, Paths } from 'expo-file-system';

import { deviceFileStore } from '../deviceFileStore';
import { DiskFullError } from '../fileStore';

// jest-expo supplies an in-memory implementation of expo-file-system's native module.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random' }));

const bytes = Uint8Array.of(1, 2, 3, 4);

beforeEach(() => jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1e9));
afterEach(() => jest.restoreAllMocks());

test('a written file is listed with its size', async () => {
  await deviceFileStore.writeFile('backups', 'Trip #1.puffling', bytes);

  expect(await deviceFileStore.listFiles('backups')).toMatchObject([
    { fileName: 'Trip #1.puffling', byteCount: 4 },
  ]);
});

test('a file written in chunks is read from an offset', async () => {
  await deviceFileStore.writeChunks('media', 'chunks', async (appendChunk) => {
    await appendChunk(bytes);
    await appendChunk(bytes);
  });

  expect([...(await deviceFileStore.readChunk('media', 'chunks', 3, 2))]).toEqual([4, 1]);
});

test('a failed write keeps the existing file and leaves no partial file', async () => {
  await deviceFileStore.writeFile('documents', 'kept', bytes);

  const writing = deviceFileStore.writeChunks('documents', 'kept', async (appendChunk) => {
    await appendChunk(Uint8Array.of(9));
    throw new Error('Interrupted');
  });

  await expect(writing).rejects.toThrow('Interrupted');
  expect([...(await deviceFileStore.readFile('documents', 'kept'))]).toEqual([...bytes]);
  expect(await deviceFileStore.listFiles('temporary')).toEqual([]);
});

test('an imported file is a copy of its source', async () => {
  const source = new File(Paths.cache, 'picked');
  source.write(bytes);

  await deviceFileStore.importFile('inbox', 'picked', source.uri);

  expect([...(await deviceFileStore.readFile('inbox', 'picked'))]).toEqual([...bytes]);
});

test('ENOSPC rejects with DiskFullError', async () => {
  const writing = deviceFileStore.writeChunks('media', 'large', () =>
    Promise.reject(new Error('write failed: ENOSPC (No space left on device)')),
  );

  await expect(writing).rejects.toBeInstanceOf(DiskFullError);
});

test.each(['../puffling.db', '..', ''])('the file name "%s" is refused', async (fileName) => {
  await expect(deviceFileStore.writeFile('media', fileName, bytes)).rejects.toThrow(
    'not a plain file name',
  );
});

test('square brackets in a file name are percent-encoded in its URI', () => {
  expect(deviceFileStore.getUri('documents', 'Trip [2027].csv')).toMatch(
    /\/documents\/Trip%20%5B2027%5D\.csv$/,
  );
});
