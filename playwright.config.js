const { defineConfig } = require('@playwright/test');
const { LAUNCH_OPTIONS } = require('./e2e/support/chromium');
const { PREVIEW_URL, STACK_ENVIRONMENT } = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  // Gateway faults and jobs are global to the server, so tests run one at a time.
  workers: 1,
  timeout: 120000,
  expect: { timeout: 15000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'tr-TR',
    timezoneId: 'Europe/Istanbul',
    reducedMotion: 'reduce',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.js' },
  ],
  webServer: {
    command: 'node dev/start.js --e2e',
    env: STACK_ENVIRONMENT,
    wait: { stdout: /Raftan is ready/ },
    // Includes seeding the database and bundling with a cold cache.
    timeout: 600000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  },
});
