const { defineConfig } = require('@playwright/test');

const { APP_URL, findChromium, getScreenshotViewport } = require('./e2e/support/environment');
const { WEB_SERVERS } = require('./e2e/support/servers');

module.exports = defineConfig({
  outputDir: 'build/test-results',
  globalTeardown: './e2e/support/globalTeardown.js',
  webServer: WEB_SERVERS,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: APP_URL,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'seed', testDir: 'e2e/support', testMatch: 'seed.setup.js', timeout: 300_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.js',
      dependencies: ['seed'],
      timeout: 180_000,
      use: { deviceScaleFactor: 2, viewport: getScreenshotViewport() },
    },
    {
      name: 'benchmarks',
      testDir: 'benchmarks',
      testMatch: '*.bench.js',
      timeout: 600_000,
      workers: 1,
    },
  ],
});
