import { installNativeStubs } from './nativeStubs';

const TODAY = new Date(2027, 0, 7);
const DUE_DATE = new Date(2027, 0, 14);
const SELECTED_DATE = new Date(2027, 0, 21, 8);

function renderPicker(platform, props) {
  const nativeStubs = installNativeStubs(platform);
  const { render, fireEvent, act } = nativeStubs.loadTestingLibrary();
  const {
    initialWindowMetrics,
    SafeAreaProvider,
  } = require('react-native-safe-area-context');
  const { DateTimePicker } = require('../../src/device/DateTimePicker');
  const results = [];

  const createElement = () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DateTimePicker
        mode="date"
        title="Due date"
        value={DUE_DATE}
        minimumDate={TODAY}
        onConfirm={date => results.push(date)}
        onCancel={() => results.push('cancelled')}
        onError={error => results.push(error)}
        {...props}
      />
    </SafeAreaProvider>
  );
  const screen = render(createElement());

  return {
    dateDialog: nativeStubs.modules.RNCDatePicker,
    timeDialog: nativeStubs.modules.RNCTimePicker,
    results,
    rerenderPicker: () => screen.rerender(createElement()),
    unmountPicker: () => act(async () => screen.unmount()),
    closeDialog: (dialog, result) =>
      act(async () => dialog.resolveDialog(result)),
    pressButton: name => fireEvent.press(screen.getByRole('button', { name })),
    selectDate: date =>
      nativeStubs.emitViewEvent('RNDateTimePicker', 'onChange', {
        timestamp: date.getTime(),
      }),
  };
}

describe('DateTimePicker on android', () => {
  test('opens one dialog across renders', () => {
    const { dateDialog, rerenderPicker } = renderPicker('android');
    rerenderPicker();
    expect(dateDialog.open.mock.calls).toMatchObject([
      [{ value: DUE_DATE.getTime(), minimumDate: TODAY.getTime() }],
    ]);
  });

  test.each(['date', 'time'])('confirms a %s', async mode => {
    const picker = renderPicker('android', { mode });
    await picker.closeDialog(picker[`${mode}Dialog`], {
      action: `${mode}SetAction`,
      timestamp: SELECTED_DATE.getTime(),
    });
    expect(picker.results).toEqual([SELECTED_DATE]);
  });

  test('reports a dismissal as cancelled', async () => {
    const { dateDialog, closeDialog, results } = renderPicker('android');
    await closeDialog(dateDialog, { action: 'dismissedAction' });
    expect(results).toEqual(['cancelled']);
  });

  test('reports a native failure', async () => {
    const { dateDialog, closeDialog, results } = renderPicker('android');
    const error = new Error('Not attached to an Activity');
    await closeDialog(dateDialog, Promise.reject(error));
    expect(results).toEqual([error]);
  });

  test('closes the dialog without a result when unmounted', async () => {
    const { dateDialog, unmountPicker, results } = renderPicker('android');
    await unmountPicker();
    expect(dateDialog.dismiss).toHaveBeenCalledTimes(1);
    expect(results).toEqual([]);
  });
});

describe('DateTimePicker on ios', () => {
  test.each([
    ['Done', SELECTED_DATE],
    ['Cancel', 'cancelled'],
  ])('reports a selection only on %s', async (buttonName, expected) => {
    const { selectDate, pressButton, results } = renderPicker('ios');
    await selectDate(SELECTED_DATE);
    expect(results).toEqual([]);
    pressButton(buttonName);
    expect(results).toEqual([expected]);
  });

  test('confirms the minimum date that it shows for an earlier value', () => {
    const { pressButton, results } = renderPicker('ios', {
      value: new Date(2026, 11, 24),
    });
    pressButton('Done');
    expect(results).toEqual([TODAY]);
  });
});
