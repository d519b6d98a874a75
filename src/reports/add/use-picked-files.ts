import { useEffect, useRef, useState } from 'react';

import { useDevice } from '@/device/device';
import type { PickedFile, PickResult } from '@/device/pickers';

import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from './upload-limits';

export type FileSource = 'document' | 'camera' | 'library';

export type PickError =
  { reason: 'denied' } | { reason: 'failed' } | { reason: 'too_large'; byteCount: number };

/** Either one PDF, or one image for each page. */
export interface PickedFiles {
  files: PickedFile[];
  error: PickError | null;
  /** True from the opening of a picker until its photos are resized. */
  isPicking: boolean;
  addFiles: (source: FileSource) => Promise<void>;
  retakePhoto: (index: number) => Promise<void>;
  moveFile: (index: number, targetIndex: number) => void;
  removeFile: (index: number) => void;
}

export function isImage(file: PickedFile): boolean {
  return file.mimeType.startsWith('image/');
}

/** Returns a function that registers picked files, which hold plaintext, for deletion on unmount. */
function useTemporaryFileCleanup(): (pickedFiles: PickedFile[]) => void {
  const { files } = useDevice();
  const urisRef = useRef(new Set<string>());
  useEffect(() => {
    const uris = urisRef.current;
    return (): void => uris.forEach((uri) => void files.deleteTemporaryFile(uri));
  }, [files]);
  return (pickedFiles) => pickedFiles.forEach(({ uri }) => urisRef.current.add(uri));
}

export function usePickedFiles(): PickedFiles {
  const { pickers } = useDevice();
  const registerFiles = useTemporaryFileCleanup();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [error, setError] = useState<PickError | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  /** Returns the picked files that are within the size limit, and sets `error` for any other outcome. */
  async function runPicker(openPicker: () => Promise<PickResult>): Promise<PickedFile[]> {
    if (isPicking) return [];
    setError(null);
    setIsPicking(true);
    const result = await openPicker().catch(() => ({ status: 'failed' }) as const);
    setIsPicking(false);
    if (result.status !== 'picked') {
      if (result.status !== 'cancelled') setError({ reason: result.status });
      return [];
    }
    registerFiles(result.files);
    const oversizedFile = result.files.find(({ byteCount }) => byteCount > MAX_FILE_BYTES);
    if (oversizedFile) setError({ reason: 'too_large', byteCount: oversizedFile.byteCount });
    return result.files.filter(({ byteCount }) => byteCount <= MAX_FILE_BYTES);
  }

  const pickersBySource: Record<FileSource, () => Promise<PickResult>> = {
    document: () => pickers.pickDocument(),
    camera: () => pickers.takePhoto(),
    library: () => pickers.pickPhotos(MAX_PAGE_COUNT - files.length),
  };

  return {
    files,
    error,
    isPicking,
    async addFiles(source) {
      const addedFiles = await runPicker(pickersBySource[source]);
      setFiles((current) => [...current, ...addedFiles].slice(0, MAX_PAGE_COUNT));
    },
    async retakePhoto(index) {
      const [photo] = await runPicker(pickersBySource.camera);
      if (photo)
        setFiles((current) => current.map((file) => (file === files[index] ? photo : file)));
    },
    moveFile(index, targetIndex) {
      const reorderedFiles = [...files];
      reorderedFiles.splice(targetIndex, 0, ...reorderedFiles.splice(index, 1));
      setFiles(reorderedFiles);
    },
    removeFile: (index) => setFiles(files.filter((file) => file !== files[index])),
  };
}
