import { concatBytes, encodeUtf8 } from '@/lib/files/bytes';
import { buildAdtsStream } from '@/test/adts';

import { encodeM4a } from '../encodeM4a';
import { getDurationMs, parseAdts } from '../parseAdts';

test('an ADTS stream gives its format and its frames without headers', () => {
  expect(parseAdts(buildAdtsStream(2))).toMatchObject({
    objectType: 2,
    sampleRate: 44_100,
    channelCount: 1,
    frames: [Uint8Array.of(1, 2, 3), Uint8Array.of(1, 2, 3)],
  });
});

test.each([1, 5])('a stream that lacks its last %d bytes keeps its whole frames', (byteCount) => {
  expect(parseAdts(buildAdtsStream(3).subarray(0, -byteCount)).frames).toHaveLength(2);
});

test('431 frames at 44,100 Hz last 10,008 ms', () => {
  expect(getDurationMs(parseAdts(buildAdtsStream(431)))).toBe(10_008);
});

test('a file of another format is not a stream', () => {
  expect(parseAdts(encodeUtf8('RIFF0000WAVEfmt '))).toBeUndefined();
});

test('a stream that is damaged in the middle is refused, and not shortened', () => {
  const bytes = concatBytes([buildAdtsStream(5), Uint8Array.of(0), buildAdtsStream(1000)]);

  expect(parseAdts(bytes)).toBeUndefined();
});

test('the chunk offset of an M4A file points at its frames', () => {
  const file = Buffer.from(encodeM4a(parseAdts(buildAdtsStream(2))));

  const offset = file.readUInt32BE(file.indexOf('stco') + 12);

  expect([...file.subarray(offset, offset + 6)]).toEqual([1, 2, 3, 1, 2, 3]);
});
