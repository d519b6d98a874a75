import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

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
  /** Deletes a temporary file after `shareFile`, once the receiving app has had time to read it. */
  deleteSharedFile(uri: string): Promise<void>;
  deleteAllTemporaryFiles(): Promise<void>;
  /** Opens the share sheet and resolves when it closes. */
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
}

const TEMPORARY_DIRECTORY = 'temporary';

// Expo's modules leave plaintext here when a pick or upload is interrupted. A request body in
// `uploads` includes the PDF's password.
const LIBRARY_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'uploads'];

// Android's chooser can close before the receiving app, such as Gmail or Drive, reads the file.
const ANDROID_SHARED_FILE_RETENTION_MS = 10 * 60_000;

/** Returns a unique location in the directory that `deleteAllTemporaryFiles` removes. */
export function allocateTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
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
    file.create();
    file.write(content);
    return file.uri;
  },

  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),

  async deleteSharedFile(uri) {
    const deleteFile = (): void => deleteIfPresent(new File(uri));
    if (Platform.OS === 'android') setTimeout(deleteFile, ANDROID_SHARED_FILE_RETENTION_MS);
    else deleteFile();
  },

  async deleteAllTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY, ...LIBRARY_DIRECTORIES]) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },

  shareFile: ({ uri, name, mimeType }) =>
    runSystemDialog(() => shareAsync(uri, { mimeType, dialogTitle: name })),
};
