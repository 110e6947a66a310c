import { crc32 } from 'node:zlib';

import { zlibSync } from 'fflate';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

function createChunk(type: string, data: Uint8Array): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(data.length);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return chunk;
}

/** `colors` holds at most 16 red, green and blue triples. */
export function createPaletteChunk(colors: readonly number[][]): Buffer {
  return createChunk('PLTE', Uint8Array.from(colors.flat()));
}

/** Encodes a square image from one palette index per pixel. */
export function encodeIndexedPng(indexes: Uint8Array, size: number, paletteChunk: Buffer): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(size, 0);
  header.writeUInt32BE(size, 4);
  header.set([BIT_DEPTH, INDEXED_COLOR_TYPE], 8);

  // Each row is a filter byte of 0, then two pixels per byte.
  const rowLength = 1 + size / 2;
  const rows = new Uint8Array(rowLength * size);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x += 2) {
      const offset = y * size + x;
      rows[y * rowLength + 1 + x / 2] = ((indexes[offset] ?? 0) << 4) | (indexes[offset + 1] ?? 0);
    }
  }

  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', header),
    paletteChunk,
    createChunk('IDAT', zlibSync(rows, { level: 9 })),
    createChunk('IEND', new Uint8Array()),
  ]);
}
