import { createProgressCounter, type ReportProgress } from '@/lib/async/progress';
import { splitIntoBatches } from '@/lib/collections/splitIntoBatches';
import type { Cryptography } from '@/lib/files/cryptography';
import type { ExportedAttachment, ExportSource } from '@/lib/files/exportSource';
import { omitHiddenItemValues, omitHiddenListValues } from '@/lib/files/omitHiddenValues';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';
import type { Settings } from '@/lib/model/settings';
import type { TrashEntry } from '@/lib/model/trashEntry';

import {
  startBlockWriter,
  type Block,
  type BlockWriter,
  type FindDeflatedItems,
} from './archiveBlocks';
import type { BackupManifest, Manifest } from './archiveManifest';

const ATTACHMENT_BLOCK_BYTE_COUNT = 1_048_576;
const TRASH_BLOCK_ITEM_COUNT = 200;
/** Writing one item takes about as long as copying this many bytes of an attachment. */
const WORK_PER_ITEM = 5000;

/** What a backup holds besides lists. An archive with it also keeps hidden values. */
export interface BackupSource {
  settings: Settings;
  listsTabSections: readonly Section[];
  /** Attachments whose bytes stay in the media directory and are not in the archive. */
  linkedMedia: readonly Media[];
  trashEntryIds: readonly string[];
  loadTrashEntry(entryId: string): Promise<TrashEntry | undefined>;
}

export interface ArchiveOptions {
  cryptography: Cryptography;
  now: Date;
  /** Encrypts the archive. */
  key?: Uint8Array;
  backup?: BackupSource;
  /** From an earlier archive. Deflating is over half of the time that a backup takes. */
  findDeflatedItems?: FindDeflatedItems;
  reportProgress: ReportProgress;
}

type CountWork = (work: number) => Promise<void>;

/** Holds one page of items, one megabyte of an attachment or one trash entry at a time. */
export async function writeArchive(
  source: ExportSource,
  appendChunk: (chunk: Uint8Array) => Promise<void>,
  { cryptography, now, key, backup, findDeflatedItems, reportProgress }: ArchiveOptions,
): Promise<void> {
  const writer = await startBlockWriter(appendChunk, cryptography, key, findDeflatedItems);
  const totalWork = source.attachments.reduce(
    (sum, attachment) => sum + attachment.source.byteCount,
    source.itemCount * WORK_PER_ITEM,
  );
  const countWork = createProgressCounter(reportProgress, totalWork);

  const manifest: Manifest = {
    createdAt: now.toISOString(),
    currency: source.currency,
    bundles: [...source.bundles],
    lists: await writeLists(writer, source, backup !== undefined, countWork),
    attachments: await writeAttachments(writer, source.attachments, countWork),
    backup: backup && (await writeBackupRows(writer, backup, countWork)),
  };
  await writer.finish(manifest);
}

async function writeLists(
  writer: BlockWriter,
  source: ExportSource,
  keepsHiddenValues: boolean,
  countWork: CountWork,
) {
  const entries: Manifest['lists'] = [];
  for (const { list, sections } of source.lists) {
    const itemBlocks: Block[] = [];
    let itemCount = 0;
    await source.readItemPages(list.id, async (items) => {
      const writtenItems = keepsHiddenValues ? items : omitHiddenItemValues(items, list);
      itemBlocks.push(await writer.writeItems(writtenItems));
      itemCount += items.length;
      await countWork(items.length * WORK_PER_ITEM);
    });
    const writtenList = keepsHiddenValues ? list : omitHiddenListValues(list);
    entries.push({ list: writtenList, sections: [...sections], itemCount, itemBlocks });
  }
  return entries;
}

async function writeAttachments(
  writer: BlockWriter,
  attachments: readonly ExportedAttachment[],
  countWork: CountWork,
) {
  const entries: Manifest['attachments'] = [];
  for (const { media, source } of attachments) {
    const blocks: Block[] = [];
    for (let offset = 0; offset < source.byteCount; offset += ATTACHMENT_BLOCK_BYTE_COUNT) {
      const bytes = await source.read(offset, ATTACHMENT_BLOCK_BYTE_COUNT);
      blocks.push(await writer.writeBytes(bytes));
      await countWork(bytes.length);
    }
    entries.push({ media: { ...media, byteCount: source.byteCount }, blocks });
  }
  return entries;
}

async function writeBackupRows(
  writer: BlockWriter,
  { settings, listsTabSections, linkedMedia, trashEntryIds, loadTrashEntry }: BackupSource,
  countWork: CountWork,
): Promise<BackupManifest> {
  const trashEntries: BackupManifest['trashEntries'] = [];
  for (const entryId of trashEntryIds) {
    const entry = await loadTrashEntry(entryId);
    if (!entry) continue;
    const { rows, ...summary } = entry;
    const itemBlocks: Block[] = [];
    for (const items of splitIntoBatches(rows.items, TRASH_BLOCK_ITEM_COUNT)) {
      itemBlocks.push(await writer.writeItems(items));
      // The size of the trash is not in the total, but the call still yields and can cancel.
      await countWork(0);
    }
    trashEntries.push({
      summary,
      bundles: [...rows.bundles],
      lists: [...rows.lists],
      sections: [...rows.sections],
      itemBlocks,
    });
  }
  return {
    settings,
    listsTabSections: [...listsTabSections],
    linkedMedia: [...linkedMedia],
    trashEntries,
  };
}
