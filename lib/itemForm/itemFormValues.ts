import isEqual from 'fast-deep-equal';

import { copyChangedValues } from '@/lib/changes/copyChangedValues';
import { getFieldValue } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import type { DateKind, Item, OutlineLevel, Repeat, Subitem } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { mergeSubitems } from './mergeSubitems';

/** What the Item Editor holds. It is JSON, and `null` is empty, as react-hook-form requires. */
export interface ItemFormValues {
  /** The raw text of each field, by `getTextKey`. */
  texts: Record<string, string>;
  /** Null for a stored date without a tag, such as an imported one. */
  dateKind: DateKind | null;
  reminderLeadMinutes: number | null;
  repeat: Repeat | null;
  category: string;
  level: OutlineLevel;
  subitems: Subitem[];
  mediaIds: string[];
}

/** The values when an editor opened, and its values now. Only their difference is saved. */
export interface ItemFormEdit {
  initialValues: ItemFormValues;
  values: ItemFormValues;
}

export interface ItemDraft extends ItemFormEdit {
  /** Media clean-up reads this, so that it keeps the attachments of an unsaved item. */
  mediaIds: readonly string[];
}

/**
 * A common field has its property as key in every list type, such as `coordinate`. Other keys are
 * escaped, because react-hook-form reads dots, brackets and digits in a name as a path.
 */
export function getTextKey({ property, key }: FieldDefinition): string {
  return property ?? `field_${key.replace(/\W/g, (character) => `_${character.charCodeAt(0)}`)}`;
}

export function getTextName(field: FieldDefinition): `texts.${string}` {
  return `texts.${getTextKey(field)}`;
}

export function toFormValues(item: Item, list: List, context: FormatContext): ItemFormValues {
  const texts: Record<string, string> = {};
  for (const field of getItemFields(list)) {
    const value = getFieldValue(item, field);
    texts[getTextKey(field)] =
      value === undefined ? '' : fieldKinds[field.kind].formatForEditing(value, field, context);
  }
  return {
    texts,
    dateKind: item.dateKind ?? (item.date ? null : (listTypes[list.type].defaultDateKind ?? 'due')),
    reminderLeadMinutes: item.reminderLeadMinutes ?? null,
    repeat: item.repeat ?? null,
    category: item.category,
    level: item.level,
    subitems: [...item.subitems],
    mediaIds: [...item.mediaIds],
  };
}

export function hasChanges({ initialValues, values }: ItemFormEdit): boolean {
  return !isEqual(initialValues, values);
}

/** Returns undefined if there is nothing to keep. */
export function toDraft(edit: ItemFormEdit): ItemDraft | undefined {
  return hasChanges(edit) ? { ...edit, mediaIds: edit.values.mediaIds } : undefined;
}

/** Repeats the changes of `draft` on `currentValues`, since the item may have changed meanwhile. */
export function restoreDraft(
  currentValues: ItemFormValues,
  { initialValues, values }: ItemFormEdit,
): ItemFormValues {
  return {
    ...copyChangedValues(currentValues, initialValues, values),
    texts: copyChangedValues(currentValues.texts, initialValues.texts, values.texts),
    subitems: [...mergeSubitems(currentValues.subitems, initialValues.subitems, values.subitems)],
  };
}
