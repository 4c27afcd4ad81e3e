import fs from 'fs';
import path from 'path';
import { installNativeStubs, PLATFORMS } from './nativeStubs';

const COMMON_TYPES =
  'codabar code-128 code-39 code-93 data-matrix ean-13 ean-8 qr upc-e';
const EXPECTED_TYPES = {
  android: `${COMMON_TYPES} itf upc-a`.split(' '),
  ios: `${COMMON_TYPES} interleaved-2of5 itf-14`.split(' '),
};
const TYPE_ENUM_PATHS = {
  android: 'android/src/main/java/com/rncamerakit/CodeFormat.kt',
  ios: 'ios/ReactNativeCameraKit/CodeFormat.swift',
};

describe.each(PLATFORMS)('Scanner on %s', platform => {
  let nativeStubs, camera, onRead, onError, setProps;

  beforeEach(async () => {
    jest.useFakeTimers();
    nativeStubs = installNativeStubs(platform);
    const { Scanner } = require('../../src/device/Scanner');
    onRead = jest.fn();
    onError = jest.fn();
    const createScanner = props => (
      <Scanner
        isTorchOn
        zoomFactor={1}
        onRead={onRead}
        onError={onError}
        {...props}
      />
    );
    const { rerenderAsync } = await nativeStubs
      .loadTestingLibrary()
      .renderAsync(createScanner());
    setProps = props => rerenderAsync(createScanner(props));
    camera = await nativeStubs.findNativeView('CKCamera');
  });

  test('covers its view and has no native frame, as the patch requires', () => {
    expect(camera.props).toMatchObject({
      scanBarcode: true,
      resizeMode: 'cover',
    });
    expect(camera.props.showFrame).toBeFalsy();
  });

  test('names every symbology as the native enum does', () => {
    const enumSource = fs.readFileSync(
      path.join(
        __dirname,
        '../../node_modules/react-native-camera-kit',
        TYPE_ENUM_PATHS[platform],
      ),
      'utf8',
    );
    const types = camera.props.allowedBarcodeTypes;
    expect(types).toEqual(EXPECTED_TYPES[platform]);
    expect(types.filter(type => !enumSource.includes(`"${type}"`))).toEqual([]);
  });

  test('reads a label held in view once, and another label at once', async () => {
    for (let frameIndex = 0; frameIndex < 20; frameIndex += 1) {
      await nativeStubs.emitCameraRead('LAP-0142');
      jest.advanceTimersByTime(camera.props.scanThrottleDelay);
    }
    await nativeStubs.emitCameraRead('CAM-0003');
    jest.advanceTimersByTime(1500);
    await nativeStubs.emitCameraRead('LAP-0142');
    expect(onRead.mock.calls.flat()).toEqual([
      'LAP-0142',
      'CAM-0003',
      'LAP-0142',
    ]);
  });

  test('ignores a code that has no text', async () => {
    await nativeStubs.emitCameraRead(platform === 'android' ? null : '');
    expect(onRead).not.toHaveBeenCalled();
  });

  test('sends the torch mode once the camera accepts it', async () => {
    expect(camera.props.torchMode).toBe(platform === 'android' ? 'off' : 'on');
    await nativeStubs.emitViewEvent('CKCamera', 'onZoom', { zoom: 1 });
    expect(camera.props.torchMode).toBe('on');
  });

  test('sends the torch and zoom again on return to the foreground', async () => {
    const { act } = nativeStubs.loadTestingLibrary();
    await nativeStubs.emitViewEvent('CKCamera', 'onZoom', { zoom: 1 });
    await setProps({ zoomFactor: 2 });
    expect(camera.props).toMatchObject({ torchMode: 'on', zoom: 2 });
    act(() => nativeStubs.emitAppState('background'));
    expect(camera.props).toMatchObject({ torchMode: 'off', zoom: 1 });
    act(() => nativeStubs.emitAppState('active'));
    expect(camera.props).toMatchObject({ torchMode: 'on', zoom: 2 });
  });

  test('a pause keeps the camera mounted, and neither repeats nor loses a held label', async () => {
    await nativeStubs.emitCameraRead('LAP-0142');
    await setProps({ isPaused: true });
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      jest.advanceTimersByTime(500);
      await nativeStubs.emitCameraRead('LAP-0142');
      await nativeStubs.emitCameraRead('CAM-0003');
    }
    expect(onRead.mock.calls.flat()).toEqual(['LAP-0142']);
    await setProps({ isPaused: false });
    await nativeStubs.emitCameraRead('LAP-0142');
    await nativeStubs.emitCameraRead('CAM-0003');
    expect(onRead.mock.calls.flat()).toEqual(['LAP-0142', 'CAM-0003']);
    expect((await nativeStubs.findNativeView('CKCamera')) === camera).toBe(
      true,
    );
  });

  test('a rotation mounts a new camera and does not repeat a held label', async () => {
    const { Dimensions } = require('react-native');
    const { width, height, ...metrics } = Dimensions.get('window');
    await nativeStubs.emitCameraRead('LAP-0142');
    nativeStubs.loadTestingLibrary().act(() =>
      Dimensions.set({
        window: { ...metrics, width: height, height: width },
      }),
    );
    expect((await nativeStubs.findNativeView('CKCamera')) === camera).toBe(
      false,
    );
    await nativeStubs.emitCameraRead('LAP-0142');
    expect(onRead).toHaveBeenCalledTimes(1);
  });

  test('reports a camera failure as an Error', async () => {
    await nativeStubs.emitViewEvent('CKCamera', 'onError', {
      errorMessage: 'in use',
    });
    expect(onError).toHaveBeenCalledWith(
      new Error('Camera failed: errorMessage=in use'),
    );
  });
});
