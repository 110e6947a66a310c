import { openAppFile } from '@/lib/appFile/openAppFile';
import { openArchive } from '@/lib/archive/openArchive';
import type { ByteSource } from '@/lib/files/bytes';
import { detectFileFormat } from '@/lib/files/detectFileFormat';
import type { OpenedFile } from '@/lib/files/openedFile';
import type { FileAddress } from '@/services/fileStore/fileStore';

import type { AppStore } from './appStore';

/** Resolves to undefined if the file does not exist. */
export async function findByteSource(
  { services: { fileStore } }: AppStore,
  { directory, fileName }: FileAddress,
): Promise<ByteSource | undefined> {
  const info = await fileStore.getFileInfo(directory, fileName);
  if (!info) return undefined;
  return {
    byteCount: info.byteCount,
    read: (offset, byteCount) => fileStore.readChunk(directory, fileName, offset, byteCount),
  };
}

export async function openByteSource(store: AppStore, address: FileAddress): Promise<ByteSource> {
  const source = await findByteSource(store, address);
  if (!source) throw new Error(`File ${address.fileName} is not in directory ${address.directory}`);
  return source;
}

/** Opens an app file or an archive. Resolves to undefined for a file of another format. */
export async function openStoredFile(
  store: AppStore,
  address: FileAddress,
  key?: Uint8Array,
): Promise<OpenedFile | undefined> {
  const source = await openByteSource(store, address);
  const format = await detectFileFormat(source, address.fileName);
  if (format === 'text') return undefined;
  const open = format === 'archive' ? openArchive : openAppFile;
  return open(source, store.services.cryptography, key);
}
