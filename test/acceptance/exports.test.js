import {
  expectNoText,
  expectText,
  pressButtons,
  pressControl,
  restartApp,
  runInApp,
  startApp,
} from '../support/app';
import { createTags, queryRows } from '../support/operations';

// More than two pages of an export.
const items = createTags(600);

/** Starts an export that stops after its first page. Returns the function that resumes it. */
async function startPausedExport({ services }) {
  const { files } = services;
  const { value: appendFile } = Object.getOwnPropertyDescriptor(
    files,
    'appendFile',
  );
  let resumeExport;
  const resumption = new Promise(resolve => {
    resumeExport = resolve;
  });
  files.appendFile = async (...call) => {
    await resumption;
    return appendFile(...call);
  };
  await pressButtons('Menu', 'Export', 'Inventory as CSV', 'Back');
  return () => runInApp(resumeExport);
}

function listSharedTags({ services }) {
  return services.share.sharedFiles.map(({ text }) =>
    text.match(/(?<=,"?)LAP-\d+/g),
  );
}

test('an export started during another shares a second complete file', async () => {
  const context = await startApp({ items });
  const resumeExport = await startPausedExport(context);

  await pressButtons('Menu', 'Export', 'Inventory as CSV');
  await resumeExport();

  expect(listSharedTags(context)).toEqual([items, items]);
  expectText('Exported 600 items in 1 file.');
});

test('"Delete all data" during an export is refused, and the shared file stays', async () => {
  const context = await startApp({ items });
  const resumeExport = await startPausedExport(context);

  await pressButtons('Menu', 'Settings');
  await pressButtons('Delete all data', 'Continue', 'Delete everything');
  expectText(/still running, so nothing was deleted/);
  await resumeExport();

  expect(listSharedTags(context)).toEqual([items]);
  expect(context.services.files.contents.size).toBe(1);
  expect(queryRows(context, 'SELECT id FROM items')).toHaveLength(600);

  await pressButtons('Delete all data', 'Continue', 'Delete everything');
  expectText('All data deleted.');
  expect(queryRows(context, 'SELECT id FROM items')).toEqual([]);
  expect(context.services.files.contents.size).toBe(0);
});

test('a cancelled share is not reported as an export', async () => {
  const { services } = await startApp({ items: createTags(1) });
  services.share.isCancelled = true;

  await pressButtons('Menu', 'Export', 'Inventory as JSON');

  expectNoText(/^Exported/);
});

test('an export older than an hour leaves the cache at the next export or launch', async () => {
  const context = await startApp({ items: createTags(1) });
  const { clock, files } = context.services;
  const listSubjects = () =>
    [...files.contents.keys()].map(path => path.split('-')[1]);
  await pressButtons('Menu', 'Export', 'History as JSON');
  clock.setTime('2027-01-07T10:59');
  await pressControl('Inventory as CSV');
  expect(listSubjects()).toEqual(['history', 'inventory']);

  clock.setTime('2027-01-07T11:01');
  await pressControl('Inventory as JSON');
  expect(listSubjects()).toEqual(['inventory', 'inventory']);

  clock.setTime('2027-01-07T12:02');
  await restartApp(context);
  expect(listSubjects()).toEqual([]);
});
