const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

let baseUrl: string | undefined;

/** Returns `url`, or throws when it is missing or would carry health data unencrypted. */
export function requireSecureUrl(url: string | undefined): string {
  if (!url) throw new Error('EXPO_PUBLIC_API_URL is not set');
  const { protocol, hostname } = new URL(url);
  const isLoopbackHttp = protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname);
  if (protocol !== 'https:' && !isLoopbackHttp) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https except on loopback, got ${url}`);
  }
  return url;
}

/** Each entry point calls this once, before the first render. */
export function setApiBaseUrl(url: string): void {
  baseUrl = url.replace(/\/+$/, '');
}

export function resolveApiUrl(path: string): string {
  if (!baseUrl) throw new Error('setApiBaseUrl must be called before the first request');
  return `${baseUrl}${path}`;
}
