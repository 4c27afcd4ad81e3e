import { installNativeStubs, PLATFORMS } from './phone';

describe.each(PLATFORMS)('Scanner on %s', platform => {
  let phone, camera, onRead, onError;

  beforeEach(async () => {
    jest.useFakeTimers();
    phone = installNativeStubs(platform);
    const { Scanner } = require('../../src/device/Scanner');
    onRead = jest.fn();
    onError = jest.fn();
    await phone
      .loadTestingLibrary()
      .renderAsync(<Scanner isTorchOn onRead={onRead} onError={onError} />);
    camera = await phone.findNativeView('CKCamera');
  });

  test('scans every symbology over the whole preview', () => {
    expect(camera.props).toMatchObject({
      scanBarcode: true,
      resizeMode: 'cover',
      allowedBarcodeTypes: expect.arrayContaining(
        'qr code-128 code-39 ean-13 ean-8 upc-a upc-e'.split(' '),
      ),
    });
    expect(camera.props.showFrame).toBeFalsy();
  });

  test('reads a label held in view once, and another label at once', async () => {
    for (let frameIndex = 0; frameIndex < 20; frameIndex += 1) {
      await phone.emitCameraRead('LAP-0142');
      jest.advanceTimersByTime(camera.props.scanThrottleDelay);
    }
    await phone.emitCameraRead('CAM-0003');
    jest.advanceTimersByTime(1500);
    await phone.emitCameraRead('LAP-0142');
    expect(onRead.mock.calls.flat()).toEqual([
      'LAP-0142',
      'CAM-0003',
      'LAP-0142',
    ]);
  });

  test('ignores a code that has no text', async () => {
    await phone.emitCameraRead(platform === 'android' ? null : '');
    expect(onRead).not.toHaveBeenCalled();
  });

  test('sends the torch mode once the camera accepts it', async () => {
    expect(camera.props.torchMode).toBe(platform === 'android' ? 'off' : 'on');
    await phone.emitViewEvent('CKCamera', 'onZoom', { zoom: 1 });
    expect(camera.props.torchMode).toBe('on');
  });

  test('reports a camera failure as an Error', async () => {
    await phone.emitViewEvent('CKCamera', 'onError', {
      errorMessage: 'in use',
    });
    expect(onError).toHaveBeenCalledWith(
      new Error('Camera failed: errorMessage=in use'),
    );
  });
});
