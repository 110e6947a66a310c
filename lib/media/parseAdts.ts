/** The sample rates that an ADTS header selects by index. */
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];
const HEADER_BYTE_COUNT = 7;
const CHECKSUM_BYTE_COUNT = 2;
const MAX_FRAME_BYTE_COUNT = 8191;

export interface AacFormat {
  /** 2 for AAC-LC. */
  objectType: number;
  sampleRateIndex: number;
  sampleRate: number;
  channelCount: number;
}

export interface AacStream extends AacFormat {
  /** Each holds `SAMPLES_PER_FRAME` samples, without its ADTS header. */
  frames: Uint8Array[];
}

export const SAMPLES_PER_FRAME = 1024;

/**
 * Reads an AAC stream in which every frame has its own header (ISO/IEC 13818-7), and drops a last
 * frame that was cut off. Returns undefined if `bytes` is anything else.
 */
export function parseAdts(bytes: Uint8Array): AacStream | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const frames: Uint8Array[] = [];
  let offset = 0;
  while (offset + HEADER_BYTE_COUNT <= bytes.length) {
    const syncBits = view.getUint16(offset);
    const hasSyncWord = (syncBits & 0xfff6) === 0xfff0;
    const hasChecksum = (syncBits & 1) === 0;
    const hasOneBlock = (view.getUint8(offset + 6) & 0b11) === 0;
    const start = offset + HEADER_BYTE_COUNT + (hasChecksum ? CHECKSUM_BYTE_COUNT : 0);
    const end = offset + ((view.getUint32(offset + 2) >>> 5) & MAX_FRAME_BYTE_COUNT);
    if (!hasSyncWord || !hasOneBlock || end <= start || end > bytes.length) break;
    frames.push(bytes.subarray(start, end));
    offset = end;
  }
  if (frames.length === 0 || bytes.length - offset > MAX_FRAME_BYTE_COUNT) return undefined;

  const format = parseFormat(view.getUint16(2));
  return format && { ...format, frames };
}

function parseFormat(formatBits: number): AacFormat | undefined {
  const sampleRateIndex = (formatBits >>> 10) & 0b1111;
  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  if (sampleRate === undefined) return undefined;
  const objectType = (formatBits >>> 14) + 1;
  return { objectType, sampleRateIndex, sampleRate, channelCount: (formatBits >>> 6) & 0b111 };
}

export function getDurationMs({ frames, sampleRate }: AacStream): number {
  return Math.round((frames.length * SAMPLES_PER_FRAME * 1000) / sampleRate);
}
