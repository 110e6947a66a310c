import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { webCryptography } from '@/dev/webCryptography';
import { openAppFile } from '@/lib/appFile/openAppFile';
import { openArchive } from '@/lib/archive/openArchive';
import { ignoreProgress } from '@/lib/async/progress';
import { createCsvRecords } from '@/lib/csv/writeCsv';
import type { ByteSource } from '@/lib/files/bytes';
import { detectFileFormat } from '@/lib/files/detectFileFormat';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import type { ListContents } from '@/lib/files/listContents';
import { withListCurrency } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { FileContents } from '@/lib/import/importTypes';
import { getOpenQuestionMessages, readTextFile } from '@/lib/import/readTextFile';
import { UNIT_PRESETS } from '@/lib/units/units';
import { t } from '@/locales/i18n';

const formatContext: FormatContext = {
  t,
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: false,
  currency: 'USD',
  units: UNIT_PRESETS.us,
  now: new Date(),
};

function describeList(contents: ListContents) {
  const { list } = contents;
  const records = createCsvRecords(contents, withListCurrency(formatContext, list.currency));
  // The time of this run is not from the file, and would make two previews of it differ.
  const runTime = formatContext.now.toISOString();
  const rows = records.map((record) =>
    Object.fromEntries(Object.entries(record).filter(([, cell]) => cell !== runTime)),
  );
  return { name: list.name, type: list.type, rows };
}

async function readAppFile(
  source: ByteSource,
  format: 'appFile' | 'archive',
): Promise<FileContents> {
  const openFile = format === 'archive' ? openArchive : openAppFile;
  const { summary, readLists } = await openFile(source, webCryptography);
  const lists = (await readLists(ignoreProgress)).map((contents) => ({
    ...contents,
    list: { ...contents.list, currency: contents.list.currency ?? summary.currency },
  }));
  const count = summary.missingAttachmentCount;
  const notices = count > 0 ? [t('files.preview.missingAttachments', { count })] : [];
  return { lists, errors: [], notices, questions: [] };
}

async function readAnyFile(bytes: Uint8Array, fileName: string): Promise<FileContents> {
  const source: ByteSource = {
    byteCount: bytes.length,
    read: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
  const format = await detectFileFormat(source, fileName);
  if (format !== 'text') return readAppFile(source, format);

  const result = await readTextFile(bytes, fileName, {}, { formatContext, createId: randomUUID });
  if (result.status === 'read') return result;
  throw new Error(result.status === 'refused' ? result.message : result.status);
}

async function previewImport(filePath: string | undefined) {
  if (!filePath) throw new Error('Usage: npm run -s preview-import -- FILE');
  // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const contents = await readAnyFile(bytes, path.basename(filePath));
  const preview = {
    lists: contents.lists.map(describeList),
    errors: contents.errors,
    notices: [...getOpenQuestionMessages(contents), ...contents.notices],
  };
  console.log(JSON.stringify(preview, null, 2));
}

previewImport(process.argv[2]).catch((error: Error) => {
  console.error(
    error instanceof FileRefusedError ? t(`files.refusals.${error.reason}`) : error.message,
  );
  process.exitCode = 1;
});
