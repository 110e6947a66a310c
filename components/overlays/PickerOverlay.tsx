import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useTheme } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { sizes } from '@/lib/design/metrics';

interface PickerOverlayProps {
  title: string;
  onClose(): void;
  headerButton?: ReactNode;
  children: ReactNode;
}

/** A full-screen choice for `showOverlay`. The screen beneath keeps its unsaved state. */
export function PickerOverlay({ title, onClose, headerButton, children }: PickerOverlayProps) {
  const { colors } = useTheme();
  useHardwareBack(true, onClose);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(120)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <SafeAreaView style={styles.safeArea}>
        <View style={styles.column}>
          <ScreenHeader title={title} onClose={onClose}>
            {headerButton}
          </ScreenHeader>
          {children}
        </View>
      </SafeAreaView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.readableWidth },
});
