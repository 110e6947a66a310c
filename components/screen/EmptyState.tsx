import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FittedMascotScene, type SceneName } from '@/components/mascot/MascotScene';
import { sizes, spacing } from '@/lib/design/metrics';

const MIN_SCENE_HEIGHT = 88;
const MAX_SCENE_HEIGHT = 210;
const MAX_TITLE_WIDTH = 260;
const MAX_MESSAGE_WIDTH = 300;

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message?: string;
  /** Keeps the content clear of the screen's floating "+". */
  isAboveAddButton?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or not-found state. */
export function EmptyState({ scene, title, message, isAboveAddButton, children }: EmptyStateProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.scene}>
        <FittedMascotScene name={scene} />
      </View>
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
      <View style={[styles.bottomSpacer, isAboveAddButton && styles.addButtonClearance]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  // The scene takes the height that the texts and buttons leave, so that they need no scrolling.
  scene: {
    alignSelf: 'stretch',
    flexGrow: 4,
    height: MIN_SCENE_HEIGHT,
    maxHeight: MAX_SCENE_HEIGHT,
  },
  // Where there is room, this lifts the content to the optical centre.
  bottomSpacer: { flexGrow: 1, height: spacing.sm, maxHeight: sizes.addButtonClearance },
  addButtonClearance: { height: sizes.addButton + spacing.sm },
  text: { textAlign: 'center' },
  title: { marginTop: spacing.xs },
  message: { marginBottom: spacing.xs },
});
