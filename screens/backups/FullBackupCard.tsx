import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { formatMoment } from '@/lib/backups/formatMoment';
import { spacing } from '@/lib/design/metrics';
import { useCloudRecord } from '@/screens/cloud/useCloudStatus';
import { useCopySharing } from '@/screens/cloud/useCopySharing';
import { FileHeading } from '@/screens/files/FileHeading';
import { createFullBackupCopy } from '@/stores/cloud/outgoingCopies';

export function FullBackupCard() {
  const context = useFormatContext();
  const { t } = context;
  const store = useAppStore();
  const savedAt = useCloudRecord()?.fullBackupSavedAt;
  const shareCopy = useCopySharing();
  const backUp = useSingleFlight(() =>
    shareCopy(t('backups.everything.progress'), createFullBackupCopy(store)),
  );

  return (
    <Card style={styles.card}>
      <FileHeading
        title={t('backups.everything.title')}
        detail={
          savedAt
            ? t('backups.everything.saved', { moment: formatMoment(savedAt, context) })
            : t('backups.everything.unsaved')
        }
        icon={savedAt ? 'shield-check-outline' : 'shield-outline'}
        tint={savedAt ? 'green' : 'yellow'}
      />
      <AppText variant="secondary" color="secondaryText">
        {t('backups.everything.message')}
      </AppText>
      <Button label={t('backups.everything.action')} onPress={backUp} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
