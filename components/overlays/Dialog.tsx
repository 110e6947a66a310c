import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';

import { Backdrop } from './Backdrop';
import { ModalFrame } from './ModalFrame';

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ title, message, onClose, children }: DialogProps) {
  const { colors, shadows } = useTheme();

  return (
    <ModalFrame title={title} onClose={onClose}>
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
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  card: { flexGrow: 0, width: '100%', maxWidth: 380, borderRadius: radii.sheet },
  content: { padding: spacing.xl, gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
