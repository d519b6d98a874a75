import { existsSync } from 'node:fs';
import path from 'node:path';

const DEFAULT_PORT = 8090;
const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/terang?sslmode=disable';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The API listens on `E2E_PORT`, and the app on the next port. */
export const apiPort = Number(process.env.E2E_PORT ?? DEFAULT_PORT);
export const appPort = apiPort + 1;
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const appUrl = `http://127.0.0.1:${appPort}`;

export const rootDirectory = path.resolve(__dirname, '../..');
export const databaseName = `terang_e2e_${apiPort}`;

/** Returns the URL of another database on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(name: string) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export function findChromium() {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
