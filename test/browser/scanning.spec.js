const { createAppDriver } = require('./support/appDriver');
const { test, expect } = require('./support/fixtures');

const INVENTORY_CSV = `Item Name,Asset Tag
Laptop 14in,LAP-0142
Tripod,4006381333931
Thermal camera,CAM-0003
`;

test('labels read by the camera go out, stay out after a reload and come back', async ({
  openCameraPage,
}) => {
  const page = await openCameraPage([
    [{ text: 'LAP-0142', symbology: 'code128' }],
    [{ text: '4006381333931', symbology: 'ean13' }],
    [{ text: 'CAM-0003', symbology: 'qrcode' }],
  ]);
  const app = createAppDriver(page);
  await app.startWithInventory(INVENTORY_CSV);

  await app.fillCart('Field team B');
  await page.getByText('Cart · 3 items').waitFor();
  await app.pressControl(/^Check out now/);
  await app.expectText('Checked out 3 items to Field team B');
  await page.reload();
  await expect(app.getControl('Checked out, 3', 'tab')).toBeVisible();
  await app.pressButtons('Check in', 'Check in 3 items');

  await expect(app.getControl('Available, 3', 'tab')).toBeVisible();
  await app.pressControl(/Tripod/);
  await app.expectText('52.5163, 13.3777');
});

test('moving the clock past a reminder shows it, and a click opens the list', async ({
  app,
}) => {
  await app.startWithInventory(INVENTORY_CSV);
  await app.fillCart('Field team B', 'LAP-0142');
  await app.pressControl(/^Check out now/);
  const getScheduled = () => app.callDevApi('getScheduledNotifications');
  await expect.poll(getScheduled).toHaveLength(20);
  const [dueNotification, overdueNotification] = await getScheduled();

  for (const [{ fireAt, title }, expectedFilter] of [
    [dueNotification, 'Checked out, 1'],
    [overdueNotification, 'Overdue, 1'],
  ]) {
    await app.callDevApi('setTime', fireAt + 1000);
    await app.pressControl(new RegExp(title));
    await expect(app.getControl(expectedFilter, 'tab')).toHaveAttribute(
      'aria-selected',
      'true',
    );
  }
});

test('the second tap of a double tap does not reach what replaces the control', async ({
  app,
  page,
}) => {
  // Before the page loads: the fake clearTimeout cannot cancel a native timer.
  await page.clock.install();
  await app.startWithInventory(INVENTORY_CSV);
  await app.fillCart('Field team B', 'LAP-0142', '4006381333931', 'CAM-0003');
  await app.expectText('Cart · 3 items');
  // Page timers stop, so a slow machine cannot stretch the gap between taps.
  await page.clock.pauseAt(Date.now() + 30000);

  await app.getControl('Remove Thermal camera CAM-0003').hover();

  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(150);
    await app.expectText('Cart · 2 items');
  }

  await page.clock.resume();
  await app.pressControl(/^Check out now/);
  await app.expectText('Checked out 2 items');
});
