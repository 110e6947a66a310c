import { AudioModule, requestRecordingPermissionsAsync, type PermissionResponse } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { startDeviceRecording } from '../deviceRecording';
import { readRecording } from '../recordingFiles';

const mockRecorder = {
  uri: 'file:///documents/Audio/recording.aac',
  addListener: jest.fn(),
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: () => ({ durationMillis: 1500, metering: 0, isRecording: true }),
  stop: jest.fn(),
  release: jest.fn(),
};
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', sampleRate: 44_100 } },
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder.addListener.mockReturnValue({ remove: jest.fn() });
});

async function startSession() {
  const session = await startDeviceRecording();
  if (session === 'denied') throw new Error('The mock denied the permission');
  return session;
}

test('a refused permission creates no recorder', async () => {
  const refusal = { granted: false } as PermissionResponse;
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce(refusal);

  expect(await startDeviceRecording()).toBe('denied');
  expect(AudioModule.AudioRecorder).not.toHaveBeenCalled();
});

test('the recorder writes an ADTS stream outside the cache', async () => {
  await startSession();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: '.aac',
      directory: 'document',
      ...(Platform.OS === 'android' && { outputFormat: 'aac_adts' }),
    }),
  );
});

test('the path of a recording finds its file in the documents directory', async () => {
  const file = new File(Paths.document, 'Audio', 'recording.aac');
  file.create({ intermediates: true });
  file.write(Uint8Array.of(1, 2));

  const { recordingPath } = await startSession();

  expect([...(await readRecording(recordingPath))]).toEqual([1, 2]);
});

test('stopping lets the screen lock again', async () => {
  await (await startSession()).stop();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('an error event ends the recording although the status does not', async () => {
  const session = await startSession();

  mockRecorder.addListener.mock.lastCall[1]({ isFinished: true, hasError: true });

  expect(session.getStatus()).toEqual({ durationMs: 1500, level: 1, isRecording: false });
});

test('a microphone that is in use rejects and releases the recorder', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Session is busy'));

  await expect(startDeviceRecording()).rejects.toThrow('Session is busy');
  expect(mockRecorder.release).toHaveBeenCalled();
});
