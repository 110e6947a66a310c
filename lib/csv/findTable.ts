import type { TFunction } from 'i18next';

import { cleanText } from '@/lib/import/cleanText';

import { unescapeFormula } from './cellText';
import { countKnownNames, isMeasurementUnit, parseColumnName, type ColumnName } from './columnName';
import { isCurrencyMarker } from './currencyMarkers';
import { splitDateText } from './dateText';
import { splitNumberText } from './numberText';
import { MAX_PREAMBLE_ROW_COUNT, type CsvRow } from './parseCsvRows';

export interface CsvColumn extends ColumnName {
  index: number;
  /** The header cell, or "Column 2" where there is none. */
  label: string;
  /** The first non-empty values. */
  samples: string[];
}

export interface CsvTable {
  header?: CsvRow;
  /** True if the header has no known name and the rows below it look the same. */
  isHeaderUncertain: boolean;
  /** The rows above the header, such as a title. */
  preambleRows: CsvRow[];
  rows: CsvRow[];
  columns: CsvColumn[];
}

const SAMPLE_COUNT = 50;

/** One of these alone makes a row the header. Other names, such as "Car", could be an item. */
const UNMISTAKABLE_NAME_PATTERN =
  /^(title|name|items?|tasks?|content|notes?|description|question)$/i;

export function isNumberText(text: string): boolean {
  const parts = splitNumberText(text);
  return parts !== undefined && (!parts.unit || isCurrencyMarker(parts.unit));
}

function isTypedValue(text: string): boolean {
  return isNumberText(text) || splitDateText(text) !== undefined || /\w@\w|^https?:/.test(text);
}

export function getFilledCells({ cells }: CsvRow): string[] {
  return cells.map((cell) => cell.trim()).filter(Boolean);
}

/** Counts the known names of a row, unless it is more likely data that has words such as "Check". */
function scoreHeader(cells: readonly string[], previousCells: readonly string[] = []): number {
  // A year can name a column.
  if (cells.some((cell) => isTypedValue(cell) && !/^\d+$/.test(cell))) return 0;
  const nameCount = countKnownNames(cells);
  return nameCount > 2 || previousCells.length < cells.length ? nameCount : 0;
}

function findHeader(rows: readonly CsvRow[], hasHeader?: boolean) {
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const cellLists = leadingRows.map(getFilledCells);
  const scores = cellLists.map((cells, index) => {
    const followsBlankRow =
      leadingRows[index - 1]?.number !== (leadingRows[index]?.number ?? 0) - 1;
    return scoreHeader(cells, followsBlankRow ? [] : cellLists[index - 1]);
  });
  const maxScore = Math.max(0, ...scores);
  if (maxScore > 1) return { index: scores.indexOf(maxScore), isCertain: true };

  // A title has one cell. In a list that mostly has one cell per row, the first row is no title.
  const isWide = cellLists.filter(({ length }) => length > 1).length * 2 >= cellLists.length;
  const index = isWide ? cellLists.findIndex(({ length }) => length > 1) : 0;
  const cells = cellLists[index] ?? [];
  if (hasHeader || cells.some((cell) => UNMISTAKABLE_NAME_PATTERN.test(cell))) {
    return { index, isCertain: true };
  }
  if (!isWide || cells.some(isTypedValue)) return undefined;

  const laterRows = leadingRows.slice(index + 1);
  const isRepeatedBelow = leadingRows[index]?.cells.some(
    (cell, columnIndex) => cell && laterRows.some((row) => row.cells[columnIndex] === cell),
  );
  if (isRepeatedBelow || laterRows.length === 0) return undefined;
  return { index, isCertain: laterRows.every((row) => getFilledCells(row).some(isTypedValue)) };
}

function collectSamples(rows: readonly CsvRow[], columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    const text = cell && unescapeFormula(cleanText(cell));
    if (text && samples.push(text) === SAMPLE_COUNT) break;
  }
  return samples;
}

/** Names the columns of a table without a header by their values, as far as that is safe. */
function inferColumnKeys(columns: readonly CsvColumn[]): void {
  function assignKey(
    key: string,
    candidates: readonly CsvColumn[],
    isMatch: (text: string) => boolean,
  ) {
    const column = candidates.find(
      (candidate) =>
        !candidate.key && candidate.samples.filter(isMatch).length * 2 > candidate.samples.length,
    );
    if (column) column.key = key;
    return column;
  }
  if (assignKey('date', columns, (text) => splitDateText(text) !== undefined)) {
    // An account or check number has neither decimals nor a sign.
    const signedColumns = columns.filter(({ samples }) =>
      samples.some((text) => /[.,]\d|^-/.test(text)),
    );
    assignKey('amount', signedColumns, isNumberText);
  }
  assignKey('email', columns, (text) => /^\S+@\S+$/.test(text));
  assignKey('title', columns, (text) => /\p{L}/u.test(text) && !isTypedValue(text));
}

/** Finds the header and the columns. `hasHeader` is the user's correction. */
export function findTable(allRows: readonly CsvRow[], t: TFunction, hasHeader?: boolean): CsvTable {
  const match = hasHeader === false ? undefined : findHeader(allRows, hasHeader);
  const header = match && allRows[match.index];
  const rows = allRows.slice(match ? match.index + 1 : 0);
  const columnCount =
    header?.cells.length ?? rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);

  const columns = Array.from({ length: columnCount }, (_, index): CsvColumn => {
    const name = unescapeFormula(cleanText(header?.cells[index] ?? ''));
    const label = name || t('fileImport.unnamedColumn', { number: index + 1 });
    return { ...parseColumnName(name), index, label, samples: collectSamples(rows, index) };
  });
  if (!header) inferColumnKeys(columns);
  // The name "Weight" often spans a column of numbers and a column of units.
  const unitColumn = columns.find(
    ({ key, samples }) => !key && samples.length > 0 && samples.every(isMeasurementUnit),
  );
  if (unitColumn) unitColumn.key = 'unit';

  const preambleRows = allRows.slice(0, match?.index ?? 0);
  return { header, isHeaderUncertain: match?.isCertain === false, preambleRows, rows, columns };
}
