const fs = require('node:fs');
const {
  createRefusedFiles,
  VERSION_1_PATH,
} = require('../support/backupFiles');
const { createAppDriver } = require('./support/appDriver');
const { test, expect } = require('./support/fixtures');

/** Every table and the stored settings. */
function readData(page) {
  return page.evaluate(() =>
    window.lendtagDev.runWithAppUnmounted(async services => {
      const { execute, close } = await services.openDatabase();
      const tables = {};
      for (const { name } of await execute(
        "SELECT name FROM sqlite_master WHERE type = 'table'",
      )) {
        tables[name] = await execute(`SELECT * FROM ${name} ORDER BY 1`);
      }
      await close();
      const settings = await services.settingsStorage.getItem('settings');
      return { tables, settings: JSON.parse(settings) };
    }),
  );
}

/** Suspends the next call of a service, on `fileName` if given, until `window.resumeCall()`. */
function suspendCall(page, ...call) {
  return page.evaluate(
    ([serviceName, methodName, fileName]) =>
      window.lendtagDev.runWithAppUnmounted(services => {
        const service = services[serviceName];
        const method = service[methodName];
        service[methodName] = async (...input) => {
          if (!fileName || input[0] === fileName) {
            service[methodName] = method;
            await new Promise(resolve => {
              window.resumeCall = resolve;
            });
          }
          return method(...input);
        };
      }),
    call,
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
  const fixtureBytes = fs.readFileSync(VERSION_1_PATH);
  await page.goto('/');
  await app.pressControl('Import');

  for (const { content, pattern } of await createRefusedFiles(fixtureBytes)) {
    await chooseBackup(page, content);
    await app.expectText(pattern);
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

for (const [methodName, fileName, expectedText] of [
  ['deleteFile', 'lendtag.db', 'Old drill'],
  ['renameFile', 'staged.db', 'Item CART'],
]) {
  test(`a restore that is killed before ${methodName} leaves "${expectedText}"`, async ({
    app,
    page,
  }) => {
    await app.startWithInventory('name,assetTag\nOld drill,T-1');
    await suspendCall(page, 'databaseFiles', methodName, fileName);
    await app.pressButtons('Menu', 'Import');
    await chooseBackup(page, fs.readFileSync(VERSION_1_PATH));
    await app.pressControl('Restore');
    await page.waitForFunction(() => 'resumeCall' in window);

    await page.reload();

    await expect(page.getByText(/^(Old drill|Item CART)$/)).toHaveText([
      expectedText,
    ]);
  });
}

test('an export started during another downloads the same complete file', async ({
  app,
  page,
}) => {
  const rows = Array.from({ length: 600 }, (_, index) => `Drill,T-${index}`);
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await app.startWithInventory(['name,assetTag', ...rows].join('\n'));
  await suspendCall(page, 'files', 'appendFile');

  await app.pressButtons('Menu', 'Export', 'Inventory as CSV', 'Back');
  await app.pressButtons('Menu', 'Export', 'Inventory as CSV');
  await page.evaluate(() => window.resumeCall());

  await expect.poll(() => downloads.length).toBe(2);
  for (const download of downloads) {
    const text = fs.readFileSync(await download.path(), 'utf8');
    expect(text.replaceAll('"', '').match(/^Drill,T-\d+/gm)).toEqual(rows);
  }
});
