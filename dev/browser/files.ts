import type { Files } from '@/device/files';

const CACHE_NAME = 'files';

const temporaryUris = new Set<string>();

export function createTemporaryUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryUris.add(uri);
  return uri;
}

function revokeTemporaryUri(uri: string): void {
  URL.revokeObjectURL(uri);
  temporaryUris.delete(uri);
}

/** Cache files live in Cache Storage, temporary files are object URLs, and sharing downloads. */
export const browserFiles: Files = {
  async readCacheFile(path) {
    const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
    return response ? response.bytes() : null;
  },

  async writeCacheFile(path, content) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${path}`, new Response(content.slice()));
  },

  async deleteCacheDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
    }
  },

  readTemporaryFile: async (uri) => (await fetch(uri)).bytes(),
  writeTemporaryFile: async (_name, content) => createTemporaryUri(new Blob([content.slice()])),
  deleteTemporaryFile: async (uri) => revokeTemporaryUri(uri),
  deleteSharedFile: async (uri) => revokeTemporaryUri(uri),
  deleteAllTemporaryFiles: async () => temporaryUris.forEach(revokeTemporaryUri),

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
