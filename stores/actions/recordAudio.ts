import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RECORDING_MINUTES } from '@/lib/media/limits';
import { createWaveform, WAVEFORM_BAR_COUNT } from '@/lib/media/waveform';
import type { RecordingSession } from '@/services/audioRecorder/audioRecorder';

import type { AppStore } from '../appStore';
import type { EditorAddress } from './pendingAttachments';
import {
  discardRecording,
  persistUnsavedRecording,
  storeRecording,
  type UnsavedRecording,
} from './unsavedRecordings';

const POLL_INTERVAL_MS = 100;
/** A recovered recording has the waveform that was last stored. */
const POLLS_PER_STORED_WAVEFORM = 20;
const MAX_DURATION_MS = MAX_RECORDING_MINUTES * millisecondsInMinute;

/** Android writes no playable file for a recording that stops at once. */
const MIN_DURATION_MS = 500;

export type RecordingEnd = 'stopped' | 'interrupted' | 'limitReached';

export interface FinishedRecording {
  /**
   * Stores the recording, passes its media id to `attach` and resolves to how it ended. After a
   * failure it can be called again, and otherwise the next start recovers the recording.
   */
  save(attach: (mediaId: string) => Promise<void>): Promise<RecordingEnd | 'tooShort'>;
}

export interface ActiveRecording {
  progressStore: StoreApi<{ durationMs: number; recentLevels: readonly number[] }>;
  /** Only the first call counts. */
  stop(end: RecordingEnd): void;
  finished: Promise<FinishedRecording>;
}

export async function startRecording(
  store: AppStore,
  editor: EditorAddress,
): Promise<ActiveRecording | 'denied'> {
  store.services.audioPlayer.stop();
  const session = await store.services.audioRecorder.start();
  return session === 'denied' ? session : monitorSession(store, session, editor);
}

function monitorSession(
  store: AppStore,
  session: RecordingSession,
  editor: EditorAddress,
): ActiveRecording {
  const levels: number[] = [];
  const progressStore: ActiveRecording['progressStore'] = createStore(() => ({
    durationMs: 0,
    recentLevels: new Array<number>(WAVEFORM_BAR_COUNT).fill(0) as readonly number[],
  }));
  let stop: ActiveRecording['stop'] = () => undefined;
  const stopped = new Promise<RecordingEnd>((resolve) => (stop = resolve));

  function describeRecording(): UnsavedRecording {
    const { durationMs } = progressStore.getState();
    const { recordingPath } = session;
    return { recordingPath, editor, durationMs, waveform: createWaveform(levels) };
  }

  function pollStatus() {
    const { durationMs, level, isRecording } = session.getStatus();
    levels.push(level);
    progressStore.setState((progress) => ({
      // A recorder that the system has stopped reports a duration of 0.
      durationMs: Math.max(progress.durationMs, durationMs),
      recentLevels: [...progress.recentLevels.slice(1), level],
    }));
    if (levels.length % POLLS_PER_STORED_WAVEFORM === 0) {
      void persistUnsavedRecording(store, describeRecording());
    }
    if (!isRecording) stop('interrupted');
    else if (durationMs >= MAX_DURATION_MS) stop('limitReached');
  }
  void persistUnsavedRecording(store, describeRecording());
  const interval = setInterval(pollStatus, POLL_INTERVAL_MS);

  async function finishRecording(end: RecordingEnd): Promise<FinishedRecording> {
    clearInterval(interval);
    // What the recorder has written is playable even if it fails to stop.
    await session
      .stop()
      .catch((error: unknown) => console.warn('Stopping the recorder failed', error));
    const recording = describeRecording();
    return {
      async save(attach) {
        const isLongEnough = recording.durationMs >= MIN_DURATION_MS;
        const mediaId = isLongEnough ? await storeRecording(store, recording) : undefined;
        if (mediaId) await attach(mediaId);
        await discardRecording(store, recording.recordingPath);
        return mediaId ? end : 'tooShort';
      },
    };
  }

  return { progressStore, stop, finished: stopped.then(finishRecording) };
}
