// The ports, databases and directories of a test run. None is shared with `npm run dev` or pytest.
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const MAIL_DIRECTORY = path.join(BUILD_DIRECTORY, 'mail');

const HOST = '127.0.0.1';
const APP_PORT = Number(process.env.TEST_BASE_PORT ?? 18000);
const API_PORT = APP_PORT + 1;
const SMTP_PORT = APP_PORT + 2;

const REDIS_DATABASE_COUNT = 16;
// pytest uses an offset of 1.
const REDIS_DATABASE_OFFSET = 2;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const SCREEN_HEIGHT_BY_WIDTH = { 320: 568, 390: 844, 430: 932 };

function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432/chalkup');
  url.pathname += '_e2e';
  return url.href;
}

function getRedisUrl() {
  const url = new URL(process.env.REDIS_URL ?? 'redis://localhost:6379/0');
  const databaseIndex = Number(url.pathname.slice(1)) + REDIS_DATABASE_OFFSET;
  url.pathname = `/${databaseIndex % REDIS_DATABASE_COUNT}`;
  return url.href;
}

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

function getScreenshotViewport() {
  const width = process.env.SCREENSHOT_WIDTH ?? '390';
  if (!(width in SCREEN_HEIGHT_BY_WIDTH)) {
    const widths = Object.keys(SCREEN_HEIGHT_BY_WIDTH).join(', ');
    throw new Error(`SCREENSHOT_WIDTH=${width} must be one of ${widths}.`);
  }
  return { width: Number(width), height: SCREEN_HEIGHT_BY_WIDTH[width] };
}

module.exports = {
  API_PORT,
  API_URL: `http://${HOST}:${API_PORT}`,
  APP_PORT,
  APP_URL: `http://${HOST}:${APP_PORT}`,
  BUILD_DIRECTORY,
  HOST,
  MAIL_DIRECTORY,
  ROOT_DIRECTORY,
  SCREENSHOT_FONT_SCALE: process.env.SCREENSHOT_FONT_SCALE,
  SERVER_ENV: {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: getDatabaseUrl(),
    REDIS_URL: getRedisUrl(),
    EMAIL_URL: `smtp://${HOST}:${SMTP_PORT}`,
    // A run starts Python several times, and each start takes seconds without cached bytecode.
    PYTHONDONTWRITEBYTECODE: '',
    PYTHONPYCACHEPREFIX: path.join(BUILD_DIRECTORY, 'pycache'),
  },
  SMTP_PORT,
  findChromium,
  getScreenshotViewport,
};
