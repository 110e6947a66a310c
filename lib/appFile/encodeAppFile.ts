import { createProgressCounter, scaleProgress, type ReportProgress } from '@/lib/async/progress';
import { encodeBytes, encodeUtf8 } from '@/lib/files/bytes';
import { computeChecksum } from '@/lib/files/checksum';
import type { Cryptography } from '@/lib/files/cryptography';
import type { ExportSource } from '@/lib/files/exportSource';
import { omitHiddenItemValues, omitHiddenListValues } from '@/lib/files/omitHiddenValues';
import type { Item } from '@/lib/model/item';

import { ENCRYPTION_NAME, FORMAT_NAME, FORMAT_VERSION, type AppFileContent } from './appFileFormat';

interface EncodeOptions {
  cryptography: Cryptography;
  /** Encrypts the file. */
  key?: Uint8Array;
  reportProgress: ReportProgress;
}

export async function encodeAppFile(
  source: ExportSource,
  { cryptography, key, reportProgress }: EncodeOptions,
): Promise<Uint8Array> {
  const content: AppFileContent = {
    currency: source.currency,
    bundles: [...source.bundles],
    lists: await collectLists(source, scaleProgress(reportProgress, 0, 0.4)),
    attachments: await collectAttachments(source, scaleProgress(reportProgress, 0.4, 0.8)),
  };
  let contentText = JSON.stringify(content);
  if (key) {
    const sealedBytes = await cryptography.encrypt(encodeUtf8(contentText), key);
    contentText = JSON.stringify(encodeBytes(sealedBytes, 'base64'));
  }
  await reportProgress(0.9);

  const headerText = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    encryption: key && ENCRYPTION_NAME,
    checksum: await computeChecksum(encodeUtf8(contentText), cryptography),
  });
  // Joining the texts avoids serializing the content, which can be megabytes long, a second time.
  return encodeUtf8(`${headerText.slice(0, -1)},"content":${contentText}}`);
}

async function collectLists(source: ExportSource, reportProgress: ReportProgress) {
  const countItems = createProgressCounter(reportProgress, source.itemCount);
  const lists: AppFileContent['lists'] = [];
  for (const { list, sections } of source.lists) {
    const pages: Item[][] = [];
    await source.readItemPages(list.id, (items) => {
      pages.push(omitHiddenItemValues(items, list));
      return countItems(items.length);
    });
    lists.push({ list: omitHiddenListValues(list), sections: [...sections], items: pages.flat() });
  }
  return lists;
}

async function collectAttachments({ attachments }: ExportSource, reportProgress: ReportProgress) {
  const countAttachments = createProgressCounter(reportProgress, attachments.length);
  const encodedAttachments: AppFileContent['attachments'] = [];
  for (const { media, source } of attachments) {
    const bytes = await source.read(0, source.byteCount);
    encodedAttachments.push({
      media: { ...media, byteCount: bytes.length },
      base64: encodeBytes(bytes, 'base64'),
    });
    await countAttachments(1);
  }
  return encodedAttachments;
}
