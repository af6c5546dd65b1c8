// The fault tests start Daphne and Celery themselves, so this runs only the app's web server.
const { defineConfig } = require('@playwright/test');

const { WEB_SERVERS } = require('./e2e/support/servers');
const baseConfig = require('./playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  globalSetup: './e2e/faults/support/globalSetup.js',
  webServer: WEB_SERVERS.filter(({ name }) => name === 'app'),
  workers: 1,
  timeout: 240_000,
  // Recovery can take several timeouts in sequence: a request's, a heartbeat's and a retry's.
  expect: { timeout: 60_000 },
  projects: [{ name: 'faults', testDir: 'e2e/faults', testMatch: '*.fault.js' }],
});
