import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import type { Media } from '@/lib/model/media';

/** The playback of one recording. It pauses in the background and stops on unmount. */
export function usePlayback({ fileName, durationMs = 0 }: Media) {
  const { audioPlayer, fileStore } = useServices();
  const [status, setStatus] = useState<'paused' | 'playing' | 'failed'>('paused');
  const [positionMs, setPositionMs] = useState(0);
  const stopPlayback = useRef<() => void>(undefined);

  const pause = () => stopPlayback.current?.();
  useEffect(() => () => stopPlayback.current?.(), []);
  useAppStateChange((appStatus) => {
    if (appStatus === 'background') pause();
  });

  function playFrom(startMs: number) {
    stopPlayback.current = audioPlayer.play(fileStore.getUri('media', fileName), startMs, {
      onProgress: setPositionMs,
      onEnd(end) {
        setStatus(end === 'failed' ? 'failed' : 'paused');
        if (end === 'finished') setPositionMs(0);
      },
    });
    setStatus('playing');
  }

  function seekTo(nextPositionMs: number) {
    setPositionMs(nextPositionMs);
    if (status !== 'playing') return;
    if (nextPositionMs < durationMs) playFrom(nextPositionMs);
    else pause();
  }

  const play = () => playFrom(positionMs < durationMs ? positionMs : 0);
  return { status, positionMs, play, pause, seekTo };
}
