import fs from 'fs';
import path from 'path';
import { getRejectionAfter, installNativeStubs, PLATFORMS } from './phone';

describe.each(PLATFORMS)('documents on %s', platform => {
  let phone, modules, files, filePicker, share, pdf;

  beforeEach(() => {
    phone = installNativeStubs(platform);
    ({ modules } = phone);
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
    test('replaces, appends to and deletes a UTF-8 file', async () => {
      await files.writeFile('inventory.csv', 'a longer previous export');
      const filePath = await files.writeFile('inventory.csv', '\uFEFFZoë');
      await files.appendFile(filePath, ',📷');
      expect(fs.readFileSync(filePath, 'utf8')).toBe('\uFEFFZoë,📷');
      await files.deleteFile(filePath);
      expect(phone.listFiles()).toEqual([]);
    });

    test("clears exports and interrupted work, but not the system's cache", async () => {
      const { CachesDirectoryPath } = modules.ReactNativeFs.getConstants();
      fs.writeFileSync(path.join(CachesDirectoryPath, 'WebView'), '');
      const systemFiles = phone.listFiles();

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
      expect(phone.listFiles()).toEqual(systemFiles);
    });
  });

  describe('filePicker', () => {
    test('gives null when cancelled', async () => {
      expect(await pickFile(null)).toBeNull();
    });

    test('reads a file whose name has spaces, and keeps no copy', async () => {
      const name = 'Store B 100% #2 (é).csv';
      const content = 'é'.repeat(10);
      expect(await pickFile({ name, content })).toEqual({
        name,
        size: 20,
        text: content,
      });
      expect(phone.listFiles()).toEqual([]);
    });

    test.each([21, null])(
      'does not read a large file of reported size %s',
      async size => {
        const file = await pickFile({
          name: 'a.csv',
          content: 'x'.repeat(21),
          size,
        });
        expect(file).toEqual({ name: 'a.csv', size: 21, text: null });
      },
    );

    test.each([
      ['an empty file', '', ''],
      ['invalid UTF-8', Buffer.from('Zoë', 'latin1'), 'Zo\uFFFD'],
    ])('decodes %s', async (description, content, text) => {
      expect(await pickFile({ name: 'a.csv', content })).toMatchObject({
        text,
      });
    });

    test('rejects a copy that resolves as failed', async () => {
      jest
        .spyOn(modules.RNDocumentPicker, 'keepLocalCopy')
        .mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
      await expect(pickFile({ name: 'a.csv', content: 'a' })).rejects.toThrow(
        'ENOSPC',
      );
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
      expect(phone.listFiles()).toEqual([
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
    test('converts concurrent requests in order, to a shareable file', async () => {
      const [, filePath] = await Promise.all(
        ['first', 'second'].map(createSheet),
      );
      await share.shareFiles({
        paths: [filePath],
        mimeType: 'application/pdf',
      });
      expect(modules.RNShare.sharedFiles).toEqual([
        {
          fileName: 'SH-0007.pdf',
          mimeType: 'application/pdf',
          text: 'second',
        },
      ]);
      expect(phone.listFiles()).toHaveLength(1);
    });

    test('rejects a failed write instead of giving the previous file', async () => {
      await createSheet('first');
      modules.HtmlToPdf.isDiskFull = true;
      await expect(createSheet('second')).rejects.toThrow(/ENOENT|retry/);
    });

    test('continues after a conversion that never finishes', async () => {
      jest.useFakeTimers();
      jest
        .spyOn(modules.HtmlToPdf, 'convert')
        .mockReturnValueOnce(new Promise(() => {}));
      const error = await getRejectionAfter(35000, createSheet('first'));
      expect(error.message).toMatch('timed out');
      expect(fs.readFileSync(await createSheet('second'), 'utf8')).toBe(
        'second',
      );
    });
  });
});
