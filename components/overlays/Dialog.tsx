import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { radii, spacing } from '@/lib/design/metrics';

import { Backdrop } from './Backdrop';

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ title, message, onClose, children }: DialogProps) {
  const { colors, shadows } = useTheme();
  useHardwareBack(true, onClose);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(120)}
      style={StyleSheet.absoluteFill}
    >
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <SafeAreaView style={[styles.frame, styles.centered]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            style={[styles.card, { backgroundColor: colors.card, boxShadow: shadows.floating }]}
            contentContainerStyle={styles.content}
          >
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message ? (
              <AppText color="secondaryText" style={styles.message}>
                {message}
              </AppText>
            ) : null}
            {children}
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  card: { flexGrow: 0, width: '100%', maxWidth: 380, borderRadius: radii.sheet },
  content: { padding: spacing.xl, gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
