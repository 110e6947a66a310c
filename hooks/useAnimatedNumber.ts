import { useState } from 'react';
import { Animated } from 'react-native';

export function useAnimatedNumber(initialValue: number): Animated.Value {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  return animatedValue;
}
