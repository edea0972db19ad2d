import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const apiServer = {
  command: 'npm run dev:temporary --prefix server',
  cwd: __dirname,
  url: `${API_URL}/health`,
  env: { PORT: String(API_PORT), CORS_ORIGINS: PREVIEW_URL },
  // Lets the server drop its temporary database.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 } as const,
};

const previewServer = {
  command: `npx sirv dev/preview/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
  cwd: __dirname,
  url: PREVIEW_URL,
};

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: process.env.PREVIEW_URL ? [apiServer] : [apiServer, previewServer],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
