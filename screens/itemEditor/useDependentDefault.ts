import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { getFieldValue } from '@/lib/fields/fieldAccess';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { EditorTarget } from '@/lib/itemForm/editedItem';
import { getTextName, type ItemFormValues } from '@/lib/itemForm/itemFormValues';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';
import type { FieldValue } from '@/lib/model/values';
import { getItemSource } from '@/stores/actions/itemEditor';

/** Keeps the type's `dependentDefault` of a new item up to date, until the user types over it. */
export function useDependentDefault(
  list: List,
  { isNew, initialItem }: EditorTarget,
  form: UseFormReturn<ItemFormValues>,
) {
  const context = useFormatContext(list);
  const store = useAppStore();
  const rule = isNew ? listTypes[list.type].dependentDefault : undefined;
  const currentDefault = useRef(rule && getFieldValue(initialItem, rule.field));

  const updateDefault = useEffectEvent(() => {
    if (!rule) return;
    const { field, sourceField, getValue } = rule;
    const formatValue = (value?: FieldValue) =>
      value === undefined ? '' : fieldKinds[field.kind].formatForEditing(value, field, context);
    if (form.getValues(getTextName(field)) !== formatValue(currentDefault.current)) return;
    const { orderedItems } = getItemSource(store).getItemIndex(list.id);
    currentDefault.current = getValue(orderedItems, form.getValues(getTextName(sourceField)));
    form.setValue(getTextName(field), formatValue(currentDefault.current));
  });

  useEffect(() => {
    if (!rule) return undefined;
    const sourceName = getTextName(rule.sourceField);
    return form.subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        if (name === sourceName) updateDefault();
      },
    });
  }, [form, rule]);
}
