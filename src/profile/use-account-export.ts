import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { downloadFile } from '@/api/transfers';
import { useDevice } from '@/device/device';
import type { DownloadProgress } from '@/device/file-transfer';
import { formatIsoDate } from '@/i18n/dates';

interface AccountExport {
  /** Null except during the download. */
  progress: DownloadProgress | null;
  error: Error | null;
  startExport(): void;
  cancelExport(): void;
}

/** Downloads the archive, opens it in the share sheet, then deletes the phone's copy. */
export function useAccountExport(): AccountExport {
  const { files, fileTransfer } = useDevice();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const { mutate, error } = useMutation({
    async mutationFn() {
      const fileName = `terang-export-${formatIsoDate(new Date())}.zip`;
      abortController.current = new AbortController();
      setProgress({ receivedByteCount: 0, totalByteCount: null });
      const uri = await downloadFile(fileTransfer, {
        path: '/export',
        fileName,
        signal: abortController.current.signal,
        // A native progress event can arrive after the download has ended.
        onProgress: (latestProgress) =>
          setProgress((previousProgress) => previousProgress && latestProgress),
      }).finally(() => setProgress(null));
      await files
        .shareFile({ uri, name: fileName, mimeType: 'application/zip' })
        .finally(() => files.deleteSharedFile(uri));
    },
  });

  return {
    progress,
    error: hasErrorCode(error, 'cancelled') ? null : error,
    startExport: mutate,
    cancelExport: () => abortController.current?.abort(),
  };
}
