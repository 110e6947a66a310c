import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormRow } from '@/components/form/FormRow';
import { spacing } from '@/lib/design/metrics';
import { getFieldLabel } from '@/lib/fields/fieldAccess';
import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import type { TranslationKey } from '@/lib/i18n/formatContext';

import type { FieldEditorProps } from '../fieldEditorProps';
import { FieldInput } from '../FieldInput';
import type { RowInput } from '../RowInput';

type InputOptions = ComponentProps<typeof RowInput> & { placeholderKey?: TranslationKey };

const VERBATIM = { lines: 'wrapped', autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_OPTIONS: Partial<Record<FieldKindId, InputOptions>> = {
  text: { lines: 'wrapped' },
  multilineText: { lines: 'multiple' },
  phone: { keyboardType: 'phone-pad', placeholderKey: 'fields.placeholders.phone' },
  email: {
    ...VERBATIM,
    keyboardType: 'email-address',
    placeholderKey: 'fields.placeholders.email',
  },
  url: { ...VERBATIM, keyboardType: 'url', placeholderKey: 'fields.placeholders.url' },
  address: {
    lines: 'wrapped',
    autoCapitalize: 'words',
    placeholderKey: 'fields.placeholders.address',
  },
  coordinate: {
    ...VERBATIM,
    keyboardType: 'numbers-and-punctuation',
    placeholderKey: 'fields.placeholders.coordinate',
  },
};

export function TextFieldEditor(editor: FieldEditorProps) {
  const { field, context, error, trailing } = editor;
  const { placeholderKey = 'fields.placeholders.text', ...inputProps } =
    INPUT_OPTIONS[field.kind] ?? {};
  return (
    <FormRow label={getFieldLabel(field, context)} error={error}>
      <View style={styles.content}>
        <FieldInput
          {...inputProps}
          editor={editor}
          placeholder={context.t(placeholderKey)}
          style={styles.input}
        />
        {trailing}
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  // `trailing` moves below the input when it would leave the input less than its minimum width.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  input: { minWidth: 104 },
});
