import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { spacing } from '@/lib/design/metrics';

/** Chips that qualify the row above them, so they show no label of their own. */
export function ChipStrip<Value extends string | number>(
  props: ComponentProps<typeof ChipGroup<Value>>,
) {
  return (
    <View style={styles.strip}>
      <ChipGroup {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingStart: spacing.lg, paddingEnd: spacing.md, paddingBottom: spacing.sm },
});
