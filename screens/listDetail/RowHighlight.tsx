import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

export const HIGHLIGHT_DURATION_MS = 2000;
const INITIAL_OPACITY = 0.2;

/** A tint over its parent row that fades out. */
export function RowHighlight() {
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
