import type { TFunction } from 'i18next';

import { createExcerpt } from '@/lib/import/cleanText';

import { getFilledCells } from './findTable';
import type { CsvRow } from './parseCsvRows';
import type { Entry } from './readEntries';

/** How a notice quotes a row. */
export interface RowExcerpt {
  row: number;
  text: string;
}

export function createRowExcerpt(row: CsvRow): RowExcerpt {
  return { row: row.number, text: createExcerpt(getFilledCells(row).join(', ')) };
}

export function createEntryExcerpt({ rowNumber, item }: Entry): RowExcerpt {
  return { row: rowNumber, text: createExcerpt(item.title ?? '') };
}

/** Returns one notice with the number of `excerpts` and the first of them, or none. */
export function describeSkippedRows(
  noticeKey: 'totalRows' | 'voidRows' | 'balanceRows',
  excerpts: readonly RowExcerpt[],
  t: TFunction,
): string[] {
  const [firstExcerpt] = [...excerpts].sort((first, second) => first.row - second.row);
  if (!firstExcerpt) return [];
  return [t(`fileImport.notices.${noticeKey}`, { ...firstExcerpt, count: excerpts.length })];
}
