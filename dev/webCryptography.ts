import type { Cryptography } from '@/lib/files/cryptography';

const NONCE_BYTE_COUNT = 12;

function importKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** The algorithms of the device adapter on WebCrypto, which browsers and Node both have. */
export const webCryptography: Cryptography = {
  async computeSha256(bytes) {
    return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource));
  },

  createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

  async encrypt(plaintext, key) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      await importKey(key),
      plaintext as BufferSource,
    );
    return new Uint8Array(await new Blob([iv, ciphertext]).arrayBuffer());
  },

  async decrypt(sealedBytes, key) {
    const plaintext = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: sealedBytes.slice(0, NONCE_BYTE_COUNT) },
      await importKey(key),
      sealedBytes.slice(NONCE_BYTE_COUNT),
    );
    return new Uint8Array(plaintext);
  },
};
