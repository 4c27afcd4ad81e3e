import { screen } from '@testing-library/react-native';
import {
  chooseImportFile,
  expectNoText,
  expectText,
  failStatements,
  pressButtons,
  pressControl,
  runInApp,
  startApp,
} from '../support/app';
import { getItemRow, queryRows } from '../support/operations';

function listNames(context) {
  return queryRows(context, 'SELECT name FROM items ORDER BY sequence').map(
    ({ name }) => name,
  );
}

function chooseRequiredColumns(nameHeader, assetTagHeader) {
  return pressButtons(
    'Name: No column',
    nameHeader,
    'Asset tag: No column',
    assetTagHeader,
  );
}

describe('the preview', () => {
  test('shows a sample of each column, and names those that it leaves out', async () => {
    const context = await startApp();

    await chooseImportFile(
      context,
      'Name,Asset Tag,Status,Borrower,Due Date\nDrill,T-1,Checked out,Jo,2027-02-01',
    );

    expectText('e.g. Drill');
    expectText('e.g. T-1');
    expectText('3 columns left out: Status, Borrower, Due Date');
    expectText('New items arrive as available.');
    await pressButtons('Notes: No column', 'Borrower');
    expectText('2 columns left out: Status, Due Date');
    await pressControl('Confirm import');
    expect(getItemRow(context, 'T-1')).toMatchObject({
      status: 'available',
      notes: 'Jo',
    });
  });

  test('reads a title as the name and a description as the notes', async () => {
    const context = await startApp();

    await chooseImportFile(
      context,
      'title,description,barcode\nDrill,Bought used,T-1\nSaw,,T-2',
    );
    await pressControl('Confirm import');

    expect(listNames(context)).toEqual(['Drill', 'Saw']);
    expect(getItemRow(context, 'T-1').notes).toBe('Bought used');
  });

  test('asks before a description becomes the name, and then leaves the notes blank', async () => {
    const context = await startApp();

    await chooseImportFile(context, 'Description,Barcode\nDrill,T-1');
    expect(
      screen.getByRole('button', { name: 'Confirm import' }),
    ).toBeDisabled();
    await pressButtons('Name: No column', 'Description', 'Confirm import');

    expect(getItemRow(context, 'T-1')).toMatchObject({
      name: 'Drill',
      notes: null,
    });
  });

  test('leaves out an optional column that is nested', async () => {
    const context = await startApp();

    await chooseImportFile(
      context,
      '{"rows":[{"name":"Drill","asset_tag":"T-1","category":{"id":1,"name":"Tools"}}]}',
    );
    expectText('1 valid row · 0 errors');
    expectText('1 column left out: category');
    await pressControl('Confirm import');

    expect(listNames(context)).toEqual(['Drill']);
  });

  test('keeps the header when a row has values that are header aliases', async () => {
    const context = await startApp();

    await chooseImportFile(
      context,
      'Code,Model,Category,Where\nT-1,Drill,Tools,Van\nT-2,Saw,Tools,Van\nT-3,Mixer,Equipment,Room\nT-4,Axe,Tools,Shed',
    );
    await chooseRequiredColumns('Model', 'Code');
    expectText('4 valid rows · 0 errors');
    await pressControl('Confirm import');

    expect(listNames(context)).toEqual(['Drill', 'Saw', 'Mixer', 'Axe']);
  });

  test('counts titles, and lists an unquoted comma as an error', async () => {
    const context = await startApp();

    await chooseImportFile(
      context,
      'Kit list\n\nname,assetTag,notes\nCable 1,5m,CAB-1,\nDrill,T-1,\n',
    );

    expectText('1 valid row · 1 error · 1 title row');
    expectText(/^Row 4: This row has more cells/);
  });

  test('groups errors by cause, whatever their values', async () => {
    const context = await startApp();

    await chooseImportFile(
      context,
      'name,tag\nA,1\nB,2\nC,1\nD,2\nE,6.1E+15\nF,3\nG,7.2E+15',
    );

    expectText(/^2 rows: Asset tag is already used in an earlier row/);
    expectText('Rows 4–5');
    expectText(/^2 rows: Asset tag was rounded/);
    expectText('Rows 6, 8');
  });

  test('is kept for another try when the import fails', async () => {
    const context = await startApp();
    await chooseImportFile(context, 'name,assetTag\nDrill,T-1\n');

    failStatements(context, /^COMMIT/);
    await pressControl('Confirm import');
    expectText(/nothing was changed/);
    failStatements(context, null);
    await pressControl('Confirm import');

    expectText('1 item created');
  });
});

test('a file that is not UTF-8 is refused, saying how to save it', async () => {
  const context = await startApp();

  await chooseImportFile(
    context,
    Buffer.from('name,assetTag\nMünchen,1\n', 'latin1'),
  );

  expectText(/CSV UTF-8/);
  expectNoText('Confirm import');
});

test('Update keeps the spelling of a tag, and counts only changed items', async () => {
  const context = await startApp({
    items: ['LAP-1', 'LAP-2', 'LAP-3', 'LAP-4'],
  });
  const unchangedRow = getItemRow(context, 'LAP-2');
  await runInApp(() => context.services.clock.setTime('2027-01-07T11:00'));

  await chooseImportFile(
    context,
    'name,assetTag,notes\nChromebook,lap-1,\nItem LAP-2,lap-2,\nItem LAP-3,LAP-3,\nItem LAP-4,LAP-4,',
  );
  await pressControl('Update', 'radio');
  expectText(/^1 item will change/);
  await pressControl('Confirm import');

  expectText('1 existing item updated');
  expectText('3 existing items unchanged');
  expect(getItemRow(context, 'LAP-1').name).toBe('Chromebook');
  expect(getItemRow(context, 'LAP-2')).toEqual(unchangedRow);
});

describe('the summary', () => {
  test('shows 216 missing tags as one group, and stays after Back until Done', async () => {
    const context = await startApp();
    const lines = Array.from({ length: 662 }, (_, index) => {
      const hasTag = index % 3 > 0 || index >= 3 * 216;
      return `Acme,Receiver,${index},${hasTag ? 10000 + index : ''},`;
    });

    await chooseImportFile(
      context,
      ['Make,Model,Serial,Number,Notes', ...lines].join('\n'),
    );
    await chooseRequiredColumns('Model', 'Number');
    expectText('446 valid rows · 216 errors');
    expect(screen.getAllByText(/Asset tag is required/)).toHaveLength(1);
    await pressButtons('Confirm import', 'Back', 'Menu', 'Import');

    expectText('446 items created');
    expectText('216 rows: Asset tag is required.');
    await pressControl('Show all rows');
    expectText(/^Rows 2, 5, .*, 647$/);
    await pressButtons('Done', 'Menu', 'Import');
    expectNoText('Import finished');
    expectText('Bring in your equipment list');
  });

  test('is announced and kept when the import outlasts its screen', async () => {
    const context = await startApp();
    let resumeCommit;
    await chooseImportFile(context, 'name,assetTag\nDrill,T-1\n');
    context.services.databaseFile.beforeExecute = sql =>
      sql === 'COMMIT' &&
      !resumeCommit &&
      new Promise(resolve => {
        resumeCommit = resolve;
      });

    await pressButtons('Confirm import', 'Back');
    await runInApp(resumeCommit);

    expectText('Import finished. Open Import to see the summary.');
    await pressButtons('Menu', 'Import');
    expectText('1 item created');
  });

  test('is removed by "Delete all data"', async () => {
    const context = await startApp();
    await chooseImportFile(context, 'name,assetTag\nDrill,T-1\n');

    await pressButtons('Confirm import', 'Menu', 'Settings');
    await pressButtons('Delete all data', 'Continue', 'Delete everything');
    await pressButtons('Menu', 'Import');

    expectText('Bring in your equipment list');
  });
});
