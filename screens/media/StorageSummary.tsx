import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { spacing } from '@/lib/design/metrics';
import { sumByteCounts } from '@/lib/files/bytes';
import { formatByteCount } from '@/lib/files/formatByteCount';
import type { MediaInventory } from '@/lib/media/mediaInventory';
import { removeUnusedMedia } from '@/stores/actions/removeUnusedMedia';

export function StorageSummary({ inventory }: { inventory: MediaInventory }) {
  const context = useFormatContext();
  const { t } = context;
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { usages, unusedFiles, totalByteCount } = inventory;
  const orphanedFileCount = unusedFiles.filter(({ media }) => !media).length;
  const unused = {
    count: unusedFiles.length,
    size: formatByteCount(sumByteCounts(unusedFiles), context),
  };

  const confirmRemoval = useSingleFlight(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('media.confirmTitle', unused),
      message: t('media.confirmMessage', unused),
      confirmLabel: t('media.confirm'),
    });
    const fileNames = unusedFiles.map(({ fileName }) => fileName);
    if (isConfirmed) await removeUnusedMedia(store, fileNames);
  });

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="cardTitle">
          {t('media.summary', {
            count: usages.length + orphanedFileCount,
            size: formatByteCount(totalByteCount, context),
          })}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {unused.count > 0 ? t('media.unusedSummary', unused) : t('media.allInUse')}
        </AppText>
      </View>
      {unused.count > 0 && (
        <Button
          isRound
          variant="destructive"
          label={t('media.removeUnused')}
          onPress={confirmRemoval}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1 },
});
