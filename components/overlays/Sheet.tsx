import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';

import { Backdrop } from './Backdrop';
import { ModalFrame } from './ModalFrame';

const MAX_WIDTH = 560;
const MAX_HEIGHT_FRACTION = 0.85;
const SLIDE_ANIMATION = { duration: 220 };

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <ModalFrame title={title} onClose={onClose} fadesOut>
      <Backdrop onPress={onClose} />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          enablePanDownToClose
          onClose={onClose}
          animationConfigs={SLIDE_ANIMATION}
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          backgroundComponent={null}
          handleComponent={null}
          style={[styles.sheet, { backgroundColor: colors.card }]}
        >
          <BottomSheetScrollView
            focusable
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          >
            <View style={[styles.handle, { backgroundColor: colors.hairline }]} />
            <AppText variant="cardTitle" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    width: 40,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radii.round,
    alignSelf: 'center',
  },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
