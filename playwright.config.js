const {execFileSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8091';
const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 15000},
  projects: [
    {name: 'e2e', testIgnore: 'screenshots/**'},
    {name: 'screenshots', testDir: 'test/e2e/screenshots', use: {deviceScaleFactor: 2}},
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: {width: 1100, height: 1000},
    launchOptions: {executablePath: CHROMIUM_PATH},
  },
  webServer: {
    command: 'npm run dev',
    env: {PREVIEW_PORT},
    url: `http://localhost:${PREVIEW_PORT}/dev/preview/index.bundle?platform=web`,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
  },
});
