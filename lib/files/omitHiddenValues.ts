import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import { getTypeFields, listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { FieldValue, FieldValues } from '@/lib/model/values';

function pickVisibleValues(values: FieldValues, fields: readonly FieldDefinition[]): FieldValues {
  const visibleValues: Record<string, FieldValue> = {};
  for (const { key, storageKey = key, kind, property } of fields) {
    const value = property ? undefined : values[storageKey];
    if (value !== undefined && fieldKinds[kind].isValue(value)) visibleValues[storageKey] = value;
  }
  return visibleValues;
}

/** Removes what a previous list type left behind. The sender cannot see it, so it is not shared. */
export function omitHiddenListValues(list: List): List {
  const { hasColumns, listFields = [] } = listTypes[list.type];
  return {
    ...list,
    columns: hasColumns ? list.columns : [],
    fields: pickVisibleValues(list.fields, listFields),
  };
}

export function omitHiddenItemValues(items: readonly Item[], list: List): Item[] {
  const { hasLevels, subitemStyle } = listTypes[list.type];
  const fields = getTypeFields(list);
  return items.map((item) => ({
    ...item,
    level: hasLevels ? item.level : 1,
    subitems: subitemStyle ? item.subitems : [],
    fields: pickVisibleValues(item.fields, fields),
  }));
}
