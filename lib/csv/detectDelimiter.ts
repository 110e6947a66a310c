import Papa from 'papaparse';

import { countKnownNames } from './columnName';

/** By priority. A comma is the most likely to be part of a value. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 16_384;
const SAMPLE_ROW_COUNT = 30;

interface DelimiterFit {
  delimiter: string;
  /** The most column names in one row. */
  knownNameCount: number;
  /** The most rows that share one cell count above 1. */
  regularRowCount: number;
  rowCount: number;
}

function measureFit(sample: string, delimiter: string): DelimiterFit {
  const options = { delimiter, preview: SAMPLE_ROW_COUNT, skipEmptyLines: 'greedy' } as const;
  const rows = Papa.parse<string[]>(sample, options).data;
  const wideRows = rows.filter((cells) => cells.length > 1);
  const countRows = (cellCount: number) => rows.filter(({ length }) => length === cellCount).length;
  return {
    delimiter,
    // One known name proves nothing about the delimiter.
    knownNameCount: Math.max(1, ...wideRows.map(countKnownNames)),
    regularRowCount: Math.max(0, ...wideRows.map(({ length }) => countRows(length))),
    rowCount: rows.length,
  };
}

// Papa's own guess goes by the mean cell count, which a title row or decimal commas mislead.
function findBestFit(text: string): DelimiterFit {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(/\r\n?/g, '\n').trimStart();
  return DELIMITERS.map((delimiter) => measureFit(sample, delimiter)).reduce((best, fit) =>
    (fit.knownNameCount - best.knownNameCount || fit.regularRowCount - best.regularRowCount) > 0
      ? fit
      : best,
  );
}

export function detectDelimiter(text: string): string {
  const { delimiter, regularRowCount } = findBestFit(text);
  return regularRowCount > 0 ? delimiter : ',';
}

/** Whether `text` is a table, for a file whose name does not say so. */
export function getTableLikelihood(text: string): 'namedColumns' | 'regularColumns' | 'none' {
  const { delimiter, knownNameCount, regularRowCount, rowCount } = findBestFit(text);
  // Leading tabs are the indentation of an outline.
  if (delimiter === '\t' && !/\S *\t/.test(text)) return 'none';
  if (knownNameCount > 1 && regularRowCount * 2 >= rowCount) return 'namedColumns';
  // Sentences have a space after their commas.
  if (delimiter === ',' && text.includes(', ')) return 'none';
  return rowCount > 1 && regularRowCount >= rowCount * 0.9 ? 'regularColumns' : 'none';
}
