import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { useDevice, type Device } from '@/device/device';

import { enqueueCacheWrite, readCachedFile } from './encrypted-cache';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { PageSize, ReportFile } from './schema';
import { downloadFile, fetchBytes } from './transfers';

interface PageImageRequest {
  reportId: string;
  pageNumber: number;
  size: PageSize;
}

interface OriginalFileRequest {
  reportId: string;
  file: ReportFile;
  /** The name to show in the share sheet, without an extension. */
  title: string;
}

const PAGE_IMAGE_MEMORY_TIME_MS = 60_000;
// File systems allow 255 bytes, and a character takes up to four.
const MAX_FILE_NAME_CHARACTERS = 60;
const EXTENSIONS: Partial<Record<string, string>> = { 'image/jpeg': 'jpg', 'image/png': 'png' };

function getReportDirectory(reportId: string): string {
  return `reports/${reportId}`;
}

async function loadPageImage(request: PageImageRequest, signal: AbortSignal): Promise<Uint8Array> {
  const { reportId, pageNumber, size } = request;
  const cachePath = `${getReportDirectory(reportId)}/pages/${pageNumber}-${size}`;
  const cachedImage = await readCachedFile(cachePath);
  if (cachedImage) return cachedImage;

  const image = await fetchBytes(`/reports/${reportId}/pages/${pageNumber}?size=${size}`, signal);
  void enqueueCacheWrite((cache) => cache.writeFile(cachePath, image));
  return image;
}

/**
 * Returns a page as a data URI, from the encrypted cache if it was opened before. Draw it with
 * `cachePolicy="memory"`, or expo-image keeps an unencrypted copy on disk.
 */
export function usePageImageQuery(request: PageImageRequest): UseQueryResult<string> {
  return useQuery({
    queryKey: queryKeys.pageImage(request.reportId, request.pageNumber, request.size),
    queryFn: async ({ signal }) =>
      `data:image/jpeg;base64,${fromByteArray(await loadPageImage(request, signal))}`,
    staleTime: Infinity,
    gcTime: PAGE_IMAGE_MEMORY_TIME_MS,
    meta: { isPersisted: false },
  });
}

function buildFileName({ title, file }: OriginalFileRequest): string {
  const safeTitle = title.replace(/[\s/\\:*?"<>|#%.[\]{}^`]+/g, ' ');
  const baseName = [...safeTitle].slice(0, MAX_FILE_NAME_CHARACTERS).join('').trim();
  return `${baseName || 'report'}.${EXTENSIONS[file.contentType] ?? 'pdf'}`;
}

async function createTemporaryCopy(
  { files, fileTransfer }: Device,
  { reportId, file }: OriginalFileRequest,
  fileName: string,
): Promise<string> {
  const cachePath = `${getReportDirectory(reportId)}/files/${file.key.replace(/\W/g, '-')}`;
  const cachedContent = await readCachedFile(cachePath);
  if (cachedContent) return files.writeTemporaryFile(fileName, cachedContent);

  const path = `/files/${encodeURIComponent(file.key)}`;
  const uri = await downloadFile(fileTransfer, { path, fileName });
  await enqueueCacheWrite(async (cache) =>
    cache.writeFile(cachePath, await files.readTemporaryFile(uri)),
  );
  return uri;
}

/** Opens an uploaded file in the share sheet. A file opened once also opens offline. */
export function useOpenOriginalMutation(): UseMutationResult<void, Error, OriginalFileRequest> {
  const device = useDevice();
  return useMutation({
    async mutationFn(request) {
      const name = buildFileName(request);
      const uri = await createTemporaryCopy(device, request, name);
      await device.files
        .shareFile({ uri, name, mimeType: request.file.contentType })
        .finally(() => device.files.deleteSharedFile(uri));
    },
  });
}

/** Processing can turn a page upright, which outdates an image that was loaded before it ended. */
export async function reloadPageImages(reportId: string): Promise<void> {
  await enqueueCacheWrite((cache) =>
    cache.deleteDirectory(`${getReportDirectory(reportId)}/pages`),
  );
  await queryClient.resetQueries({ queryKey: queryKeys.pageImages(reportId) });
}

/** Removes a deleted report's results, page images and files from the phone. */
export async function eraseCachedReport(reportId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: queryKeys.report(reportId) });
  queryClient.removeQueries({ queryKey: queryKeys.pageImages(reportId) });
  await enqueueCacheWrite((cache) => cache.deleteDirectory(getReportDirectory(reportId)));
}
