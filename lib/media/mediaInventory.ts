import { millisecondsInHour } from 'date-fns/constants';

import { getBucket } from '@/lib/collections/getBucket';
import { sumByteCounts } from '@/lib/files/bytes';
import { splitFileName } from '@/lib/files/fileNames';
import type { Item } from '@/lib/model/item';
import type { Media } from '@/lib/model/media';
import type { Instant } from '@/lib/model/values';

/** A newer file without a row may belong to a load that has not stored its rows yet. */
const MIN_ORPHANED_FILE_AGE_MS = millisecondsInHour;

/** What can refer to a media file besides a stored item. */
export type ReferenceSource = 'draft' | 'trash' | 'backup';

export interface MediaReferences {
  items: readonly Item[];
  mediaIdsBySource: ReadonlyMap<ReferenceSource, ReadonlySet<string>>;
}

interface MediaFile {
  fileName: string;
  byteCount: number;
  modifiedAt: Instant;
}

export interface MediaUsage {
  media: Media;
  items: readonly Item[];
  sources: readonly ReferenceSource[];
  isMissing: boolean;
}

export interface UnusedFile {
  fileName: string;
  byteCount: number;
  /** Undefined for an orphaned file, which has no row. */
  media?: Media;
}

export interface MediaInventory {
  /** Newest first. */
  usages: MediaUsage[];
  unusedFiles: UnusedFile[];
  totalByteCount: number;
}

/** Compares the media rows with the `files` of the media directory and with their `references`. */
export function buildMediaInventory(
  mediaRows: readonly Media[],
  files: readonly MediaFile[],
  references: MediaReferences,
  now: Date,
): MediaInventory {
  const itemsByMediaId = new Map<string, Item[]>();
  for (const item of references.items) {
    for (const mediaId of item.mediaIds) getBucket(itemsByMediaId, mediaId).push(item);
  }
  const getSources = (mediaId: string) =>
    [...references.mediaIdsBySource].flatMap(([source, ids]) => (ids.has(mediaId) ? source : []));
  const isUnused = (mediaId: string) =>
    !itemsByMediaId.has(mediaId) && getSources(mediaId).length === 0;

  const byteCountsByFileName = new Map(files.map((file) => [file.fileName, file.byteCount]));
  const usages = mediaRows.map((media) => ({
    media,
    items: itemsByMediaId.get(media.id) ?? [],
    sources: getSources(media.id),
    isMissing: !byteCountsByFileName.has(media.fileName),
  }));
  const unusedRows = mediaRows
    .filter(({ id }) => isUnused(id))
    .map((media) => ({
      media,
      fileName: media.fileName,
      byteCount: byteCountsByFileName.get(media.fileName) ?? 0,
    }));

  // A file is named after its media id, and a backup can need a file whose row is gone.
  const rowFileNames = new Set(mediaRows.map(({ fileName }) => fileName));
  const orphanedFiles = files.filter(
    ({ fileName, modifiedAt }) =>
      !rowFileNames.has(fileName) &&
      isUnused(splitFileName(fileName).baseName) &&
      now.getTime() - Date.parse(modifiedAt) >= MIN_ORPHANED_FILE_AGE_MS,
  );

  return {
    usages: usages.sort((first, second) =>
      second.media.createdAt.localeCompare(first.media.createdAt),
    ),
    unusedFiles: [...unusedRows, ...orphanedFiles],
    totalByteCount: sumByteCounts(files),
  };
}
