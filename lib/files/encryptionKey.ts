import { decodeBytes, encodeBytes } from './bytes';
import type { Cryptography } from './cryptography';
import { FileRefusedError } from './fileRefusal';

const KEY_BYTE_COUNT = 16;
const KEY_TEXT_PATTERN = /^[\dA-F]{32}$/;

export function createEncryptionKey(cryptography: Cryptography): Uint8Array {
  return cryptography.createRandomBytes(KEY_BYTE_COUNT);
}

/** Eight groups of four hexadecimal digits. */
export function getKeyGroups(key: Uint8Array): string[] {
  return encodeBytes(key, 'hex').toUpperCase().match(/.{4}/g) ?? [];
}

/** Ignores case and separators, and reads O as 0 and I or L as 1. Undefined if `text` is no key. */
export function parseEncryptionKey(text: string): Uint8Array | undefined {
  const digits = text
    .toUpperCase()
    .replace(/[^\dA-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return KEY_TEXT_PATTERN.test(digits) ? decodeBytes(digits, 'hex') : undefined;
}

/** Verify the checksum of `sealedBytes` first, so that a failure here can only be a wrong key. */
export async function decryptWithKey(
  sealedBytes: Uint8Array,
  key: Uint8Array | undefined,
  cryptography: Cryptography,
): Promise<Uint8Array> {
  if (!key) throw new FileRefusedError('keyRequired');
  try {
    return await cryptography.decrypt(sealedBytes, key);
  } catch (error) {
    throw new FileRefusedError('wrongKey', String(error));
  }
}
