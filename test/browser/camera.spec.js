const { createAppDriver } = require('./support/appDriver');
const { test, expect } = require('./support/fixtures');

// At 100 ms per frame, longer than the interval after which a label can repeat.
const OBSERVED_FRAME_COUNT = 20;

/** Opens Check-out, where each label in `scenes` is the tag of "Item <text>". */
async function startScanning(openCameraPage, scenes, orientation) {
  const page = await openCameraPage(scenes, orientation);
  await page.addInitScript(() => {
    const captureFrame = window.createImageBitmap;
    window.capturedFrameCount = 0;
    window.createImageBitmap = (...args) => {
      window.capturedFrameCount += 1;
      return captureFrame(...args);
    };
  });
  const app = createAppDriver(page);
  const tags = [...new Set(scenes.flat().map(label => label.text))];
  await app.startWithInventory(
    ['Item Name,Asset Tag', ...tags.map(tag => `Item ${tag},${tag}`)].join(
      '\n',
    ),
  );
  await app.pressControl('Check out');

  async function waitForFrames() {
    await page.evaluate(() => {
      window.capturedFrameCount = 0;
    });
    await page.waitForFunction(
      frameCount => window.capturedFrameCount > frameCount,
      OBSERVED_FRAME_COUNT,
    );
  }

  return { app, waitForFrames };
}

const AIMING_CASES = [
  ...['portrait', 'landscape'].map(orientation => ({
    title: `of labels near the top, middle and bottom of a ${orientation} frame, the middle one is read`,
    orientation,
    labels: [
      { text: 'TOP', offsetY: -300 },
      { text: 'AIMED' },
      { text: 'BOTTOM', offsetY: 300 },
    ],
  })),
  {
    title:
      'of several labels in the viewfinder, the one nearest the middle is read',
    labels: [
      { text: 'ABOVE', offsetY: -90 },
      { text: 'LEFT', symbology: 'qrcode', offsetX: -200 },
      { text: 'AIMED', symbology: 'qrcode', offsetX: 40, offsetY: 30 },
    ],
  },
  {
    title:
      'a hidden label nearer the middle does not block one at the edge of the viewfinder',
    labels: [
      { text: 'HIDDEN', offsetY: -190 },
      { text: 'AIMED', symbology: 'qrcode', offsetX: -300 },
    ],
  },
];

for (const { title, labels, orientation } of AIMING_CASES) {
  test(title, async ({ openCameraPage }) => {
    const { app, waitForFrames } = await startScanning(
      openCameraPage,
      [labels],
      orientation,
    );

    await app.expectText('Item AIMED');
    await waitForFrames();

    expect(await app.callDevApi('getHapticEvents')).toEqual(['tick']);
  });
}

test('2× narrows what is read as it narrows what is shown', async ({
  openCameraPage,
}) => {
  // INNER is farther from the middle, but only OUTER leaves the view at 2×.
  const { app, waitForFrames } = await startScanning(openCameraPage, [
    [
      { text: 'OUTER', symbology: 'qrcode', offsetY: 100 },
      { text: 'INNER', symbology: 'qrcode', offsetX: -140 },
    ],
  ]);
  await app.expectText('Item OUTER');
  await waitForFrames();
  expect(await app.callDevApi('getHapticEvents')).toEqual(['tick']);

  await app.pressControl('2×', 'switch');

  await expect(app.getControl('2×', 'switch')).toBeChecked();
  await app.expectText('Item INNER');
});

test('Data Matrix, ITF, Codabar, Code 93 and Code 39 labels are read', async ({
  openCameraPage,
}) => {
  const labels = [
    { text: 'DM-1', symbology: 'datamatrix', moduleSize: 8 },
    { text: '12345678', symbology: 'interleaved2of5' },
    { text: 'A40156B', symbology: 'rationalizedCodabar' },
    { text: 'C93-1', symbology: 'code93' },
    { text: 'C39-1', symbology: 'code39' },
  ];
  const { app } = await startScanning(
    openCameraPage,
    labels.map(label => [label]),
  );

  for (const { text } of labels) {
    await app.expectText(`Item ${text}`);
  }
});
