import { Buffer } from 'buffer';

const SAMPLE_RATE = 8000;
const HEADER_BYTE_COUNT = 44;
const NOTE_FREQUENCIES = [262, 330, 392, 330, 294];
const NOTE_DURATION_MS = 600;

/** The loudness of the hum at `timeMs`, from 0 to 1. */
export function getHumLevel(timeMs: number): number {
  return 0.1 + 0.9 * Math.abs(Math.sin(timeMs / 830) * Math.cos(timeMs / 290));
}

/** An 8-bit mono WAV file that stands in for a voice recording. */
export function synthesizeHum(durationMs: number): Blob {
  const sampleCount = Math.round((durationMs * SAMPLE_RATE) / 1000);
  const samples = Uint8Array.from({ length: sampleCount }, (_, index) => {
    const timeMs = (index * 1000) / SAMPLE_RATE;
    const noteIndex = Math.floor(timeMs / NOTE_DURATION_MS) % NOTE_FREQUENCIES.length;
    const angle = (2 * Math.PI * (NOTE_FREQUENCIES[noteIndex] ?? 0) * timeMs) / 1000;
    return 128 + 40 * getHumLevel(timeMs) * Math.sin(angle);
  });
  return new Blob([createWavHeader(sampleCount), samples], { type: 'audio/wav' });
}

function createWavHeader(sampleCount: number) {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + sampleCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per sample
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(sampleCount, 40);
  return new Uint8Array(header);
}
