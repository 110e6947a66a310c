import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useHardwareBack } from '@/hooks/useHardwareBack';

/** The frame of a full-screen page for `showOverlay`. Back and the escape gesture close it. */
export function OverlayPage({ onClose, children }: { onClose(): void; children: ReactNode }) {
  useHardwareBack(true, onClose);
  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Animated.View>
  );
}
