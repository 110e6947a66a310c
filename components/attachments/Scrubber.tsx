import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '@/contexts/ThemeContext';
import { sizes } from '@/lib/design/metrics';
import { formatPlaybackTime } from '@/lib/media/describeMedia';
import { createWaveform } from '@/lib/media/waveform';
import type { Media } from '@/lib/model/media';
import { clamp } from '@/lib/numbers/clamp';

import { Waveform } from './Waveform';

const FLAT_WAVEFORM = createWaveform([0.3]);
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ADJUSTMENT_STEP_COUNT = 10;
const DRAG_THRESHOLD = 6;
const WAVEFORM_HEIGHT = 32;

interface ScrubberProps {
  media: Media;
  name: string;
  positionMs: number;
  /** Gets the position under the finger during a drag, and undefined after it. */
  onDrag(positionMs: number | undefined): void;
  onSeek(positionMs: number): void;
}

export function Scrubber({ media, name, positionMs, onDrag, onSeek }: ScrubberProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const { durationMs = 0, waveform = FLAT_WAVEFORM } = media;
  const playedBarCount = durationMs > 0 ? (positionMs / durationMs) * waveform.length : 0;
  const getPositionAt = (x: number) => clamp(x / width, 0, 1) * durationMs;

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => onDrag(getPositionAt(x)))
      .onEnd(({ x }) => onSeek(getPositionAt(x)))
      .onFinalize(() => onDrag(undefined)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) => onSeek(getPositionAt(x))),
  );

  function adjustPosition(actionName: string) {
    const stepMs = ((actionName === 'increment' ? 1 : -1) * durationMs) / ADJUSTMENT_STEP_COUNT;
    onSeek(clamp(positionMs + stepMs, 0, durationMs));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('attachments.player.position', { name })}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(Math.min(positionMs, durationMs) / 1000)}
        aria-valuetext={t('attachments.player.positionValue', {
          position: formatPlaybackTime(positionMs),
          duration: formatPlaybackTime(durationMs),
        })}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => adjustPosition(nativeEvent.actionName)}
        onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width, 1))}
        style={styles.scrubber}
      >
        <Waveform
          levels={waveform}
          height={WAVEFORM_HEIGHT}
          getBarColor={(index) => (index < playedBarCount ? colors.focus : colors.controlOutline)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
});
