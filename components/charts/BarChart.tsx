import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { scaleToMaximum } from '@/lib/charts/chartGeometry';
import { spacing } from '@/lib/design/metrics';
import type { TintName } from '@/lib/design/theme';
import type { ChartEntry } from '@/lib/listTypes/summaryCardDescription';

import { AppText } from '../AppText';

const BAR_HEIGHT = 8;
/** The hue of each of the theme's `chartColors`. */
const CHART_COLOR_TINTS: readonly TintName[] = ['red', 'teal', 'yellow', 'purple', 'blue', 'green'];

export function BarChart({ entries }: { entries: readonly ChartEntry[] }) {
  const { colors, chartColors } = useTheme();
  const fractions = scaleToMaximum(entries.map(({ value }) => value));
  return (
    <View style={styles.chart}>
      {entries.map(({ label, text, tint }, index) => (
        <View key={index} style={styles.entry}>
          <View style={styles.texts}>
            <AppText variant="secondary" numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="secondaryStrong">{text}</AppText>
          </View>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.mutedFill} />
            <Rect
              width={`${(fractions[index] ?? 0) * 100}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={tint ? chartColors[CHART_COLOR_TINTS.indexOf(tint)] : colors.controlOutline}
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  entry: { gap: 3 },
  texts: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
