import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldErrorText } from '@/components/form/FieldErrorText';
import { Dialog } from '@/components/overlays/Dialog';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { radii, spacing } from '@/lib/design/metrics';
import { getKeyGroups } from '@/lib/files/encryptionKey';

interface KeyDialogProps {
  encryptionKey: Uint8Array;
  /** Resolves to false if the share sheet did not open. */
  shareFile(): Promise<boolean>;
  onClose(): void;
}

/** It stays open after the file is shared, because closing it discards the key for good. */
export function KeyDialog({ encryptionKey, shareFile, onClose }: KeyDialogProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  const { clipboard } = useServices();
  const [copyStatus, setCopyStatus] = useState<'copied' | 'failed'>();
  const [isShared, setIsShared] = useState(false);
  const groups = getKeyGroups(encryptionKey);

  const copyKey = useSingleFlight(() =>
    clipboard.copyText(groups.join('-')).then(
      () => setCopyStatus('copied'),
      () => setCopyStatus('failed'),
    ),
  );
  const handleShare = useSingleFlight(async () => setIsShared(await shareFile()));

  return (
    <Dialog title={t('files.key.title')} message={t('files.key.message')} onClose={onClose}>
      <View
        accessible
        role="group"
        aria-label={`${t('files.key.label')} ${groups.map((group) => [...group].join(' ')).join(', ')}`}
        style={[styles.key, { backgroundColor: tints.yellow.fill }]}
      >
        {groups.map((group, index) => (
          <AppText
            key={index}
            variant="amount"
            tint="yellow"
            style={[styles.group, isLargeText && styles.largeGroup]}
          >
            {group}
          </AppText>
        ))}
      </View>
      <FieldErrorText message={copyStatus === 'failed' ? t('files.key.copyFailed') : undefined} />
      <Button
        label={t(copyStatus === 'copied' ? 'files.key.copied' : 'files.key.copy')}
        icon={copyStatus === 'copied' ? 'check' : 'content-copy'}
        variant={copyStatus ? 'secondary' : 'primary'}
        onPress={copyKey}
      />
      <Button
        label={t('files.key.shareFile')}
        icon="export-variant"
        variant={copyStatus ? 'primary' : 'secondary'}
        onPress={handleShare}
      />
      <Button
        label={t(isShared ? 'common.done' : 'common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginBottom: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  group: { minWidth: '25%', flexGrow: 1, textAlign: 'center' },
  largeGroup: { minWidth: '50%' },
});
