import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  projects: ['en', 'ja'].flatMap((locale) =>
    VIEWPORTS.map((viewport) => ({
      name: `${locale}-${viewport.width}`,
      use: { locale, viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    })),
  ),
});
