import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormRow } from '@/components/form/FormRow';
import { spacing } from '@/lib/design/metrics';
import { getFieldLabel } from '@/lib/fields/fieldAccess';
import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import type { TranslationKey } from '@/lib/i18n/formatContext';

import type { FieldEditorProps } from '../fieldEditorProps';
import { RowInput } from '../RowInput';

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

export function TextFieldEditor({
  field,
  context,
  text,
  error,
  onChange,
  onBlur,
  inputRef,
  onNext,
  trailing,
}: FieldEditorProps) {
  const label = getFieldLabel(field, context);
  const { placeholderKey = 'fields.placeholders.text', ...inputProps } =
    INPUT_OPTIONS[field.kind] ?? {};
  return (
    <FormRow label={label} error={error}>
      <View style={styles.content}>
        <RowInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          placeholder={context.t(placeholderKey)}
          value={text}
          onChangeText={onChange}
          onBlur={onBlur}
          onNext={onNext}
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
