import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { runSystemDialog } from './system-dialog';

/**
 * Cache files hold ciphertext and are addressed by relative path. Temporary files hold plaintext
 * on its way to or from another app and are addressed by URI.
 */
export interface Files {
  /** Returns null when `path` does not exist. */
  readCacheFile(path: string): Promise<Uint8Array | null>;
  writeCacheFile(path: string, content: Uint8Array): Promise<void>;
  /** Deletes the directory at `path` with its files, if it exists. */
  deleteCacheDirectory(path: string): Promise<void>;
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  /** Returns the new file's URI. */
  writeTemporaryFile(name: string, content: Uint8Array): Promise<string>;
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteAllTemporaryFiles(): Promise<void>;
  /** Opens the share sheet and resolves when it closes. */
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
}

const TEMPORARY_DIRECTORY = 'temporary';

/** Returns a location in the directory that `deleteAllTemporaryFiles` removes. */
export function allocateTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFiles: Files = {
  async readCacheFile(path) {
    const file = new File(Paths.cache, path);
    return file.exists ? file.bytes() : null;
  },

  async writeCacheFile(path, content) {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  },

  deleteCacheDirectory: async (path) => deleteIfPresent(new Directory(Paths.cache, path)),

  readTemporaryFile: (uri) => new File(uri).bytes(),

  async writeTemporaryFile(name, content) {
    const file = allocateTemporaryFile(name);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },

  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),

  deleteAllTemporaryFiles: async () =>
    deleteIfPresent(new Directory(Paths.cache, TEMPORARY_DIRECTORY)),

  shareFile: ({ uri, name, mimeType }) =>
    runSystemDialog(() => shareAsync(uri, { mimeType, dialogTitle: name })),
};
