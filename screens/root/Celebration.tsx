import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { radii, spacing } from '@/lib/design/metrics';
import { MascotScene } from '@/components/mascot/MascotScene';
import { useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useCommitListener } from '@/hooks/useCommitListener';
import { isListFinishedBy } from '@/lib/lists/isListFinishedBy';

const DURATION_MS = 1400;
const CONFETTI_COUNT = 18;

/** A short burst when the last item of a checklist is ticked. Touches pass through it. */
export function Celebration() {
  const { t } = useTranslation();
  const store = useAppStore();
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(false);

  useCommitListener((changeSet) => {
    const { lists, totalsByListId } = store.getState();
    if (!isListFinishedBy(changeSet, lists, totalsByListId)) return;
    AccessibilityInfo.announceForAccessibility(t('listTypes.summary.allDone'));
    setIsPlaying(!isMotionReduced);
  });

  return isPlaying ? <Burst onEnd={() => setIsPlaying(false)} /> : null;
}

function Burst({ onEnd }: { onEnd(): void }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const progress = useAnimatedNumber(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start(() => handleEnd());
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.08, 0.8, 1],
    outputRange: [0, 1, 1, 0],
  });
  const scale = progress.interpolate({
    inputRange: [0, 0.12, 0.2, 1],
    outputRange: [0.5, 1.08, 1, 1],
  });

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.frame, { opacity }]}>
      <View style={styles.center}>
        {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
          <Confetti key={index} index={index} progress={progress} />
        ))}
        <Animated.View
          style={[
            styles.badge,
            { backgroundColor: colors.card, boxShadow: shadows.floating, transform: [{ scale }] },
          ]}
        >
          <MascotScene name="allDone" width={112} />
          <AppText variant="heading">{t('listTypes.summary.allDone')}</AppText>
        </Animated.View>
      </View>
    </Animated.View>
  );
}

/** One piece, which flies out from the centre and then sinks. */
function Confetti({ index, progress }: { index: number; progress: Animated.Value }) {
  const { chartColors } = useTheme();
  const angle = (2 * Math.PI * index) / CONFETTI_COUNT;
  const distance = 115 + (index % 3) * 18;
  const [x, y] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
  const inputRange = [0, 0.25, 1];
  const transform = [
    { translateX: progress.interpolate({ inputRange, outputRange: [0, x, x * 1.15] }) },
    { translateY: progress.interpolate({ inputRange, outputRange: [0, y, y + 50] }) },
    {
      rotate: progress.interpolate({
        inputRange: [0, 1],
        outputRange: ['0rad', `${angle + 3}rad`],
      }),
    },
  ];
  const backgroundColor = chartColors[index % chartColors.length];
  return <Animated.View style={[styles.confetti, { backgroundColor, transform }]} />;
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', paddingBottom: 180, pointerEvents: 'none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.sheet,
  },
  confetti: { position: 'absolute', width: 12, height: 7, borderRadius: 3 },
});
