const path = require('node:path');
const { findChromiumPath } = require('../../scripts/support/chromium');

const BUILD_DIRECTORY = path.join(__dirname, '../../build');
const STATIC_SERVER_PORT = 8090;
const STATIC_SERVER_URL = `http://127.0.0.1:${STATIC_SERVER_PORT}`;

// The address of a running `npm run dev`, which replaces the static export.
const devServerUrl = process.env.E2E_BASE_URL;

const STATIC_SERVER = {
  command: `npm run export:web && npx sirv dev/dist --host 127.0.0.1 --port ${STATIC_SERVER_PORT} --quiet`,
  url: STATIC_SERVER_URL,
  timeout: 600_000,
};

/** What the end-to-end tests and the screenshots share. */
const baseConfig = {
  webServer: devServerUrl ? undefined : STATIC_SERVER,
  outputDir: path.join(BUILD_DIRECTORY, 'e2e'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: devServerUrl ?? STATIC_SERVER_URL,
    launchOptions: { executablePath: findChromiumPath() },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
};

module.exports = { BUILD_DIRECTORY, baseConfig };
