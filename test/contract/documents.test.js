import fs from 'fs';
import path from 'path';
import { installNativeStubs, PLATFORMS } from './nativeStubs';

describe.each(PLATFORMS)('documents on %s', platform => {
  let nativeStubs, modules, files, filePicker, share, pdf;

  beforeEach(() => {
    nativeStubs = installNativeStubs(platform);
    ({ modules } = nativeStubs);
    ({ files } = require('../../src/device/files'));
    ({ filePicker } = require('../../src/device/filePicker'));
    ({ share } = require('../../src/device/share'));
    ({ pdf } = require('../../src/device/pdf'));
  });

  function pickFile(file) {
    modules.RNDocumentPicker.nextFile = file;
    return filePicker.pickFile({ maxBytes: 20 });
  }

  const createSheet = html => pdf.createPdf({ html, fileName: 'SH-0007.pdf' });

  describe('files', () => {
    test('keeps an earlier file of the same name, which may be in use', async () => {
      const firstPath = await files.writeFile('inventory.csv', 'first');
      const secondPath = await files.writeFile(
        'inventory.csv',
        '100%41 %u0041',
      );
      expect(fs.readFileSync(firstPath, 'utf8')).toBe('first');
      expect(fs.readFileSync(secondPath, 'utf8')).toBe('100%41 %u0041');
    });

    test('clears only the files written before a given time', async () => {
      const oldPath = await files.writeFile('old.csv', 'a');
      await files.writeFile('new.csv', 'a');
      fs.utimesSync(path.dirname(oldPath), 1000, 1000);
      await files.clearCache(Date.now() - 60000);
      expect(nativeStubs.listFiles()).toEqual([
        expect.stringMatching('new.csv'),
      ]);
    });

    test('writes, appends to and deletes a UTF-8 file', async () => {
      const filePath = await files.writeFile('inventory.csv', '\uFEFFZoë');
      await files.appendFile(filePath, ',📷');
      expect(fs.readFileSync(filePath, 'utf8')).toBe('\uFEFFZoë,📷');
      await files.deleteFile(filePath);
      expect(nativeStubs.listFiles()).toEqual([]);
    });

    test('passes 5 MB of text as base64, in one call each way', async () => {
      const text = 'Zoë,📷\n'.repeat(500000);
      const library = require('@dr.pogodin/react-native-fs');
      const spies = ['writeFile', 'readFile'].map(name =>
        jest.spyOn(library, name),
      );
      const content = fs.readFileSync(await files.writeFile('a.csv', text));
      modules.RNDocumentPicker.nextFile = { name: 'a.csv', content };
      const file = await filePicker.pickFile({ maxBytes: content.length });
      expect(file.text === text).toBe(true);
      expect(spies.map(spy => spy.mock.calls.map(call => call.at(-1)))).toEqual(
        [['base64'], ['base64']],
      );
    });

    test('does not append to a file that has left the cache', async () => {
      const filePath = await files.writeFile('inventory.csv', 'first');
      fs.rmSync(filePath);
      await expect(files.appendFile(filePath, 'a')).rejects.toThrow('ENOENT');
    });

    test('reports a failed write as a storage error, not as a missing file', async () => {
      jest
        .spyOn(modules.ReactNativeFs, 'writeFile')
        .mockRejectedValue(
          Object.assign(new Error('ENOENT'), { code: 'ENOENT' }),
        );
      await expect(files.writeFile('a.csv', 'a')).rejects.toThrow('disk I/O');
    });

    test("clears exports and interrupted work, but not the system's cache", async () => {
      const { CachesDirectoryPath } = modules.ReactNativeFs.getConstants();
      fs.writeFileSync(path.join(CachesDirectoryPath, 'WebView'), '');
      const systemFiles = nativeStubs.listFiles();

      await files.writeFile('SH-0007.json', '{}');
      await pickFile({ name: 'large.csv', content: 'x'.repeat(21) });
      for (const method of ['moveFile', 'unlink']) {
        jest
          .spyOn(modules.ReactNativeFs, method)
          .mockRejectedValueOnce(new Error('EIO'));
      }
      await expect(createSheet('<p>')).rejects.toThrow('EIO');
      await expect(pickFile({ name: 'a.csv', content: 'a' })).rejects.toThrow(
        'EIO',
      );

      await files.clearCache();
      expect(nativeStubs.listFiles()).toEqual(systemFiles);
    });
  });

  describe('share', () => {
    const mimeType = 'application/json';

    async function shareRequests(fileNames) {
      const paths = await Promise.all(
        fileNames.map(fileName => files.writeFile(fileName, '{}')),
      );
      await share.shareFiles({ paths, mimeType });
    }

    test('shares several files under their own names', async () => {
      const fileNames = ['SH-0001.json', 'SH-0002.json'];
      await shareRequests(fileNames);
      expect(modules.RNShare.sharedFiles).toEqual(
        fileNames.map(fileName => ({ fileName, mimeType, text: '{}' })),
      );
    });

    test('resolves and keeps the file when reported as cancelled', async () => {
      modules.RNShare.result = { success: false, message: 'CANCELED' };
      await shareRequests(['SH-0001.json']);
      expect(nativeStubs.listFiles()).toEqual([
        expect.stringMatching('SH-0001.json'),
      ]);
    });

    test('rejects when the share sheet does not open', async () => {
      jest
        .spyOn(modules.RNShare, 'open')
        .mockRejectedValue(new Error('not_available'));
      await expect(shareRequests(['SH-0001.json'])).rejects.toThrow(
        'not_available',
      );
    });
  });

  describe('pdf', () => {
    test('converts to a shareable file', async () => {
      const filePath = await createSheet('<p>');
      await share.shareFiles({
        paths: [filePath],
        mimeType: 'application/pdf',
      });
      expect(modules.RNShare.sharedFiles).toEqual([
        {
          fileName: 'SH-0007.pdf',
          mimeType: 'application/pdf',
          text: '<p>',
        },
      ]);
      expect(nativeStubs.listFiles()).toHaveLength(1);
    });

    test('rejects a failed write instead of giving the previous file', async () => {
      await createSheet('first');
      modules.HtmlToPdf.isDiskFull = true;
      await expect(createSheet('second')).rejects.toThrow(/ENOENT|retry/);
    });
  });
});
