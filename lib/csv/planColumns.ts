import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import { createExcerpt } from '@/lib/import/cleanText';
import type { ImportContext, ImportOptions, TableLayout } from '@/lib/import/importTypes';
import { truncateText } from '@/lib/lists/names';
import { findTransactionAmountField, listTypes } from '@/lib/listTypes/listTypes';
import { MAX_NAME_LENGTH, type DataColumn, type ListTypeId } from '@/lib/model/list';
import { OUNCES_PER_POUND } from '@/lib/units/units';

import {
  DATA_COLUMN_TARGET_KEY,
  getColumnTargets,
  LABELLED_TARGET_KEY,
  SKIPPED_TARGET_KEY,
  type ColumnTarget,
} from './columnTargets';
import { resolveCurrency } from './currencyMarkers';
import { splitDateText } from './dateText';
import { isNumberText, type CsvColumn, type CsvTable } from './findTable';
import { inferListType, isOwnExport } from './inferListType';
import { findMappedColumn, hasSignedSample, mapColumns, type ColumnMapping } from './mapColumns';
import { splitNumberText } from './numberText';
import { createTargetChoices } from './targetChoices';

/** Where the values of each column go. */
export interface ColumnPlan {
  type: ListTypeId;
  isOwnExport: boolean;
  /** True if the type's items are transactions. */
  hasAmounts: boolean;
  mapping: ColumnMapping;
  labelledColumns: readonly CsvColumn[];
  dataColumns: readonly DataColumn[];
  /** The currency that the file names, if any. */
  currency?: string;
  layout: TableLayout;
}

function inferKind({ samples }: CsvColumn): FieldKindId {
  if (samples.every((text) => splitDateText(text))) return 'date';
  // A leading zero marks a code, such as a postal code.
  if (!samples.every((text) => isNumberText(text) && !/^0\d/.test(text))) return 'text';
  return samples.some((text) => splitNumberText(text)?.unit) ? 'money' : 'decimal';
}

function findCurrency(mapping: ColumnMapping, preferredCurrency: string): string | undefined {
  const markers = [...mapping].flatMap(([{ unit, samples }, { field, parseKeyword }]) => {
    if (field.key === 'currency') return samples.map((text) => parseKeyword?.(text));
    return field.kind === 'money'
      ? [unit, ...samples.map((text) => splitNumberText(text)?.unit)]
      : [];
  });
  const namedCurrency = markers.find((marker) => marker && /^[A-Z]{3}$/.test(marker));
  const currencies = markers.flatMap(
    (marker) => (marker && resolveCurrency(marker, namedCurrency ?? preferredCurrency)) || [],
  );
  const countCurrency = (currency: string) => currencies.filter((code) => code === currency).length;
  return [...new Set(currencies)].sort(
    (first, second) => countCurrency(second) - countCurrency(first),
  )[0];
}

/** Two columns are the parts of one weight if the pounds are whole and the ounces below 16. */
function mapPoundsAndOunces(
  { columns }: CsvTable,
  targets: readonly ColumnTarget[],
  mapping: ColumnMapping,
): void {
  const [weightTarget, poundsTarget] = ['weight', 'wholePounds'].map((key) =>
    targets.find(({ field }) => field.key === key),
  );
  if (!weightTarget || !poundsTarget) return;
  const findByUnit = (pattern: RegExp) =>
    columns.find(({ key, unit = key, samples }) => pattern.test(unit) && samples.length > 0);
  const poundsColumn = findByUnit(/^(lbs?|pounds?)$/i);
  const ouncesColumn = findByUnit(/^(oz|ounces?)$/i);
  const isSplitWeight =
    poundsColumn?.samples.every((text) => /^\d+$/.test(text)) &&
    ouncesColumn?.samples.every((text) => !(Number.parseFloat(text) >= OUNCES_PER_POUND));

  if (!poundsColumn || !ouncesColumn || !isSplitWeight) return;
  const weightColumn = findMappedColumn(mapping, 'weight');
  // A third column, such as one of grams, has the whole weight.
  if (weightColumn && weightColumn !== poundsColumn && weightColumn !== ouncesColumn) return;
  mapping.set(ouncesColumn, weightTarget).set(poundsColumn, poundsTarget);
}

/** Maps by header names, then corrects the mapping where columns only make sense together. */
function inferMapping(table: CsvTable, targets: readonly ColumnTarget[], context: ImportContext) {
  const mapping = mapColumns(table.columns, targets, context.formatContext);
  const findColumn = (targetKey: string) => findMappedColumn(mapping, targetKey);
  const unmapColumn = (targetKey: string) => {
    const column = findColumn(targetKey);
    if (column) mapping.delete(column);
  };
  if (!findColumn('amount') || hasSignedSample(findColumn('amount'))) unmapColumn('direction');
  if (findColumn('amount')) ['debit', 'credit'].forEach(unmapColumn);
  if (!['amount', 'debit', 'credit'].some(findColumn)) unmapColumn('fee');
  mapPoundsAndOunces(table, targets, mapping);
  if (!findColumn('date')) unmapColumn('time');
  if (!findColumn('longitude')) unmapColumn('latitude');
  if (!findColumn('latitude')) unmapColumn('longitude');

  if (findColumn('firstName') ?? findColumn('lastName')) {
    if (!findColumn('title')?.key.endsWith('name')) unmapColumn('title');
    return mapping;
  }
  const titleTarget = targets.find(({ field }) => field.property === 'title');
  if (titleTarget && !findColumn(titleTarget.field.key)) {
    const titleColumn = chooseTitleColumn(table, mapping);
    if (titleColumn) mapping.set(titleColumn, titleTarget);
  }
  return mapping;
}

/** Chooses the primary text among the unknown columns, where no name says which it is. */
function chooseTitleColumn({ columns }: CsvTable, mapping: ColumnMapping): CsvColumn | undefined {
  const freeColumns = columns.filter((column) => !mapping.has(column) && column.samples.length > 0);
  if (mapping.size === 0) return freeColumns[0];
  const textColumns = freeColumns.filter(({ samples }) =>
    samples.some((text) => /\p{L}/u.test(text)),
  );
  // A column with one repeated value, such as the account's name, does not tell rows apart.
  return textColumns.find(({ samples }) => new Set(samples).size > 1) ?? textColumns[0];
}

export function planColumns(
  table: CsvTable,
  { listType, targetKeysByColumnIndex = {} }: ImportOptions,
  context: ImportContext,
): ColumnPlan {
  const { formatContext } = context;
  const { t } = formatContext;
  const type = listType ?? inferListType(table.columns, formatContext);
  const { hasColumns } = listTypes[type];
  const targets = getColumnTargets(type, formatContext);
  const mapping = inferMapping(table, targets, context);

  // A column that the user chose for a target displaces the inferred one.
  const chosenKeys = new Set(Object.values(targetKeysByColumnIndex));
  for (const [column, { field }] of mapping) if (chosenKeys.has(field.key)) mapping.delete(column);

  const labelledColumns: CsvColumn[] = [];
  const dataColumns: DataColumn[] = [];
  const columns = table.columns.map((column) => {
    const { index, label, samples, dataColumn } = column;
    const isDataColumn = hasColumns && (dataColumn ?? samples.length > 0);
    const targetKey =
      targetKeysByColumnIndex[index] ??
      mapping.get(column)?.field.key ??
      (isDataColumn ? DATA_COLUMN_TARGET_KEY : LABELLED_TARGET_KEY);

    const target = targets.find(({ field }) => field.key === targetKey);
    if (target) {
      mapping.set(column, target);
    } else if (targetKey === DATA_COLUMN_TARGET_KEY) {
      const name = dataColumn?.name ?? truncateText(label, MAX_NAME_LENGTH);
      const kind = dataColumn?.kind ?? inferKind(column);
      const id = context.createId();
      dataColumns.push({ id, name, kind });
      mapping.set(column, {
        field: { key: id, kind, label: { userText: name } },
        label,
        synonyms: [],
      });
    } else {
      mapping.delete(column);
      if (targetKey !== SKIPPED_TARGET_KEY) labelledColumns.push(column);
    }
    return { index, name: label, sampleText: createExcerpt(samples[0] ?? ''), targetKey };
  });

  const usedKeys = new Set(columns.map(({ targetKey }) => targetKey));
  const offeredTargets = targets.filter(
    ({ field, isInternal }) => !isInternal || usedKeys.has(field.key),
  );
  return {
    type,
    // A padded header shows that the file was retyped, so its spaces are not part of its values.
    isOwnExport:
      isOwnExport(table.columns) && !table.header?.cells.some((name) => name !== name.trim()),
    hasAmounts: findTransactionAmountField(type) !== undefined,
    mapping,
    labelledColumns,
    dataColumns,
    currency: findCurrency(mapping, formatContext.currency),
    layout: {
      hasHeader: table.header !== undefined,
      columns: columns.filter(({ sampleText }) => sampleText),
      targetChoices: createTargetChoices(offeredTargets, hasColumns === true, t),
    },
  };
}
