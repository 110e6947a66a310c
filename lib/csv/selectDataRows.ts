import type { TFunction } from 'i18next';

import { createExcerpt } from '@/lib/import/cleanText';
import { ImportRefusedError } from '@/lib/import/importLimits';
import type { RowError } from '@/lib/import/importTypes';

import { isMeasurementUnit } from './columnName';
import { isCurrencyMarker } from './currencyMarkers';
import { getFilledCells, isNumberText, type CsvTable } from './findTable';
import type { CsvRow } from './parseCsvRows';

/** People who type a narrow table by hand leave trailing cells out. Programs do not. */
const MIN_EXPORTED_COLUMN_COUNT = 4;
const TOTAL_PATTERN = /^((grand |sub)?totals?|sum|summe|gesamt):?$/i;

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

function isUnitsRow(row: CsvRow): boolean {
  return getFilledCells(row).every((cell) => parseUnit(cell) ?? /^(-|\(\D+\)|\[\D+\])$/.test(cell));
}

/** Returns the last row if it is the only one with fewer cells than the header. */
function findShortLastRow({ header, rows }: CsvTable): CsvRow | undefined {
  const shortRow = rows.find(({ cells }) => cells.length < (header?.cells.length ?? 0));
  return rows.length > 1 && shortRow === rows.at(-1) ? shortRow : undefined;
}

/** Sets aside the rows that are no items, and says so for each of them. */
export function selectDataRows(
  table: CsvTable,
  file: { delimiter: string; hasFinalLineBreak: boolean },
  t: TFunction,
) {
  const { header, columns } = table;
  const cutRow = file.hasFinalLineBreak ? undefined : findShortLastRow(table);
  if (cutRow && columns.length >= MIN_EXPORTED_COLUMN_COUNT && !isTotalRow(cutRow)) {
    throw new ImportRefusedError(t('fileImport.refusals.truncatedRow', { row: cutRow.number }));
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

  if (cutRow) notices.push(t('fileImport.notices.shortLastRow', describeRow(cutRow)));

  const errors: RowError[] = [];
  const rows = table.rows.flatMap((row, index): CsvRow | [] => {
    const { number, cells } = row;
    if (header && index === 0 && isUnitsRow(row)) {
      notices.push(t('fileImport.notices.unitsRow', describeRow(row)));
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
