import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { MascotScene, type SceneName } from '@/components/mascot/MascotScene';
import { sizes, spacing } from '@/lib/design/metrics';

/** In a lower window, in points at normal text size, a full-size scene pushes the buttons out. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;
const COMPACT_SCENE_WIDTH = 140;
const MAX_TITLE_WIDTH = 260;
const MAX_MESSAGE_WIDTH = 300;

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or not-found state. */
export function EmptyState({ scene, title, message, children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <ScrollView
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <MascotScene name={scene} width={isCompact ? COMPACT_SCENE_WIDTH : undefined} />
      <AppText
        variant="heading"
        role="heading"
        style={[styles.text, styles.title, { maxWidth: MAX_TITLE_WIDTH * fontScale }]}
      >
        {title}
      </AppText>
      {message ? (
        <AppText
          color="secondaryText"
          style={[styles.text, styles.message, { maxWidth: MAX_MESSAGE_WIDTH * fontScale }]}
        >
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
  title: { marginTop: spacing.sm },
  message: { marginBottom: spacing.sm },
});
