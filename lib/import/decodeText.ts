// Hermes decodes only UTF-8, and this library needs no other decoder from the engine.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

export const TEXT_ENCODINGS = [
  'utf-8',
  'utf-16le',
  'utf-16be',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'macintosh',
] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

/** The chardet matches that are accepted, by priority. Its other guesses fail on short files. */
const UNICODE_ENCODINGS: readonly TextEncoding[] = ['utf-16le', 'utf-16be', 'utf-8'];

/** chardet takes about 40 ms per kilobyte without a JIT. */
const SAMPLE_BYTE_COUNT = 2048;

function detectEncoding(bytes: Uint8Array): TextEncoding {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  // An even start keeps UTF-16 code units aligned.
  const start = Math.max(0, firstNonAsciiIndex - (firstNonAsciiIndex % 2));
  const matches = analyse(bytes.subarray(start, start + SAMPLE_BYTE_COUNT));
  const names = matches.map(({ name }) => name.toLowerCase());
  return UNICODE_ENCODINGS.find((encoding) => names.includes(encoding)) ?? 'windows-1252';
}

/** A byte order mark takes precedence over `encoding`, and is removed. */
export function decodeText(bytes: Uint8Array, encoding = detectEncoding(bytes)) {
  return { text: legacyHookDecode(bytes, encoding), encoding };
}
