import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
} from 'expo-crypto';

/** AES-256-GCM with hexadecimal keys. A ciphertext includes its nonce and tag. */
export interface Cipher {
  generateKey(): Promise<string>;
  encrypt(plaintext: Uint8Array, key: string): Promise<Uint8Array>;
  /** Rejects when `ciphertext` was altered or was encrypted with another key. */
  decrypt(ciphertext: Uint8Array, key: string): Promise<Uint8Array>;
  /** Returns the hexadecimal SHA-256 digest of `text`. */
  computeDigest(text: string): Promise<string>;
}

export const nativeCipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('hex');
  },

  async encrypt(plaintext, key) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'hex'));
    return sealedData.combined();
  },

  async decrypt(ciphertext, key) {
    const sealedData = AESSealedData.fromCombined(ciphertext);
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'hex'));
  },

  computeDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
