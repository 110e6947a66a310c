import { getFieldValue, setFieldValue } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { getTextKey, type ItemFormEdit } from './itemFormValues';

export interface ParsedItemForm {
  /** Holds the valid values only. */
  item: Item;
  /** Messages by `getTextKey`. */
  errors: Record<string, string>;
}

/**
 * Returns `initialItem` with the form's values. Unchanged text is not parsed, so a value that the
 * editor shows rounded keeps its precision, and an imported value is not refused.
 */
export function parseItemForm(
  initialItem: Item,
  list: List,
  edit: ItemFormEdit,
  context: FormatContext,
): ParsedItemForm {
  const { initialValues, values } = edit;
  const fields = getItemFields(list);
  const errors: Record<string, string> = {};
  let item: Item = {
    ...initialItem,
    category: values.category,
    level: values.level,
    mediaIds: values.mediaIds,
    subitems: values.subitems
      .map((subitem) => ({ ...subitem, text: subitem.text.trim() }))
      .filter(({ text }) => text !== ''),
  };

  for (const field of fields) {
    const textKey = getTextKey(field);
    const text = values.texts[textKey]?.trim() ?? '';
    if (text === (initialValues.texts[textKey]?.trim() ?? '')) continue;
    const result = text === '' ? undefined : fieldKinds[field.kind].parse(text, field, context);
    if (result?.isValid === false) errors[textKey] = result.message;
    else item = setFieldValue(item, field, result?.value);
  }
  item = { ...item, ...getDateOptions(item, list, edit) };

  // A tick that a to-do list left behind would keep the new date from being overdue or reminding.
  const hasHiddenDueTick = item.fields.dueDone && !fields.some(({ key }) => key === 'dueDone');
  if (hasHiddenDueTick && item.date !== initialItem.date) {
    item = { ...item, fields: { ...item.fields, dueDone: undefined } };
  }

  // A rule across fields would judge the previous value of a field whose text is invalid.
  if (Object.keys(errors).length > 0) return { item, errors };
  const itemError = listTypes[list.type].validateItem?.(item, context);
  const invalidField = fields.find(({ key }) => key === itemError?.fieldKey);
  if (itemError && invalidField) errors[getTextKey(invalidField)] = itemError.message;
  return { item, errors };
}

/** The tag, the reminder and the repeat rule exist only with a date. */
function getDateOptions(
  item: Item,
  list: List,
  { initialValues, values }: ItemFormEdit,
): Partial<Item> {
  if (!item.date) return { dateKind: undefined, reminderLeadMinutes: undefined, repeat: undefined };
  const repeat = values.repeat ?? undefined;
  // A new date starts the series again from that date.
  const isDateChanged = values.texts.date !== initialValues.texts.date;
  return {
    dateKind: listTypes[list.type].hasLogDates ? item.dateKind : (values.dateKind ?? undefined),
    reminderLeadMinutes: values.reminderLeadMinutes ?? undefined,
    repeat: repeat && isDateChanged ? { ...repeat, anchorDate: item.date } : repeat,
  };
}

/**
 * False for an item without any text or value. A switch is no content, and neither is a date or a
 * count that `presetItem`, the starting point of a new item, already has.
 */
export function hasContent(item: Item, list: List, presetItem?: Item): boolean {
  function isContent(field: FieldDefinition) {
    const value = getFieldValue(item, field);
    if (value === undefined || field.kind === 'boolean') return false;
    const isPreset = presetItem !== undefined && value === getFieldValue(presetItem, field);
    return !(isPreset && (field.kind === 'date' || field.kind === 'integer'));
  }
  return (
    item.subitems.length > 0 || item.mediaIds.length > 0 || getItemFields(list).some(isContent)
  );
}
