const { test, expect } = require('./support/fixtures');

const ASSET_TAGS = Array.from({ length: 12 }, (_, index) => `T-${index + 11}`);
const INVENTORY_CSV = [
  'name,assetTag',
  ...ASSET_TAGS.map(assetTag => `Laptop 14in,${assetTag}`),
  'Tripod,4006381333931',
].join('\n');

const expectWholeInView = locator =>
  expect(locator).toBeInViewport({ ratio: 0.99 });

const isTextClipped = element =>
  element.scrollWidth > element.clientWidth ||
  element.scrollHeight > element.clientHeight;

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(({ app }) => app.startWithInventory(INVENTORY_CSV));

test('four scans, their result and their count are in view, as are six Manual rows', async ({
  app,
  page,
}) => {
  await app.fillCart('Field team B', ...ASSET_TAGS.slice(0, 4));

  await expectWholeInView(page.getByText('Added Laptop 14in · T-14'));
  await expectWholeInView(app.getControl('Check out now · 4'));
  for (const assetTag of ASSET_TAGS.slice(0, 4)) {
    await expectWholeInView(app.getControl(`Remove Laptop 14in ${assetTag}`));
  }
  await app.pressControl('Manual', 'tab');
  await expectWholeInView(page.getByRole('checkbox').nth(5));
});

test('ticking a row moves nothing', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.pressControl('Check out');
  await app.pressControl('Manual', 'tab');
  const row = app.getControl(/T-13/, 'checkbox');
  const getBounds = () =>
    Promise.all(
      [
        row,
        app.getControl(/T-16/, 'checkbox'),
        app.getControl(/^Check out now/),
      ].map(locator => locator.boundingBox()),
    );
  const initialBounds = await getBounds();

  await row.click();

  await expect(row).toBeChecked();
  expect(await getBounds()).toEqual(initialBounds);
});

test('chips show the whole of names that differ only at the end', async ({
  app,
  page,
}) => {
  const names = ['Alpha', 'Bravo'].map(
    suffix => `Northern Regional Survey Team ${suffix}`,
  );
  for (const [index, name] of names.entries()) {
    await app.fillCart(name, ASSET_TAGS[index]);
    await app.pressControl('Check out now · 1');
  }

  await app.pressControl('Check out');

  for (const name of names) {
    const label = app.getControl(name).getByText(name);
    await label.scrollIntoViewIfNeeded();
    await expectWholeInView(label);
    expect(await label.evaluate(isTextClipped)).toBe(false);
  }
});

test("an item's screen shows a 13-digit tag whole", async ({ app, page }) => {
  await app.pressControl('Scan item');
  await app.scanCodes('4006381333931');
  await expect(app.getControl('More')).toBeVisible();

  for (const locator of [
    page.getByText('4006381333931', { exact: true }).last(),
    app.getControl('Asset tag', 'textbox'),
  ]) {
    await expectWholeInView(locator);
    expect(await locator.evaluate(isTextClipped)).toBe(false);
  }
});

test('the Undo toast covers no control', async ({ app, page }) => {
  await app.fillCart('Northern Regional Survey Team Alpha', 'T-11');
  await app.pressControl('Check out now · 1');
  await app.getControl('Undo').hover();

  const toast = await page
    .getByRole('status')
    .filter({ hasText: 'Undo' })
    .boundingBox();

  const menu = await app.getControl('Menu').boundingBox();
  const actionCard = await app.getControl('Check out').boundingBox();
  expect(toast.x + toast.width).toBeLessThanOrEqual(menu.x);
  expect(toast.y + toast.height).toBeLessThanOrEqual(actionCard.y);
});

test('a long due date takes one line, and the opened details are in view', async ({
  app,
  page,
}) => {
  await app.callDevApi('setTime', '2037-09-23T10:00:00');
  await app.fillCart('Field team B', ...ASSET_TAGS.slice(0, 4));

  await app.pressControl('Details');

  const dueDate = await page.getByText(/^Wed,? 30 Sep/).boundingBox();
  const itemName = await page
    .getByText('Laptop 14in', { exact: true })
    .last()
    .boundingBox();
  expect(dueDate.height).toBe(itemName.height);
  for (const name of ['Borrower', 'Purpose', 'Location']) {
    await expectWholeInView(app.getControl(name, 'textbox'));
  }
});

test('a phone in landscape shows the details, the result and the rows', async ({
  app,
  page,
}) => {
  await app.fillCart('Field team B', 'T-11');

  await page.setViewportSize({ width: 640, height: 360 });

  await expectWholeInView(app.getControl('Details'));
  await expectWholeInView(page.getByText('Added Laptop 14in · T-11'));
  await expectWholeInView(app.getControl('Remove Laptop 14in T-11'));
  await app.pressControl('Manual', 'tab');
  await app.sendBurst('T-12');
  await expectWholeInView(app.getControl('Details'));
  await expectWholeInView(page.getByText('Added Laptop 14in · T-12'));
  await expectWholeInView(page.getByRole('checkbox').nth(2));
  await expect(app.getControl('Borrower', 'textbox')).toHaveValue(
    'Field team B',
  );
});

test('a control dims only while it is pressed', async ({ app, page }) => {
  const tab = app.getControl(/^Available/, 'tab');
  await tab.hover();
  await expect(tab).toHaveCSS('opacity', '1');

  await page.mouse.down();
  await expect(tab).not.toHaveCSS('opacity', '1');
  await page.mouse.move(0, 0);
  await page.mouse.up();

  await expect(tab).toHaveCSS('opacity', '1');
});
