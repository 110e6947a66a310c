import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { StartPlayback } from './audioPlayer';

const UPDATE_INTERVAL_MS = 100;

/** A player reports that it has paused just before it reports that it has finished. */
const END_TOLERANCE_SECONDS = 0.2;

export const startDevicePlayback: StartPlayback = async (uri, startMs, { onProgress, onEnd }) => {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
  let phase: 'loading' | 'seeking' | 'playing' | 'released' = 'loading';

  async function playFromStartPosition() {
    phase = 'seeking';
    if (startMs > 0) await player.seekTo(startMs / 1000, 0, 0);
    if (phase === 'seeking') player.play();
  }

  function handleStatus(status: AudioStatus) {
    if (status.error) {
      onEnd('failed');
    } else if (status.didJustFinish) {
      onEnd('finished');
    } else if (phase === 'loading' && status.isLoaded) {
      playFromStartPosition().catch(() => onEnd('failed'));
    } else if (status.playing) {
      phase = 'playing';
      onProgress(status.currentTime * 1000);
    } else if (phase === 'playing' && !status.isBuffering) {
      const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SECONDS;
      onEnd(isAtEnd ? 'finished' : 'stopped');
    }
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  handleStatus(player.currentStatus);

  return () => {
    phase = 'released';
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
};
