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

const KEEP_AWAKE_TAG = 'recording';

/** AAC in MPEG-4, which both platforms play. */
const PRESET = RecordingPresets.HIGH_QUALITY;

/** `useAudioRecorder` is not used: on unmount it releases the recorder with its file unfinished. */
export async function startDeviceRecording(): Promise<RecordingSession | 'denied'> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  const recorder = new AudioModule.AudioRecorder({
    ...PRESET,
    ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
    extension: PRESET.extension,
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

  try {
    // The screen's automatic lock would send the app to the background and end the recording.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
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
        if (!recorder.uri) throw new Error('The recorder stopped without a file');
        return { uri: recorder.uri, extension: PRESET.extension };
      } finally {
        await releaseRecorder();
      }
    },
  };
}
