import { createCsvRecords, writeCsv } from '@/lib/csv/writeCsv';
import type { ListContents } from '@/lib/files/listContents';
import { withListCurrency } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { ImportContext, ImportOptions } from '@/lib/import/importTypes';
import { getOpenQuestionMessages, readTextFile } from '@/lib/import/readTextFile';

import { buildFormatContext } from './builders';

interface ImportSetup extends ImportOptions {
  fileName?: string;
  format?: Partial<FormatContext>;
}

let idCount = 0;

export function buildImportContext(values: Partial<ImportContext> = {}): ImportContext {
  return {
    formatContext: buildFormatContext(),
    createId: () => `imported-${++idCount}`,
    ...values,
  };
}

export function readFileContent(content: string | Uint8Array, setup: ImportSetup = {}) {
  const { fileName = 'list.csv', format, ...options } = setup;
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const context = buildImportContext({ formatContext: buildFormatContext(format) });
  return readTextFile(bytes, fileName, options, context);
}

/** Imports a file that must not be refused. `rows` has its items as CSV export writes them. */
export async function importFile(content: string | Uint8Array, setup: ImportSetup = {}) {
  const result = await readFileContent(content, setup);
  const contents = result.status === 'read' ? result.lists[0] : undefined;
  if (result.status !== 'read' || !contents) throw new Error(`Not read: ${JSON.stringify(result)}`);

  const listContext = withListCurrency(buildFormatContext(), contents.list.currency);
  const rows = createCsvRecords(contents, listContext);
  return { ...result, ...contents, rows, openQuestions: getOpenQuestionMessages(result) };
}

export function exportCsvText(contents: ListContents, context: FormatContext): string {
  return Array.from(writeCsv(contents, context), ({ text }) => text).join('');
}
