import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RECORDING_MINUTES } from '@/lib/media/limits';
import { createWaveform, WAVEFORM_BAR_COUNT } from '@/lib/media/waveform';
import { t } from '@/locales/i18n';
import type { RecordingSession } from '@/services/audioRecorder/audioRecorder';

import type { AppStore } from '../appStore';
import { storeMedia } from './attachFiles';

const POLL_INTERVAL_MS = 100;
const MAX_DURATION_MS = MAX_RECORDING_MINUTES * millisecondsInMinute;

/** Android writes no playable file for a recording that stops at once. */
const MIN_DURATION_MS = 500;

export type RecordingEnd = 'stopped' | 'interrupted' | 'limitReached';

export interface FinishedRecording {
  end: RecordingEnd | 'tooShort';
  /** Stores the recording and resolves to its media id. It can be called again after a failure. */
  save(): Promise<string>;
}

export interface ActiveRecording {
  progressStore: StoreApi<{ durationMs: number; recentLevels: readonly number[] }>;
  /** Only the first call counts. */
  stop(end: RecordingEnd): void;
  finished: Promise<FinishedRecording>;
}

export async function startRecording(store: AppStore): Promise<ActiveRecording | 'denied'> {
  store.services.audioPlayer.stop();
  const session = await store.services.audioRecorder.start();
  return session === 'denied' ? session : monitorSession(store, session);
}

function monitorSession(store: AppStore, session: RecordingSession): ActiveRecording {
  const levels: number[] = [];
  const progressStore: ActiveRecording['progressStore'] = createStore(() => ({
    durationMs: 0,
    recentLevels: new Array<number>(WAVEFORM_BAR_COUNT).fill(0) as readonly number[],
  }));
  let stop: ActiveRecording['stop'] = () => undefined;
  const stopped = new Promise<RecordingEnd>((resolve) => (stop = resolve));

  function pollStatus() {
    const { durationMs, level, isRecording } = session.getStatus();
    levels.push(level);
    progressStore.setState((progress) => ({
      // A recorder that the system has stopped reports a duration of 0.
      durationMs: Math.max(progress.durationMs, durationMs),
      recentLevels: [...progress.recentLevels.slice(1), level],
    }));
    if (!isRecording) stop('interrupted');
    else if (durationMs >= MAX_DURATION_MS) stop('limitReached');
  }
  const interval = setInterval(pollStatus, POLL_INTERVAL_MS);

  async function finishRecording(end: RecordingEnd): Promise<FinishedRecording> {
    clearInterval(interval);
    const file = await session.stop();
    const { durationMs } = progressStore.getState();
    const displayName = t('attachments.names.audio');
    const waveform = createWaveform(levels);
    return {
      end: durationMs < MIN_DURATION_MS ? 'tooShort' : end,
      save: () => storeMedia(store, { ...file, kind: 'audio', displayName, durationMs, waveform }),
    };
  }

  return { progressStore, stop, finished: stopped.then(finishRecording) };
}
