import { withListCurrency } from '@/lib/i18n/createFormatContext';
import { createExcerpt } from '@/lib/import/cleanText';
import { ImportRefusedError } from '@/lib/import/importLimits';
import type {
  FileContents,
  ImportContext,
  ImportOptions,
  TextSource,
} from '@/lib/import/importTypes';
import { ListBuilder } from '@/lib/import/listBuilder';
import { listTypes } from '@/lib/listTypes/listTypes';

import { applyHeadings } from './applyHeadings';
import { findHeadings } from './findHeadings';
import { findTable } from './findTable';
import { parseCsvRows } from './parseCsvRows';
import { planColumns, type ColumnPlan } from './planColumns';
import { readEntries } from './readEntries';
import { describeSkippedRows } from './rowNotices';
import { selectDataRows } from './selectDataRows';
import { separateVoidRows, settleStatement } from './settleStatement';
import { convertTodoistRows } from './todoist';
import { separateSubtotals } from './totalRows';
import { dropUnusedRows } from './unusedRows';

function describeLabelledColumns(plan: ColumnPlan, { formatContext }: ImportContext): string[] {
  const labels = plan.labelledColumns
    .filter(({ samples }) => samples.length > 0)
    .map(({ label }) => createExcerpt(label));
  const values = { count: labels.length, columns: labels.join(', ') };
  return labels.length > 0 ? [formatContext.t('fileImport.notices.labelledColumns', values)] : [];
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
  const plan = planColumns(selection.table, options, context);
  const { validRows, voidRows } = separateVoidRows(selection.table, plan);
  const rows = dropUnusedRows(validRows, plan);
  const headings = findHeadings(rows, plan, options, t);

  const builder = new ListBuilder(context);
  const listContext = withListCurrency(formatContext, plan.currency);
  const reading = await readEntries(rows, headings.textsByRow, {
    plan,
    options,
    builder,
    listContext,
    context,
  });
  const { entries, totalRows } = separateSubtotals(reading.entries, plan, listContext);
  const statement = settleStatement(
    applyHeadings(entries, plan, builder),
    plan,
    options,
    listContext,
  );
  for (const { item } of statement.entries) builder.addItem(item);

  const contents = builder.build(source.defaultName, plan.type, {
    currency: plan.currency,
    fields: { ...statement.listValues, ...reading.listValues },
    ...(listTypes[plan.type].hasColumns && { columns: plan.dataColumns }),
  });
  const errors = [...file.errors, ...selection.errors, ...reading.errors];
  const isEmpty = selection.table.rows.length === 0 && errors.length === 0;
  return {
    lists: [contents],
    errors: errors.sort((first, second) => first.row - second.row),
    notices: [
      ...selection.notices,
      ...describeSkippedRows('totalRows', [...selection.totalRows, ...totalRows], t),
      ...describeSkippedRows('voidRows', voidRows, t),
      ...statement.notices,
      ...describeLabelledColumns(plan, context),
      ...(isEmpty ? [t('fileImport.notices.noRows')] : []),
      ...builder.notices,
    ],
    questions: [...headings.questions, ...reading.questions, ...statement.questions],
    table: plan.layout,
  };
}
