import { installNativeStubs, PLATFORMS } from './nativeStubs';

describe.each(PLATFORMS)('filePicker on %s', platform => {
  let nativeStubs, modules, files, filePicker;

  beforeEach(() => {
    nativeStubs = installNativeStubs(platform);
    ({ modules } = nativeStubs);
    ({ files } = require('../../src/device/files'));
    ({ filePicker } = require('../../src/device/filePicker'));
  });

  function pickFile(file) {
    modules.RNDocumentPicker.nextFile = file;
    return filePicker.pickFile({ maxBytes: 20 });
  }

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
    expect(nativeStubs.listFiles()).toEqual([]);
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
    ['a partial character as no text', Buffer.from('📷').subarray(0, 3), null],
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

  test('rejects a copy that resolves as failed, and deletes what it wrote', async () => {
    const { keepLocalCopy } = modules.RNDocumentPicker;
    jest
      .spyOn(modules.RNDocumentPicker, 'keepLocalCopy')
      .mockImplementation(async options => {
        await keepLocalCopy(options);
        return [{ status: 'error', copyError: 'ENOSPC' }];
      });
    await expect(pickFile({ name: 'a.csv', content: 'a' })).rejects.toThrow(
      'ENOSPC',
    );
    expect(nativeStubs.listFiles()).toEqual([]);
  });

  test('calls onPick between the dialog and the copy', async () => {
    const picker = modules.RNDocumentPicker;
    const spies = ['pick', 'keepLocalCopy'].map(name =>
      jest.spyOn(picker, name),
    );
    const onPick = jest.fn(() => spies.map(spy => spy.mock.calls.length));
    picker.nextFile = { name: 'a.csv', content: 'a' };
    await filePicker.pickFile({ maxBytes: 20, onPick });
    expect(onPick).toHaveReturnedWith([1, 0]);
  });
});
