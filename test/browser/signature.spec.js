const fs = require('node:fs');
const { PAGE_SCRIPT } = require('../../src/device/signaturePage');
const {
  isSignature,
  MAX_SIGNATURE_LENGTH,
} = require('../../src/domain/signatures');
const { test, expect } = require('./support/fixtures');

async function openPendingSheet(app) {
  await app.startWithInventory('name,assetTag\nTripod,TRI-1\nLamp,LAM-1');
  await app.fillCart('Field team B', 'TRI-1', 'LAM-1');
  await app.pressButtons('Get approval', 'Create approval sheet', 'Submit');
  await app.enterText('Approver name', 'Site supervisor');
}

function countInkedPixels(canvas) {
  const { data } = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, index) => index % 4 === 3 && value > 0).length;
}

/** Covers the canvas with noise, the drawing that compresses worst. */
function fillWithNoise(canvas) {
  const graphics = canvas.getContext('2d');
  const image = graphics.createImageData(canvas.width, canvas.height);
  let seed = 1;
  for (let index = 0; index < image.data.length; index += 1) {
    seed = (seed * 48271) % 2147483647;
    image.data[index] = seed % 256;
  }
  graphics.putImageData(image, 0, 0);
}

test.describe("the preview's pad", () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

  test('a scroll that starts on it draws nothing', async ({
    app,
    context,
    page,
  }) => {
    await openPendingSheet(app);
    const pad = page.getByRole('img', { name: 'Signature' });
    await pad.scrollIntoViewIfNeeded();
    const { x, y } = await pad.boundingBox();

    const session = await context.newCDPSession(page);
    for (let step = 0; step <= 10; step += 1) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + 60 + step * 4, y: y + 20 + step * 12 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });

    await expect
      .poll(async () => (await pad.boundingBox()).y)
      .toBeGreaterThan(y);
    expect(await pad.evaluate(countInkedPixels)).toBe(0);
    await app.pressControl('Approve');
    await app.expectText('A signature is required');
  });

  test('one tap is not a signature, and a stroke is', async ({ app, page }) => {
    await openPendingSheet(app);
    const pad = page.getByRole('img', { name: 'Signature' });

    await app.pressControl('Tap to sign');
    await pad.tap();
    expect(await pad.evaluate(countInkedPixels)).toBeGreaterThan(0);
    await app.pressControl('Approve');
    await app.expectText('A signature is required');
    await app.drawSignature();
    await app.pressControl('Approve');

    await app.expectText('Ready to check out');
  });
});

test.describe("the phone's pad page, at a tablet's size", () => {
  test.use({ deviceScaleFactor: 3, viewport: { width: 670, height: 156 } });

  // The values that the library's component substitutes; all others are null.
  const PAGE_OPTIONS = {
    trimWhitespace: true,
    imageType: 'image/png',
    penColor: 'black',
    backgroundColor: 'transparent',
    orientation: false,
    style: '',
  };

  test.beforeEach(async ({ page }) => {
    const [html, padScript, appScript] = [
      'html',
      'js/signature_pad',
      'js/app',
    ].map(name => {
      const path = require.resolve(`react-native-signature-canvas/h5/${name}`);
      const source = fs.readFileSync(path, 'base64');
      return `(await import('data:text/javascript;base64,${source}')).default`;
    });
    const template = await page.evaluate(
      `(async () => ${html}(${padScript} + ${appScript}))()`,
    );
    await page.setContent(
      template.replace(/<%(\w+)%>/g, (_, name) => PAGE_OPTIONS[name] ?? null),
    );
    await page.evaluate(PAGE_SCRIPT);
    await expect(page.locator('canvas')).toHaveAttribute('width', /^\d{4}$/);
  });

  function callPage(page, functionName) {
    return page.evaluate(`new Promise(resolve => {
      window.ReactNativeWebView = { postMessage: resolve };
      ${functionName}();
    })`);
  }

  test('gives strokes that the signature rule can judge', async ({
    app,
    page,
  }) => {
    const readStrokes = async () => JSON.parse(await callPage(page, 'getData'));

    await page.mouse.click(100, 60);
    expect(await readStrokes()).toHaveLength(1);
    expect(isSignature(await readStrokes())).toBe(false);
    await app.drawSignature();
    expect(isSignature(await readStrokes())).toBe(true);
  });

  test('gives an image within the size limit, whatever is drawn', async ({
    app,
    page,
  }) => {
    await app.drawSignature();
    await page.locator('canvas').evaluate(fillWithNoise);

    const [, png] = (await callPage(page, 'readSignature')).split(',');

    expect(png.length).toBeGreaterThan(MAX_SIGNATURE_LENGTH / 2);
    expect(png.length).toBeLessThanOrEqual(MAX_SIGNATURE_LENGTH);
  });
});
