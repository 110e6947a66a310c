import * as v from 'valibot';

import { assertUniqueIds, repairListContents } from '@/lib/appFile/repairListContents';
import { itemSchema } from '@/lib/appFile/rowSchemas';
import { createProgressCounter, type ReportProgress } from '@/lib/async/progress';
import type { ByteSource } from '@/lib/files/bytes';
import type { Cryptography } from '@/lib/files/cryptography';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import { MAX_UNPACKED_ARCHIVE_BYTE_COUNT } from '@/lib/files/limits';
import type { ListContents } from '@/lib/files/listContents';
import type { OpenedFile } from '@/lib/files/openedFile';
import type { Item } from '@/lib/model/item';
import { shareCommonValues } from '@/lib/model/shareCommonValues';
import type { TrashEntry } from '@/lib/model/trashEntry';
import type { Instant } from '@/lib/model/values';

import {
  openBlockReader,
  type Block,
  type BlockReader,
  type FindDeflatedItems,
} from './archiveBlocks';
import {
  getAllBlocks,
  getItemBlocks,
  manifestSchema,
  type BackupManifest,
  type Manifest,
} from './archiveManifest';

export interface OpenedArchive extends OpenedFile {
  createdAt: Instant;
  backup?: Pick<BackupManifest, 'settings' | 'listsTabSections' | 'linkedMedia'>;
  readTrashEntries(reportProgress: ReportProgress): Promise<TrashEntry[]>;
  /** Finds nothing in a block that is damaged or unreadable. */
  findDeflatedItems: FindDeflatedItems;
  /** Checks the checksum of every block and the schema of every item, one block at a time. */
  verify(reportProgress: ReportProgress): Promise<void>;
}

/** Reads the manifest only, so it is quick at any size. Rejects with `FileRefusedError`. */
export async function openArchive(
  source: ByteSource,
  cryptography: Cryptography,
  key?: Uint8Array,
): Promise<OpenedArchive> {
  const reader = await openBlockReader(source, cryptography, key);
  const manifest = await reader.readJson(reader.manifestBlock, manifestSchema);
  checkManifest(manifest, source.byteCount);
  const { createdAt, currency, bundles, lists, attachments, backup } = manifest;
  const blocksByMediaId = new Map(attachments.map(({ media, blocks }) => [media.id, blocks]));
  const itemBlocksByChecksum = new Map(
    getItemBlocks(manifest).map((block) => [block.unpackedChecksum, block]),
  );

  return {
    createdAt,
    backup,
    summary: {
      isBackup: backup !== undefined,
      currency,
      bundles,
      lists: lists.map(({ list, itemCount }) => ({ list, itemCount })),
      media: attachments.map(({ media }) => media),
      missingAttachmentCount: 0,
    },
    readLists: (reportProgress) => readLists(reader, manifest, reportProgress),
    readTrashEntries: (reportProgress) => readTrashEntries(reader, manifest, reportProgress),
    async readAttachment(mediaId, onChunk) {
      for (const block of blocksByMediaId.get(mediaId) ?? []) {
        await onChunk(await reader.readBytes(block));
      }
    },
    async findDeflatedItems(unpackedChecksum) {
      const block = itemBlocksByChecksum.get(unpackedChecksum);
      return block && reader.readBytes(block).catch(() => undefined);
    },
    async verify(reportProgress) {
      const countBytes = createProgressCounter(reportProgress, source.byteCount);
      for (const block of getItemBlocks(manifest)) {
        await reader.readJson(block, v.array(itemSchema));
        await countBytes(block.byteCount);
      }
      for (const block of attachments.flatMap(({ blocks }) => blocks)) {
        await reader.readVerifiedBytes(block);
        await countBytes(block.byteCount);
      }
    },
  };
}

function sumBlocks(blocks: readonly Block[], property: 'byteCount' | 'unpackedByteCount'): number {
  return blocks.reduce((sum, block) => sum + block[property], 0);
}

function checkManifest(manifest: Manifest, fileByteCount: number) {
  if (sumBlocks(getItemBlocks(manifest), 'unpackedByteCount') > MAX_UNPACKED_ARCHIVE_BYTE_COUNT) {
    throw new FileRefusedError('unpacksTooLarge');
  }
  // Blocks that overlap would let a small file fill the disk.
  if (sumBlocks(getAllBlocks(manifest), 'byteCount') > fileByteCount) {
    throw new FileRefusedError('damaged', `The blocks exceed the file's ${fileByteCount} bytes`);
  }
  assertUniqueIds({
    lists: manifest.lists.map(({ list }) => list),
    media: manifest.attachments.map(({ media }) => media),
    sections: [
      ...manifest.lists.flatMap(({ sections }) => sections),
      ...(manifest.backup?.listsTabSections ?? []),
    ],
    trashEntries: manifest.backup?.trashEntries.map(({ summary }) => summary) ?? [],
  });
}

/** Returns a function that reads the items of one of `entries`, and reports progress over all. */
function createItemReader(
  reader: BlockReader,
  entries: readonly { itemBlocks: readonly Block[] }[],
  reportProgress: ReportProgress,
) {
  const blockCount = entries.reduce((sum, { itemBlocks }) => sum + itemBlocks.length, 0);
  const countBlocks = createProgressCounter(reportProgress, blockCount);
  return async (itemBlocks: readonly Block[]): Promise<Item[]> => {
    const pages: Item[][] = [];
    for (const block of itemBlocks) {
      pages.push(shareCommonValues(await reader.readJson(block, v.array(itemSchema))));
      await countBlocks(1);
    }
    return pages.flat();
  };
}

async function readLists(reader: BlockReader, manifest: Manifest, reportProgress: ReportProgress) {
  const readItems = createItemReader(reader, manifest.lists, reportProgress);
  const mediaIds = new Set(manifest.attachments.map(({ media }) => media.id));
  for (const { id } of manifest.backup?.linkedMedia ?? []) mediaIds.add(id);
  const lists: ListContents[] = [];
  for (const { list, sections, itemBlocks } of manifest.lists) {
    const items = await readItems(itemBlocks);
    lists.push(repairListContents({ list, sections, items }, mediaIds));
  }
  assertUniqueIds({ items: lists.flatMap(({ items }) => items) });
  return lists;
}

async function readTrashEntries(
  reader: BlockReader,
  { backup }: Manifest,
  reportProgress: ReportProgress,
) {
  const manifestEntries = backup?.trashEntries ?? [];
  const readItems = createItemReader(reader, manifestEntries, reportProgress);
  const entries: TrashEntry[] = [];
  for (const { summary, itemBlocks, ...rows } of manifestEntries) {
    const items = await readItems(itemBlocks);
    assertUniqueIds({ items });
    entries.push({ ...summary, rows: { ...rows, items } });
  }
  return entries;
}
