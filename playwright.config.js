const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./test/browser/support/chromium');

const port = Number(process.env.LENDTAG_TEST_PORT ?? 4183);
const baseURL = `http://127.0.0.1:${port}`;

// --outDir is relative to dev/.
const viteFlags =
  '--config dev/vite.config.mjs --outDir ../node_modules/.cache/preview-test';

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30000,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 800 },
    locale: 'en-GB',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 52.5163, longitude: 13.3777 },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx vite build ${viteFlags} && npx vite preview ${viteFlags} --port ${port} --strictPort`,
    url: baseURL,
    timeout: 180000,
  },
});
