const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./dev/commands/Chromium');

const PORT = process.env.PORT || '8090';
const baseURL = `http://127.0.0.1:${PORT}`;

// The time limits are wide enough for a busy two-core machine.
module.exports = defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // On a busy machine a tap can land while a list is moving. A journey that needs a second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 240000,
  expect: {timeout: 30000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    actionTimeout: 30000,
    navigationTimeout: 120000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: 'npm run dev -- --env frozen',
    env: {PORT},
    url: baseURL,
    timeout: 600000,
    // Lets webpack save its cache for the next run.
    gracefulShutdown: {signal: 'SIGTERM', timeout: 15000},
  },
});
