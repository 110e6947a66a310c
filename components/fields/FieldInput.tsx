import type { ComponentProps } from 'react';

import { getFieldLabel } from '@/lib/fields/fieldAccess';

import type { FieldEditorProps } from './fieldEditorProps';
import { RowInput } from './RowInput';

type FieldInputProps = ComponentProps<typeof RowInput> & { editor: FieldEditorProps };

/** The input of a field that is typed. */
export function FieldInput({ editor, ...inputProps }: FieldInputProps) {
  const { field, context, text, onChange, onBlur, inputRef, onNext } = editor;
  return (
    <RowInput
      {...inputProps}
      ref={inputRef}
      aria-label={getFieldLabel(field, context)}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      onNext={onNext}
    />
  );
}
