import { concatBytes, encodeUtf8 } from '@/lib/files/bytes';

import { SAMPLES_PER_FRAME, type AacFormat, type AacStream } from './parseAdts';

// The smallest MPEG-4 file with one AAC track. The boxes and the order of their fields are those
// of ISO/IEC 14496-12 and 14496-14.

const BOX_HEADER_BYTE_COUNT = 8;
const VERSION_AND_FLAGS = 0;
const TRACK_ID = 1;
/** 1.0 in 16.16 fixed point. */
const UNIT_RATE = 0x1_0000;
/** 1.0 in 8.8 fixed point, followed by 16 reserved bits. */
const FULL_VOLUME = 0x100_0000;
const IDENTITY_MATRIX = [UNIT_RATE, 0, 0, 0, UNIT_RATE, 0, 0, 0, 0x4000_0000];
/** The language code "und", followed by 16 reserved bits. */
const UNDETERMINED_LANGUAGE = 0x55c4_0000;

/** Wraps the frames unchanged. */
export function encodeM4a(stream: AacStream): Uint8Array {
  const fileType = encodeBox('ftyp', encodeUtf8('M4A '), encodeWords([0]), encodeUtf8('M4A isom'));
  const mediaData = encodeBox('mdat', concatBytes(stream.frames));
  const movie = encodeMovie(stream, fileType.length + BOX_HEADER_BYTE_COUNT);
  return concatBytes([fileType, mediaData, movie]);
}

function encodeMovie(stream: AacStream, firstFrameOffset: number): Uint8Array {
  const sampleCount = stream.frames.length * SAMPLES_PER_FRAME;
  // The creation time, the modification time, the time scale and the duration.
  const times = [0, 0, stream.sampleRate, sampleCount];
  const movieHeader = encodeWords(
    [VERSION_AND_FLAGS, ...times, UNIT_RATE, FULL_VOLUME, 0, 0],
    [...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, TRACK_ID + 1],
  );
  const enabledTrackFlags = 0b11;
  const trackHeader = encodeWords(
    [enabledTrackFlags, 0, 0, TRACK_ID, 0, sampleCount, 0, 0, 0, FULL_VOLUME],
    [...IDENTITY_MATRIX, 0, 0],
  );
  const sameFileReference = encodeBox('url ', encodeWords([1]));
  const media = encodeBox(
    'mdia',
    encodeBox('mdhd', encodeWords([VERSION_AND_FLAGS, ...times, UNDETERMINED_LANGUAGE])),
    encodeBox('hdlr', encodeWords([VERSION_AND_FLAGS, 0]), encodeUtf8('soun'), new Uint8Array(13)),
    encodeBox(
      'minf',
      encodeBox('smhd', encodeWords([VERSION_AND_FLAGS, 0])),
      encodeBox('dinf', encodeBox('dref', encodeWords([VERSION_AND_FLAGS, 1]), sameFileReference)),
      encodeSampleTable(stream, firstFrameOffset),
    ),
  );
  return encodeBox(
    'moov',
    encodeBox('mvhd', movieHeader),
    encodeBox('trak', encodeBox('tkhd', trackHeader), media),
  );
}

/** All frames have the same duration and form one chunk, so only the sizes need a table. */
function encodeSampleTable(stream: AacStream, firstFrameOffset: number): Uint8Array {
  const frameCount = stream.frames.length;
  const frameByteCounts = stream.frames.map(({ length }) => length);
  return encodeBox(
    'stbl',
    encodeBox('stsd', encodeWords([VERSION_AND_FLAGS, 1]), encodeSampleEntry(stream)),
    encodeBox('stts', encodeWords([VERSION_AND_FLAGS, 1, frameCount, SAMPLES_PER_FRAME])),
    encodeBox('stsc', encodeWords([VERSION_AND_FLAGS, 1, 1, frameCount, 1])),
    encodeBox('stsz', encodeWords([VERSION_AND_FLAGS, 0, frameCount], frameByteCounts)),
    encodeBox('stco', encodeWords([VERSION_AND_FLAGS, 1, firstFrameOffset])),
  );
}

function encodeSampleEntry({ objectType, sampleRateIndex, sampleRate, channelCount }: AacFormat) {
  const audioConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  const decoderInfo = encodeDescriptor(0x05, [audioConfig >>> 8, audioConfig & 0xff]);
  // MPEG-4 audio in an audio stream, with an unspecified buffer size and bit rates.
  const decoderConfig = encodeDescriptor(0x04, [0x40, 0x15, ...new Uint8Array(11), ...decoderInfo]);
  const syncLayerConfig = encodeDescriptor(0x06, [0x02]);
  const streamDescriptor = encodeDescriptor(0x03, [0, 0, 0, ...decoderConfig, ...syncLayerConfig]);
  const bitsPerSample = 16;
  return encodeBox(
    'mp4a',
    encodeWords([0, 1, 0, 0, (channelCount << 16) | bitsPerSample, 0, sampleRate * UNIT_RATE]),
    encodeBox('esds', encodeWords([VERSION_AND_FLAGS]), Uint8Array.from(streamDescriptor)),
  );
}

function encodeDescriptor(tag: number, content: readonly number[]): number[] {
  return [tag, content.length, ...content];
}

function encodeBox(type: string, ...parts: Uint8Array[]): Uint8Array {
  const byteCount = parts.reduce((sum, { length }) => sum + length, BOX_HEADER_BYTE_COUNT);
  return concatBytes([encodeWords([byteCount]), encodeUtf8(type), ...parts]);
}

/** Big-endian 32-bit integers. */
function encodeWords(...wordGroups: (readonly number[])[]): Uint8Array {
  const words = wordGroups.flat();
  const view = new DataView(new ArrayBuffer(words.length * 4));
  words.forEach((word, index) => view.setUint32(index * 4, word));
  return new Uint8Array(view.buffer);
}
