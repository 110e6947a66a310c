import Papa from 'papaparse';

import { indexById } from '@/lib/collections/indexById';
import { getSectionGroups } from '@/lib/export/listLayout';
import type { TextChunk } from '@/lib/export/textChunk';
import { getFieldValue } from '@/lib/fields/fieldAccess';
import type { FieldDefinition, FieldKindId } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { ListContents } from '@/lib/files/listContents';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getItemFields, getTypeFields, listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { Section } from '@/lib/model/section';
import type { FieldValue, Money } from '@/lib/model/values';
import { toDecimalText } from '@/lib/money/money';

import { escapeFormula, formatRepeat, joinParts, NO_DATA_COLUMNS_NAME } from './cellText';

/** A row without an item carries an empty section, or the values of an empty list. */
interface ExportRow {
  item?: Item;
  section?: Section;
}

interface ExportColumn {
  name: string;
  /** The column is written even if it has no value, because the header identifies the type. */
  isRequired?: boolean;
  formatCell(row: ExportRow, rowIndex: number): string | undefined;
}

const BYTE_ORDER_MARK = '\uFEFF';
const CHUNK_ROW_COUNT = 1000;

/** A leading minus sign in these kinds is part of a number, and is not escaped. */
const SIGNED_KINDS: readonly FieldKindId[] = ['integer', 'decimal', 'money', 'coordinate'];

function formatValue(
  value: FieldValue | undefined,
  field: FieldDefinition,
  context: FormatContext,
) {
  if (value === undefined) return undefined;
  // The currency has its own column, so that a spreadsheet can add the amounts up.
  if (field.kind === 'money') return toDecimalText(value as Money);
  const text = fieldKinds[field.kind].formatCsv(value, field, context);
  return SIGNED_KINDS.includes(field.kind) ? text : escapeFormula(text);
}

function createItemColumn(
  name: string,
  getText: (item: Item) => string | undefined,
  isRequired = false,
): ExportColumn {
  return { name, isRequired, formatCell: ({ item }) => item && escapeFormula(getText(item) ?? '') };
}

function createFieldColumn(
  field: FieldDefinition,
  isRequired: boolean,
  context: FormatContext,
): ExportColumn {
  const { key, kind, label } = field;
  return {
    name: typeof label === 'string' ? key : `${label.userText} (${kind})`,
    isRequired,
    formatCell: ({ item }) => item && formatValue(getFieldValue(item, field), field, context),
  };
}

function getStructureColumns({ list, sections }: ListContents): ExportColumn[] {
  const { hasLevels, subitemStyle, hasColumns } = listTypes[list.type];
  const hasRepeatedTitles = new Set(sections.map(({ title }) => title)).size < sections.length;
  const sectionNumbers = new Map(sections.map(({ id }, index) => [id, String(index + 1)]));
  const subitemColumns = [
    createItemColumn(
      'subitems',
      ({ subitems }) => joinParts(subitems.map(({ text }) => text)),
      true,
    ),
    createItemColumn('subitemStates', ({ subitems }) =>
      joinParts(subitems.map(({ done }) => (done ? 'completed' : 'normal'))),
    ),
  ];
  return [
    ...(hasColumns && list.columns.length === 0
      ? [createItemColumn(NO_DATA_COLUMNS_NAME, () => '', true)]
      : []),
    ...(hasLevels ? [createItemColumn('level', ({ level }) => String(level), true)] : []),
    ...(subitemStyle ? subitemColumns : []),
    createItemColumn('state', ({ state }) => state, true),
    { name: 'section', formatCell: ({ section }) => section && escapeFormula(section.title) },
    {
      name: 'sectionNumber',
      formatCell: ({ section }) =>
        hasRepeatedTitles ? section && sectionNumbers.get(section.id) : '',
    },
    createItemColumn('category', ({ category }) => (category === NO_CATEGORY ? '' : category)),
  ];
}

function getListColumns({ list }: ListContents, context: FormatContext): ExportColumn[] {
  const createColumn = (name: string, text: string | undefined): ExportColumn => ({
    name,
    formatCell: (_row, rowIndex) => (rowIndex === 0 ? text : undefined),
  });
  const categories = list.categories.filter((category) => category !== NO_CATEGORY);
  return [
    ...(listTypes[list.type].listFields ?? []).map((field) =>
      createColumn(field.key, formatValue(list.fields[field.key], field, context)),
    ),
    createColumn('listCategories', escapeFormula(categories.join(', '))),
  ];
}

function getColumns(contents: ListContents, context: FormatContext): ExportColumn[] {
  const { list, items } = contents;
  const typeFields = getTypeFields(list);
  const hasAmounts = typeFields.some(
    (field) =>
      field.kind === 'money' &&
      (listTypes[list.type].listFields || items.some((item) => getFieldValue(item, field))),
  );
  return [
    ...typeFields.map((field) => createFieldColumn(field, true, context)),
    { name: 'currency', formatCell: () => (hasAmounts ? context.currency : list.currency) },
    ...getStructureColumns(contents),
    ...getItemFields(list)
      .slice(typeFields.length)
      .map((field) => createFieldColumn(field, false, context)),
    createItemColumn('dateKind', ({ dateKind }) => dateKind),
    createItemColumn('reminderLeadMinutes', (item) => item.reminderLeadMinutes?.toString()),
    createItemColumn('repeat', ({ repeat, date }) => repeat && formatRepeat(repeat, date)),
    ...getListColumns(contents, context),
    createItemColumn('completedAt', ({ completedAt }) => completedAt),
    createItemColumn('createdAt', ({ createdAt }) => createdAt, true),
  ];
}

/** Returns the header of `rows` and their formatter. `context.currency` must be the list's. */
function createTableFormat(
  contents: ListContents,
  rows: readonly ExportRow[],
  context: FormatContext,
) {
  const columns = getColumns(contents, context).filter(
    ({ isRequired, formatCell }) => isRequired || rows.some(formatCell),
  );
  return {
    header: columns.map(({ name }) => escapeFormula(name)),
    formatRow: (row: ExportRow, rowIndex: number) =>
      columns.map(({ formatCell }) => formatCell(row, rowIndex) ?? ''),
  };
}

/** Returns each item as a map from column name to cell, in the order of `contents.items`. */
export function createCsvRecords(contents: ListContents, context: FormatContext) {
  const sectionsById = indexById(contents.sections);
  const rows = contents.items.map((item) => ({
    item,
    section: sectionsById.get(item.sectionId ?? ''),
  }));
  const { header, formatRow } = createTableFormat(contents, rows, context);
  return rows
    .map(formatRow)
    .map((cells) => Object.fromEntries(header.map((name, index) => [name, cells[index]])));
}

export function* writeCsv(contents: ListContents, context: FormatContext): Iterable<TextChunk> {
  const listRows = getSectionGroups(contents).flatMap(({ section, items }): ExportRow[] =>
    section && items.length === 0 ? [{ section }] : items.map((item) => ({ item, section })),
  );
  const rows = listRows.length > 0 ? listRows : [{}];
  const { header, formatRow } = createTableFormat(contents, rows, context);
  yield { text: `${BYTE_ORDER_MARK}${Papa.unparse([header])}\r\n`, fraction: 0 };

  for (let start = 0; start < rows.length; start += CHUNK_ROW_COUNT) {
    const cellRows = rows
      .slice(start, start + CHUNK_ROW_COUNT)
      .map((row, index) => formatRow(row, start + index))
      .filter((cells) => cells.some(Boolean));
    const fraction = Math.min((start + CHUNK_ROW_COUNT) / rows.length, 1);
    if (cellRows.length > 0) yield { text: `${Papa.unparse(cellRows)}\r\n`, fraction };
  }
}
