const { test, expect } = require('./support/fixtures');

const INVENTORY_CSV = `name,assetTag
Drill,T-1
Saw,T-2
Radio,RAD1001
Key,101
Hammer drill,T-3`;

test.beforeEach(async ({ app }) => {
  await app.startWithInventory(INVENTORY_CSV);
  await app.pressControl('Check out');
  await app.pressControl('Manual', 'tab');
});

test('a burst after a tick adds its item and leaves the tick', async ({
  app,
}) => {
  await app.pressControl(/^Drill/, 'checkbox');

  await app.sendBurst('T-2');

  await expect(app.getControl(/^Saw/, 'checkbox')).toBeChecked();
  await expect(app.getControl(/^Drill/, 'checkbox')).toBeChecked();
  await expect(app.getControl('Search', 'textbox')).toHaveValue('');
  expect(await app.callDevApi('getHapticEvents')).toEqual(['tick', 'tick']);
});

test('a burst stays out of Borrower, and typing by hand stays in it', async ({
  app,
}) => {
  await app.pressControl('Borrower', 'textbox');
  await app.typeByHand('Room ');
  await app.sendBurst('RAD1001');
  await app.expectText('Added Radio');
  await app.typeByHand('101\n');

  await expect(app.getControl('Borrower', 'textbox')).toHaveValue('Room 101');
  await expect(app.getControl('Check out now · 1')).toBeVisible();
  await expect(app.getControl(/^Key/, 'checkbox')).not.toBeChecked();
});

test('a burst answers no question that is open', async ({ app }) => {
  await app.enterText('Borrower', 'Team A');
  await app.sendBurst('T-1');
  await app.sendBurst('UNKNOWN');
  await app.pressControl('Check out now · 1');
  await app.expectText('1 scan was not added');

  await app.sendBurst('T-2');

  await expect(app.getControl('Check out now · 2')).toBeEnabled();
});

test('a burst closes the Discard dialog, whose count it outdates', async ({
  app,
  page,
}) => {
  await app.sendBurst('T-1');
  await app.pressButtons('In cart · 1', 'Discard');
  await app.expectText('Discard 1 item?');

  await app.sendBurst('T-2');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getControl('Check out now · 2')).toBeVisible();
});

test('with Manual remembered, bursts need no tap to go out, come back or look up', async ({
  app,
}) => {
  async function sendBursts() {
    await expect(app.getControl(/^In (cart|list) · 0/)).toBeVisible();
    for (const code of ['T-1', 'T-2', 'RAD1001', '101', 'T-3']) {
      await app.sendBurst(code);
    }
  }
  await app.enterText('Borrower', 'Team A');
  await sendBursts();
  await app.pressControl('Check out now · 5');

  await app.pressControl('Check in');
  await sendBursts();
  await app.pressControl('Check in 5 items');
  await app.pressButtons('Check out', 'Team A');
  await sendBursts();
  await app.pressControl('Check out now · 5');
  await app.expectText('Checked out 5 items to Team A');
  await app.pressControl('Scan item');
  await app.sendBurst('RAD1001');

  await expect(app.getControl('Name', 'textbox')).toHaveValue('Radio');
});

test('a note or location field that a button opens takes the typing', async ({
  app,
}) => {
  await app.enterText('Borrower', 'Team A');
  await app.sendBurst('T-1');
  await app.sendBurst('RAD1001');
  await app.pressButtons('Check out now · 2', 'Check in');
  await app.pressControl(/^Drill/, 'checkbox');

  await app.pressButtons('In list · 1', 'Add note to T-1');
  await app.typeByHand('Dented');
  await app.sendBurst('RAD1001');
  await app.pressControl('Location');
  await app.typeByHand('Lab');

  await expect(app.getControl('Note for T-1', 'textbox')).toHaveValue('Dented');
  await expect(app.getControl('Location', 'textbox')).toHaveValue('Lab');
  await expect(app.getControl('Check in 2 items')).toBeVisible();
});
