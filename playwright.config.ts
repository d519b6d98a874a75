import path from 'node:path';

import { defineConfig } from '@playwright/test';

import * as settings from './e2e/harness/settings';

// A first run compiles the server and every JavaScript module.
const BUILD_TIMEOUT_MS = 15 * 60_000;

const exportCommand = 'expo export --no-minify --platform web --output-dir dist dev';
const serveCommand = `sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${settings.appPort}`;

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'flows', testMatch: '*.flow.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts' },
  ],
  // The tests share one server and its clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: settings.appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-SG',
    timezoneId: 'Asia/Singapore',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: settings.findChromium() },
  },
  webServer: [
    {
      name: 'server',
      command: 'tsx e2e/harness/drop-database.ts && go -C server run ./dev',
      url: `${settings.apiUrl}/readyz`,
      timeout: BUILD_TIMEOUT_MS,
      env: {
        HTTP_ADDR: `127.0.0.1:${settings.apiPort}`,
        DATABASE_URL: settings.getDatabaseUrl(settings.databaseName),
        // Playwright empties test-results before each run.
        DATA_DIRECTORY: path.join(settings.rootDirectory, 'test-results/server-data'),
      },
    },
    {
      name: 'app',
      command: process.env.E2E_SKIP_EXPORT ? serveCommand : `${exportCommand} && ${serveCommand}`,
      url: settings.appUrl,
      timeout: BUILD_TIMEOUT_MS,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
});
