import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';

import { createAudioPlayer } from '../audioPlayer';

const createListener = () => ({ onProgress: jest.fn(), onEnd: jest.fn() });

test('a second playback stops the first', () => {
  const player = createAudioPlayer(async () => jest.fn());
  const firstListener = createListener();
  player.play('first', 0, firstListener);

  player.play('second', 0, createListener());

  expect(firstListener.onEnd.mock.calls).toEqual([['stopped']]);
});

test('a playback that is stopped while it loads is released once it has loaded', async () => {
  const release = jest.fn();
  const stopPlayback = createAudioPlayer(async () => release).play('uri', 0, createListener());

  stopPlayback();
  await yieldToEventLoop();

  expect(release).toHaveBeenCalledTimes(1);
});
