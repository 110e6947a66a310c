import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Item } from '@/lib/model/item';
import type { FieldValue } from '@/lib/model/values';

import type { FieldDefinition } from './fieldDefinition';
import { fieldKinds } from './fieldKinds';

export function getFieldLabel({ label }: FieldDefinition, { t }: FormatContext): string {
  return typeof label === 'string' ? t(label) : label.userText;
}

/** Returns undefined for an empty field, and for a value that was stored as another kind. */
export function getFieldValue(item: Item, field: FieldDefinition): FieldValue | undefined {
  const value = field.property ? item[field.property] : item.fields[field.storageKey ?? field.key];
  return value !== undefined && fieldKinds[field.kind].isValue(value) ? value : undefined;
}

/** Returns a copy of `item`. An undefined `value` clears the field. */
export function setFieldValue(
  item: Item,
  field: FieldDefinition,
  value: FieldValue | undefined,
): Item {
  if (field.property) return { ...item, [field.property]: value };
  return { ...item, fields: { ...item.fields, [field.storageKey ?? field.key]: value } };
}

export function formatField(
  item: Item,
  field: FieldDefinition,
  context: FormatContext,
): string | undefined {
  const value = getFieldValue(item, field);
  return value === undefined ? undefined : fieldKinds[field.kind].format(value, field, context);
}
