import { spawnSync } from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// For each file name, valid text and its invalid replacement.
const MUTATIONS = {
  'AppDelegate.swift': ['    else {', '    {'],
  'CKCamera.kt': ['}.minByOrNull', '.minByOrNull'],
  'Info.plist': ['</dict>', ''],
  'MainActivity.kt': ['ReactActivity()', 'ReactActivity('],
  'PrivacyInfo.xcprivacy': ['<key>NSPrivacyTracking</key>', ''],
  'project.pbxproj': ['archiveVersion = 1;', 'archiveVersion = 1'],
  'RealCamera.swift': ['getDistance($1.bounds) }', 'getDistance($1.bounds }'],
  'SQLite.m': ['sqlite3_errmsg(db)]];', 'sqlite3_errmsg(db)];'],
  'SQLitePlugin.java': ['is kept"));', 'is kept"))'],
};

function checkSyntax(rootDirectory) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--liftoff-only', 'scripts/checkNativeSyntax.js', rootDirectory],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );
  return {
    status,
    stderr,
    passedPaths: stdout.match(/(?<=^PASS ).+/gm) ?? [],
    failedPaths: stderr.match(/(?<=^FAIL )[^:]+/gm) ?? [],
  };
}

test('the native sources parse, and a syntax error in each kind of file fails the check', () => {
  const validResult = checkSyntax(ROOT_DIRECTORY);
  expect(validResult).toMatchObject({ status: 0, stderr: '' });

  const copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lendtag-'));
  for (const relativePath of ['patches', ...validResult.passedPaths]) {
    const copyPath = path.join(copyDirectory, relativePath);
    fs.cpSync(path.join(ROOT_DIRECTORY, relativePath), copyPath, {
      recursive: true,
    });
    const mutation = MUTATIONS[path.basename(relativePath)];
    if (mutation) {
      fs.writeFileSync(
        copyPath,
        fs.readFileSync(copyPath, 'utf8').replace(...mutation),
      );
    }
  }
  const { status, failedPaths } = checkSyntax(copyDirectory);
  fs.rmSync(copyDirectory, { recursive: true });

  expect(status).toBe(1);
  expect(failedPaths.map(filePath => path.basename(filePath)).sort()).toEqual(
    Object.keys(MUTATIONS).sort(),
  );
});
