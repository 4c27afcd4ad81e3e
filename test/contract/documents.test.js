import fs from 'fs';
import path from 'path';
import { installNativeStubs, PLATFORMS } from './phone';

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
      expect(phone.listFiles()).toEqual([expect.stringMatching('new.csv')]);
    });

    test('writes, appends to and deletes a UTF-8 file', async () => {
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
        header: '\xC3\xA9'.repeat(8),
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
        expect(file).toEqual({
          name: 'a.csv',
          size: 21,
          header: '',
          text: null,
        });
      },
    );

    test.each([
      ['an empty file', '', ''],
      ['a BOM, an emoji and a percent sign', '\uFEFF📷%41', '\uFEFF📷%41'],
      ['Latin-1 as no text', Buffer.from('Zoë,', 'latin1'), null],
      [
        'a partial character as no text',
        Buffer.from('📷').subarray(0, 3),
        null,
      ],
      ['an overlong sequence as no text', Buffer.from([0xc0, 0xaf]), null],
      ['a surrogate as no text', Buffer.from([0xed, 0xa0, 0x80]), null],
    ])('decodes %s', async (description, content, text) => {
      expect(await pickFile({ name: 'a.csv', content })).toMatchObject({
        text,
      });
    });

    describe('saveFile', () => {
      async function saveFile() {
        return filePicker.saveFile({
          path: await files.writeFile('a.lendtag', 'content'),
          mimeType: 'application/octet-stream',
        });
      }

      test('saves the file under its name', async () => {
        expect(await saveFile()).toBe(true);
        expect(modules.RNDocumentPicker.savedFiles).toEqual([
          { name: 'a.lendtag', content: Buffer.from('content') },
        ]);
      });

      test('gives false when cancelled', async () => {
        modules.RNDocumentPicker.isSaveCancelled = true;
        expect(await saveFile()).toBe(false);
      });

      test('rejects a write that resolves as failed, without naming the target', async () => {
        jest
          .spyOn(modules.RNDocumentPicker, 'writeDocuments')
          .mockResolvedValue([{ error: 'Store B.lendtag: ENOSPC' }]);
        await expect(saveFile()).rejects.toThrow(
          /^saveDocuments failed: code=none errno=ENOSPC$/,
        );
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
      expect(phone.listFiles()).toHaveLength(1);
    });

    test('rejects a failed write instead of giving the previous file', async () => {
      await createSheet('first');
      modules.HtmlToPdf.isDiskFull = true;
      await expect(createSheet('second')).rejects.toThrow(/ENOENT|retry/);
    });
  });
});
