import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { formatMoment } from '@/lib/backups/formatMoment';
import { getLastCopyTime } from '@/lib/cloud/cloudRecord';
import type { IconName } from '@/lib/design/iconName';
import { sizes, spacing } from '@/lib/design/metrics';
import { PendingBanner } from '@/screens/cloud/PendingBanner';
import { useCloudRecord } from '@/screens/cloud/useCloudStatus';

/** The top of the Files tab: Backups, Recently deleted, and what has left this device. */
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
      <View style={styles.row}>
        <Shortcut icon="history" label={t('backups.title')} path="/files/backups" />
        <Shortcut icon="trash-can-outline" label={t('trash.title')} path="/files/trash" />
      </View>
      <PendingBanner />
      <View style={styles.lastCopy}>
        <Icon name={copiedAt ? 'shield-check-outline' : 'shield-outline'} size={16} />
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {lastCopyText}
        </AppText>
      </View>
    </View>
  );
}

interface ShortcutProps {
  icon: IconName;
  label: string;
  path: '/files/backups' | '/files/trash';
}

function Shortcut({ icon, label, path }: ShortcutProps) {
  return (
    <Card style={styles.card}>
      <Touchable aria-label={label} onPress={() => router.navigate(path)} style={styles.button}>
        <Icon name={icon} size={20} color="accentIcon" />
        <AppText variant="secondaryStrong" style={styles.text}>
          {label}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  lastCopy: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
