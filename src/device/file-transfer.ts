import { File, UploadType } from 'expo-file-system';

import { allocateTemporaryFile } from './files';
import type { PickedFile } from './pickers';

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  /** Sent as the multipart field `file`. */
  file: PickedFile;
  fields: Record<string, string>;
  onProgress(sentFraction: number): void;
}

export interface DownloadProgress {
  receivedByteCount: number;
  /** Null until it is known, and for a response without a Content-Length. */
  totalByteCount: number | null;
}

export interface DownloadRequest extends TransferRequest {
  fileName: string;
  onProgress(progress: DownloadProgress): void;
}

/** Both methods resolve for any HTTP status and reject when the transfer itself fails. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** `uri` is a temporary file, or null when `status` is not a success. */
  downloadFile(request: DownloadRequest): Promise<{ status: number; uri: string | null }>;
}

// expo-file-system gives the status of a refused download only in its error message.
const REFUSED_DOWNLOAD_PATTERN = /response has status:? (\d{3})/;

export const nativeFileTransfer: FileTransfer = {
  uploadFile: ({ url, headers, signal, file, fields, onProgress }) =>
    new File(file.uri).upload(url, {
      headers,
      signal,
      uploadType: UploadType.MULTIPART,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  async downloadFile({ url, headers, signal, fileName, onProgress }) {
    const destination = allocateTemporaryFile(fileName);
    try {
      await File.downloadFileAsync(url, destination, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({
            receivedByteCount: bytesWritten,
            totalByteCount: totalBytes > 0 ? totalBytes : null,
          }),
      });
      return { status: 200, uri: destination.uri };
    } catch (error) {
      if (destination.exists) destination.delete();
      const status = REFUSED_DOWNLOAD_PATTERN.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status), uri: null };
    }
  },
};
