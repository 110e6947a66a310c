import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/design/metrics';
import { formatPlaybackTime } from '@/lib/media/describeMedia';
import type { Media } from '@/lib/model/media';

import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

interface RecordingPlayerProps {
  media: Media;
  name?: string;
  style?: StyleProp<ViewStyle>;
}

export function RecordingPlayer({ media, name = media.displayName, style }: RecordingPlayerProps) {
  const { t } = useTranslation();
  const { status, positionMs, play, pause, seekTo } = usePlayback(media);
  const [draggedPositionMs, setDraggedPositionMs] = useState<number>();
  const shownPositionMs = draggedPositionMs ?? positionMs;
  const isPlaying = status === 'playing';
  const action = isPlaying ? 'pause' : 'play';
  const timeMs = isPlaying || shownPositionMs > 0 ? shownPositionMs : (media.durationMs ?? 0);

  return (
    <View style={[styles.player, style]}>
      <Touchable
        aria-label={t(`attachments.player.${action}`, { name })}
        onPress={isPlaying ? pause : play}
      >
        <IconTile icon={action} tint="teal" />
      </Touchable>
      {status === 'failed' ? (
        <AppText role="alert" variant="secondary" color="destructiveText" style={styles.error}>
          {t('attachments.player.failed')}
        </AppText>
      ) : (
        <>
          <Scrubber
            media={media}
            name={name}
            positionMs={shownPositionMs}
            onDrag={setDraggedPositionMs}
            onSeek={seekTo}
          />
          <AppText aria-hidden variant="secondary" color="secondaryText" style={styles.time}>
            {formatPlaybackTime(timeMs)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  time: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
  error: { flex: 1 },
});
