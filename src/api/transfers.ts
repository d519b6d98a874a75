import type { DownloadProgress, FileTransfer } from '@/device/file-transfer';
import type { PickedFile } from '@/device/pickers';

import { resolveApiUrl } from './api-url';
import { sendRequest } from './request';
import type { Report } from './schema';

interface ReportFileUpload {
  reportId: string;
  file: PickedFile;
  fileIndex: number;
  password?: string;
  pageNumbers?: number[];
  signal?: AbortSignal;
  onProgress?(sentFraction: number): void;
}

interface Download {
  path: string;
  fileName: string;
  signal?: AbortSignal;
  onProgress?(progress: DownloadProgress): void;
}

export async function uploadReportFile(
  fileTransfer: FileTransfer,
  upload: ReportFileUpload,
): Promise<Report> {
  const fields: Record<string, string> = { fileIndex: String(upload.fileIndex) };
  if (upload.password) fields.password = upload.password;
  if (upload.pageNumbers) fields.pageNumbers = upload.pageNumbers.join(',');

  const { body } = await sendRequest(
    ({ restartTimeout, ...options }) =>
      fileTransfer.uploadFile({
        ...options,
        url: resolveApiUrl(`/reports/${upload.reportId}/files`),
        file: upload.file,
        fields,
        onProgress(sentFraction) {
          restartTimeout();
          upload.onProgress?.(sentFraction);
        },
      }),
    upload.signal,
  );
  return JSON.parse(body);
}

/** Returns the URI of a temporary file, which the caller deletes. */
export async function downloadFile(
  fileTransfer: FileTransfer,
  download: Download,
): Promise<string> {
  const { uri } = await sendRequest(
    ({ restartTimeout, ...options }) =>
      fileTransfer.downloadFile({
        ...options,
        url: resolveApiUrl(download.path),
        fileName: download.fileName,
        onProgress(progress) {
          restartTimeout();
          download.onProgress?.(progress);
        },
      }),
    download.signal,
  );
  if (!uri) throw new Error('download succeeded without a file');
  return uri;
}

/** Reads a small binary response into memory, so that its plaintext never reaches the disk. */
export async function fetchBytes(path: string, cancelSignal?: AbortSignal): Promise<Uint8Array> {
  const { content } = await sendRequest(async ({ headers, signal }) => {
    const response = await fetch(resolveApiUrl(path), { headers, signal });
    return { status: response.status, content: await response.arrayBuffer() };
  }, cancelSignal);
  return new Uint8Array(content);
}
