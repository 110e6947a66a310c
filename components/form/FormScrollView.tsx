import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useScrollDivider } from '@/hooks/useScrollDivider';
import { spacing } from '@/lib/design/metrics';

/** Room for a two-line error below the focused field. */
const KEYBOARD_CLEARANCE = 72;

/** A scrolling column of form groups that keeps the focused field above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const dividerProps = useScrollDivider();
  return (
    <KeyboardAwareScrollView
      {...dividerProps}
      focusable
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
