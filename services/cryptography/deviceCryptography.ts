import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import type { Cryptography } from '@/lib/files/cryptography';

export const deviceCryptography: Cryptography = {
  async computeSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource));
  },

  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async encrypt(plaintext, key) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealedData.combined();
  },

  async decrypt(sealedBytes, key) {
    const sealedData = AESSealedData.fromCombined(sealedBytes);
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key));
  },
};
