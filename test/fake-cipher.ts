import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import type { Cipher } from '@/device/cipher';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The same algorithm and layout as expo-crypto, whose native module does not run under Jest. */
export const fakeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('hex'),

  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'hex'), nonce);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decrypt(ciphertext, key) {
    const nonce = ciphertext.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'hex'), nonce);
    decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
    const content = ciphertext.subarray(NONCE_BYTES, -TAG_BYTES);
    return new Uint8Array(Buffer.concat([decipher.update(content), decipher.final()]));
  },

  computeDigest: async (text) => createHash('sha256').update(text).digest('hex'),
};
