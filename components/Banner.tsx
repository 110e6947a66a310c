import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import { radii, spacing } from '@/lib/design/metrics';
import type { TintName } from '@/lib/design/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BannerProps {
  /** A bold first line. */
  title?: string;
  message: string;
  tint?: TintName;
  icon?: IconName;
  trailing?: ReactNode;
}

/** A warning or a piece of information that stays in place while it holds. */
export function Banner({
  title,
  message,
  tint = 'yellow',
  icon = 'alert-outline',
  trailing,
}: BannerProps) {
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tints[tint].fill }]}>
      <Icon name={icon} tint={tint} size={20} />
      <View style={styles.message}>
        {title ? (
          <AppText variant="bodyStrong" tint={tint}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" tint={tint}>
          {message}
        </AppText>
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.sm },
  message: { flex: 1, paddingVertical: spacing.md },
});
