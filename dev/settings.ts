import Constants from 'expo-constants';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';

/** Reads the `localStorage` item `dev.<name>`, through which a browser test steers the stand-ins. */
export function getDevSetting(name: string): string | null {
  return globalThis.localStorage?.getItem(`dev.${name}`) ?? null;
}

/** The development server runs on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  const hostname =
    globalThis.location?.hostname ?? Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return getDevSetting('apiUrl') ?? `http://${hostname}:${API_PORT}`;
}
