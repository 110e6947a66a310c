import type { TFunction } from 'i18next';

import { ImportRefusedError } from '@/lib/import/importLimits';
import type { RowError } from '@/lib/import/importTypes';

import { isMeasurementUnit } from './columnName';
import { isCurrencyMarker } from './currencyMarkers';
import { getFilledCells, type CsvTable } from './findTable';
import type { CsvRow } from './parseCsvRows';
import { createRowExcerpt, type RowExcerpt } from './rowNotices';
import { isTotalRow } from './totalRows';

type RowNoticeKey = 'preambleRow' | 'uncertainHeader' | 'shortLastRow' | 'unitsRow';

/** People who type a narrow table by hand leave trailing cells out. Programs do not. */
const MIN_EXPORTED_COLUMN_COUNT = 4;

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

function isRepeatedHeader({ cells }: CsvRow, header: CsvRow | undefined): boolean {
  if (!header || header.cells.length < 2) return false;
  return header.cells.every((name, index) => name === cells[index]);
}

/** Marks the one-cell row above each repeated header. Returns the first header's, if it has one. */
function markTableTitles({ header, preambleRows, rows }: CsvTable): CsvRow | undefined {
  const isTitle = (row: CsvRow | undefined): row is CsvRow =>
    row !== undefined && getFilledCells(row).length === 1;
  const firstTitle = preambleRows.at(-1);
  if (!isTitle(firstTitle)) return undefined;
  const laterTitles = rows.filter((row, index) => {
    const nextRow = rows[index + 1];
    return nextRow && isRepeatedHeader(nextRow, header) && isTitle(row);
  });
  if (laterTitles.length === 0) return undefined;
  for (const row of [firstTitle, ...laterTitles]) row.isAboveHeader = true;
  return firstTitle;
}

/** Sets aside the rows that are no items, and says so for each of them. */
export function selectDataRows(
  table: CsvTable,
  file: { delimiter: string; hasFinalLineBreak: boolean },
  t: TFunction,
) {
  const { header, columns } = table;
  const cutRow = file.hasFinalLineBreak ? undefined : findShortLastRow(table);
  if (cutRow && columns.length >= MIN_EXPORTED_COLUMN_COUNT && !isTotalRow(cutRow, columns)) {
    throw new ImportRefusedError(t('fileImport.refusals.truncatedRow', { row: cutRow.number }));
  }

  const firstTitle = markTableTitles(table);
  const notices: string[] = [];
  const addNotice = (key: RowNoticeKey, row: CsvRow) =>
    notices.push(t(`fileImport.notices.${key}`, { ...createRowExcerpt(row) }));
  for (const row of table.preambleRows) if (row !== firstTitle) addNotice('preambleRow', row);
  if (header && table.isHeaderUncertain) addNotice('uncertainHeader', header);
  if (cutRow) addNotice('shortLastRow', cutRow);

  const rows = firstTitle ? [firstTitle] : [];
  const totalRows: RowExcerpt[] = [];
  const errors: RowError[] = [];
  table.rows.forEach((row, index) => {
    const { number, cells } = row;
    const hasExtraCells =
      cells.length > columns.length && cells.slice(columns.length).some((cell) => cell.trim());
    // Joined exports repeat their header.
    if (isRepeatedHeader(row, header)) return;
    if (header && index === 0 && isUnitsRow(row)) {
      addNotice('unitsRow', row);
      for (const column of columns) column.unit ??= parseUnit(cells[column.index]);
    } else if (isTotalRow(row, columns)) {
      totalRows.push(createRowExcerpt(row));
    } else if (!hasExtraCells) {
      rows.push(row);
    } else if (columns.length === 1) {
      rows.push({ number, cells: [cells.join(file.delimiter)] });
    } else {
      // The cells after an unquoted delimiter are under the wrong names.
      const counts = { cellCount: cells.length, columnCount: columns.length };
      errors.push({ row: number, message: t('fileImport.errors.extraCells', counts) });
    }
  });
  return { table: { ...table, rows }, totalRows, errors, notices };
}
