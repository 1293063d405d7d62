import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 20_000,
    locale: 'en-US',
    // Far from Seoul, so that a date taken from the device's zone shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 360, height: 740 },
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
  },
});
