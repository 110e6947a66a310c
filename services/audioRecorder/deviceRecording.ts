import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { RECORDING_BITS_PER_SECOND } from '@/lib/media/limits';
import { convertDecibelsToLevel } from '@/lib/media/waveform';

import type { RecordingSession } from './audioRecorder';
import { getRecordingPath } from './recordingFiles';

const KEEP_AWAKE_TAG = 'recording';

const PRESET = RecordingPresets.HIGH_QUALITY;

/**
 * AAC as an ADTS stream, which is readable up to its last whole frame if the process dies. An
 * unfinished MPEG-4 file is not. iOS takes the container from the extension.
 */
const EXTENSION = '.aac';
const ANDROID_OPTIONS = { ...PRESET.android, outputFormat: 'aac_adts' } as const;

/** `useAudioRecorder` is not used: on unmount it releases the recorder with its file unfinished. */
export async function startDeviceRecording(): Promise<RecordingSession | 'denied'> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  const recorder = new AudioModule.AudioRecorder({
    ...PRESET,
    ...(Platform.OS === 'ios' ? PRESET.ios : ANDROID_OPTIONS),
    extension: EXTENSION,
    // The system can empty the cache before the next start has recovered a recording.
    directory: 'document',
    sampleRate: PRESET.sampleRate,
    numberOfChannels: 1,
    bitRate: RECORDING_BITS_PER_SECOND,
    isMeteringEnabled: true,
  });

  // After an error, Android's recorder goes on reporting that it records.
  let isFinished = false;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    isFinished ||= status.isFinished;
  });

  async function releaseRecorder() {
    subscription.remove();
    recorder.release();
    await Promise.allSettled([
      deactivateKeepAwake(KEEP_AWAKE_TAG),
      setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
    ]);
  }

  let recordingPath: string;
  try {
    // The screen's automatic lock would send the app to the background and end the recording.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await recorder.prepareToRecordAsync();
    if (!recorder.uri) throw new Error('The prepared recorder has no file');
    recordingPath = getRecordingPath(recorder.uri);
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    recordingPath,
    getStatus() {
      const { durationMillis, metering, isRecording } = recorder.getStatus();
      return {
        durationMs: durationMillis,
        level: convertDecibelsToLevel(metering),
        isRecording: isRecording && !isFinished,
      };
    },
    async stop() {
      try {
        await recorder.stop();
      } finally {
        await releaseRecorder();
      }
    },
  };
}
