import { useIsFocused } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { PaneContext } from '@/contexts/PaneContext';
import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/lib/design/metrics';

import { Snackbar } from './Snackbar';

interface ScreenProps {
  /** The tab bar below the screen already covers the bottom inset. */
  isTab?: boolean;
  floatingButton?: ReactNode;
  /** A bar at the bottom edge, which rises with the keyboard. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: background, safe areas, readable width and the snackbar. */
export function Screen({ isTab, floatingButton, bottomBar, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { hasSnackbar, tabBarHeight } = use(PaneContext);
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const isStacked = isLargeText || isNarrow;
  const bottomInset = isTab ? 0 : insets.bottom;
  const stickyProps = { enabled: !isTab, offset: { opened: bottomInset + tabBarHeight } };

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.screen}>
        <View style={[styles.screen, styles.column]}>{children}</View>
        {/* It stays inside its parent's bounds, because TalkBack's touch exploration ends there. */}
        <KeyboardStickyView {...stickyProps} pointerEvents="box-none" style={styles.floatingLayer}>
          <View style={[styles.floatingRow, isStacked && styles.stacked, styles.column]}>
            <View style={isStacked ? styles.wideSnackbarSlot : styles.snackbarSlot}>
              {isFocused && hasSnackbar && <Snackbar />}
            </View>
            {floatingButton}
          </View>
        </KeyboardStickyView>
      </View>
      <KeyboardStickyView {...stickyProps}>
        <View
          style={[
            { paddingBottom: bottomInset },
            bottomBar
              ? [styles.bar, { backgroundColor: colors.card, borderColor: colors.hairline }]
              : null,
          ]}
        >
          <View style={styles.column}>{bottomBar}</View>
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
  // Its `pointerEvents` is a prop, because Reanimated drops `box-none` from a style in a browser.
  floatingLayer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.lg,
  },
  floatingRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  stacked: { flexDirection: 'column' },
  snackbarSlot: { flex: 1, pointerEvents: 'box-none' },
  wideSnackbarSlot: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
