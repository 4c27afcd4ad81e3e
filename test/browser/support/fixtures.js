const fs = require('node:fs');
const { test: baseTest, expect } = require('@playwright/test');
const { createAppDriver } = require('./appDriver');
const { writeCameraVideo } = require('./cameraVideo');
const { getLaunchOptions } = require('./chromium');

function recordErrors(context, baseURL, errors) {
  function checkUrl(url) {
    // `data:` and `blob:` URLs have no host.
    const { host } = new URL(url);
    if (host && host !== new URL(baseURL).host) {
      errors.push(`Request to another host: url=${url}`);
    }
  }

  context.on('console', message => {
    if (message.type() === 'error') {
      errors.push(`Console error: ${message.text()}`);
    }
  });
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    errors.push(`Page error: ${stack || message}`);
  });
  context.on('request', request => checkUrl(request.url()));
  context.on('page', page =>
    page.on('websocket', socket => checkUrl(socket.url())),
  );
}

const test = baseTest.extend({
  app: ({ page }, provideFixture) => provideFixture(createAppDriver(page)),

  /** Console errors, page errors and requests to other hosts; any fails the test. */
  browserErrors: [
    async ({ context, baseURL }, provideFixture) => {
      const errors = [];
      recordErrors(context, baseURL, errors);
      await provideFixture(errors);
      expect(errors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],

  /**
   * `openCameraPage(scenes, orientation)` gives a blank page whose camera loops
   * that video (see `writeCameraVideo`). The video is a launch flag, so the page
   * has its own browser.
   */
  openCameraPage: async (
    { playwright, baseURL, browserErrors },
    provideFixture,
    testInfo,
  ) => {
    const cameras = [];
    await provideFixture(async (scenes, orientation) => {
      const videoPath = testInfo.outputPath(`camera-${cameras.length}.y4m`);
      writeCameraVideo(videoPath, scenes, orientation);
      const browser = await playwright.chromium.launch(
        getLaunchOptions({ videoPath }),
      );
      cameras.push({ browser, videoPath });
      const context = await browser.newContext();
      recordErrors(context, baseURL, browserErrors);
      return context.newPage();
    });
    for (const { browser, videoPath } of cameras) {
      await browser.close();
      fs.rmSync(videoPath);
    }
  },
});

module.exports = { test, expect };
