import { concatBytes } from '@/lib/files/bytes';

/** Mono AAC-LC at 44,100 Hz, with a payload of 1, 2, 3 in each frame. 43 frames last a second. */
export function buildAdtsStream(frameCount: number): Uint8Array {
  const frame = Uint8Array.of(0xff, 0xf1, 0x50, 0x40, 0x01, 0x5f, 0xfc, 1, 2, 3);
  return concatBytes(Array<Uint8Array>(frameCount).fill(frame));
}
