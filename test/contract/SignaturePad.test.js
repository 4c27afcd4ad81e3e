import { PAGE_SCRIPT } from '../../src/device/signaturePage';
import { FAKE_SIGNATURE_PNG } from '../fakes/services';
import { installNativeStubs, PLATFORMS } from './nativeStubs';

const DATA_URL = `data:image/png;base64,${FAKE_SIGNATURE_PNG}`;
const STROKES = [{ points: [{ x: 30, y: 90, time: 1 }] }];

describe.each(PLATFORMS)('SignaturePad on %s', platform => {
  const padRef = { current: null };
  let nativeStubs, screen, strokeEvents, errors, dispatchCommand;

  beforeEach(() => {
    jest.useFakeTimers();
    nativeStubs = installNativeStubs(platform);
    dispatchCommand = jest
      .spyOn(
        jest.requireMock('react-native/Libraries/ReactNative/RendererProxy'),
        'dispatchCommand',
      )
      .mockImplementation(() => {});
    const { SignaturePad } = require('../../src/device/SignaturePad');
    strokeEvents = [];
    errors = [];
    screen = nativeStubs
      .loadTestingLibrary()
      .render(
        <SignaturePad
          ref={padRef}
          label="Approver signature"
          onStrokeStart={() => strokeEvents.push('start')}
          onStrokeEnd={() => strokeEvents.push('end')}
          onError={error => errors.push(error)}
        />,
      );
  });

  const finishLoading = () =>
    nativeStubs.emitViewEvent('RNCWebView', 'onLoadingFinish', {
      url: 'about:blank',
    });

  const getInjectedScripts = () =>
    dispatchCommand.mock.calls.map(([, , [script]]) => script);

  test('is empty before the page has loaded', async () => {
    expect(await padRef.current.readSignature()).toBeNull();
  });

  const postMessage = data =>
    nativeStubs.emitViewEvent('RNCWebView', 'onMessage', { data });

  test.each([
    ['a drawing', DATA_URL, { png: FAKE_SIGNATURE_PNG, strokes: STROKES }],
    ['an empty pad', 'EMPTY', null],
    ['a drawing trimmed to no pixels', 'data:,', null],
  ])('reads %s from the page', async (description, data, expected) => {
    await finishLoading();
    const read = padRef.current.readSignature();
    expect(getInjectedScripts()).toEqual([
      'getData();true;',
      'readSignature();true;',
    ]);
    await postMessage(JSON.stringify(STROKES));
    await postMessage(data);
    expect(await read).toEqual(expected);
  });

  test('injects the script that limits the image size', async () => {
    const { props } = await nativeStubs.findNativeView('RNCWebView');
    expect(props.injectedJavaScript).toBe(PAGE_SCRIPT);
  });

  test('works again, in a new WebView, after its process has ended', async () => {
    const isAndroid = platform === 'android';
    await finishLoading();
    const firstView = await nativeStubs.findNativeView('RNCWebView');
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    await nativeStubs.emitViewEvent(
      'RNCWebView',
      isAndroid ? 'onRenderProcessGone' : 'onContentProcessDidTerminate',
      { didCrash: false },
    );
    expect((await nativeStubs.findNativeView('RNCWebView')) === firstView).toBe(
      false,
    );
    expect(errors).toHaveLength(isAndroid ? 1 : 0);
    await finishLoading();
    const read = padRef.current.readSignature();
    await postMessage(JSON.stringify(STROKES));
    await postMessage(DATA_URL);

    expect(await read).toMatchObject({ png: FAKE_SIGNATURE_PNG });
  });

  test('clears the page', async () => {
    await finishLoading();
    padRef.current.clearSignature();
    expect(getInjectedScripts()).toEqual(['clearSignature();true;']);
  });

  test.each(['touchEnd', 'touchCancel'])('ends a stroke on %s', eventName => {
    const { fireEvent } = nativeStubs.loadTestingLibrary();
    const pad = screen.getByLabelText('Approver signature');
    fireEvent(pad, 'touchStart');
    fireEvent(pad, eventName);
    expect(strokeEvents).toEqual(['start', 'end']);
  });
});
