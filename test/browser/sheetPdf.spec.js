const { extractText } = require('unpdf');
const { formatSheetHtml } = require('../../src/formats/sheetHtml');
const { test, expect } = require('./support/fixtures');

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

const SHEET = {
  number: 'SH-0007',
  state: 'approved',
  borrower: 'Field team B',
  dueDate: '2027-01-14',
  locationText: 'North dock',
  approverName: 'Site supervisor',
  signedAt: '2027-01-07T09:00:00.000Z',
  signaturePng: ONE_PIXEL_PNG,
  items: Array.from({ length: 60 }, (_, index) => ({
    name: `Cable ${index}`,
    assetTag: `CAB-${index}`,
    isAssigned: true,
  })),
};

const PURPOSES = {
  'a short purpose': 'River survey',
  'a purpose of 5,000 wide letters': 'W'.repeat(5000),
  'a purpose of 500 lines': 'Waypoints\n'.repeat(500),
};

for (const [description, purpose] of Object.entries(PURPOSES)) {
  test(`each page of a 60-item PDF with ${description} has the sheet number`, async ({
    page,
  }) => {
    const html = formatSheetHtml({ ...SHEET, purpose });
    await page.setContent(html);
    const pdf = await page.pdf({ path: test.info().outputPath('sheet.pdf') });
    const { text: pages } = await extractText(new Uint8Array(pdf));

    expect(pages.length).toBeGreaterThan(2);
    expect(pages.filter(text => !text.includes('SH-0007'))).toEqual([]);
    expect(pages[0]).toContain('Location North dock');
    expect(pages.at(-1)).toContain('Approver signature, SH-0007');
    // Chromium would repeat these on each page, but WebKit would not.
    expect(html).not.toMatch(
      /<thead|table-header-group|position: fixed|@top-|@bottom-/,
    );
  });
}
