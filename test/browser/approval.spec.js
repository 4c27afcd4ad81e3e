const fs = require('node:fs');
const Papa = require('papaparse');
const { extractText } = require('unpdf');
const { test, expect } = require('./support/fixtures');

const BORROWER = '王小明 / محمد / Zoë';
const ITEMS = Array.from({ length: 60 }, (_, index) => ({
  assetTag: `CAB-${1001 + index}`,
  name: index === 0 ? 'Cable <3m> & "spare"' : `Cable ${index}`,
}));

async function renderPdf(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  return page.pdf({ format: 'A4', path: test.info().outputPath('sheet.pdf') });
}

test('a sheet of 60 items is submitted, exported, signed and printed', async ({
  app,
  context,
  page,
}) => {
  await app.startWithInventory(Papa.unparse(ITEMS));
  await app.fillCart(BORROWER, ...ITEMS.map(item => item.assetTag));
  await app.pressControl(/^Due date/);
  await page.getByLabel('Date', { exact: true }).fill('2099-09-12');
  await app.pressButtons(
    'Done',
    'Get approval',
    'Create approval sheet',
    'Submit',
  );
  await app.expectText('Not exported yet');
  await app.pressControl('Back');
  await expect(app.getControl('Available, 0', 'tab')).toBeVisible();

  await app.pressControl('Requests, 1 pending', 'tab');
  const download = page.waitForEvent('download');
  await app.pressControl('Export 1 pending as JSON');
  const requestPath = await (await download).path();
  expect(JSON.parse(fs.readFileSync(requestPath, 'utf8'))).toEqual([
    {
      type: 'checkout_request',
      sheet: 'SH-0001',
      borrower: BORROWER,
      due: '2099-09-12',
      items: ITEMS,
    },
  ]);

  await app.pressButtons(/SH-0001/, 'Approve');
  await app.expectText('A signature is required to approve.');
  await expect(page.locator('canvas')).toBeInViewport({ ratio: 0.9 });
  await app.enterText('Approver name', 'Site supervisor');
  await app.drawSignature();
  await app.pressButtons('Approve', 'Generate PDF');
  const getDocuments = () => app.callDevApi('getPrintedDocuments');
  await expect.poll(getDocuments).toHaveLength(1);

  const [{ fileName, html }] = await getDocuments();
  const pdf = await renderPdf(context, html);
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  expect(fileName).toBe('SH-0001.pdf');
  expect(text).toContain('Zoë');
  expect(text).toContain('Site supervisor');
  for (const { name, assetTag } of ITEMS) {
    expect(text).toContain(`${name} ${assetTag}`);
  }
  expect(pdf.includes('/Subtype /Image'), 'signature image').toBe(true);
});
