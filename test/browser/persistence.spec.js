const { createAppDriver } = require('./support/appDriver');
const { test, expect } = require('./support/fixtures');

function createCsv(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Laptop ${index + 1},LAP-${index + 1}`,
  );
  return ['name,assetTag', ...rows].join('\n');
}

async function openNewPage(context) {
  const page = await context.newPage();
  await page.goto('/');
  return createAppDriver(page);
}

test('closing the page during an import leaves all of it or none', async ({
  app,
  context,
  page,
}) => {
  await app.startWithInventory('name,assetTag\nTripod,SUR-1');
  await app.pressButtons('Menu', 'Import');
  await app.chooseCsv(createCsv(5000));
  await app.expectText('5,000 valid rows');

  const isHalfImported = page.waitForFunction(
    () => document.querySelector('[aria-label=Importing]')?.ariaValueNow > 40,
  );
  await app.pressControl('Confirm import');
  await isHalfImported;
  await page.close();

  const reopenedApp = await openNewPage(context);
  await expect(reopenedApp.getControl(/^All, (1|5,001)$/, 'tab')).toBeVisible();
});

test('a second tab shows the error screen until the first closes', async ({
  app,
  context,
  page,
}) => {
  await app.startWithInventory(createCsv(1));

  const secondApp = await openNewPage(context);
  await secondApp.expectText("Your records couldn't be opened");
  await page.close();
  await secondApp.pressControl('Retry');

  await secondApp.expectText('Laptop 1');
});

test('scrolling loads every page of the inventory and of the checklist', async ({
  app,
  page,
}) => {
  await app.startWithInventory(createCsv(70));

  async function scrollToLastRow(role) {
    await app.getControl(/LAP-1\b/, role).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 1000);
      await expect(app.getControl(/LAP-70\b/, role)).toBeVisible({
        timeout: 300,
      });
    }).toPass({ intervals: [50] });
  }

  await scrollToLastRow('button');
  await app.pressControl('Check out');
  await app.pressControl('Manual', 'tab');
  await scrollToLastRow('checkbox');
});
