import { buildItem, buildList, TEST_NOW } from '@/test/builders';

import { createWatchPayload } from '../createWatchPayload';
import { createFrameDecoder, encodeFrame, MAX_FRAME_LENGTH } from '../framing';
import { MAX_WATCH_ITEM_COUNT, type Message } from '../protocol';

const message: Message = { type: 'request', id: 1, version: 1, body: 'Café\n🐧' };

test('a frame with accents, a newline and an emoji is one line of ASCII', () => {
  expect(encodeFrame(message)).toMatch(/^[ -~]+\n$/);
});

test('a frame that arrives byte by byte decodes to its message', () => {
  expect([...encodeFrame(message)].flatMap(createFrameDecoder())).toEqual([message]);
});

test('an oversized frame is discarded and the next one decodes', () => {
  const oversizedFrame = encodeFrame({ ...message, body: 'x'.repeat(MAX_FRAME_LENGTH) });

  expect(createFrameDecoder()(oversizedFrame + encodeFrame(message))).toEqual([message]);
});

test('500 items with the longest non-ASCII titles fit in a frame', () => {
  const list = buildList();
  const items = Array.from({ length: MAX_WATCH_ITEM_COUNT }, () =>
    buildItem(list, { id: 'i'.repeat(128), title: '語'.repeat(999) }),
  );
  const body = { type: 'storeList', payload: createWatchPayload(list, items, TEST_NOW) };

  expect(encodeFrame({ ...message, body }).length).toBeLessThan(MAX_FRAME_LENGTH);
});
