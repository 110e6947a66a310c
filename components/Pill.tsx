import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import { radii, spacing } from '@/lib/design/metrics';
import type { TintName } from '@/lib/design/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  text: string;
  tint: TintName;
  icon?: IconName;
}

export function Pill({ text, tint, icon }: PillProps) {
  const { tints } = useTheme();
  const lineCount = useIsLargeText() ? 3 : 1;
  return (
    <View style={[styles.pill, { backgroundColor: tints[tint].fill }]}>
      {icon && <Icon name={icon} tint={tint} size={14} />}
      <AppText variant="captionStrong" tint={tint} numberOfLines={lineCount} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
