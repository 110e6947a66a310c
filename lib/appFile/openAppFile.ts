import * as v from 'valibot';

import { createProgressCounter, type ReportProgress } from '@/lib/async/progress';
import { splitIntoBatches } from '@/lib/collections/splitIntoBatches';
import { decodeBytes, decodeUtf8, encodeUtf8, type ByteSource } from '@/lib/files/bytes';
import { verifyChecksum } from '@/lib/files/checksum';
import type { Cryptography } from '@/lib/files/cryptography';
import { decryptWithKey } from '@/lib/files/encryptionKey';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import { MAX_APP_FILE_BYTE_COUNT, MAX_APP_FILE_ITEM_COUNT } from '@/lib/files/limits';
import type { ListContents } from '@/lib/files/listContents';
import type { OpenedFile } from '@/lib/files/openedFile';
import { parseJson, parseOrRefuse } from '@/lib/files/parseJson';
import type { Item } from '@/lib/model/item';

import {
  contentSchema,
  envelopeSchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  type AppFileContent,
} from './appFileFormat';
import { convertVersion1 } from './convertVersion1';
import { assertUniqueIds, repairListContents } from './repairListContents';
import { itemSchema } from './rowSchemas';

const PROBE_BYTE_COUNT = 256;
const ITEM_BATCH_SIZE = 500;

const headerSchema = v.object({ format: v.optional(v.string()), version: v.number() });

/** Rejects with `FileRefusedError`. `key` is needed for an encrypted file only. */
export async function openAppFile(
  source: ByteSource,
  cryptography: Cryptography,
  key?: Uint8Array,
): Promise<OpenedFile> {
  await checkBounds(source);
  const json = parseJson(await source.read(0, source.byteCount));
  if (!v.is(headerSchema, json)) throw new FileRefusedError('notAppFile');

  if (json.version === 1 && 'lists' in json) {
    const { content, missingAttachmentCount } = convertVersion1(json);
    return openContent(content, missingAttachmentCount);
  }
  if (json.format !== FORMAT_NAME) throw new FileRefusedError('notAppFile');
  if (json.version > FORMAT_VERSION) throw new FileRefusedError('newerVersion');
  return openContent(await openEnvelope(json, cryptography, key), 0);
}

/** Refuses what can be seen from the size and the two ends, without reading the whole file. */
async function checkBounds({ byteCount, read }: ByteSource) {
  if (byteCount > MAX_APP_FILE_BYTE_COUNT) throw new FileRefusedError('tooLarge');
  const start = decodeUtf8(await read(0, PROBE_BYTE_COUNT)).trim();
  if (byteCount > 0 && !start.startsWith('{')) throw new FileRefusedError('notAppFile');
  const end = decodeUtf8(await read(Math.max(byteCount - PROBE_BYTE_COUNT, 0), PROBE_BYTE_COUNT));
  if (!end.trim().endsWith('}')) throw new FileRefusedError('truncated');
}

async function openEnvelope(json: unknown, cryptography: Cryptography, key?: Uint8Array) {
  const { encryption, checksum, content } = parseOrRefuse(envelopeSchema, json);
  await verifyChecksum(encodeUtf8(JSON.stringify(content)), checksum, cryptography);
  if (!encryption) return content;
  const sealedBytes = decodeBytes(parseOrRefuse(v.string(), content), 'base64');
  return parseJson(await decryptWithKey(sealedBytes, key, cryptography));
}

function openContent(unvalidatedContent: unknown, missingAttachmentCount: number): OpenedFile {
  const content = parseOrRefuse(contentSchema, unvalidatedContent);
  const { currency, bundles, lists, attachments } = content;
  const itemCount = lists.reduce((sum, { items }) => sum + items.length, 0);
  if (itemCount > MAX_APP_FILE_ITEM_COUNT) throw new FileRefusedError('tooManyItems');
  if (lists.length + bundles.length === 0) throw new FileRefusedError('damaged', 'No lists');

  const media = attachments.map((attachment) => attachment.media);
  assertUniqueIds({
    media,
    lists: lists.map(({ list }) => list),
    sections: lists.flatMap(({ sections }) => sections),
  });

  return {
    summary: {
      isBackup: false,
      currency,
      bundles,
      lists: lists.map(({ list, items }) => ({ list, itemCount: items.length })),
      media,
      missingAttachmentCount,
    },
    readLists: (reportProgress) => validateLists(content, itemCount, reportProgress),
    async readAttachment(mediaId, onChunk) {
      const attachment = attachments.find((candidate) => candidate.media.id === mediaId);
      const bytes = decodeBytes(attachment?.base64 ?? '', 'base64');
      if (bytes.length !== attachment?.media.byteCount) {
        throw new FileRefusedError('damaged', `Attachment ${mediaId} has ${bytes.length} bytes`);
      }
      await onChunk(bytes);
    },
  };
}

async function validateLists(
  { lists, attachments }: AppFileContent,
  itemCount: number,
  reportProgress: ReportProgress,
): Promise<ListContents[]> {
  const countItems = createProgressCounter(reportProgress, itemCount);
  const mediaIds = new Set(attachments.map(({ media }) => media.id));
  const validLists: ListContents[] = [];
  for (const { list, sections, items } of lists) {
    const batches: Item[][] = [];
    for (const batch of splitIntoBatches(items, ITEM_BATCH_SIZE)) {
      batches.push(parseOrRefuse(v.array(itemSchema), batch));
      await countItems(batch.length);
    }
    validLists.push(repairListContents({ list, sections, items: batches.flat() }, mediaIds));
  }
  assertUniqueIds({ items: validLists.flatMap(({ items }) => items) });
  return validLists;
}
