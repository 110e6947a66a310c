import { getDay, getTime, setTime } from '@/lib/dates/localDate';
import { getFieldValue, setFieldValue } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { clearDueDone, dueDoneField } from '@/lib/items/dueState';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import type { Item, Repeat } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { LocalDate } from '@/lib/model/values';

import { getTextKey, type ItemFormEdit, type ItemFormValues } from './itemFormValues';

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
  { initialValues, values }: ItemFormEdit,
  context: FormatContext,
): ParsedItemForm {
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
  item = { ...item, ...getDateOptions(initialItem, item.date, list, values) };

  // A tick that a to-do list left behind would keep the new date from being overdue or reminding.
  if (!fields.includes(dueDoneField) && item.date !== initialItem.date) item = clearDueDone(item);

  // A rule across fields would judge the previous value of a field whose text is invalid.
  if (Object.keys(errors).length > 0) return { item, errors };
  const itemError = listTypes[list.type].validateItem?.(item, context);
  const invalidField = fields.find(({ key }) => key === itemError?.fieldKey);
  if (itemError && invalidField) errors[getTextKey(invalidField)] = itemError.message;
  return { item, errors };
}

/** The tag, the reminder and the repeat rule exist only with a date. */
function getDateOptions(
  initialItem: Item,
  date: LocalDate | undefined,
  list: List,
  { dateKind, reminderLeadMinutes, repeat }: ItemFormValues,
): Partial<Item> {
  if (!date) return { dateKind: undefined, reminderLeadMinutes: undefined, repeat: undefined };
  return {
    dateKind: listTypes[list.type].hasLogDates ? initialItem.dateKind : (dateKind ?? undefined),
    reminderLeadMinutes: reminderLeadMinutes ?? undefined,
    repeat: repeat ? anchorRepeat(repeat, date, initialItem) : undefined,
  };
}

/** Another day or frequency starts the series again at `date`. Another time keeps its days. */
function anchorRepeat(repeat: Repeat, date: LocalDate, initialItem: Item): Repeat {
  const { repeat: initialRepeat, date: initialDate = '' } = initialItem;
  const { frequency, nextItemId } = repeat;
  if (frequency !== initialRepeat?.frequency || getDay(date) !== getDay(initialDate)) {
    return { frequency, anchorDate: date, nextItemId };
  }
  if (date === initialDate) return initialRepeat;
  return { ...initialRepeat, anchorDate: setTime(initialRepeat.anchorDate, getTime(date)) };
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
