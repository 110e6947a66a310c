import type { StartPlayback } from '@/services/audioPlayer/audioPlayer';
import type { AudioRecorder } from '@/services/audioRecorder/audioRecorder';

import { getHumLevel, synthesizeHum } from './synthesizeHum';

const INTERRUPTION_DELAY_MS = 2000;

/** Records a synthesized hum, so the preview needs no microphone. */
export function createSyntheticRecorder(microphoneState: string | null): AudioRecorder {
  return {
    async start() {
      if (microphoneState === 'denied') return 'denied';
      const startTimeMs = Date.now();
      const getDurationMs = () => Date.now() - startTimeMs;
      return {
        getStatus: () => ({
          durationMs: getDurationMs(),
          level: getHumLevel(getDurationMs()),
          isRecording: microphoneState !== 'interrupted' || getDurationMs() < INTERRUPTION_DELAY_MS,
        }),
        stop: async () => ({
          uri: URL.createObjectURL(synthesizeHum(getDurationMs())),
          extension: '.wav',
        }),
      };
    },
  };
}

export const startBrowserPlayback: StartPlayback = async (uri, startMs, { onProgress, onEnd }) => {
  const audio = new Audio(uri);
  audio.currentTime = startMs / 1000;
  audio.addEventListener('timeupdate', () => onProgress(audio.currentTime * 1000));
  audio.addEventListener('ended', () => onEnd('finished'));
  await audio.play();
  return () => audio.pause();
};
