import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { FormatContext } from '@/lib/i18n/formatContext';

/** Every kind is edited as the text that its `parse` reads. An empty field has the empty string. */
export interface FieldEditorProps {
  field: FieldDefinition;
  context: FormatContext;
  text: string;
  error?: string;
  onChange(text: string): void;
  onBlur?(): void;
  inputRef?: Ref<TextInput>;
  /** Moves the focus on Return. Without it, Return closes the keyboard. */
  onNext?(): void;
  /** A button at the end of a text row. */
  trailing?: ReactNode;
}
