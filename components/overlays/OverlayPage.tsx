import { useEffect, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useHardwareBack } from '@/hooks/useHardwareBack';

const FADE_DURATION_MS = 160;

/** The frame of a full-screen page for `showOverlay`. Back and the escape gesture close it. */
export function OverlayPage({ onClose, children }: { onClose(): void; children: ReactNode }) {
  const opacity = useAnimatedNumber(0);
  useHardwareBack(true, onClose);
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, { opacity }]}>
      {children}
    </Animated.View>
  );
}
