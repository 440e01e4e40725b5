import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../scripts/chromium';

export default defineConfig({
  testDir: '.',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: 'en-IN',
    // Not India's zone, so that a date taken from the device shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    // Only the tests of offline starts need one, and it slows the others.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});
