import isEqual from 'fast-deep-equal';

import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { DataColumn, List, ListOptions, ListTypeId } from '@/lib/model/list';
import type { FieldValues } from '@/lib/model/values';

import { formatCategories, parseCategories } from './categories';
import { getDefaultListOptions } from './createList';

/** The part of a list that the List Editor changes. */
export type ListSettings = Pick<List, 'name' | 'type'> & Omit<ListOptions, 'outlineShownLevel'>;

/** The editor's state. It is JSON without undefined values, so it can be stored as a draft. */
export interface ListFormValues extends Omit<
  ListSettings,
  'categories' | 'columns' | 'currency' | 'fields'
> {
  categoriesText: string;
  columns: DataColumn[];
  /** Empty for the currency in Settings. */
  currency: string;
  /** The raw text of each of the type's `listFields`, by key. */
  fieldTexts: Record<string, string>;
}

const ALL_LIST_FIELDS = Object.values(listTypes).flatMap(({ listFields = [] }) => listFields);

function formatFieldText(fields: FieldValues, field: FieldDefinition, context: FormatContext) {
  const value = fields[field.key];
  const kind = fieldKinds[field.kind];
  return value !== undefined && kind.isValue(value)
    ? kind.formatForEditing(value, field, context)
    : '';
}

export function createFormValues(list: ListSettings, context: FormatContext): ListFormValues {
  return {
    name: list.name,
    type: list.type,
    icon: list.icon,
    tint: list.tint,
    cellLayout: list.cellLayout,
    marker: list.marker,
    threeState: list.threeState,
    hideInactive: list.hideInactive,
    completedSection: list.completedSection,
    condensed: list.condensed,
    sortMode: list.sortMode,
    categoriesText: formatCategories(list.categories),
    columns: [...list.columns],
    currency: list.currency ?? '',
    // The fields of all types are included, so that a change of type shows a value kept earlier.
    fieldTexts: Object.fromEntries(
      ALL_LIST_FIELDS.map((field) => [field.key, formatFieldText(list.fields, field, context)]),
    ),
  };
}

export function getEditedValues(
  initialValues: ListFormValues,
  values: ListFormValues,
): Partial<ListFormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => !isEqual(value, initialValues[key as keyof ListFormValues]),
    ),
  );
}

/**
 * An option that still has the old type's default takes the new type's. One that the user chose
 * stays, unless the new type does not offer it.
 */
export function changeFormType(values: ListFormValues, type: ListTypeId): ListFormValues {
  const previousDefaults = getDefaultListOptions(values.type);
  const defaults = getDefaultListOptions(type);
  const { markers, hasCellLayouts, hasCondensedMode } = listTypes[type];

  function carryOver<Key extends keyof ListOptions & keyof ListFormValues>(key: Key) {
    return isEqual(values[key], previousDefaults[key]) ? defaults[key] : values[key];
  }

  return {
    ...values,
    type,
    icon: carryOver('icon'),
    tint: carryOver('tint'),
    sortMode: carryOver('sortMode'),
    completedSection: carryOver('completedSection'),
    marker: markers.includes(values.marker) ? carryOver('marker') : defaults.marker,
    cellLayout: hasCellLayouts ? values.cellLayout : defaults.cellLayout,
    condensed: hasCondensedMode ? values.condensed : false,
    columns: values.columns.length > 0 ? values.columns : [...defaults.columns],
  };
}

/** Returns the message for an invalid text of one of the type's `listFields`, or undefined. */
export function getFieldTextError(text: string, field: FieldDefinition, context: FormatContext) {
  if (text.trim() === '') return undefined;
  const result = fieldKinds[field.kind].parse(text.trim(), field, context);
  return result.isValid ? undefined : result.message;
}

/** An untouched text may be rounded, so only edited ones are read. An empty one clears its value. */
function parseEditedFields(
  initialValues: ListFormValues,
  { type, fieldTexts }: ListFormValues,
  context: FormatContext,
): FieldValues {
  const editedFields = (listTypes[type].listFields ?? []).filter(
    ({ key }) => fieldTexts[key] !== initialValues.fieldTexts[key],
  );
  return Object.fromEntries(
    editedFields.map((field) => {
      const text = fieldTexts[field.key]?.trim();
      const result = text ? fieldKinds[field.kind].parse(text, field, context) : undefined;
      return [field.key, result?.isValid ? result.value : undefined];
    }),
  );
}

/** The settings that differ from `initialValues`. `fields` has only the edited list fields. */
export function getEditedSettings(
  initialValues: ListFormValues,
  values: ListFormValues,
  context: FormatContext,
): Partial<ListSettings> {
  const { name, categoriesText, columns, currency, fieldTexts, ...options } = getEditedValues(
    initialValues,
    values,
  );
  // A type without columns neither shows nor validates them.
  const shownColumns = listTypes[values.type].hasColumns ? columns : undefined;
  return {
    ...options,
    ...(name !== undefined && { name: name.trim() }),
    ...(categoriesText !== undefined && { categories: parseCategories(categoriesText) }),
    ...(shownColumns && {
      columns: shownColumns.map((column) => ({ ...column, name: column.name.trim() })),
    }),
    ...(currency !== undefined && { currency: currency || undefined }),
    ...(fieldTexts && { fields: parseEditedFields(initialValues, values, context) }),
  };
}
