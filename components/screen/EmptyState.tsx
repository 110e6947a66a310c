import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { MascotScene, type SceneName } from '@/components/mascot/MascotScene';
import { sizes, spacing } from '@/lib/design/metrics';

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or not-found state. */
export function EmptyState({ scene, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <MascotScene name={scene} />
      <AppText variant="heading" role="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" style={[styles.text, styles.message]}>
          {message}
        </AppText>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingBottom: sizes.addButtonClearance,
  },
  text: { textAlign: 'center' },
  title: { maxWidth: 260, marginTop: spacing.sm },
  message: { maxWidth: 300, marginBottom: spacing.sm },
});
