import { AudioModule, requestRecordingPermissionsAsync, type PermissionResponse } from 'expo-audio';
import { deactivateKeepAwake } from 'expo-keep-awake';

import { startDeviceRecording } from '../deviceRecording';

const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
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

test('stopping resolves to the file and lets the screen lock again', async () => {
  const file = await (await startSession()).stop();

  expect(file).toEqual({ uri: mockRecorder.uri, extension: '.m4a' });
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
