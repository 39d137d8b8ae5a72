const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./dev/node/chromium');

module.exports = defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/global-setup.js',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 40_000 },
  use: {
    // Set by the global setup, which runs before the workers load this file.
    baseURL: process.env.TEST_APP_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 40_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // West of UTC, where a date that is parsed as UTC shows a day early.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
