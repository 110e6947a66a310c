import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ignoreProgress } from '@/lib/async/progress';
import { writeArchive, type ArchiveOptions } from '@/lib/archive/writeArchive';
import { concatBytes, encodeUtf8, type ByteSource } from '@/lib/files/bytes';
import { createAppFileExport } from '@/stores/actions/exportFile';
import type { AppStore } from '@/stores/appStore';
import { createExportSource } from '@/stores/exportSource';

import { TEST_NOW, type TestData } from './builders';
import { createTestStore } from './createTestStore';
import { nodeCryptography } from './fakes/nodeCryptography';

/** The key of the encrypted fixtures. */
export const FIXTURE_KEY_TEXT = '0011-2233-4455-6677-8899-AABB-CCDD-EEFF';

export function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures', fileName)));
}

export function toByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    read: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

/** A version 2 file with a correct checksum around any `content`. */
export function wrapContent(content: unknown): Uint8Array {
  const checksum = createHash('sha256').update(JSON.stringify(content)).digest('hex');
  return encodeUtf8(JSON.stringify({ format: 'puffling', version: 2, checksum, content }));
}

export interface FileData extends TestData {
  /** The bytes of the file of each of `media`. */
  attachmentBytes?: Uint8Array;
}

async function createSenderStore(data: FileData): Promise<AppStore> {
  const store = await createTestStore(data);
  for (const { fileName } of data.media ?? []) {
    if (data.attachmentBytes) {
      await store.services.fileStore.writeFile('media', fileName, data.attachmentBytes);
    }
  }
  return store;
}

/** The file that another device would share for the bundles and lists of `data`. */
export async function createSharedFile(data: FileData, key?: Uint8Array): Promise<Uint8Array> {
  const store = await createSenderStore(data);
  const { bundles = [], lists = [] } = data;
  const fileExport = createAppFileExport(store, { bundles, lists }, key);
  await fileExport.write({ directory: 'temporary', fileName: 'shared' }, ignoreProgress);
  return store.services.fileStore.readFile('temporary', 'shared');
}

export async function createArchive(
  data: FileData,
  options: Partial<ArchiveOptions> = {},
): Promise<Uint8Array> {
  const { bundles = [], lists = [] } = data;
  const source = await createExportSource(await createSenderStore(data), { bundles, lists });
  const chunks: Uint8Array[] = [];
  await writeArchive(source, async (chunk) => void chunks.push(chunk), {
    cryptography: nodeCryptography,
    now: TEST_NOW,
    reportProgress: ignoreProgress,
    ...options,
  });
  return concatBytes(chunks);
}
