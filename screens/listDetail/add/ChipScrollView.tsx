import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CHIP_PADDING } from '@/components/Chip';
import { spacing } from '@/lib/design/metrics';

/** A line of chips below the add field. It scrolls to the screen's edges and keeps the keyboard open. */
export function ChipScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter - CHIP_PADDING },
});
