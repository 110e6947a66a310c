import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { BUNDLE_ICON, BUNDLE_TINT } from '@/lib/bundles/bundleAppearance';
import { spacing } from '@/lib/design/metrics';
import type { TrashSummary } from '@/lib/model/trashEntry';
import { countRemainingDays } from '@/lib/trash/retention';
import { restoreTrashEntry } from '@/stores/actions/trash';

const TILES = {
  bundle: { icon: BUNDLE_ICON, tint: BUNDLE_TINT },
  list: { icon: 'format-list-checks', tint: 'red' },
  items: { icon: 'checkbox-blank-outline', tint: 'yellow' },
} as const;

const FINAL_DAY_COUNT = 3;

function getTitle({ kind, name, itemCount }: TrashSummary, t: TFunction): string {
  const label = name || t('common.untitled');
  return kind === 'items' && itemCount > 1
    ? t('trash.andMore', { name: label, count: itemCount - 1 })
    : label;
}

interface TrashCardProps {
  summary: TrashSummary;
  onErase(title: string): void;
}

export function TrashCard({ summary, onErase }: TrashCardProps) {
  const { t, now } = useFormatContext();
  const store = useAppStore();
  const { kind, itemCount, sourceList } = summary;
  const title = getTitle(summary, t);
  const remainingDayCount = countRemainingDays(summary, now);
  const { icon, tint } = sourceList ?? TILES[kind];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tint={tint} />
        <View style={styles.fill}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
            {t(`trash.kinds.${kind}`, {
              items: t('common.itemCount', { count: itemCount }),
              name: sourceList?.name ?? '',
            })}
          </AppText>
          <View style={styles.pill}>
            <Pill
              text={t('trash.remainingDays', { count: remainingDayCount })}
              tint={remainingDayCount <= FINAL_DAY_COUNT ? 'red' : 'teal'}
            />
          </View>
        </View>
      </View>
      <View style={[styles.row, styles.buttons]}>
        <Button
          variant="secondary"
          label={t('trash.erase')}
          accessibilityLabel={t('trash.eraseNamed', { name: title })}
          onPress={() => onErase(title)}
          style={styles.button}
        />
        <Button
          label={t('trash.restore')}
          accessibilityLabel={t('trash.restoreNamed', { name: title })}
          onPress={() => void restoreTrashEntry(store, summary)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  pill: { alignItems: 'flex-start', marginTop: spacing.xs },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
