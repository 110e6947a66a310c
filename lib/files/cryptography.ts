export interface Cryptography {
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** Cryptographically secure. */
  createRandomBytes(byteCount: number): Uint8Array;
  /** AES-GCM. Resolves to a random 12-byte nonce, the ciphertext and the 16-byte tag, joined. */
  encrypt(plaintext: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
  /** Rejects if `key` is wrong or `sealedBytes` were altered. */
  decrypt(sealedBytes: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
}
