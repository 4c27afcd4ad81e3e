const { AxeBuilder } = require('@axe-core/playwright');
const { test, expect } = require('./support/fixtures');

const LONG_NAME =
  'Abgasanalysegerät mit Temperaturfühlerverlängerungskabel 排気ガス分析装置 جهاز تحليل غازات العادم';
const LONG_TAG = 'X'.repeat(70);
const LONG_BORROWER =
  'Département des sciences de la Terre / 地球科学系 / قسم علوم الأرض';
const LONG_TEXT_CSV = `name,assetTag,location
${LONG_NAME},${LONG_TAG},${LONG_BORROWER}
,T-2,
Laptop 14in,LAP-0141,`;

/** Runs in the page. Lists small touch targets and text that leaves the screen. */
function findLayoutFaults() {
  const faults = [];
  for (const element of document.querySelectorAll('#app *')) {
    // The whole row of a platform switch toggles it.
    const target = element.matches('input[role=switch]')
      ? element.closest('[tabindex="-1"]')
      : element;
    const { width, height, right } = target.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    const isControl = element.matches(
      'button, input, textarea, [role=tab], [aria-checked]',
    );
    if (width > 0 && isControl && Math.round(Math.min(width, height)) < 44) {
      faults.push(`Small target: name=${name} width=${width} height=${height}`);
    }
    let ancestor = element;
    while (ancestor && getComputedStyle(ancestor).overflowX !== 'auto') {
      ancestor = ancestor.parentElement;
    }
    if (!ancestor && element.matches('[dir]') && right > window.innerWidth) {
      faults.push(`Overflow: name=${name} right=${right}`);
    }
  }
  return faults;
}

/** Each step is a name and the actions that lead to that state. */
function createSteps(app) {
  const openRequests = () => app.pressControl(/^Requests/, 'tab');
  return {
    'empty inventory': () => app.expectText('No items yet'),
    'empty requests': openRequests,
    async 'import start'() {
      await app.callDevApi('loadDemoData');
      await app.pressButtons('Menu', 'Import');
    },
    async 'import preview'() {
      await app.chooseCsv(LONG_TEXT_CSV);
      await app.expectText('2 valid rows');
    },
    'import summary': () => app.pressControl('Confirm import'),
    inventory: () => app.pressControl('Done'),
    async 'check-out'() {
      await app.fillCart(LONG_BORROWER, 'CAM-0003', LONG_TAG, 'GPS-0007');
      await app.expectText('Take off the sheet and add');
    },
    async 'check-out with permissions denied'() {
      for (const name of ['camera', 'location', 'notifications']) {
        await app.callDevApi('setPermission', name, 'denied');
      }
      await app.pressControl('Details');
    },
    'waiting cart': () => app.pressButtons('Back', 'Check out'),
    'refused scans': () => app.pressButtons('Continue', 'Check out now · 2'),
    'overdue banner': () => app.pressControl('Leave it out'),
    'checked-out item': () => app.pressControl(/^Abgas/),
    'borrower correction': () => app.pressControl('Change borrower'),
    'item options': () => app.pressButtons('Cancel', 'More'),
    'refused deletion': () => app.pressControl('Delete'),
    async 'check-in'() {
      await app.callDevApi('setPermission', 'camera', 'granted');
      await app.pressControl('Check in');
      await app.scanCodes('TOOL-0031', 'AV-0019');
      await app.pressControl('Damaged', 'radio');
    },
    async 'condition correction'() {
      await app.pressControl('Check in 3 items');
      await app.expectText('Checked in 3 items');
      await app.pressButtons('More', 'Change condition');
    },
    async lookup() {
      await app.pressButtons('Cancel', 'Back', 'Scan item');
      await app.scanCodes('DX88213');
    },
    'new item with errors': () => app.pressButtons('Create item', 'Save'),
    async 'approval options'() {
      await app.pressControl('Back');
      await app.fillCart(LONG_BORROWER, LONG_TAG, 'LAP-0142');
      await app.pressControl('Get approval');
    },
    draft: () => app.pressControl('Create approval sheet'),
    'draft edit': () => app.pressControl('Edit'),
    'pending sheet': () => app.pressButtons('Back', 'Submit'),
    confirmation: () => app.pressControl('Reject'),
    async requests() {
      await app.pressButtons('Cancel', 'Back');
      await openRequests();
    },
    'request selection': () => app.pressControl('Select to export'),
    'approved sheet': () => app.pressButtons('Cancel', /Survey unit/),
    menu: () => app.pressControl('Menu'),
    export: () => app.pressControl('Export'),
    settings: () => app.pressButtons('Menu', 'Settings'),
  };
}

async function findAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [width, height, fontScale] of [
  [320, 568, 1],
  [360, 640, 2],
  [820, 1100, 1],
]) {
  test(`every screen is accessible and fits at ${width} points and font scale ${fontScale}`, async ({
    app,
    page,
  }, testInfo) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.goto('/');
    await app.expectText('No items yet');
    await app.callDevApi('setFontScale', fontScale);

    for (const [stateName, openState] of Object.entries(createSteps(app))) {
      await openState();
      await page.waitForTimeout(300);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.screenshot({ path: testInfo.outputPath(`${stateName}.png`) });
      const faults = [
        ...(await findAccessibilityFaults(page)),
        ...(await page.evaluate(findLayoutFaults)),
      ];
      expect.soft(faults, stateName).toEqual([]);
    }
  });
}
