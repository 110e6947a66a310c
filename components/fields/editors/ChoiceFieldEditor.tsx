import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing } from '@/lib/design/metrics';
import { getFieldLabel } from '@/lib/fields/fieldAccess';

import { ChipStrip } from '../ChipStrip';
import type { FieldEditorProps } from '../fieldEditorProps';

/** Tapping the selected choice clears the field. */
export function ChoiceFieldEditor({ field, context, text, onChange }: FieldEditorProps) {
  const isNarrow = useIsNarrowWindow();
  const label = getFieldLabel(field, context);
  const options = (field.choices ?? []).map(({ value, labelKey }) => ({
    value,
    label: context.t(labelKey),
  }));
  return (
    <View>
      <AppText variant={isNarrow ? 'secondary' : 'body'} color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <ChipStrip
        label={label}
        options={options}
        value={text}
        onChange={(value) => onChange(value === text ? '' : value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
