import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { scaleToMaximum } from '@/lib/charts/chartGeometry';
import { spacing } from '@/lib/design/metrics';
import type { ChartEntry } from '@/lib/listTypes/summaryCardDescription';

import { AppText } from '../AppText';

const MAX_COLUMN_HEIGHT = 64;
const MIN_COLUMN_HEIGHT = 2;

export function ColumnChart({ entries }: { entries: readonly ChartEntry[] }) {
  const { colors } = useTheme();
  const fractions = scaleToMaximum(entries.map(({ value }) => value));
  return (
    <View style={styles.chart}>
      {entries.map(({ label, text, value }, index) => {
        const height = Math.max(MIN_COLUMN_HEIGHT, (fractions[index] ?? 0) * MAX_COLUMN_HEIGHT);
        return (
          <View key={label} style={styles.column}>
            <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
              {text}
            </AppText>
            <Svg width="100%" height={height}>
              <Rect
                width="100%"
                height={height}
                rx={Math.min(6, height / 2)}
                fill={value > 0 ? colors.focus : colors.hairline}
              />
            </Svg>
            <AppText variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
