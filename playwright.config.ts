import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT } from './e2e/support/addresses';
import { phoneBrowserOptions } from './e2e/support/browserOptions';

const SERVER_START_TIMEOUT_MS = 600_000;

const previewDirectory = path.join(__dirname, 'dev/preview/dist');
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = '/standpoint_e2e';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phoneBrowserOptions, baseURL: `http://127.0.0.1:${PREVIEW_PORT}` },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    {
      command: 'poetry -C server run python -m dev --reset --host 127.0.0.1',
      url: `${API_URL}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
      env: {
        API_PORT: String(API_PORT),
        DATABASE_URL: databaseUrl.href,
        // Every test connects from the same loopback address.
        CLIENT_SIGN_IN_REQUESTS_PER_HOUR: '100000',
        CLIENT_WRITES_PER_MINUTE: '100000',
        CLIENT_TRANSLATIONS_PER_MINUTE: '100000',
      },
    },
    {
      // Metro's cache ignores EXPO_PUBLIC_ values, so --clear keeps another API's address out.
      command: `expo export --clear --platform web --output-dir "${previewDirectory}" dev/preview && serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT} "${previewDirectory}"`,
      port: PREVIEW_PORT,
      timeout: SERVER_START_TIMEOUT_MS,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: '1' },
    },
  ],
});
