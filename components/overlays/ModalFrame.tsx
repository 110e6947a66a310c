import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useHardwareBack } from '@/hooks/useHardwareBack';

const FADE_DURATION_MS = 120;

interface ModalFrameProps {
  title: string;
  onClose(): void;
  fadesOut?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The layer of a dialog, a sheet or a picker. Back and the escape gesture close it. */
export function ModalFrame({ title, onClose, fadesOut, style, children }: ModalFrameProps) {
  useHardwareBack(true, onClose);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={fadesOut ? FadeOut.duration(FADE_DURATION_MS) : undefined}
      style={[StyleSheet.absoluteFill, style]}
    >
      {children}
    </Animated.View>
  );
}
