import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { calculateDonutSlices } from '@/lib/charts/chartGeometry';
import { spacing } from '@/lib/design/metrics';
import type { LabeledText } from '@/lib/listTypes/rowDescription';
import type { ChartEntry } from '@/lib/listTypes/summaryCardDescription';

import { AppText } from '../AppText';

const SIZES = { regular: 116, narrow: 96 };
/** At normal text size. With less room, the legend moves below the ring. */
const MIN_LEGEND_WIDTH = 130;
/** The ring grows with the text inside it, until it fills the card of a narrow phone. */
const MAX_RING_SCALE = 2;
const RING_WIDTH_FRACTION = 0.13;

interface DonutChartProps {
  entries: readonly ChartEntry[];
  center: LabeledText;
  isNarrow: boolean;
}

export function DonutChart({ entries, center, isNarrow }: DonutChartProps) {
  const { chartColors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const ringScale = Math.min(Math.max(fontScale, 1), MAX_RING_SCALE);
  const size = (isNarrow ? SIZES.narrow : SIZES.regular) * ringScale;
  const ringWidth = size * RING_WIDTH_FRACTION;
  const radius = (size - ringWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View style={styles.chart}>
      <View style={[styles.ring, { width: size, height: size }]}>
        <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
          {calculateDonutSlices(entries.map(({ value }) => value)).map(
            ({ start, length }, index) => (
              <Circle
                key={index}
                cx={size / 2}
                cy={size / 2}
                r={radius}
                fill="none"
                stroke={chartColors[index]}
                strokeWidth={ringWidth}
                strokeDasharray={[length * circumference, circumference]}
                transform={`rotate(${start * 360 - 90} ${size / 2} ${size / 2})`}
              />
            ),
          )}
        </Svg>
        <AppText
          variant={isNarrow ? 'secondaryStrong' : 'cardTitle'}
          maxFontSizeMultiplier={MAX_RING_SCALE}
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.total}
        >
          {/* "16 lb 5.7 oz" may wrap only between its two terms. */}
          {center.text.replace(/(\d) /g, '$1\u00a0')}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_RING_SCALE}>
          {center.label}
        </AppText>
      </View>
      <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
        {entries.map(({ label, text }, index) => (
          <View key={index} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: chartColors[index] }]} />
            <AppText
              variant={isNarrow ? 'caption' : 'secondary'}
              numberOfLines={1}
              style={styles.legendLabel}
            >
              {label}
            </AppText>
            <AppText variant={isNarrow ? 'captionStrong' : 'secondaryStrong'}>{text}</AppText>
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
    gap: spacing.md,
  },
  ring: { alignItems: 'center', justifyContent: 'center' },
  total: { maxWidth: '68%', lineHeight: 20, textAlign: 'center' },
  legend: { flexGrow: 1, gap: spacing.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
