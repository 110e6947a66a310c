import { acceptValue, rejectValue, type ParseResult } from '@/lib/fields/fieldKind';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { cleanText } from '@/lib/import/cleanText';
import { reportProgress, ROW_BATCH_SIZE } from '@/lib/import/importProgress';
import type { ImportContext, ImportOptions } from '@/lib/import/importTypes';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { FieldValue } from '@/lib/model/values';
import { FRACTION_SOURCE } from '@/lib/numbers/fractions';
import { convertPoundsAndOunces } from '@/lib/units/convertPoundsAndOunces';

import { unescapeFormula } from './cellText';
import type { ColumnReader } from './columnReader';
import { ADDRESS_GROUPS } from './columnSynonyms';
import type { ColumnTarget } from './columnTargets';
import { createColumnReader, isTextKind } from './createColumnReader';
import type { CsvColumn } from './findTable';
import { findMappedColumn } from './mapColumns';
import type { CsvRow } from './parseCsvRows';
import type { ColumnPlan } from './planColumns';

/** The parsed cells of one row. */
export interface RowValues {
  valuesByKey: Record<string, FieldValue | undefined>;
  addressParts: string[];
  /** "Label: text" for each cell that fills no field. */
  labelledLines: string[];
}

interface MappedColumn {
  column: CsvColumn;
  target: ColumnTarget;
  reader: ColumnReader;
  getText(cell?: string): string;
}

const PROGRESS_FRACTION = 0.3;

/** What programs write in place of a missing number or date. */
const EMPTY_VALUE_PATTERN = /^([-–—]+|0\/0\/00|0000-00-00)$/;
/** "2 cups" in a quantity column. */
const QUANTITY_WITH_UNIT_PATTERN = new RegExp(
  String.raw`^(${FRACTION_SOURCE}|[\d.,]+) ?(\p{L}[\p{L} .]*)$`,
  'u',
);
/** Google Contacts joins several values of one cell with this. */
const VALUE_SEPARATOR = ' ::: ';

function readCellText(cell = ''): string {
  if (cell === '') return cell;
  const text = cleanText(cell);
  // Programs write ="007" to keep a spreadsheet from dropping the zeros.
  if (text[0] === '=' && /^="[^]*"$/.test(text)) return text.slice(2, -1);
  return unescapeFormula(text);
}

function readVerbatimText(cell = ''): string {
  return cell.trim() === '' ? '' : unescapeFormula(cell);
}

/** Returns the different non-empty texts of `column`. */
function collectTexts(
  rows: readonly CsvRow[],
  { index }: CsvColumn,
  getText: MappedColumn['getText'],
): string[] {
  return [...new Set(rows.map(({ cells }) => cells[index]))].map(getText).filter(Boolean);
}

function getAddressGroup({ key }: CsvColumn): string {
  return ADDRESS_GROUPS.find((group) => key.startsWith(group)) ?? '';
}

/** Decides the conventions of every column, and returns the function that parses a row. */
export async function createRowReader(
  rows: readonly CsvRow[],
  plan: ColumnPlan,
  { answersByQuestionId = {} }: ImportOptions,
  listContext: FormatContext,
  context: ImportContext,
) {
  const { mapping, isOwnExport } = plan;
  const unitColumn = findMappedColumn(mapping, 'unit');
  const fieldKeys = listTypes[plan.type].fields.map(({ key }) => key);
  const hasUnitField = fieldKeys.includes('unit');
  const hasSecondaryPhone = fieldKeys.includes('secondaryPhone');

  const mappedColumns: MappedColumn[] = [];
  for (const [column, target] of mapping) {
    const { field } = target;
    const isText = isTextKind(field.kind);
    const readText =
      isOwnExport && isText && !target.parseKeyword ? readVerbatimText : readCellText;
    const getText = (cell?: string) => {
      const text = readText(cell);
      return !isText && EMPTY_VALUE_PATTERN.test(text) ? '' : text;
    };
    if (!isText && rows.length > ROW_BATCH_SIZE) await reportProgress(context, PROGRESS_FRACTION);
    const texts = isText ? [] : collectTexts(rows, column, getText);
    const reader = createColumnReader({
      column,
      field,
      texts: field.key === 'quantity' ? texts.map((text) => splitQuantity(text).text) : texts,
      isOwnExport,
      hasUnitColumn: unitColumn !== undefined,
      answersByQuestionId,
      context: listContext,
    });
    mappedColumns.push({ column, target, reader, getText });
  }

  function splitQuantity(text: string): { text: string; unit?: string } {
    if (!hasUnitField) return { text };
    const [, number = text, unit] =
      QUANTITY_WITH_UNIT_PATTERN.exec(convertPoundsAndOunces(text)) ?? [];
    return { text: number, unit };
  }

  function readRow(cells: readonly string[]): ParseResult<RowValues> {
    const row: RowValues = { valuesByKey: {}, addressParts: [], labelledLines: [] };
    const { valuesByKey, labelledLines } = row;
    const rowUnit = (unitColumn && readCellText(cells[unitColumn.index])) || undefined;
    let addressGroup: string | undefined;

    function addValue(key: string, value: FieldValue, { label }: CsvColumn, text: string) {
      const isSecondPhone = key === 'phone' && hasSecondaryPhone && valuesByKey.phone;
      const freeKey = isSecondPhone ? 'secondaryPhone' : key;
      if (valuesByKey[freeKey] === undefined) valuesByKey[freeKey] = value;
      else labelledLines.push(`${label}: ${text}`);
    }

    for (const { column, target, reader, getText } of mappedColumns) {
      const text = getText(cells[column.index]);
      if (text === '') continue;
      const { key, kind, isDayOnly } = target.field;

      if (key === 'addressPart') {
        addressGroup ??= getAddressGroup(column);
        if (addressGroup === getAddressGroup(column)) row.addressParts.push(text);
        else labelledLines.push(`${column.label}: ${text}`);
      } else if (!isOwnExport && text.includes(VALUE_SEPARATOR) && isTextKind(kind)) {
        for (const part of text.split(VALUE_SEPARATOR)) addValue(key, part, column, part);
      } else if (target.parseKeyword) {
        const keyword = target.parseKeyword(text);
        // Without its direction, an amount could get the wrong sign.
        if (!keyword && key === 'direction') {
          return rejectCell(column, listContext.t('fileImport.errors.notDirection', { text }));
        }
        if (keyword) addValue(key, keyword, column, text);
        else labelledLines.push(`${column.label}: ${text}`);
      } else {
        const cell = key === 'quantity' ? splitQuantity(text) : { text };
        const result = reader.parseCell(cell.text, rowUnit);
        // A birthday without a year, or an unknown choice, is no reason to lose the row.
        if (!result.isValid && kind !== 'choice' && !isDayOnly)
          return rejectCell(column, result.message);
        if (result.isValid) addValue(key, result.value, column, text);
        else labelledLines.push(`${column.label}: ${text}`);
        if (cell.unit) addValue('unit', cell.unit, column, text);
      }
    }

    for (const { index, label } of plan.labelledColumns) {
      const text = readCellText(cells[index]);
      if (text !== '') labelledLines.push(`${label}: ${text}`);
    }
    return acceptValue(row);
  }

  return { readRow, questions: mappedColumns.flatMap(({ reader }) => reader.questions) };
}

function rejectCell({ label }: CsvColumn, message: string): ParseResult<never> {
  return rejectValue(`${label}: ${message}`);
}
