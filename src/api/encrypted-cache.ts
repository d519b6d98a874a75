import type { Device } from '@/device/device';

const KEY_ITEM = 'cacheKey';
const ROOT_DIRECTORY = 'encrypted';

/** One session's encryption key and the files that it protects. */
export interface EncryptedCache {
  encrypt(plaintext: Uint8Array): Promise<Uint8Array>;
  decrypt(ciphertext: Uint8Array): Promise<Uint8Array>;
  /** Returns a keyed digest of `name`, which can itself be sensitive, as a biomarker code is. */
  hashName(name: string): Promise<string>;
  /** Returns null when the file is missing or cannot be decrypted. */
  readFile(path: string): Promise<Uint8Array | null>;
  writeFile(path: string, plaintext: Uint8Array): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

let openCache: EncryptedCache | null = null;
let lastWrite: Promise<void> = Promise.resolve();

function createEncryptedCache({ cipher, files }: Device, key: string): EncryptedCache {
  return {
    encrypt: (plaintext) => cipher.encrypt(plaintext, key),
    decrypt: (ciphertext) => cipher.decrypt(ciphertext, key),
    hashName: (name) => cipher.computeDigest(`${key}:${name}`),
    readFile: (path) =>
      files
        .readCacheFile(`${ROOT_DIRECTORY}/${path}`)
        .then((ciphertext) => ciphertext && cipher.decrypt(ciphertext, key))
        .catch(() => null),
    writeFile: async (path, plaintext) =>
      files.writeCacheFile(`${ROOT_DIRECTORY}/${path}`, await cipher.encrypt(plaintext, key)),
    deleteDirectory: (path) => files.deleteCacheDirectory(`${ROOT_DIRECTORY}/${path}`),
  };
}

export async function openEncryptedCache(device: Device): Promise<EncryptedCache> {
  let key = await device.secureStore.getItem(KEY_ITEM);
  if (!key) {
    key = await device.cipher.generateKey();
    await device.secureStore.setItem(KEY_ITEM, key);
  }
  openCache = createEncryptedCache(device, key);
  return openCache;
}

export async function readCachedFile(path: string): Promise<Uint8Array | null> {
  return openCache ? openCache.readFile(path) : null;
}

/**
 * Runs changes to the cache in order, so that a slow write cannot undo a later deletion. A failure,
 * such as a full disk, is ignored: the server still has the data.
 */
export function enqueueCacheWrite(write: (cache: EncryptedCache) => Promise<void>): Promise<void> {
  const cache = openCache;
  if (cache) lastWrite = lastWrite.then(() => write(cache)).catch(() => undefined);
  return lastWrite;
}

export async function eraseEncryptedCache({ files, secureStore }: Device): Promise<void> {
  openCache = null;
  await lastWrite;
  await Promise.all([secureStore.removeItem(KEY_ITEM), files.deleteCacheDirectory(ROOT_DIRECTORY)]);
}
