import Papa from 'papaparse';

import {
  createRowLimitRefusal,
  ImportRefusedError,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from '@/lib/import/importLimits';
import { reportProgress, ROW_BATCH_SIZE } from '@/lib/import/importProgress';
import type { ImportContext, RowError } from '@/lib/import/importTypes';

import { detectDelimiter } from './detectDelimiter';

export interface CsvRow {
  /** The row number that a spreadsheet shows. */
  number: number;
  cells: string[];
}

/** The rows that are searched for the header. They do not count toward `MAX_ROW_COUNT`. */
export const MAX_PREAMBLE_ROW_COUNT = 30;

/** Each unbalanced quote costs a scan of the remaining text. */
const MAX_QUOTE_ERROR_COUNT = 20;
const PROGRESS_SHARE = 0.3;
const QUOTED_FIELD = '"[^"]*(?:""[^"]*)*"';
const DELIMITER_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t]*(?:\r\n?|\n)/i;

/** Papa takes one kind of line ending per file, and no space before an opening quote. */
function normalizeSyntax(text: string, delimiter: string): string {
  if (!text.includes('\r') && !text.includes(' "')) return text;
  const pattern = new RegExp(`(^|[${delimiter}\\n]|\\r\\n?) *(${QUOTED_FIELD})|\\r\\n?`, 'g');
  return text.replace(pattern, (_match, separator = '\r', field = '') =>
    separator.startsWith('\r') ? `\n${field}` : separator + field,
  );
}

/** Counts without parsing, so that an oversized file is refused at once. */
function hasTooManyRows(text: string): boolean {
  const maxCount = MAX_ROW_COUNT + MAX_PREAMBLE_ROW_COUNT;
  const lineBreak = text.includes('\n') ? '\n' : '\r';
  if (text.split(lineBreak, maxCount + 2).length <= maxCount + 1) return false;
  let isInsideQuotes = false;
  let rowCount = 0;
  for (const line of text.split(lineBreak)) {
    if (!isInsideQuotes && /[^\s,;]/.test(line) && ++rowCount > maxCount) return true;
    if (line.includes('"') && line.split('"').length % 2 === 0) isInsideQuotes = !isInsideQuotes;
  }
  return false;
}

/** Parses up to `ROW_BATCH_SIZE` rows, and stops before a row with a quote error. */
function parseBatch(text: string, delimiter: string) {
  const batch = { rows: [] as string[][], length: 0, errorCodes: [] as string[] };
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors, meta }, parser) {
      batch.errorCodes = errors.map(({ code }) => code);
      if (errors.length === 0) {
        batch.rows.push(data);
        batch.length = meta.cursor;
      }
      if (errors.length > 0 || batch.rows.length === ROW_BATCH_SIZE) parser.abort();
    },
  });
  return batch;
}

function isBlankRow(cells: readonly string[]): boolean {
  // A table copied from a chat keeps its code fence.
  return cells.every((cell) => cell.trim() === '' || (/^```\w*$/.test(cell) && cells.length === 1));
}

/** Splits `fileText` into its non-blank rows. A row with an unbalanced quote becomes an error. */
export async function parseCsvRows(fileText: string, context: ImportContext) {
  const { t } = context.formatContext;
  if (hasTooManyRows(fileText)) throw createRowLimitRefusal(t);
  // Excel obeys and hides a first line such as "sep=;".
  const [delimiterLine = '', delimiter = detectDelimiter(fileText)] =
    DELIMITER_LINE_PATTERN.exec(fileText) ?? [];
  const text = normalizeSyntax(fileText.slice(delimiterLine.length), delimiter);
  const hasFinalLineBreak = text.endsWith('\n');

  const rows: CsvRow[] = [];
  const errors: RowError[] = [];
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    if (offset > 0) await reportProgress(context, (PROGRESS_SHARE * offset) / text.length);
    const batch = parseBatch(text.slice(offset), delimiter);
    for (const cells of batch.rows) {
      rowNumber += 1;
      if (cells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
        const maxCount = MAX_COLUMN_COUNT;
        throw new ImportRefusedError(t('fileImport.refusals.tooManyColumns', { maxCount }));
      }
      if (!isBlankRow(cells)) rows.push({ number: rowNumber, cells });
    }
    offset += batch.length;
    if (batch.errorCodes.length === 0) {
      if (batch.rows.length < ROW_BATCH_SIZE) break;
      continue;
    }

    rowNumber += 1;
    if (batch.errorCodes[0] === 'MissingQuotes' && !hasFinalLineBreak) {
      throw new ImportRefusedError(t('fileImport.refusals.truncatedRow', { row: rowNumber }));
    }
    errors.push({ row: rowNumber, message: t('fileImport.errors.unbalancedQuote') });
    if (errors.length > MAX_QUOTE_ERROR_COUNT) {
      throw new ImportRefusedError(
        t('fileImport.refusals.unbalancedQuotes', { row: errors[0]?.row ?? rowNumber }),
      );
    }
    offset = text.indexOf('\n', offset) + 1 || text.length;
  }
  return { rows, errors, delimiter, hasFinalLineBreak };
}
