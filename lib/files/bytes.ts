import { Buffer } from 'buffer';

/** A file that can be read in parts. */
export interface ByteSource {
  byteCount: number;
  read(offset: number, byteCount: number): Promise<Uint8Array>;
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

export function encodeBytes(bytes: Uint8Array, encoding: 'base64' | 'hex'): string {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(encoding);
}

export function decodeBytes(text: string, encoding: 'base64' | 'hex'): Uint8Array {
  const { buffer, byteOffset, length } = Buffer.from(text, encoding);
  return new Uint8Array(buffer, byteOffset, length);
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  return new Uint8Array(Buffer.concat(parts));
}

export function sumByteCounts(files: readonly { byteCount: number }[]): number {
  return files.reduce((sum, { byteCount }) => sum + byteCount, 0);
}
