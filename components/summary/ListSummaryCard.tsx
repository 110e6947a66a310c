import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useListTotals } from '@/hooks/useListData';
import { spacing } from '@/lib/design/metrics';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { DerivedListValues } from '@/lib/listTypes/rowDescription';
import type { List } from '@/lib/model/list';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chart } from '../charts/Chart';
import { Pill } from '../Pill';
import { StatisticsTable } from './StatisticsTable';

/** Below this window width, the donut and three figures fit side by side only in smaller sizes. */
const MIN_REGULAR_WIDTH = 375;

interface ListSummaryCardProps {
  list: List;
  derived?: DerivedListValues;
  /** Leaves room for search results above the keyboard. */
  hidesChart?: boolean;
}

/** The totals and the chart of the whole list. Renders nothing for a list that has none. */
export function ListSummaryCard({ list, derived, hidesChart }: ListSummaryCardProps) {
  const context = useFormatContext(list);
  const totals = useListTotals(list.id);
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const card = totals.activeCount
    ? listTypes[list.type].describeSummaryCard?.(totals, { list, derived }, context)
    : undefined;
  if (!card) return null;

  const { pill, statistics } = card;
  const chart = hidesChart ? undefined : card.chart;
  const headline = hidesChart && card.chart?.kind === 'donut' ? card.chart.center : card.headline;
  const figures = card.figures?.filter((figure) => figure !== false);
  return (
    <Card style={styles.card}>
      {headline && (
        <View style={styles.headline}>
          <View accessible style={styles.headlineTexts}>
            <AppText variant="secondary" color="secondaryText">
              {headline.label}
            </AppText>
            <AppText variant="headlineAmount" numberOfLines={1} adjustsFontSizeToFit>
              {headline.text}
            </AppText>
          </View>
          {pill && <Pill text={pill.text} tint={pill.tint} icon={pill.icon} />}
        </View>
      )}
      {chart && <Chart chart={chart} isNarrow={isNarrow} />}
      {chart?.kind === 'donut' && (
        <View style={[styles.divider, { backgroundColor: colors.hairline }]} />
      )}
      {figures && (
        <View style={styles.figures}>
          {figures.map(({ label, text }) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${text}`}
              style={isLargeText ? styles.figureRow : styles.figure}
            >
              <AppText variant={isNarrow || isLargeText ? 'secondaryStrong' : 'cardTitle'}>
                {text}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {statistics && <StatisticsTable statistics={statistics} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.lg,
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  headlineTexts: { maxWidth: '100%' },
  divider: { height: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.sm },
  figureRow: {
    width: '100%',
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
