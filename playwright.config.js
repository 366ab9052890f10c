import { defineConfig } from '@playwright/test';
import { addresses } from './dev/environment.js';
import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/e2eSetup.js',
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  // These only end a test that is stuck. Speed is the benchmark's business.
  timeout: 300_000,
  expect: { timeout: 40_000 },
  use: {
    baseURL: addresses.appUrl,
    viewport: { width: 360, height: 640 },
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
