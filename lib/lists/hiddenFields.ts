import { getFieldLabel, getFieldValue } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List, ListTypeId } from '@/lib/model/list';

function getStorageKey({ property, storageKey, key }: FieldDefinition): string {
  return property ?? `fields.${storageKey ?? key}`;
}

/** The labels of what `list` has values for, and would stop showing as a list of `type`. */
export function getHiddenFieldLabels(
  list: List,
  items: readonly Item[],
  type: ListTypeId,
  context: FormatContext,
): string[] {
  const shownListFields = listTypes[type].listFields ?? [];
  const hiddenListFields = (listTypes[list.type].listFields ?? []).filter(
    ({ key }) =>
      list.fields[key] !== undefined && !shownListFields.some((field) => field.key === key),
  );
  return [
    ...getHiddenItemLabels(list, items, { ...list, type }, context),
    ...hiddenListFields.map((field) => getFieldLabel(field, context)),
  ];
}

/** The labels of what `items` show in `list`, and would not show in a list like `target`. */
export function getHiddenItemLabels(
  list: List,
  items: readonly Item[],
  target: Pick<List, 'type' | 'columns'>,
  context: FormatContext,
): string[] {
  const before = listTypes[list.type];
  const after = listTypes[target.type];
  const shownKeys = new Set(getItemFields(target).map(getStorageKey));

  const labels = getItemFields(list)
    .filter(
      (field) =>
        !shownKeys.has(getStorageKey(field)) &&
        items.some((item) => (getFieldValue(item, field) ?? false) !== false),
    )
    .map((field) => getFieldLabel(field, context));

  if (before.subitemStyle && !after.subitemStyle && items.some((item) => item.subitems.length)) {
    labels.push(context.t(`listEditor.hiddenFields.${before.subitemStyle}`));
  }
  if (before.hasLevels && !after.hasLevels && items.some(({ level }) => level > 1)) {
    labels.push(context.t('listEditor.hiddenFields.levels'));
  }
  if (!before.hasLogDates && after.hasLogDates) {
    const hasReminder = items.some(({ reminderLeadMinutes }) => reminderLeadMinutes !== undefined);
    if (hasReminder) labels.push(context.t('today.reminder.label'));
    if (items.some(({ repeat }) => repeat)) labels.push(context.t('today.repeat.label'));
  }
  return labels;
}
