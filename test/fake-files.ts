import { randomUUID } from 'node:crypto';

import type { DownloadRequest, UploadRequest } from '@/device/file-transfer';
import type { Files } from '@/device/files';
import type { PickedFile } from '@/device/pickers';

import type { InMemoryApi } from './api/in-memory-api';

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: `file:///temporary/${randomUUID()}`,
    name: 'blood-test.pdf',
    mimeType: 'application/pdf',
    byteCount: 48_000,
    ...overrides,
  };
}

export class FakeFiles implements Files {
  readonly cacheFiles = new Map<string, Uint8Array>();
  readonly temporaryFiles = new Map<string, Uint8Array>();
  readonly sharedFiles: { name: string; mimeType: string; content: Uint8Array }[] = [];

  async readCacheFile(path: string) {
    return this.cacheFiles.get(path) ?? null;
  }

  async writeCacheFile(path: string, content: Uint8Array) {
    this.cacheFiles.set(path, content);
  }

  async deleteCacheDirectory(path: string) {
    for (const filePath of this.cacheFiles.keys()) {
      if (filePath.startsWith(`${path}/`)) this.cacheFiles.delete(filePath);
    }
  }

  async readTemporaryFile(uri: string) {
    const content = this.temporaryFiles.get(uri);
    if (!content) throw new Error(`no temporary file at ${uri}`);
    return content;
  }

  async writeTemporaryFile(name: string, content: Uint8Array) {
    const uri = `file:///temporary/${name}`;
    this.temporaryFiles.set(uri, content);
    return uri;
  }

  async deleteTemporaryFile(uri: string) {
    this.temporaryFiles.delete(uri);
  }

  deleteSharedFile(uri: string) {
    return this.deleteTemporaryFile(uri);
  }

  async deleteAllTemporaryFiles() {
    this.temporaryFiles.clear();
  }

  async shareFile({ uri, ...file }: { uri: string; name: string; mimeType: string }) {
    this.sharedFiles.push({ ...file, content: await this.readTemporaryFile(uri) });
  }
}

export function createFakeFileTransfer(server: InMemoryApi, files: Files) {
  return {
    uploadFile: jest.fn(async ({ file, fields, onProgress, ...request }: UploadRequest) => {
      onProgress(0.5);
      const body = { ...fields, file };
      const response = await server.handleRequest({ ...request, method: 'POST', body });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    }),

    downloadFile: jest.fn(async ({ fileName, onProgress, ...request }: DownloadRequest) => {
      const response = await server.handleRequest({ ...request, method: 'GET' });
      const content = new Uint8Array(await response.arrayBuffer());
      onProgress({ receivedByteCount: content.length, totalByteCount: content.length });
      const uri = response.ok ? await files.writeTemporaryFile(fileName, content) : null;
      return { status: response.status, uri };
    }),
  };
}
