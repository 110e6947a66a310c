import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii } from '@/lib/design/metrics';

export function Card({ style, ...props }: ViewProps) {
  const { colors, shadows } = useTheme();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.card, boxShadow: shadows.card }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderCurve: 'continuous' },
});
