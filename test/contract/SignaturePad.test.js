import { FAKE_SIGNATURE_PNG } from '../fakes/services';
import { getRejectionAfter, installNativeStubs, PLATFORMS } from './phone';

describe.each(PLATFORMS)('SignaturePad on %s', platform => {
  const padRef = { current: null };
  let phone, screen, strokeEvents, dispatchCommand;

  beforeEach(() => {
    jest.useFakeTimers();
    phone = installNativeStubs(platform);
    dispatchCommand = jest
      .spyOn(
        jest.requireMock('react-native/Libraries/ReactNative/RendererProxy'),
        'dispatchCommand',
      )
      .mockImplementation(() => {});
    const { SignaturePad } = require('../../src/device/SignaturePad');
    strokeEvents = [];
    screen = phone
      .loadTestingLibrary()
      .render(
        <SignaturePad
          ref={padRef}
          label="Approver signature"
          onStrokeStart={() => strokeEvents.push('start')}
          onStrokeEnd={() => strokeEvents.push('end')}
        />,
      );
  });

  const finishLoading = () =>
    phone.emitViewEvent('RNCWebView', 'onLoadingFinish', {
      url: 'about:blank',
    });

  const getInjectedScripts = () =>
    dispatchCommand.mock.calls.map(([, , [script]]) => script);

  test('is empty before the page has loaded', async () => {
    expect(await padRef.current.readSignature()).toBeNull();
  });

  test.each([
    [
      'a drawing',
      `data:image/png;base64,${FAKE_SIGNATURE_PNG}`,
      FAKE_SIGNATURE_PNG,
    ],
    ['an empty pad', 'EMPTY', null],
    ['a drawing trimmed to no pixels', 'data:,', null],
  ])('reads %s from the page', async (description, data, expected) => {
    await finishLoading();
    const read = padRef.current.readSignature();
    expect(getInjectedScripts()).toEqual(['readSignature();true;']);
    await phone.emitViewEvent('RNCWebView', 'onMessage', { data });
    expect(await read).toBe(expected);
  });

  test('rejects when the page never answers', async () => {
    await finishLoading();
    const error = await getRejectionAfter(5000, padRef.current.readSignature());
    expect(error.message).toMatch('timed out');
  });

  test('clears the page', async () => {
    await finishLoading();
    padRef.current.clearSignature();
    expect(getInjectedScripts()).toEqual(['clearSignature();true;']);
  });

  test.each(['touchEnd', 'touchCancel'])('ends a stroke on %s', eventName => {
    const { fireEvent } = phone.loadTestingLibrary();
    const pad = screen.getByLabelText('Approver signature');
    fireEvent(pad, 'touchStart');
    fireEvent(pad, eventName);
    expect(strokeEvents).toEqual(['start', 'end']);
  });
});
