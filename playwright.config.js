import { defineConfig } from '@playwright/test';
import { addresses } from './dev/environment.js';
import { launchOptions } from './test/support/chromium.js';

const EMPTIES_THE_DATABASE = /console\.spec\.js$/;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/e2eSetup.js',
  // A journey waits for about a third of its time, so three of them fill two cores.
  workers: 3,
  // Node runs the project's files as they are.
  build: { external: ['**/*.js'] },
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
  projects: [
    { name: 'app', testIgnore: EMPTIES_THE_DATABASE },
    // Playwright starts a project that has dependencies only when all that have none are over. Depending
    // on this empty one puts the last journey last, and a --grep for it does not pull the others in.
    { name: 'barrier', testMatch: [] },
    { name: 'last', testMatch: EMPTIES_THE_DATABASE, dependencies: ['barrier'] },
  ],
});
