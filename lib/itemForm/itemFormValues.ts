import isEqual from 'fast-deep-equal';

import { copyChangedValues } from '@/lib/changes/copyChangedValues';
import { getFieldValue } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import type { DateKind, Item, OutlineLevel, Repeat, Subitem } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { UnitSelection } from '@/lib/units/units';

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
  /** The units of the weights and distances that were typed without one. Older drafts lack it. */
  units?: UnitSelection;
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
export function toDraft(edit: ItemFormEdit, units: UnitSelection): ItemDraft | undefined {
  return hasChanges(edit) ? { ...edit, mediaIds: edit.values.mediaIds, units } : undefined;
}

/** Repeats the changes of `draft` on `currentValues`, since the item may have changed meanwhile. */
export function restoreDraft(
  currentValues: ItemFormValues,
  { initialValues, values, units }: ItemDraft,
  list: List,
  context: FormatContext,
): ItemFormValues {
  const texts = { ...copyChangedValues(currentValues.texts, initialValues.texts, values.texts) };
  for (const field of getItemFields(list)) {
    const textKey = getTextKey(field);
    const text = values.texts[textKey];
    if (units && text && text !== initialValues.texts[textKey]) {
      texts[textKey] = convertUnits(text, field, units, context);
    }
  }
  return {
    ...copyChangedValues(currentValues, initialValues, values),
    texts,
    subitems: [...mergeSubitems(currentValues.subitems, initialValues.subitems, values.subitems)],
  };
}

/** Rewrites `text` only if it has another value in `context.units` than in `typedUnits`. */
function convertUnits(
  text: string,
  field: FieldDefinition,
  typedUnits: UnitSelection,
  context: FormatContext,
): string {
  const kind = fieldKinds[field.kind];
  const typedResult = kind.parse(text, field, { ...context, units: typedUnits });
  if (!typedResult.isValid || isEqual(typedResult, kind.parse(text, field, context))) return text;
  return kind.formatForEditing(typedResult.value, field, context);
}
