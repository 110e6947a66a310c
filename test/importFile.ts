import { createCsvTable } from '@/lib/csv/writeCsv';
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

  const exportRows = contents.items.map((item) => ({
    item,
    section: contents.sections.find(({ id }) => id === item.sectionId),
  }));
  const listContext = withListCurrency(buildFormatContext(), contents.list.currency);
  const { header, rows: cellRows } = createCsvTable(contents, exportRows, listContext);
  const rows = cellRows.map((cells) =>
    Object.fromEntries(header.map((name, index) => [name, cells[index]])),
  );
  return { ...result, ...contents, rows, openQuestions: getOpenQuestionMessages(result) };
}
