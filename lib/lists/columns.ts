import type { TFunction } from 'i18next';

import { getFieldValue, setFieldValue } from '@/lib/fields/fieldAccess';
import { FIELD_KIND_IDS, type FieldKindId } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { toColumnField } from '@/lib/listTypes/columnTotals';
import type { Item } from '@/lib/model/item';
import type { DataColumn } from '@/lib/model/list';
import type { FieldValue } from '@/lib/model/values';

import { getNameError } from './names';

/** A choice needs options, which a column does not have. */
export const COLUMN_KINDS = FIELD_KIND_IDS.filter((kind) => kind !== 'choice');

const FREE_TEXT_KINDS: readonly FieldKindId[] = ['text', 'multilineText', 'address'];

export function getColumnNameError(
  name: string,
  previousColumns: readonly DataColumn[],
  t: TFunction,
): string | undefined {
  const nameKey = name.trim().toLowerCase();
  const isUsed = previousColumns.some((column) => column.name.trim().toLowerCase() === nameKey);
  return getNameError(name, t) ?? (isUsed ? t('listEditor.columns.nameUsed') : undefined);
}

interface Conversion {
  /** The stored value as lossless text. */
  text: string;
  /** Undefined if the new kind cannot read the stored value. */
  value?: FieldValue;
}

function convertValue(
  item: Item,
  before: DataColumn,
  after: DataColumn,
  context: FormatContext,
): Conversion | undefined {
  const field = toColumnField(before);
  const storedValue = getFieldValue(item, field);
  if (storedValue === undefined || before.kind === after.kind) return undefined;

  const previousKind = fieldKinds[before.kind];
  const text = previousKind.formatCsv(storedValue, field, context);
  // Free text keeps a unit or a currency. Any other kind reads the bare number.
  const inputText = FREE_TEXT_KINDS.includes(after.kind)
    ? text
    : previousKind.formatForEditing(storedValue, field, context);
  const result = fieldKinds[after.kind].parse(inputText, toColumnField(after), context);
  return { text, value: result.isValid ? result.value : undefined };
}

/** The values of column `before` that the kind of `after` cannot read, as text. */
export function findUnconvertibleTexts(
  items: readonly Item[],
  before: DataColumn,
  after: DataColumn,
  context: FormatContext,
): string[] {
  return items.flatMap((item) => {
    const conversion = convertValue(item, before, after, context);
    return conversion && conversion.value === undefined ? [conversion.text] : [];
  });
}

/**
 * Clears the values of removed columns and converts those whose kind changed. A value that cannot
 * be converted is appended to the item's content. Returns `item` itself if nothing changes.
 */
export function migrateColumnValues(
  item: Item,
  columnsBefore: readonly DataColumn[],
  columnsAfter: readonly DataColumn[],
  context: FormatContext,
): Item {
  return columnsBefore.reduce((current, before) => {
    if (current.fields[before.id] === undefined) return current;
    const after = columnsAfter.find(({ id }) => id === before.id);
    if (!after) return setFieldValue(current, toColumnField(before), undefined);

    const conversion = convertValue(current, before, after, context);
    if (!conversion) return current;
    const converted = setFieldValue(current, toColumnField(after), conversion.value);
    if (conversion.value !== undefined) return converted;
    const lines = [current.content, `${after.name}: ${conversion.text}`];
    return { ...converted, content: lines.filter(Boolean).join('\n') };
  }, item);
}
