import fs from 'fs';
import path from 'path';
import { installNativeStubs, PLATFORMS } from './nativeStubs';

const SUFFIXES = ['', '-journal', '-shm', '-wal'];

describe.each(PLATFORMS)('databaseFiles on %s', platform => {
  let nativeStubs, fileSystem, directory, databaseFiles;

  beforeEach(() => {
    nativeStubs = installNativeStubs(platform);
    fileSystem = nativeStubs.modules.ReactNativeFs;
    ({ directory } = nativeStubs.modules.SQLite);
    ({ databaseFiles } = require('../../src/device/databaseFiles'));
  });

  /** Writes a database and its journals. Returns their names, which they hold. */
  function writeDatabase(fileName) {
    const names = SUFFIXES.map(suffix => fileName + suffix);
    names.forEach(name => fs.writeFileSync(path.join(directory, name), name));
    return names;
  }

  const listFileNames = () =>
    fs.readdirSync(directory).filter(name => name !== 'archives');

  test("renames a file without its own journals or the target's", async () => {
    writeDatabase('staged.db');
    writeDatabase('lendtag.db');
    await databaseFiles.renameFile('staged.db', 'lendtag.db');
    expect(listFileNames()).toEqual(['lendtag.db']);
    expect(fs.readFileSync(path.join(directory, 'lendtag.db'), 'utf8')).toBe(
      'staged.db',
    );
  });

  test('leaves no journal of a file that moves to the cache', async () => {
    writeDatabase('staged.db');
    await databaseFiles.moveToCache('staged.db', 'a.lendtag');
    expect(nativeStubs.listFiles()).toEqual([
      expect.stringMatching(/a\.lendtag$/),
    ]);
  });

  test('rejects a deletion that left the file, and keeps its journals', async () => {
    const names = writeDatabase('lendtag.db');
    jest.spyOn(fileSystem, 'unlink').mockResolvedValueOnce();
    await expect(databaseFiles.deleteFile('lendtag.db')).rejects.toThrow(
      'still exists',
    );
    expect(listFileNames()).toEqual(names);
  });

  test('keeps a file with its journals when its archiving is interrupted', async () => {
    const names = writeDatabase('lendtag.db');
    const { moveFile } = fileSystem;
    jest
      .spyOn(fileSystem, 'moveFile')
      .mockImplementation((sourcePath, targetPath) =>
        sourcePath.endsWith('.db')
          ? Promise.reject(new Error('EIO'))
          : moveFile(sourcePath, targetPath),
      );
    await expect(databaseFiles.archiveFile('lendtag.db')).rejects.toThrow(
      'EIO',
    );
    expect(listFileNames()).toEqual(names);
  });
});
