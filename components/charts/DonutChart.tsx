import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { calculateDonutSlices } from '@/lib/charts/chartGeometry';
import { spacing } from '@/lib/design/metrics';
import type { LabeledText } from '@/lib/listTypes/rowDescription';
import type { ChartEntry } from '@/lib/listTypes/summaryCardDescription';

import { AppText } from '../AppText';

const SIZE = 116;
const RING_WIDTH = 15;
const CENTER = SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface DonutChartProps {
  entries: readonly ChartEntry[];
  center: LabeledText;
}

export function DonutChart({ entries, center }: DonutChartProps) {
  const { chartColors } = useTheme();
  return (
    <View style={styles.chart}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          {calculateDonutSlices(entries.map(({ value }) => value)).map(
            ({ start, length }, index) => (
              <Circle
                key={index}
                cx={CENTER}
                cy={CENTER}
                r={RADIUS}
                fill="none"
                stroke={chartColors[index]}
                strokeWidth={RING_WIDTH}
                strokeDasharray={[length * CIRCUMFERENCE, CIRCUMFERENCE]}
                transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
              />
            ),
          )}
        </Svg>
        <AppText
          variant="cardTitle"
          allowFontScaling={false}
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.total}
        >
          {/* "16 lb 5.7 oz" may wrap only between its two terms. */}
          {center.text.replace(/(\d) /g, '$1\u00a0')}
        </AppText>
        <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
          {center.label}
        </AppText>
      </View>
      <View style={styles.legend}>
        {entries.map(({ label, text }, index) => (
          <View key={index} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: chartColors[index] }]} />
            <AppText variant="secondary" numberOfLines={1} style={styles.legendLabel}>
              {label}
            </AppText>
            <AppText variant="secondaryStrong">{text}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  total: { maxWidth: SIZE - 2 * RING_WIDTH - spacing.sm, lineHeight: 20, textAlign: 'center' },
  legend: { flexGrow: 1, flexBasis: 160, gap: spacing.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
