import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FittedMascotScene, type SceneName } from '@/components/mascot/MascotScene';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { sizes, spacing } from '@/lib/design/metrics';

const SCENE_HEIGHTS = { min: 88, compactMax: 148, regularMax: 210 };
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
  const isCompact = useIsShortWindow();
  const maxSceneHeight = isCompact ? SCENE_HEIGHTS.compactMax : SCENE_HEIGHTS.regularMax;
  const compactPadding = isAboveAddButton ? sizes.addButton + spacing.lg : spacing.lg;
  const paddingBottom = isCompact ? compactPadding : sizes.addButtonClearance;
  return (
    <ScrollView
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={[styles.scene, { maxHeight: maxSceneHeight }]}>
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
    paddingTop: spacing.md,
  },
  // The scene takes the height that the texts and buttons leave, so that they need no scrolling.
  scene: {
    alignSelf: 'stretch',
    flexGrow: 1,
    height: SCENE_HEIGHTS.min,
  },
  text: { textAlign: 'center' },
  title: { marginTop: spacing.xs },
  message: { marginBottom: spacing.sm },
});
