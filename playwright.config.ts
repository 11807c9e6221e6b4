import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-IE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    { name: 'community', testDir: 'e2e/screenshots', testMatch: 'community.setup.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      dependencies: ['community'],
      use: { deviceScaleFactor: 2 },
    },
  ],
});
