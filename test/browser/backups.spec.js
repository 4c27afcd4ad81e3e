const fs = require('node:fs');
const path = require('node:path');
const { createAppDriver } = require('./support/appDriver');
const { test, expect } = require('./support/fixtures');

const FIXTURE_PATH = path.join(__dirname, '../fixtures/version-1.sqlite');

/** Every table and the stored settings. */
function readData(page) {
  return page.evaluate(() =>
    window.lendtagDev.runWithAppUnmounted(async services => {
      const { execute, close } = await services.openDatabase();
      const tables = {};
      for (const { name } of await execute(
        "SELECT name FROM sqlite_master WHERE type = 'table'",
      )) {
        tables[name] = await execute(`SELECT * FROM ${name}`);
      }
      await close();
      const settings = await services.settingsStorage.getItem('settings');
      return { tables, settings: JSON.parse(settings) };
    }),
  );
}

async function chooseBackup(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await createAppDriver(page).pressControl('Restore a backup');
  await (
    await fileChooser
  ).setFiles({
    name: 'backup.lendtag',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

test('a backup restores every table, the settings and the reminders in another browser profile', async ({
  app,
  baseURL,
  browser,
  page,
}) => {
  await page.goto('/');
  await app.callDevApi('loadDemoData');
  await app.callDevApi('setPermission', 'notifications', 'granted');
  await app.pressButtons('Menu', 'Settings');
  await app.enterText('Default loan days', '21');
  await app.pressControl('Save');
  await app.expectText('Settings saved.');
  const downloadEvent = page.waitForEvent('download');
  await app.pressButtons('Menu', 'Export', 'Back up everything');
  const download = await downloadEvent;
  await app.expectText('Last backup: today');
  expect(download.suggestedFilename()).toMatch(
    /^lendtag-backup-[\d-]+\.lendtag$/,
  );
  const expectedData = await readData(page);

  const newProfile = await browser.newContext({ baseURL });
  const newPage = await newProfile.newPage();
  const newApp = createAppDriver(newPage);
  await newPage.goto('/');
  await newApp.callDevApi('setPermission', 'notifications', 'granted');
  await newApp.pressControl('Import');
  await chooseBackup(newPage, fs.readFileSync(await download.path()));
  await newApp.pressControl('Restore');
  await newApp.expectText('Backup restored.');

  await expect
    .poll(() => newApp.callDevApi('getScheduledNotifications'))
    .not.toEqual([]);
  await newPage.reload();
  expect(await readData(newPage)).toEqual(expectedData);
  expect(expectedData.settings.defaultLoanDays).toBe(21);
  expect(expectedData.tables.sqlite_sequence).toContainEqual({
    name: 'approval_sheets',
    seq: expectedData.tables.approval_sheets.length,
  });
  await newProfile.close();
});

test('wrong files are refused, the version 1 fixture restores, and its deletion survives a reload', async ({
  app,
  page,
}) => {
  const fixtureBytes = fs.readFileSync(FIXTURE_PATH);
  await page.goto('/');
  await app.pressControl('Import');

  for (const endIndex of [-1, -4096]) {
    await chooseBackup(page, Buffer.from('name,assetTag\nDrill,T-1\n'));
    await app.expectText("isn't a LendTag backup");
    await chooseBackup(page, fixtureBytes.subarray(0, endIndex));
    await app.expectText('incomplete or damaged');
  }
  await chooseBackup(page, fixtureBytes);
  await app.pressControl('Restore');
  await app.expectText('Item CART');

  await app.pressButtons('Menu', 'Settings');
  await app.pressButtons('Delete all data', 'Continue', 'Delete everything');
  await app.expectText('All data deleted.');
  await page.reload();
  await app.expectText('No items yet');
});
