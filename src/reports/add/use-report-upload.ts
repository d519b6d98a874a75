import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { invalidateHealthData } from '@/api/invalidation';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/pickers';

import type { ReportDetails } from '../report-details-form';
import { ReportUploader, type PdfOptions, type ReportUpload } from './report-uploader';

export interface ReportUploadState {
  isUploading: boolean;
  /** From 0 to 1, across all files. */
  progress: number;
  /** The failure of the last attempt to upload the current files. */
  error: Error | null;
  /** `pdfOptions` add to those of the last attempt with the same files. */
  startUpload: (details: ReportDetails, pdfOptions?: PdfOptions) => void;
  cancelUpload: () => void;
}

export function useReportUpload(
  files: PickedFile[],
  onUploaded: (reportId: string) => void,
): ReportUploadState {
  const { fileTransfer } = useDevice();
  const [progress, setProgress] = useState(0);
  const [uploader] = useState(() => new ReportUploader(fileTransfer, setProgress));
  useEffect(() => (): void => uploader.discardDraft(), [uploader]);

  const mutation = useMutation({
    mutationFn: (upload: ReportUpload) => uploader.uploadReport(upload),
    onSuccess: () => void invalidateHealthData(),
    onError(error) {
      // The draft has expired, so the next attempt needs a new one.
      if (hasErrorCode(error, 'not_found')) uploader.discardDraft();
    },
  });
  const lastAttempt = mutation.variables?.files === files ? mutation.variables : undefined;

  return {
    isUploading: mutation.isPending || mutation.isSuccess,
    progress,
    error: lastAttempt ? mutation.error : null,
    startUpload: (details, pdfOptions) =>
      mutation.mutate({ ...lastAttempt, ...pdfOptions, details, files }, { onSuccess: onUploaded }),
    cancelUpload() {
      uploader.discardDraft();
      mutation.reset();
    },
  };
}
