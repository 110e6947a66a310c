import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import type { Cryptography } from '@/lib/files/cryptography';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Uses Node's synchronous calls, because WebCrypto's thread pool ignores Jest's fake timers. */
export const nodeCryptography: Cryptography = {
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),

  createRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),

  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-128-gcm', key, nonce);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },

  async decrypt(sealedBytes, key) {
    const nonce = sealedBytes.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv('aes-128-gcm', key, nonce);
    decipher.setAuthTag(sealedBytes.subarray(-TAG_BYTE_COUNT));
    const ciphertext = sealedBytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
