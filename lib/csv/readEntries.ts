import type { FormatContext } from '@/lib/i18n/formatContext';
import { visitInBatches } from '@/lib/import/importProgress';
import type { ImportContext, ImportOptions, RowError } from '@/lib/import/importTypes';
import type { ListBuilder } from '@/lib/import/listBuilder';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { FieldValue, Money } from '@/lib/model/values';

import { createItemAssembler } from './createItemAssembler';
import { createRowReader, type RowValues } from './createRowReader';
import { findMappedColumn } from './mapColumns';
import type { CsvRow } from './parseCsvRows';
import type { ColumnPlan } from './planColumns';

/** A parsed row. The rows around it decide whether its item is loaded. */
export interface Entry {
  rowNumber: number;
  item: Item;
  /** True if `item.title` names the group of the entries below. */
  isHeading?: boolean;
  /** True for a heading in the column of categories. */
  isCategoryHeading?: boolean;
  /** The bank's running balance after this row. */
  balance?: Money;
  /** With the file's sign, and never zero. */
  fee?: Money;
}

interface EntryReadingContext {
  plan: ColumnPlan;
  options: ImportOptions;
  builder: ListBuilder;
  /** Its currency is the list's. */
  listContext: FormatContext;
  context: ImportContext;
}

/** A row with only these values describes the list or an empty section, and is no item. */
const NON_ITEM_KEYS = new Set([
  'section',
  'sectionNumber',
  'currency',
  'listCategories',
  'openingBalance',
  'balance',
]);
const PROGRESS_START_FRACTION = 0.4;
const NO_CELLS: readonly string[] = [];

function describesItem({ valuesByKey, addressParts, labelledLines }: RowValues): boolean {
  if (labelledLines.length > 0 || addressParts.length > 0) return true;
  return Object.keys(valuesByKey).some((key) => !NON_ITEM_KEYS.has(key));
}

/** Parses `rows`, and releases their cells so that the file is not in memory as cells and items. */
export async function readEntries(
  rows: readonly CsvRow[],
  headingTextsByRow: ReadonlyMap<CsvRow, string>,
  { plan, options, builder, listContext, context }: EntryReadingContext,
) {
  const { listFields = [] } = listTypes[plan.type];
  const { readRow, questions } = await createRowReader(rows, plan, options, listContext, context);
  const assembleItem = createItemAssembler(plan, builder, listContext, context);
  const entries: Entry[] = [];
  const errors: RowError[] = [];
  const listValues: Record<string, FieldValue | undefined> = {};

  function addEntry({ number, cells }: CsvRow) {
    const row = readRow(cells);
    if (!row.isValid) return void errors.push({ row: number, message: row.message });

    const { valuesByKey } = row.value;
    const { section, sectionNumber, listCategories } = valuesByKey;
    for (const { key } of listFields) {
      if (valuesByKey[key] !== undefined) listValues[key] ??= valuesByKey[key];
    }
    if (typeof listCategories === 'string') {
      for (const category of listCategories.split(',')) builder.ensureCategory(category.trim());
    }
    const sectionId =
      typeof section === 'string'
        ? builder.ensureSection(section, `${sectionNumber}:${section}`)
        : undefined;
    if (!describesItem(row.value)) return;

    const result = assembleItem(row.value);
    if (!result.isValid) return void errors.push({ row: number, message: result.message });
    if (sectionId) result.value.sectionId = sectionId;
    const { balance, fee } = valuesByKey as Pick<Entry, 'balance' | 'fee'>;
    entries.push({
      rowNumber: number,
      item: result.value,
      balance,
      fee: fee?.minorUnits ? fee : undefined,
    });
  }

  function addHeading({ number, cells }: CsvRow, title: string) {
    const categoryColumn = findMappedColumn(plan.mapping, 'category');
    entries.push({
      rowNumber: number,
      item: builder.createItem({ title }),
      isHeading: true,
      isCategoryHeading: categoryColumn && Boolean(cells[categoryColumn.index]?.trim()),
    });
  }

  await visitInBatches(rows, context, PROGRESS_START_FRACTION, (row) => {
    const title = headingTextsByRow.get(row);
    if (title === undefined) addEntry(row);
    else addHeading(row, title);
    row.cells = NO_CELLS;
  });
  return { entries, errors, listValues, questions };
}
