import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/lib/design/metrics';
import { dismissNotice } from '@/stores/actions/notices';

const VISIBLE_DURATION_MS = 8000;

export function Snackbar() {
  const store = useAppStore();
  const notice = useAppState((state) => state.notice);
  const { colors, shadows } = useTheme();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timeout = setTimeout(() => dismissNotice(store, notice), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [store, notice]);

  if (!notice) return null;
  const { message, isError, action } = notice;

  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      entering={FadeInDown.duration(160)}
      style={[styles.snackbar, { backgroundColor: colors.snackbar, boxShadow: shadows.floating }]}
    >
      {isError && <Icon name="alert-circle-outline" size={20} color="snackbarAction" />}
      <AppText variant="secondaryStrong" color="snackbarText" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            dismissNotice(store, notice);
            action.run();
          }}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color="snackbarAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
