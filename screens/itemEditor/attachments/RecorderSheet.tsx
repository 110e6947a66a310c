import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Waveform } from '@/components/attachments/Waveform';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { spacing } from '@/lib/design/metrics';
import { formatPlaybackTime } from '@/lib/media/describeMedia';
import { MAX_RECORDING_MINUTES } from '@/lib/media/limits';
import type { ActiveRecording } from '@/stores/actions/recordAudio';

const METER_HEIGHT = 72;

/** Dismissing the sheet stops the recording and keeps it, as the button does. */
export function RecorderSheet({ recording }: { recording: ActiveRecording }) {
  const { t } = useTranslation();
  const stop = () => recording.stop('stopped');
  useAppStateChange((status) => {
    if (status === 'background') recording.stop('interrupted');
  });

  return (
    <Sheet title={t('attachments.recorder.title')} onClose={stop}>
      <View style={styles.content}>
        <RecordingMeter progressStore={recording.progressStore} />
        <Button icon="stop" label={t('attachments.recorder.stop')} onPress={stop} />
      </View>
    </Sheet>
  );
}

function RecordingMeter({ progressStore }: Pick<ActiveRecording, 'progressStore'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { durationMs, recentLevels } = useStore(progressStore);
  return (
    <>
      <View style={styles.times}>
        <AppText variant="screenTitle" role="timer" style={styles.timer}>
          {formatPlaybackTime(durationMs)}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {t('attachments.recorder.limit', { minutes: MAX_RECORDING_MINUTES })}
        </AppText>
      </View>
      <Waveform levels={recentLevels} height={METER_HEIGHT} getBarColor={() => colors.accentIcon} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  times: { alignItems: 'center' },
  timer: { fontVariant: ['tabular-nums'] },
});
