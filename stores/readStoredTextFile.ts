import { MAX_TEXT_FILE_BYTE_COUNT } from '@/lib/import/importLimits';
import type { ImportContext, ImportOptions, ImportResult } from '@/lib/import/importTypes';
import { readTextFile } from '@/lib/import/readTextFile';
import type { FileAddress } from '@/services/fileStore/fileStore';

import type { AppStore } from './appStore';
import { getFormatContext } from './getFormatContext';

/** Runs the importer on a file of the file store. It stores nothing. */
export async function readStoredTextFile(
  store: AppStore,
  { directory, fileName }: FileAddress,
  options: ImportOptions,
  control: Pick<ImportContext, 'signal' | 'onProgress'>,
): Promise<ImportResult> {
  const { createId, fileStore } = store.services;
  // One byte over the limit is enough for the reader to refuse a file of any size.
  const bytes = await fileStore.readChunk(directory, fileName, 0, MAX_TEXT_FILE_BYTE_COUNT + 1);
  const context = { ...control, formatContext: getFormatContext(store), createId };
  return readTextFile(bytes, fileName, options, context);
}
