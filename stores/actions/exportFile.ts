import { encodeAppFile } from '@/lib/appFile/encodeAppFile';
import { writeArchive } from '@/lib/archive/writeArchive';
import { createProgressCounter, scaleProgress, type ReportProgress } from '@/lib/async/progress';
import { findMimeType, type ExportFormat } from '@/lib/export/exportFormats';
import { encodeUtf8 } from '@/lib/files/bytes';
import type { ExportSource } from '@/lib/files/exportSource';
import {
  APP_FILE_EXTENSION,
  APP_FILE_MIME_TYPE,
  sanitizeBaseName,
  splitFileName,
} from '@/lib/files/fileNames';
import {
  MAX_APP_FILE_BYTE_COUNT,
  MAX_APP_FILE_ITEM_COUNT,
  MAX_INLINE_ATTACHMENT_BYTE_COUNT,
} from '@/lib/files/limits';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { t } from '@/locales/i18n';
import type { FileAddress } from '@/services/fileStore/fileStore';

import type { AppStore } from '../appStore';
import { createExportSource, type ExportSelection } from '../exportSource';
import { refreshFileListing } from '../fileListings';
import { showFileError } from './fileErrors';
import { findUnusedFileName } from './storedFiles';

/** Something that can be written as one file, in one format. */
export interface FileExport {
  extension: string;
  write(address: FileAddress, reportProgress: ReportProgress): Promise<void>;
}

/** Writes one app file, or an archive if that would be too large to hold in memory or to load. */
export function createAppFileExport(
  store: AppStore,
  selection: ExportSelection,
  key?: Uint8Array,
): FileExport {
  const { cryptography, fileStore, getNow } = store.services;
  return {
    extension: APP_FILE_EXTENSION,
    async write({ directory, fileName }, reportProgress) {
      const source = await createExportSource(store, selection);
      const options = { cryptography, key, reportProgress };
      const bytes = fitsInAppFile(source) ? await encodeAppFile(source, options) : undefined;
      if (bytes && bytes.length <= MAX_APP_FILE_BYTE_COUNT) {
        await fileStore.writeFile(directory, fileName, bytes);
      } else {
        await fileStore.writeChunks(directory, fileName, (appendChunk) =>
          writeArchive(source, appendChunk, { ...options, now: getNow() }),
        );
      }
    },
  };
}

export function createTextFileExport(
  store: AppStore,
  list: List,
  format: ExportFormat,
): FileExport {
  return {
    extension: `.${format.extension}`,
    async write({ directory, fileName }, reportProgress) {
      const source = await createExportSource(store, { bundles: [], lists: [list], media: [] });
      const countItems = createProgressCounter(
        scaleProgress(reportProgress, 0, 0.5),
        source.itemCount,
      );
      const pages: (readonly Item[])[] = [];
      await source.readItemPages(list.id, (page) => {
        pages.push(page);
        return countItems(page.length);
      });
      const sections = source.lists.flatMap((entry) => entry.sections);
      const chunks = format.writeChunks({ list, sections, items: pages.flat() });
      const reportWriting = scaleProgress(reportProgress, 0.5, 1);
      await store.services.fileStore.writeChunks(directory, fileName, async (appendChunk) => {
        for (const { text, fraction } of chunks) {
          await appendChunk(encodeUtf8(text));
          await reportWriting(fraction);
        }
      });
    },
  };
}

function fitsInAppFile({ itemCount, attachments }: ExportSource): boolean {
  const byteCount = attachments.reduce((sum, { source }) => sum + source.byteCount, 0);
  return itemCount <= MAX_APP_FILE_ITEM_COUNT && byteCount <= MAX_INLINE_ATTACHMENT_BYTE_COUNT;
}

/** Resolves to the new file, or to undefined on failure or Cancel. */
export async function exportToFile(
  store: AppStore,
  fileExport: FileExport,
  { directory, name }: { directory: 'temporary' | 'documents'; name: string },
  reportProgress: ReportProgress,
): Promise<FileAddress | undefined> {
  const isDocument = directory === 'documents';
  try {
    const plainName = sanitizeBaseName(name) + fileExport.extension;
    const fileName = isDocument ? await findUnusedFileName(store, directory, plainName) : plainName;
    await fileExport.write({ directory, fileName }, scaleProgress(reportProgress, 0, 0.99));
    if (isDocument) await refreshFileListing(store, directory);
    return { directory, fileName };
  } catch (error) {
    showFileError(store, t(`files.errors.${isDocument ? 'saveFailed' : 'shareFailed'}`), error);
    return undefined;
  }
}

/** Resolves to false if the share sheet did not open. */
export async function shareStoredFile(
  store: AppStore,
  { directory, fileName }: FileAddress,
): Promise<boolean> {
  const { fileStore, sharing } = store.services;
  try {
    const uri = fileStore.getUri(directory, fileName);
    const mimeType = findMimeType(splitFileName(fileName).extension) ?? APP_FILE_MIME_TYPE;
    await sharing.shareFile({ uri, fileName, mimeType });
    return true;
  } catch (error) {
    showFileError(store, t('files.errors.shareFailed'), error);
    return false;
  }
}
