import type { TFunction } from 'i18next';

import { createExcerpt } from '@/lib/import/cleanText';
import { ImportRefusal } from '@/lib/import/importLimits';
import type { RowError } from '@/lib/import/importTypes';

import { isMeasurementUnit } from './columnName';
import { isCurrencyMarker } from './currencyMarkers';
import { isNumberText, type CsvTable } from './findTable';
import type { CsvRow } from './parseCsvRows';

const TOTAL_PATTERN = /^((grand |sub)?totals?|sum|summe|gesamt):?$/i;

function getFilledCells({ cells }: CsvRow): string[] {
  return cells.map((cell) => cell.trim()).filter(Boolean);
}

/** Loading a row of totals would count every amount twice. */
function isTotalRow(row: CsvRow): boolean {
  if (!row.cells.some((cell) => TOTAL_PATTERN.test(cell))) return false;
  const cells = getFilledCells(row);
  return cells.length > 1 && cells.filter((cell) => !isNumberText(cell)).length === 1;
}

function parseUnit(cell = ''): string | undefined {
  const unit = cell.trim().replace(/^[([]|[)\]]$/g, '');
  return isMeasurementUnit(unit) || isCurrencyMarker(unit) ? unit : undefined;
}

/** A last row that has no line break and is shorter than all others was cut off. */
function isTruncated({ header, rows }: CsvTable): boolean {
  const cellCount = header?.cells.length ?? 0;
  const shortRowIndex = rows.findIndex(({ cells }) => cells.length < cellCount);
  return rows.length > 2 && shortRowIndex === rows.length - 1;
}

/** Sets aside the rows that are no items, and says so for each of them. */
export function selectDataRows(
  table: CsvTable,
  file: { delimiter: string; hasFinalLineBreak: boolean },
  t: TFunction,
) {
  const { header, columns } = table;
  const lastRow = table.rows.at(-1);
  if (lastRow && !file.hasFinalLineBreak && isTruncated(table)) {
    throw new ImportRefusal(t('fileImport.refusals.truncatedRow', { row: lastRow.number }));
  }

  const describeRow = (row: CsvRow) => ({
    row: row.number,
    text: createExcerpt(getFilledCells(row).join(', ')),
  });
  const notices: string[] = table.preambleRows.map((row) =>
    t('fileImport.notices.preambleRow', describeRow(row)),
  );
  if (header && table.isHeaderUncertain)
    notices.push(t('fileImport.notices.uncertainHeader', describeRow(header)));

  const errors: RowError[] = [];
  const rows = table.rows.flatMap((row, index): CsvRow | [] => {
    const { number, cells } = row;
    if (header && index === 0 && getFilledCells(row).every(parseUnit)) {
      for (const column of columns) column.unit ??= parseUnit(cells[column.index]);
      return [];
    }
    // Joined exports repeat their header.
    if (
      header &&
      columns.length > 1 &&
      header.cells.every((name, cellIndex) => name === cells[cellIndex])
    )
      return [];
    if (isTotalRow(row)) {
      notices.push(t('fileImport.notices.totalRow', describeRow(row)));
      return [];
    }
    if (cells.length <= columns.length || !cells.slice(columns.length).some((cell) => cell.trim()))
      return row;
    if (columns.length === 1) return { number, cells: [cells.join(file.delimiter)] };

    // The cells after an unquoted delimiter are under the wrong names.
    const counts = { cellCount: cells.length, columnCount: columns.length };
    errors.push({ row: number, message: t('fileImport.errors.extraCells', counts) });
    return [];
  });
  return { table: { ...table, rows }, errors, notices };
}
