import { hasArchiveSignature } from '@/lib/archive/archiveBlocks';

import { decodeUtf8, type ByteSource } from './bytes';
import { APP_FILE_EXTENSION, splitFileName } from './fileNames';

const PROBE_BYTE_COUNT = 256;

/** Decides by content where it can, because Android senders often drop the extension. */
export async function detectFileFormat(
  source: ByteSource,
  fileName: string,
): Promise<'archive' | 'appFile' | 'text'> {
  const firstBytes = await source.read(0, PROBE_BYTE_COUNT);
  if (hasArchiveSignature(firstBytes)) return 'archive';
  const isJsonObject = /^\s*\{\s*"/.test(decodeUtf8(firstBytes));
  const hasAppExtension = splitFileName(fileName).extension.toLowerCase() === APP_FILE_EXTENSION;
  return isJsonObject || hasAppExtension ? 'appFile' : 'text';
}
