import type { DownloadRequest, FileTransfer, UploadRequest } from '@/device/file-transfer';

import { createTemporaryUri } from './files';

// fetch cannot report upload progress.
function sendXhr(
  xhr: XMLHttpRequest,
  { url, headers, signal }: UploadRequest | DownloadRequest,
  form?: FormData,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => xhr.abort());
    xhr.onload = resolve;
    xhr.onerror = xhr.onabort = ({ type }) => reject(new Error(`transfer ended with ${type}`));
    xhr.open(form ? 'POST' : 'GET', url);
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.send(form);
  });
}

export const browserFileTransfer: FileTransfer = {
  async uploadFile(request) {
    const form = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await (await fetch(request.file.uri)).blob(), request.file.name);

    const xhr = new XMLHttpRequest();
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
    await sendXhr(xhr, request, form);
    return { status: xhr.status, body: xhr.responseText };
  },

  async downloadFile(request) {
    const xhr = new XMLHttpRequest();
    xhr.responseType = 'blob';
    xhr.onprogress = ({ loaded, total }) =>
      request.onProgress({ receivedByteCount: loaded, totalByteCount: total || null });
    await sendXhr(xhr, request);
    return {
      status: xhr.status,
      uri: xhr.status === 200 ? createTemporaryUri(xhr.response) : null,
    };
  },
};
