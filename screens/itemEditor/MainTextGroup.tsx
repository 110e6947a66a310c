import type { ComponentProps } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { RowInput } from '@/components/fields/RowInput';
import { FormGroup } from '@/components/form/FormGroup';
import { FormRow } from '@/components/form/FormRow';
import { useFormatContext } from '@/contexts/FormatContext';
import { getFieldLabel } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { getNextTypedField, type EditorLayout } from '@/lib/itemForm/editorLayout';
import { getTextName, type ItemFormValues } from '@/lib/itemForm/itemFormValues';

interface MainTextGroupProps {
  layout: EditorLayout;
  autoFocus: boolean;
}

/** The card with the title and the content. */
export function MainTextGroup({ layout, autoFocus }: MainTextGroupProps) {
  const { setFocus } = useFormContext<ItemFormValues>();
  const { titleField, contentField, typeFields } = layout;
  // Return is a line break in the content, so the type's own fields come first.
  const nextField = getNextTypedField(typeFields) ?? contentField;
  return (
    <FormGroup>
      <MainTextRow
        field={titleField}
        variant="heading"
        lines="wrapped"
        autoFocus={autoFocus}
        onNext={() => setFocus(getTextName(nextField))}
      />
      <MainTextRow field={contentField} lines="multiple" />
    </FormGroup>
  );
}

function MainTextRow({
  field,
  ...inputProps
}: { field: FieldDefinition } & ComponentProps<typeof RowInput>) {
  const label = getFieldLabel(field, useFormatContext());
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController<ItemFormValues, `texts.${string}`>({ name: getTextName(field) });
  return (
    <FormRow error={fieldState.error?.message}>
      <RowInput
        {...inputProps}
        ref={ref}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </FormRow>
  );
}
