import { installNativeStubs, PLATFORMS } from './nativeStubs';

describe.each(PLATFORMS)('share on %s', platform => {
  const subject = 'Check-out request SH-0007';
  let share, openNativeSheet;

  beforeEach(() => {
    const { modules } = installNativeStubs(platform);
    openNativeSheet = jest
      .spyOn(modules.RNShare, 'open')
      .mockResolvedValue({ success: true, message: '' });
    ({ share } = require('../../src/device/share'));
  });

  const shareRequest = () =>
    share.shareFiles({
      paths: ['/cache/SH-0007.json'],
      mimeType: 'application/json',
      subject,
    });

  test('gives a file its subject', async () => {
    expect(await shareRequest()).toEqual({ isCancelled: false });
    expect(openNativeSheet.mock.calls).toMatchObject([
      [{ type: 'application/json', subject }],
    ]);
  });

  test('shares text without a file', async () => {
    const message = 'Please return the tripod.';
    expect(await share.shareText({ message, subject })).toEqual({
      isCancelled: false,
    });
    expect(openNativeSheet.mock.calls).toEqual([
      [{ message, subject, failOnCancel: false }],
    ]);
  });

  test('trusts a reported cancellation only on iOS', async () => {
    openNativeSheet.mockResolvedValue({ success: false, message: '' });
    expect(await shareRequest()).toEqual({ isCancelled: platform === 'ios' });
  });
});
