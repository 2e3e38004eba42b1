const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./test/browser/chromium');

const port = process.env.TEST_PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  timeout: 180000,
  expect: {timeout: 15000},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    viewport: {width: 390, height: 844},
    actionTimeout: 15000,
  },
  webServer: {
    command: 'npm run preview',
    env: {PORT: port},
    url: baseURL,
    timeout: 180000,
  },
});
