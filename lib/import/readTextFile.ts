import { readCsv } from '@/lib/csv/readCsv';
import { readGpx } from '@/lib/gpx/readGpx';
import { readMarkdown } from '@/lib/markdown/readMarkdown';
import { readOpml } from '@/lib/opml/readOpml';

import { cleanText } from './cleanText';
import { decodeText } from './decodeText';
import { detectFormat, refuseBinarySignature } from './detectFormat';
import {
  ImportRefusedError,
  MAX_TEXT_FILE_BYTE_COUNT,
  MAX_TEXT_FILE_MEGABYTES,
} from './importLimits';
import type {
  FileContents,
  ImportContext,
  ImportedFile,
  ImportOptions,
  ImportResult,
  TextFormat,
  TextSource,
} from './importTypes';

type Reader = (
  source: TextSource,
  context: ImportContext,
  options: ImportOptions,
) => Promise<FileContents>;

const readers: Record<TextFormat, Reader> = {
  csv: readCsv,
  gpx: readGpx,
  opml: readOpml,
  markdown: readMarkdown,
  text: readMarkdown,
};

/** Reads a CSV, GPX, OPML, Markdown or plain text file into new lists. It stores nothing. */
export async function readTextFile(
  bytes: Uint8Array,
  fileName: string,
  options: ImportOptions,
  context: ImportContext,
): Promise<ImportResult> {
  try {
    return await readOrRefuse(bytes, fileName, options, context);
  } catch (error) {
    if (context.signal?.aborted) return { status: 'cancelled' };
    if (error instanceof ImportRefusedError) return { status: 'refused', message: error.message };
    throw error;
  }
}

/** The messages of the questions that the file leaves ambiguous. Review lets the user answer. */
export function getOpenQuestionMessages({ questions }: FileContents): string[] {
  return questions.flatMap(({ openMessage }) => openMessage ?? []);
}

async function readOrRefuse(
  bytes: Uint8Array,
  fileName: string,
  options: ImportOptions,
  context: ImportContext,
): Promise<ImportedFile> {
  const { t } = context.formatContext;
  if (bytes.length > MAX_TEXT_FILE_BYTE_COUNT) {
    const maxSize = MAX_TEXT_FILE_MEGABYTES;
    throw new ImportRefusedError(t('fileImport.refusals.tooLarge', { maxSize }));
  }
  refuseBinarySignature(bytes, t);

  const { text, encoding } = decodeText(bytes, options.encoding);
  const [, baseName = '', extension = ''] = /^([^]*?)(?:\.([a-z]{2,8}))?$/i.exec(fileName) ?? [];
  const format = detectFormat(text, extension.toLowerCase(), t);
  const defaultName = cleanText(baseName) || t('fileImport.defaultListName');
  const contents = await readers[format]({ text, defaultName }, context, options);

  const notices = [...contents.notices];
  if (text.includes('\uFFFD')) notices.push(t('fileImport.notices.unreadableCharacters'));
  else if (!options.encoding && encoding === 'windows-1252') {
    notices.push(t('fileImport.notices.legacyEncoding'));
  }
  return { ...contents, notices, status: 'read', format, encoding };
}
