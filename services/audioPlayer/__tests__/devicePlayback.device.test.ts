import type { AudioStatus } from 'expo-audio';

import { startDevicePlayback } from '../devicePlayback';

const mockPlayer = {
  currentStatus: { isLoaded: false },
  addListener: jest.fn(),
  seekTo: jest.fn(),
  play: jest.fn(),
};
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

async function startPlayback(startMs: number) {
  jest.clearAllMocks();
  const onEnd = jest.fn();
  await startDevicePlayback('file:///a.m4a', startMs, { onProgress: jest.fn(), onEnd });
  const emitStatus: (status: Partial<AudioStatus>) => void =
    mockPlayer.addListener.mock.lastCall[1];
  return { onEnd, emitStatus };
}

test('the player seeks, in seconds, only after the file has loaded', async () => {
  const { emitStatus } = await startPlayback(4500);
  expect(mockPlayer.seekTo).not.toHaveBeenCalled();

  emitStatus({ isLoaded: true });

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(4.5, 0, 0);
});

test.each([
  [{ playing: false, currentTime: 3, duration: 10 }, 'stopped'],
  [{ playing: false, currentTime: 10, duration: 10 }, 'finished'],
  [{ didJustFinish: true }, 'finished'],
  [{ error: 'Cannot decode' }, 'failed'],
])('the status %j ends a running playback as %s', async (status, expectedEnd) => {
  const { emitStatus, onEnd } = await startPlayback(0);
  emitStatus({ isLoaded: true });
  emitStatus({ isLoaded: true, playing: true, currentTime: 1 });

  emitStatus(status);

  expect(onEnd.mock.calls).toEqual([[expectedEnd]]);
});
