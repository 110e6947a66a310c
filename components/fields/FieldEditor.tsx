import type { ComponentType } from 'react';

import type { FieldKindId } from '@/lib/fields/fieldDefinition';

import { BooleanFieldEditor } from './editors/BooleanFieldEditor';
import { ChoiceFieldEditor } from './editors/ChoiceFieldEditor';
import { DateFieldEditor } from './editors/DateFieldEditor';
import { NumberFieldEditor } from './editors/NumberFieldEditor';
import { TextFieldEditor } from './editors/TextFieldEditor';
import type { FieldEditorProps } from './fieldEditorProps';

const EDITORS: Record<FieldKindId, ComponentType<FieldEditorProps>> = {
  text: TextFieldEditor,
  multilineText: TextFieldEditor,
  phone: TextFieldEditor,
  email: TextFieldEditor,
  url: TextFieldEditor,
  address: TextFieldEditor,
  coordinate: TextFieldEditor,
  integer: NumberFieldEditor,
  decimal: NumberFieldEditor,
  money: NumberFieldEditor,
  weight: NumberFieldEditor,
  distance: NumberFieldEditor,
  date: DateFieldEditor,
  boolean: BooleanFieldEditor,
  choice: ChoiceFieldEditor,
};

/** The table row that edits a field of any kind. */
export function FieldEditor(props: FieldEditorProps) {
  const Editor = EDITORS[props.field.kind];
  return <Editor {...props} />;
}
