import { screen } from '@testing-library/react-native';
import { removeSheetItems } from '../../src/api/sheets/approvals';
import { exportRequests } from '../../src/api/sheets/sheetExports';
import { FILE_TIMEOUT_MS } from '../../src/config/timing';
import {
  expectNoText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  runInApp,
  startApp,
} from '../support/app';
import { createPendingPromise } from '../support/failures';
import { getItemId, getStatuses, seedSheet } from '../support/operations';
import {
  getSheetCard,
  listSheetRows,
  openSheet,
  TAGS,
} from '../support/sheets';

const [TAG_A, TAG_B, TAG_C, TAG_D] = TAGS;

const createRequest = () =>
  pressButtons('Get approval', 'Create request (JSON)');

const parseLastFile = ({ services }) =>
  JSON.parse(services.share.sharedFiles.at(-1).text);

/** SH-0001 is exported, SH-0002 has changed since, and SH-0003 is new. */
async function openThreeRequests() {
  const startedContext = await startApp({
    items: TAGS,
    async seedRecords(context) {
      await seedSheet(context, 'pending', [TAG_A]);
      const sheetId = await seedSheet(context, 'pending', [TAG_B, TAG_C]);
      await exportRequests(context);
      const itemIds = [getItemId(context, TAG_C)];
      await removeSheetItems(context, { sheetId, itemIds });
      await seedSheet(context, 'pending', [TAG_D]);
      context.services.share.sharedFiles.length = 0;
    },
  });
  await pressControl('Requests, 3 pending', 'tab');
  return startedContext;
}

test('"Create request (JSON)" keeps the cart until its file is written', async () => {
  const context = await startApp({ items: TAGS });
  const { files, share } = context.services;
  await fillCart(context, TAG_A);

  files.writeError = new Error('ENOSPC');
  await createRequest();
  expectText(/The file couldn't be written/);
  expectText('Check out now · 1');
  expect(listSheetRows(context)).toEqual([]);
  files.writeError = null;
  await createRequest();

  expect(share.sharedFiles).toMatchObject([{ fileName: 'SH-0001.json' }]);
  expect(getStatuses(context, [TAG_A])).toEqual(['pending']);
});

test('a request whose write never answers gives an error, and its cart can still be lent', async () => {
  const context = await startApp({ items: TAGS });
  const { clock, files } = context.services;
  await fillCart(context, TAG_A);

  files.writeFile = createPendingPromise;
  await createRequest();
  await runInApp(() => clock.advanceTime(FILE_TIMEOUT_MS));
  expectText(/The file couldn't be written/);
  await pressControl('Check out now · 1');

  expect(listSheetRows(context)).toEqual([]);
  expect(getStatuses(context, [TAG_A])).toEqual(['checked_out']);
});

test.each([
  ['cannot open', { shareError: new Error('No activity') }],
  ['is cancelled', { isCancelled: true }],
])(
  'a new request whose share sheet %s is shown as not exported',
  async (description, shareState) => {
    const context = await startApp({ items: TAGS });
    const { share } = context.services;
    await fillCart(context, TAG_A);

    Object.assign(share, shareState);
    await createRequest();
    expectText('Not exported yet');
    Object.assign(share, { shareError: null, isCancelled: false });
    await pressControl('Export as JSON');

    expectText(/^Exported today/);
  },
);

test('removing a row of an exported sheet frees the item and changes the next file', async () => {
  const context = await openSheet('pending', { seedRecords: exportRequests });

  await pressControl(`Remove Item ${TAG_B}`);
  expect(getStatuses(context, [TAG_A, TAG_B])).toEqual([
    'pending',
    'available',
  ]);
  expectText('Changed since export');
  await pressControl('Back');
  expect(getSheetCard()).toHaveTextContent(/1 item.*Changed since export/);
  await pressControl('Export 1 pending as JSON');

  expect(parseLastFile(context)).toMatchObject([
    { items: [{ assetTag: TAG_A }] },
  ]);
  expect(getSheetCard()).toHaveTextContent(/Exported today/);
});

test('a selection starts empty, so the one tapped sheet is exported alone', async () => {
  const context = await openThreeRequests();

  await pressControl('Select to export');
  expect(screen.getByRole('button', { name: /^Export 0/ })).toBeDisabled();
  await pressControl(/SH-0002/, 'checkbox');
  await pressControl('Export 1 selected');

  expect(parseLastFile(context)).toMatchObject([{ sheet: 'SH-0002' }]);
  expect(getSheetCard('SH-0003')).toHaveTextContent(/Not exported yet/);
});

test.each([
  ['Select all', ['SH-0001.json', 'SH-0002.json', 'SH-0003.json']],
  ['Select new or changed', ['SH-0002.json', 'SH-0003.json']],
])('"%s" exports %j as one file per sheet', async (shortcut, fileNames) => {
  const { services } = await openThreeRequests();

  await pressButtons('Select to export', shortcut);
  await pressControl('One file per sheet', 'radio');
  await pressControl(`Export ${fileNames.length} selected`);

  expect(services.share.sharedFiles.map(file => file.fileName)).toEqual(
    fileNames,
  );
});

test('the export button is busy until the share ends, and a cancel keeps the selection', async () => {
  const { services } = await openThreeRequests();
  let resolveShare;
  services.share.shareFiles = () =>
    new Promise(resolve => {
      resolveShare = resolve;
    });
  const getButton = () => screen.getByRole('button', { name: /^Export 3/ });

  await pressButtons('Select to export', 'Select all', 'Export 3 selected');
  expect(getButton()).toBeBusy();
  await runInApp(() => resolveShare({ isCancelled: true }));

  expect(getButton()).not.toBeBusy();
  expectText('Export 3 selected');
  expectText('Not exported yet');
  expectNoText(/^Exported \d/);
});

test('a selection ends when the tab is left', async () => {
  await openThreeRequests();

  await pressButtons('Select to export', 'Select all');
  await pressControl('Inventory', 'tab');
  await pressControl(/^Requests/, 'tab');

  expectText('Export 3 pending as JSON');
});

test('with no pending sheet, the export says why it is unavailable', async () => {
  await startApp();

  await pressControl('Requests', 'tab');

  expectText('No sheet is pending, so there is nothing to export.');
  expect(screen.getByRole('button', { name: /^Export/ })).toBeDisabled();
});
