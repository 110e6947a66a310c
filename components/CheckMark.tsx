import { useEffect, useRef } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { radii } from '@/lib/design/metrics';
import type { ItemState } from '@/lib/model/item';

import { Icon } from './Icon';

interface CheckMarkProps {
  state: ItemState;
  /** The id of what is ticked. A recycled row gets another id, and must not animate. */
  subjectId?: string;
  size?: number;
}

/** The drawing of a check box. The caller supplies the touch target and the role. */
export function CheckMark({ state, subjectId, size = 24 }: CheckMarkProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scale = useAnimatedNumber(1);
  const previous = useRef({ state, subjectId });

  useEffect(() => {
    const isToggled = previous.current.subjectId === subjectId && previous.current.state !== state;
    previous.current = { state, subjectId };
    if (!isToggled || isMotionReduced) return;
    scale.setValue(0.75);
    Animated.spring(scale, {
      toValue: 1,
      friction: 4,
      tension: 220,
      useNativeDriver: true,
    }).start();
  }, [state, subjectId, scale, isMotionReduced]);

  const surface = {
    normal: { backgroundColor: colors.card, borderColor: colors.controlOutline },
    completed: { backgroundColor: colors.completed, borderColor: colors.completed },
    inactive: { backgroundColor: colors.mutedFill, borderColor: colors.hairline },
  }[state];

  return (
    <Animated.View
      style={[styles.box, surface, { width: size, height: size, transform: [{ scale }] }]}
    >
      {state === 'completed' && <Icon name="check-bold" size={size * 0.67} color="labelOnFill" />}
      {state === 'inactive' && <Icon name="minus" size={size * 0.67} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderCurve: 'continuous',
  },
});
