import { screen } from '@testing-library/react-native';
import { exportHistory, exportInventory } from '../../src/api/data/dataExports';
import {
  chooseImportFile,
  enterText,
  expectNoText,
  expectText,
  pressButtons,
  pressControl,
  startApp,
} from '../support/app';
import {
  checkOutTags,
  createSeededContext,
  getItemRow,
  getStatuses,
  listTransactions,
} from '../support/operations';
import { readVersion1Export } from '../unit/support/inventoryFiles';

const LENT_TAGS = ['T-1', 'T-2'];

/** The text that `runExport` shares on a device with two loans and a damaged item. */
async function exportText(runExport, format) {
  const context = await createSeededContext([
    ...LENT_TAGS,
    { name: 'Saw', assetTag: 'T-3', condition: 'damaged' },
  ]);
  await checkOutTags(context, LENT_TAGS, {
    locationText: 'North site',
    purpose: 'Bridge survey',
  });
  await runExport(context, format);
  return context.services.share.sharedFiles[0].text;
}

test.each(['csv', 'json'])(
  'a %s export restores a condition, and the location and purpose of a loan',
  async format => {
    const text = await exportText(exportInventory, format);
    const context = await startApp();

    await chooseImportFile(context, text);
    expectText(/^This file restores 2 active loans\./);
    expectNoText(/left out/);
    await pressControl('Confirm import');

    expectText('2 active loans restored');
    expect(getItemRow(context, 'T-3').condition).toBe('damaged');
    expect(listTransactions(context)).toMatchObject(
      LENT_TAGS.map(assetTag => ({
        asset_tag: assetTag,
        location_text: 'North site',
        note: 'Bridge survey',
      })),
    );
    await pressControl('Done');
    await enterText(/^Search/, 'north');
    expectText('Item T-1');
    expectNoText('Saw');
  },
);

test('an export over the same tags says that its two loans are not restored, and why', async () => {
  const text = await exportText(exportInventory, 'csv');
  const context = await startApp({ items: LENT_TAGS });
  const expectedText =
    /^2 loans are not restored: the tag is already in the inventory/;

  await chooseImportFile(context, text);
  expectText(expectedText);
  expectNoText(/restores/);
  await pressControl('Update', 'radio');
  await pressControl('Confirm import');

  expectText(expectedText);
  expect(getStatuses(context, LENT_TAGS)).toEqual(['available', 'available']);
});

test('a loan in a row with an error is counted as not restored', async () => {
  const text = await exportText(exportInventory, 'csv');
  const context = await startApp();

  await chooseImportFile(context, text.replace(/2027-01-14T[^"]+/, '14/01/27'));

  expectText('1 loan is not restored: the row has an error.');
  expectText(/^This file restores 1 active loan\./);
});

test('a history export is refused, pointing to the inventory export', async () => {
  const text = await exportText(exportHistory);
  const context = await startApp();

  await chooseImportFile(context, text);

  expectText(/history export.*starts with lendtag-inventory/);
  expectNoText('Confirm import');
});

test('a backup is refused, beside the button that restores it', async () => {
  const context = await startApp();
  await chooseImportFile(context, 'name,assetTag\nDrill,T-1\n');

  context.services.filePicker.nextFile = {
    name: 'Old phone',
    content: readVersion1Export('../version-1.sqlite'),
  };
  await pressButtons('Choose file');

  expectText(/Tap Restore a backup/);
  expect(
    screen.getByRole('button', { name: 'Restore a backup' }),
  ).toBeEnabled();
  expectNoText('Confirm import');
});
