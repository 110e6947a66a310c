import { createProgressCounter, scaleProgress, type ReportProgress } from '@/lib/async/progress';
import { sumByteCounts } from '@/lib/files/bytes';
import { splitFileName } from '@/lib/files/fileNames';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import type { ListContents } from '@/lib/files/listContents';
import type { OpenedFile } from '@/lib/files/openedFile';
import type { Media } from '@/lib/model/media';
import { t } from '@/locales/i18n';
import type { FileAddress } from '@/services/fileStore/fileStore';

import type { AppStore } from '../appStore';
import { openStoredFile } from '../fileAccess';
import { showFileError } from './fileErrors';
import { loadListContents, type LoadedLists } from './loadListContents';

interface LoadOptions {
  key?: Uint8Array;
  reportProgress: ReportProgress;
}

/**
 * Loads an app file or an archive as new lists. On failure or Cancel it resolves to undefined and
 * leaves no row and no media file behind.
 */
export async function loadFile(
  store: AppStore,
  address: FileAddress,
  { key, reportProgress }: LoadOptions,
): Promise<LoadedLists | undefined> {
  const copiesByMediaId = new Map<string, Media>();
  let loadedLists: LoadedLists | undefined;
  try {
    const file = await openStoredFile(store, address, key);
    if (!file) throw new FileRefusedError('notAppFile');
    const lists = await file.readLists(scaleProgress(reportProgress, 0, 0.3));
    await copyAttachments(store, file, copiesByMediaId, scaleProgress(reportProgress, 0.3, 0.5));
    const contents = {
      bundles: file.summary.bundles,
      currency: file.summary.currency,
      lists: lists.map((listContents) => replaceMediaIds(listContents, copiesByMediaId)),
      media: [...copiesByMediaId.values()],
    };
    loadedLists = await loadListContents(store, contents, scaleProgress(reportProgress, 0.5, 1));
  } catch (error) {
    showFileError(store, t('files.errors.readFailed'), error);
  }
  if (!loadedLists) await deleteMediaFiles(store, [...copiesByMediaId.values()]);
  return loadedLists;
}

/** Adds each copy to `copiesByMediaId` as it goes, so that the caller can remove them on failure. */
async function copyAttachments(
  { services: { createId, fileStore } }: AppStore,
  file: OpenedFile,
  copiesByMediaId: Map<string, Media>,
  reportProgress: ReportProgress,
) {
  const countBytes = createProgressCounter(reportProgress, sumByteCounts(file.summary.media));
  for (const media of file.summary.media) {
    const id = createId();
    const fileName = id + splitFileName(media.fileName).extension;
    copiesByMediaId.set(media.id, { ...media, id, fileName });
    await fileStore.writeChunks('media', fileName, (appendChunk) =>
      file.readAttachment(media.id, async (chunk) => {
        await appendChunk(chunk);
        await countBytes(chunk.length);
      }),
    );
  }
}

function replaceMediaIds(
  contents: ListContents,
  copiesByMediaId: ReadonlyMap<string, Media>,
): ListContents {
  const findCopyId = (mediaId: string) => copiesByMediaId.get(mediaId)?.id ?? [];
  const items = contents.items.map((item) =>
    item.mediaIds.length > 0 ? { ...item, mediaIds: item.mediaIds.flatMap(findCopyId) } : item,
  );
  return { ...contents, items };
}

async function deleteMediaFiles({ services }: AppStore, media: readonly Media[]) {
  await Promise.allSettled(
    media.map(({ fileName }) => services.fileStore.deleteFile('media', fileName)),
  );
}
