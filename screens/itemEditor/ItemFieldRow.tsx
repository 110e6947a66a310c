import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FieldEditor } from '@/components/fields/FieldEditor';
import { useFormatContext } from '@/contexts/FormatContext';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { getTextName, type ItemFormValues } from '@/lib/itemForm/itemFormValues';
import type { List } from '@/lib/model/list';

interface ItemFieldRowProps {
  list: List;
  field: FieldDefinition;
  /** The field that Return moves to. */
  nextField?: FieldDefinition;
  trailing?: ReactNode;
}

/** Connects a field's editor to the item form. */
export function ItemFieldRow({ list, field, nextField, trailing }: ItemFieldRowProps) {
  const context = useFormatContext(list);
  const { setFocus } = useFormContext<ItemFormValues>();
  const {
    field: { value = '', onChange, onBlur, ref },
    fieldState,
  } = useController<ItemFormValues, `texts.${string}`>({ name: getTextName(field) });

  return (
    <FieldEditor
      field={field}
      context={context}
      text={value}
      error={fieldState.error?.message}
      onChange={onChange}
      onBlur={onBlur}
      inputRef={ref}
      onNext={nextField && (() => setFocus(getTextName(nextField)))}
      trailing={trailing}
    />
  );
}
