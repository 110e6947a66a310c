import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useTheme } from '@/contexts/ThemeContext';
import { sizes } from '@/lib/design/metrics';

import { ModalFrame } from './ModalFrame';

interface PickerOverlayProps {
  title: string;
  onClose(): void;
  headerButton?: ReactNode;
  children: ReactNode;
}

/** A full-screen choice for `showOverlay`. The screen beneath keeps its unsaved state. */
export function PickerOverlay({ title, onClose, headerButton, children }: PickerOverlayProps) {
  const { colors } = useTheme();
  return (
    <ModalFrame title={title} onClose={onClose} style={{ backgroundColor: colors.background }}>
      <SafeAreaView style={styles.safeArea}>
        <View style={styles.column}>
          <ScreenHeader title={title} onClose={onClose}>
            {headerButton}
          </ScreenHeader>
          {children}
        </View>
      </SafeAreaView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.readableWidth },
});
