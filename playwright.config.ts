import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './test/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'tmp/e2e-results',
  globalSetup: './e2e/support/buildWeb.ts',
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
