import type { StartPlayback } from '@/services/audioPlayer/audioPlayer';
import type { AudioRecorder } from '@/services/audioRecorder/audioRecorder';

import { getHumLevel, synthesizeHum } from './synthesizeHum';

const INTERRUPTION_DELAY_MS = 2000;

/**
 * Records a synthesized hum, so the preview needs no microphone. Its duration stands in for the
 * recorder's file, and survives a reload.
 */
export function createSyntheticRecorder(microphoneState: string | null): AudioRecorder {
  return {
    async start() {
      if (microphoneState === 'denied') return 'denied';
      const startTimeMs = Date.now();
      const recordingPath = `recording-${startTimeMs}.wav`;
      return {
        recordingPath,
        getStatus() {
          const durationMs = Date.now() - startTimeMs;
          localStorage.setItem(recordingPath, String(durationMs));
          return {
            durationMs,
            level: getHumLevel(durationMs),
            isRecording: microphoneState !== 'interrupted' || durationMs < INTERRUPTION_DELAY_MS,
          };
        },
        stop: async () => undefined,
      };
    },
    async readRecording(recordingPath) {
      const durationMs = Number(localStorage.getItem(recordingPath));
      return new Uint8Array(durationMs ? await synthesizeHum(durationMs).arrayBuffer() : []);
    },
    deleteRecording: async (recordingPath) => localStorage.removeItem(recordingPath),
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
