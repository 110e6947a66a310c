import { defineConfig } from '@playwright/test';

import { browserLaunchOptions } from './scripts/chromium';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

const SCREENSHOT_VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  largeText: { width: 390, height: 844 },
  tablet: { width: 1194, height: 834 },
};

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  // A test that passes only on its second run is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: browserLaunchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: `npm run build:preview && sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 600_000,
    // With PREVIEW_PORT set, the tests use the preview that already runs there.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
});
