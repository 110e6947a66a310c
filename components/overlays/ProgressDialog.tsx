import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Button } from '@/components/Button';
import { useTheme } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsDelayElapsed } from '@/hooks/useIsDelayElapsed';
import { radii, spacing } from '@/lib/design/metrics';

import { Dialog } from './Dialog';

/** A shorter task shows no dialog, which avoids a flash. */
const DIALOG_DELAY_MS = 300;

export interface TaskProgress {
  fraction: number;
  isCancelled: boolean;
}

interface ProgressDialogProps {
  title: string;
  progressStore: StoreApi<TaskProgress>;
}

export function ProgressDialog({ title, progressStore }: ProgressDialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fraction, isCancelled } = useStore(progressStore);
  const isVisible = useIsDelayElapsed(DIALOG_DELAY_MS);
  const percent = Math.round(fraction * 100);
  const isFinishing = fraction >= 1;
  const cancel = () => progressStore.setState({ isCancelled: true });

  useHardwareBack(!isVisible, cancel);

  // The empty view takes touches from the start, so a second tap cannot start the task again.
  if (!isVisible) return <View collapsable={false} style={StyleSheet.absoluteFill} />;
  if (isFinishing) {
    return (
      <Dialog title={title} message={t('files.progress.finishing')} onClose={cancel}>
        <ActivityIndicator aria-label={title} color={colors.focus} />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} message={t('files.progress.done', { percent })} onClose={cancel}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.hairline }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.focus }]} />
      </View>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        disabled={isCancelled}
        onPress={cancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, marginBottom: spacing.lg, borderRadius: radii.round, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.round },
});
