import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { rowStyles } from '@/components/form/rowStyles';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { DeviceBackup } from '@/lib/backups/deviceBackup';
import { formatMoment, formatMomentAsTitle } from '@/lib/backups/formatMoment';
import { spacing } from '@/lib/design/metrics';
import { deleteBackup } from '@/stores/backups/backupFiles';

import { describeOverview } from './describeOverview';
import { useRestore } from './useRestore';

const TILES = {
  daily: { icon: 'history', tint: 'blue' },
  beforeRestore: { icon: 'undo-variant', tint: 'purple' },
  damaged: { icon: 'file-alert-outline', tint: 'red' },
} as const;

interface BackupRowProps {
  backup: DeviceBackup;
  isDeletable?: boolean;
}

export function BackupRow({ backup, isDeletable }: BackupRowProps) {
  const { kind, createdAt, fileName, overview } = backup;
  const context = useFormatContext();
  const { t } = context;
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { previewBackup } = useRestore();
  const title = formatMomentAsTitle(createdAt, context);
  const contents = overview ? describeOverview(overview, t) : t('backups.damaged');
  const detail = kind === 'daily' ? contents : `${t('backups.beforeRestore')} · ${contents}`;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('backups.deleteTitle'),
      message: t('backups.deleteMessage', { moment: formatMoment(createdAt, context) }),
      confirmLabel: t('backups.deleteAction'),
    });
    if (isConfirmed) await deleteBackup(store, fileName);
  }

  const handlePress = useSingleFlight(() => {
    if (isDeletable && !overview) return confirmDeletion();
    const onDelete = isDeletable ? () => void confirmDeletion() : undefined;
    return previewBackup({ directory: 'backups', fileName }, onDelete);
  });

  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={handlePress} style={rowStyles.row}>
      <IconTile {...TILES[overview ? kind : 'damaged']} size={36} />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.md },
});
