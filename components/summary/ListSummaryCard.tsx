import { StyleSheet, View } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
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

interface ListSummaryCardProps {
  list: List;
  derived?: DerivedListValues;
}

/** The totals and the chart of the whole list. Renders nothing for a list that has none. */
export function ListSummaryCard({ list, derived }: ListSummaryCardProps) {
  const context = useFormatContext(list);
  const totals = useListTotals(list.id);
  const { colors } = useTheme();
  const card = totals.activeCount
    ? listTypes[list.type].describeSummaryCard?.(totals, { list, derived }, context)
    : undefined;
  if (!card) return null;

  const { headline, pill, chart, statistics } = card;
  const figures = card.figures?.filter((figure) => figure !== false);
  return (
    <Card style={styles.card}>
      {headline && (
        <View style={styles.headline}>
          <View accessible style={styles.headlineTexts}>
            <AppText variant="secondary" color="secondaryText">
              {headline.label}
            </AppText>
            <AppText
              variant="screenTitle"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.headlineValue}
            >
              {headline.text}
            </AppText>
          </View>
          {pill && <Pill text={pill.text} tint={pill.tint} icon={pill.icon} />}
        </View>
      )}
      {chart && <Chart chart={chart} />}
      {chart?.kind === 'donut' && (
        <View style={[styles.divider, { backgroundColor: colors.hairline }]} />
      )}
      {figures && (
        <View style={styles.figures}>
          {figures.map(({ label, text }) => (
            <View key={label} accessible aria-label={`${label}: ${text}`} style={styles.figure}>
              <AppText variant="cardTitle">{text}</AppText>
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
  },
  headlineTexts: { maxWidth: '100%' },
  headlineValue: { fontSize: 28, lineHeight: 34 },
  divider: { height: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
});
