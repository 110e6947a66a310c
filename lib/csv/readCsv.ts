import { withListCurrency } from '@/lib/i18n/createFormatContext';
import { createExcerpt } from '@/lib/import/cleanText';
import { ImportRefusedError } from '@/lib/import/importLimits';
import { visitInBatches } from '@/lib/import/importProgress';
import type {
  FileContents,
  ImportContext,
  ImportOptions,
  TextSource,
} from '@/lib/import/importTypes';
import { ListBuilder } from '@/lib/import/listBuilder';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { FieldValue, Money } from '@/lib/model/values';

import { createItemAssembler } from './createItemAssembler';
import { createRowReader, type RowValues } from './createRowReader';
import { findTable } from './findTable';
import { deriveOpeningBalance, isNewestFirst, type StatementRow } from './openingBalance';
import { parseCsvRows } from './parseCsvRows';
import { planColumns } from './planColumns';
import { selectDataRows } from './selectDataRows';
import { convertTodoistRows } from './todoist';

/** A row with only these values describes the list or an empty section, and is no item. */
const NON_ITEM_KEYS = new Set([
  'section',
  'sectionNumber',
  'currency',
  'listCategories',
  'openingBalance',
]);
const PROGRESS_START_FRACTION = 0.4;

function describesItem({ valuesByKey, addressParts, labelledLines }: RowValues): boolean {
  if (labelledLines.length > 0 || addressParts.length > 0) return true;
  return Object.keys(valuesByKey).some((key) => !NON_ITEM_KEYS.has(key));
}

export async function readCsv(
  source: TextSource,
  context: ImportContext,
  options: ImportOptions,
): Promise<FileContents> {
  const { formatContext } = context;
  const { t } = formatContext;
  const file = await parseCsvRows(source.text, context);
  const fileRows = convertTodoistRows(file.rows, formatContext) ?? file.rows;
  if (fileRows.length === 0) {
    throw new ImportRefusedError(file.errors[0]?.message ?? t('fileImport.refusals.empty'));
  }

  const selection = selectDataRows(findTable(fileRows, t, options.hasHeader), file, t);
  const { table } = selection;
  const plan = planColumns(table, options, context);
  const { listFields = [], hasColumns } = listTypes[plan.type];
  const listContext = withListCurrency(formatContext, plan.currency);
  const { readRow, questions } = await createRowReader(
    table.rows,
    plan,
    options,
    listContext,
    context,
  );

  const builder = new ListBuilder(context);
  const assembleItem = createItemAssembler(plan, builder, listContext, context);
  const errors = [...file.errors, ...selection.errors];
  const listValues: Record<string, FieldValue | undefined> = {};
  const statementRows: StatementRow[] = [];

  await visitInBatches(table.rows, context, PROGRESS_START_FRACTION, ({ number, cells }) => {
    const row = readRow(cells);
    if (!row.isValid) return void errors.push({ row: number, message: row.message });

    const { valuesByKey } = row.value;
    const { section, sectionNumber, listCategories, balance } = valuesByKey;
    for (const { key } of listFields) listValues[key] ??= valuesByKey[key];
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
    builder.addItem(result.value);
    if (listFields.length > 0)
      statementRows.push({ item: result.value, balance: balance as Money | undefined });
  });

  const notices = [...selection.notices];
  if (!plan.isOwnExport && isNewestFirst(statementRows)) {
    // The running balance orders the transactions of one day by their manual order.
    const orders = statementRows.map(({ item }) => item.order);
    statementRows
      .reverse()
      .forEach(({ item }, index) => (item.order = orders[index] ?? item.order));
  }
  const derivation = deriveOpeningBalance(statementRows);
  if (derivation) listValues.openingBalance ??= derivation.openingBalance;
  if (derivation?.isConsistent === false) notices.push(t('fileImport.notices.balanceMismatch'));

  const labels = plan.labelledColumns
    .filter(({ samples }) => samples.length)
    .map(({ label }) => label);
  if (labels.length > 0) {
    const columns = labels.map(createExcerpt).join(', ');
    notices.push(t('fileImport.notices.labelledColumns', { count: labels.length, columns }));
  }
  if (table.rows.length === 0 && errors.length === 0) notices.push(t('fileImport.notices.noRows'));

  const contents = builder.build(source.defaultName, plan.type, {
    currency: plan.currency,
    fields: listValues,
    ...(hasColumns && { columns: plan.dataColumns }),
  });
  return {
    lists: [contents],
    errors: errors.sort((first, second) => first.row - second.row),
    notices: [...notices, ...builder.notices],
    questions,
    table: plan.layout,
  };
}
