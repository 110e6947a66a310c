import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/contexts/LargeTextContext';
import { spacing } from '@/lib/design/metrics';
import type { ColumnStatistics } from '@/lib/listTypes/summaryCardDescription';

import { AppText } from '../AppText';

export function StatisticsTable({ statistics }: { statistics: readonly ColumnStatistics[] }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        {!isLargeText && <View style={styles.label} />}
        {(['sum', 'mean'] as const).map((name) => (
          <AppText key={name} variant="caption" color="secondaryText" style={styles.value}>
            {t(`listTypes.card.${name}`)}
          </AppText>
        ))}
      </View>
      {statistics.map(({ label, sumText, meanText }, index) => (
        <View
          key={index}
          accessible
          aria-label={t('listTypes.card.statistics', { label, sumText, meanText })}
          style={styles.row}
        >
          <AppText numberOfLines={2} style={isLargeText ? styles.stackedLabel : styles.label}>
            {label}
          </AppText>
          <AppText variant="amount" style={styles.value}>
            {sumText}
          </AppText>
          <AppText color="secondaryText" style={styles.value}>
            {meanText}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  value: { flex: 1, textAlign: 'right' },
});
