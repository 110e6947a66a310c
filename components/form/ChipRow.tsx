import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipGroup } from '@/components/ChipGroup';
import { spacing } from '@/lib/design/metrics';

import { rowStyles } from './rowStyles';

/** A label and its chips. The chips move below the label when they do not fit beside it. */
export function ChipRow<Value extends string | number>(
  props: ComponentProps<typeof ChipGroup<Value>>,
) {
  return (
    <View style={[rowStyles.row, styles.row]}>
      <AppText style={styles.label}>{props.label}</AppText>
      <ChipGroup {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: spacing.xs },
  label: { paddingVertical: spacing.sm },
});
