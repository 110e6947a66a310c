import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

const STROKE_WIDTH = 4;
const FILL_DURATION_MS = 350;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** The id of what is measured. A recycled row gets another id, and must not animate. */
  subjectId?: string;
  size?: number;
}

/** A drawing only: the text beside it states the progress for screen readers. */
export function ProgressRing({ progress, subjectId, size = 28 }: ProgressRingProps) {
  const { colors } = useTheme();
  const shownProgress = useSharedValue(progress);
  const previousSubjectId = useRef(subjectId);

  useEffect(() => {
    const isSameSubject = previousSubjectId.current === subjectId;
    previousSubjectId.current = subjectId;
    // `withTiming` jumps to its target when the system asks for reduced motion.
    shownProgress.set(
      isSameSubject ? withTiming(progress, { duration: FILL_DURATION_MS }) : progress,
    );
  }, [progress, subjectId, shownProgress]);

  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
    // A round cap would draw a dot at zero.
    strokeOpacity: shownProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.progressTrack} />
        <AnimatedCircle
          {...circle}
          animatedProps={fillProps}
          stroke={colors.focus}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
        />
      </Svg>
      {progress >= 1 && <Icon name="check-bold" size={size / 2} color="focus" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
