import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { useFormatContext } from '@/contexts/FormatContext';
import { spacing } from '@/lib/design/metrics';
import type { ListContents } from '@/lib/files/listContents';
import { listTypes } from '@/lib/listTypes/listTypes';
import { sumItemTotals } from '@/lib/totals/sumItemTotals';

interface FileSummaryCardProps {
  contents: ListContents;
  name: string;
  errorCount: number;
}

/** Shows the list's headline figure, which the user can compare with the source of the file. */
export function FileSummaryCard({
  contents: { list, items },
  name,
  errorCount,
}: FileSummaryCardProps) {
  const context = useFormatContext(list);
  const { t } = context;
  const totals = useMemo(() => sumItemTotals(items, list), [items, list]);
  const { amountText } = listTypes[list.type].summarize(totals, list, context);

  return (
    <Card style={styles.card}>
      <IconTile icon={list.icon} tint={list.tint} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {[
              t(`listTypes.${list.type}.name`),
              t('common.itemCount', { count: items.length }),
            ].join(' · ')}
          </AppText>
          {errorCount > 0 && (
            <AppText variant="secondary" color="destructiveText">
              {t('importReview.errorCount', { count: errorCount })}
            </AppText>
          )}
        </View>
        {amountText ? <AppText variant="amount">{amountText}</AppText> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexBasis: 140 },
});
