import { encodeBytes } from './bytes';
import type { Cryptography } from './cryptography';
import { FileRefusedError } from './fileRefusal';

/** SHA-256 in lower-case hexadecimal. */
export async function computeChecksum(bytes: Uint8Array, cryptography: Cryptography) {
  return encodeBytes(await cryptography.computeSha256(bytes), 'hex');
}

export async function verifyChecksum(
  bytes: Uint8Array,
  expectedChecksum: string,
  cryptography: Cryptography,
): Promise<void> {
  const checksum = await computeChecksum(bytes, cryptography);
  if (checksum !== expectedChecksum) {
    throw new FileRefusedError('damaged', `Checksum ${checksum} is not ${expectedChecksum}`);
  }
}
