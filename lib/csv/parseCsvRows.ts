import Papa from 'papaparse';

import {
  createRowLimitRefusal,
  ImportRefusedError,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from '@/lib/import/importLimits';
import { reportProgress } from '@/lib/import/importProgress';
import type { ImportContext, RowError } from '@/lib/import/importTypes';

import { detectDelimiter } from './detectDelimiter';

export interface CsvRow {
  /** The row number that a spreadsheet shows. */
  number: number;
  cells: readonly string[];
  /** True for the title of one of several tables that have the same header. */
  isAboveHeader?: boolean;
}

type Newline = '\n' | '\r\n';

interface Batch {
  rows: string[][];
  /** The number of characters in `rows`. */
  length: number;
  /** The error of the row after `rows`. */
  errorCode?: Papa.ParseError['code'];
}

/** The rows that are searched for the header. They do not count toward `MAX_ROW_COUNT`. */
export const MAX_PREAMBLE_ROW_COUNT = 30;

/** Each unbalanced quote costs a scan of the remaining text. */
const MAX_QUOTE_ERROR_COUNT = 20;
const PROGRESS_SHARE = 0.3;
/** The characters that are parsed between two yields to the event loop. */
const BATCH_LENGTH = 65_536;
const QUOTED_FIELD = '"[^"]*(?:""[^"]*)*"';
const DELIMITER_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t]*(?:\r\n?|\n)/i;

/** Papa takes one kind of line ending per file, and no space before an opening quote. */
function normalizeSyntax(text: string, delimiter: string): { text: string; newline: Newline } {
  const hasPaddedQuote = new RegExp(`(^|[${delimiter}\\r\\n]) +"`).test(text);
  if (!hasPaddedQuote && !text.includes('\r')) return { text, newline: '\n' };
  if (!hasPaddedQuote && !/\r(?!\n)|(?<!\r)\n/.test(text)) return { text, newline: '\r\n' };

  const pattern = new RegExp(`(^|[${delimiter}\\n]|\\r\\n?) *(${QUOTED_FIELD})|\\r\\n?`, 'g');
  const normalizedText = text.replace(pattern, (_match, separator = '\r', field = '') =>
    separator.startsWith('\r') ? `\n${field}` : separator + field,
  );
  return { text: normalizedText, newline: '\n' };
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

/** Parses the rows in about `maxLength` characters, and stops before a row with a quote error. */
function parseBatch(
  text: string,
  offset: number,
  syntax: { delimiter: string; newline: Newline },
  maxLength = BATCH_LENGTH,
): Batch {
  const batchText = text.slice(offset, offset + maxLength);
  const isCut = offset + maxLength < text.length;
  const batch: Batch = { rows: [], length: 0 };
  Papa.parse<string[]>(batchText, {
    ...syntax,
    fastMode: false,
    step({ data, errors, meta }, parser) {
      if (isCut && meta.cursor === batchText.length) return;
      batch.errorCode = errors[0]?.code;
      if (batch.errorCode) return parser.abort();
      batch.rows.push(data);
      batch.length = meta.cursor;
    },
  });
  const isRowTooLong = isCut && batch.rows.length === 0 && !batch.errorCode;
  return isRowTooLong ? parseBatch(text, offset, syntax, maxLength * 2) : batch;
}

function isBlankRow(cells: readonly string[]): boolean {
  // A table copied from a chat keeps its code fence, and a Markdown table has a row of dashes.
  if (cells.length === 1 && /^```\w*$/.test(cells[0] ?? '')) return true;
  return cells.every((cell) => /^\s*(:?-{2,}:?\s*)?$/.test(cell));
}

/** Splits `fileText` into its non-blank rows. A row with an unbalanced quote becomes an error. */
export async function parseCsvRows(fileText: string, context: ImportContext) {
  const { t } = context.formatContext;
  if (hasTooManyRows(fileText)) throw createRowLimitRefusal(t);
  // Excel obeys and hides a first line such as "sep=;".
  const [delimiterLine = '', delimiter = detectDelimiter(fileText)] =
    DELIMITER_LINE_PATTERN.exec(fileText) ?? [];
  const { text, newline } = normalizeSyntax(fileText.slice(delimiterLine.length), delimiter);
  const hasFinalLineBreak = text.endsWith('\n');

  const rows: CsvRow[] = [];
  const errors: RowError[] = [];
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    if (offset > 0) await reportProgress(context, (PROGRESS_SHARE * offset) / text.length);
    const batch = parseBatch(text, offset, { delimiter, newline });
    for (const cells of batch.rows) {
      rowNumber += 1;
      if (cells.length > MAX_COLUMN_COUNT && cells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
        const maxCount = MAX_COLUMN_COUNT;
        throw new ImportRefusedError(t('fileImport.refusals.tooManyColumns', { maxCount }));
      }
      if (!isBlankRow(cells)) rows.push({ number: rowNumber, cells });
    }
    offset += batch.length;
    if (!batch.errorCode && batch.length === 0) break;
    if (!batch.errorCode) continue;

    rowNumber += 1;
    if (batch.errorCode === 'MissingQuotes' && !hasFinalLineBreak) {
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
