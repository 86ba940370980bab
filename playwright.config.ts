import { defineConfig } from '@playwright/test';
import which from 'which';

const SERVER_PORT = 8100;
const PREVIEW_PORT = 8181;

const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!chromiumPath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH.');

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  webServer: [
    {
      command: `.venv/bin/python -m dev --host 127.0.0.1 --port ${SERVER_PORT} --database farro_e2e`,
      cwd: 'server',
      url: `http://127.0.0.1:${SERVER_PORT}/health`,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start dev --no-dev --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_DEV_SERVER_PORT: String(SERVER_PORT) },
      url: `http://localhost:${PREVIEW_PORT}/status`,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
