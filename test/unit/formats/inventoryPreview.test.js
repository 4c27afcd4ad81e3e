import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../../dev/importPreview.js');

/** Runs the command as npm does when it is called from the file's directory. */
function runPreview(content, ...options) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lendtag-import-'));
  try {
    fs.writeFileSync(path.join(directory, 'items.csv'), content);
    return spawnSync(process.execPath, [SCRIPT_PATH, 'items.csv', ...options], {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: directory },
    });
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

test('prints the whole result for the chosen columns through a pipe', () => {
  const lines = Array.from({ length: 1000 }, (_, index) => `Radio,${index}`);
  const { status, stdout } = runPreview(
    ['Model,Number', 'Saw,', ...lines].join('\n'),
    '--name=Model',
    '--asset-tag=number',
  );
  const { items, errors } = JSON.parse(stdout);
  expect(status).toBe(0);
  expect(items).toHaveLength(1000);
  expect(items[999]).toMatchObject({ name: 'Radio', assetTag: '999' });
  expect(errors).toMatchObject([
    { rowNumber: 2, message: 'Asset tag is required.' },
  ]);
});

test('prints a refusal and exits with 1', () => {
  expect(runPreview('Model,Number\nSaw,1')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Pass --name with one of: Model, Number'),
  });
});
