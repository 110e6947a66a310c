import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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
  // Each chip has 2 points of padding around it.
  content: { paddingHorizontal: spacing.gutter - 2 },
});
