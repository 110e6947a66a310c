import { createContext, use, useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

export const HIGHLIGHT_DURATION_MS = 2000;
const INITIAL_OPACITY = 0.2;

/** A context, so that highlighting an item renders no row again. */
export const HighlightedItemIdContext = createContext<string | undefined>(undefined);

/** Covers its parent with a tint that fades out, if `itemId` is the highlighted item. */
export function RowHighlight({ itemId }: { itemId: string }) {
  return use(HighlightedItemIdContext) === itemId && <FadingTint key={itemId} />;
}

function FadingTint() {
  const { colors } = useTheme();
  const opacity = useAnimatedNumber(INITIAL_OPACITY);

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 0,
      duration: HIGHLIGHT_DURATION_MS,
      useNativeDriver: true,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors.focus, opacity }]}
    />
  );
}

const styles = StyleSheet.create({
  tint: { pointerEvents: 'none' },
});
