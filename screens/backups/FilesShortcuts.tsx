import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useFormatContext } from '@/contexts/FormatContext';
import { formatMoment } from '@/lib/backups/formatMoment';
import { getLastCopyTime } from '@/lib/cloud/cloudRecord';
import { spacing } from '@/lib/design/metrics';
import { PendingBanner } from '@/screens/cloud/PendingBanner';
import { useCloudRecord } from '@/screens/cloud/useCloudStatus';

/** The top of Documents: Backups, Recently deleted, and what has left this device. */
export function FilesShortcuts() {
  const context = useFormatContext();
  const { t } = context;
  const record = useCloudRecord();
  const copiedAt = record && getLastCopyTime(record);
  const lastCopyText = copiedAt
    ? t('backups.lastCopy', { moment: formatMoment(copiedAt, context) })
    : t('backups.noCopy');

  return (
    <View style={styles.shortcuts}>
      <PendingBanner />
      <FormGroup>
        <ButtonRow
          icon="history"
          label={t('backups.title')}
          detail={lastCopyText}
          onPress={() => router.navigate('/files/backups')}
        />
        <ButtonRow
          icon="trash-can-outline"
          label={t('trash.title')}
          onPress={() => router.navigate('/files/trash')}
        />
      </FormGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
