import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_POSITION, FAKE_SIGNATURE_PNG } from '../fakes/services';
import {
  chooseImportFile,
  drawSignature,
  enterText,
  expectNoText,
  expectText,
  failStatements,
  pressButtons,
  pressControl,
  runInApp,
  scanCodes,
  startApp,
} from '../support/app';
import { dumpLog, listLogLines } from '../support/failures';
import { seedSheet } from '../support/operations';

const ITEM = {
  name: 'Theodolite',
  assetTag: 'THX-7731',
  notes: 'padlock combination',
};
const BORROWER = 'Zainab Okoro';
const APPROVER = 'Ingrid Vasquez';
const PRIVATE_VALUES = [
  ...[...Object.values(ITEM), BORROWER, APPROVER].flatMap(text =>
    text.split(/[ -]/),
  ),
  FAKE_SIGNATURE_PNG.slice(0, 12),
  String(FAKE_POSITION.lat),
];

const items = [ITEM];

/** A stand-in for a library whose error message repeats its whole input. */
function createEchoingFailure(cause) {
  return (...input) => {
    const values = input.flatMap(value =>
      value instanceof Object ? Object.values(value) : value,
    );
    throw Object.assign(new Error(`${cause} (${values.join(' ')})`), { input });
  };
}

function expectNoPrivateValue(context) {
  const log = dumpLog(context).toLowerCase();
  expect(
    PRIVATE_VALUES.filter(value => log.includes(value.toLowerCase())),
  ).toEqual([]);
}

test('failures with a named borrower and a signature log each cause once, and neither value', async () => {
  const context = await startApp({
    items,
    seedRecords: seedContext =>
      seedSheet(seedContext, 'pending', [ITEM.assetTag], {
        borrower: BORROWER,
      }),
  });
  const { databaseFile, files, notifications, pdf } = context.services;
  files.writeFile = createEchoingFailure('EACCES');
  pdf.createPdf = createEchoingFailure('PDF conversion failed');
  await pressControl(/^Requests/, 'tab');
  await pressButtons(/SH-0001/, 'Export as JSON');
  await enterText('Approver name', APPROVER);
  await drawSignature();

  databaseFile.beforeExecute = (sql, parameters) =>
    parameters.includes(FAKE_SIGNATURE_PNG) &&
    createEchoingFailure('string or blob too big')(parameters);
  await pressControl('Approve');
  databaseFile.beforeExecute = null;
  await pressButtons('Approve', 'Generate PDF');
  jest
    .spyOn(notifications, 'scheduleNotification')
    .mockImplementationOnce(createEchoingFailure('Alarm limit reached'));
  await pressControl('Check out items');

  expect(listLogLines(context)).toEqual([
    expect.stringMatching(/^exportRequests: File write failed <- EACCES/),
    expect.stringMatching(/^approveSheet: string or blob too big/),
    expect.stringMatching(/^shareSheetPdf: .* <- PDF conversion failed/),
    expect.stringMatching(/^reconcileReminders: Alarm limit reached/),
  ]);
  expectNoPrivateValue(context);
});

test('a failed scan logs its cause without the tag or the position', async () => {
  const context = await startApp({ items });
  const { databaseFile, location } = context.services;
  location.resolvePosition = () =>
    createEchoingFailure('Fix is stale')(FAKE_POSITION);
  await pressControl('Check out');
  await scanCodes(context, ITEM.assetTag);

  location.resolvePosition = () => FAKE_POSITION;
  databaseFile.beforeExecute = (sql, parameters) =>
    parameters.includes(ITEM.assetTag.toLowerCase()) &&
    createEchoingFailure('database is busy')(parameters);
  await scanCodes(context, ITEM.assetTag);

  expect(listLogLines(context)).toEqual([
    expect.stringMatching(/^getPosition: Fix is stale/),
    expect.stringMatching(/^scanIntoCart: database is busy/),
  ]);
  expectNoPrivateValue(context);
});

test('a refusal is logged without the names that the custodian is shown', async () => {
  const context = await startApp({ items });
  await pressControl('Add item');
  await enterText('Name', 'Tripod');
  await enterText('Asset tag', ITEM.assetTag);

  await pressControl('Save');

  expectText(/Theodolite.* already has this one/);
  expect(listLogLines(context)).toEqual([
    expect.stringMatching(/^saveItem: Duplicate asset tag/),
  ]);
  expectNoPrivateValue(context);
});

test('a file that cannot be parsed is logged without its content', async () => {
  const context = await startApp();

  await chooseImportFile(context, `[{"name": ${BORROWER}}]`);

  expect(listLogLines(context)).toEqual([expect.stringContaining('JSON')]);
  expectNoPrivateValue(context);
});

test('failures of the camera and of the picker are logged', async () => {
  const context = await startApp({ items });
  await pressControl('Scan item');
  await runInApp(() =>
    context.services.scanner.getProps().onError(new Error('Camera is in use')),
  );
  await pressButtons('Back', 'Menu', 'Settings', /^Reminder time/);

  await runInApp(() =>
    fireEvent(screen.getByTestId('picker'), 'error', new Error('No activity')),
  );

  expect(listLogLines(context)).toEqual([
    'scanWithCamera: Camera is in use',
    'openPicker: No activity',
  ]);
});

test('a rendering error is logged', async () => {
  const context = await startApp({ items });
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  context.services.Scanner = () => {
    throw new TypeError('Render failed');
  };

  await pressControl('Scan item');

  consoleSpy.mockRestore();
  expect(listLogLines(context)).toEqual(['renderScreen: Render failed']);
});

test('only a storage error advises checking free storage', async () => {
  const context = await startApp({ items });
  await pressControl(/Theodolite/);
  await enterText('Name', 'Level');

  failStatements(context, /^UPDATE/, 'CHECK constraint failed');
  await pressControl('Save');
  expectText(/Something went wrong/);
  expectNoText(/storage/);
  failStatements(context, /^UPDATE/, 'database or disk is full');
  await pressControl('Save');

  expectText(/free storage/);
});
