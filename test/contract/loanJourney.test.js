import { installNativeStubs, PLATFORMS } from './nativeStubs';
import { GPS_POSITION } from './stubs/geolocation';

const ASSET_TAG = 'LAP-0142';

// Native callbacks update the app on real timers, outside any act() scope.
global.IS_REACT_ACT_ENVIRONMENT = false;

test.each(PLATFORMS)(
  'the app that index.js registers checks an item out and in on %s',
  async platform => {
    const nativeStubs = installNativeStubs(platform);
    const { NotifeeApiModule, RNHapticFeedback, SQLite } = nativeStubs.modules;
    const { configure, fireEvent, render, waitFor } =
      nativeStubs.loadTestingLibrary();
    configure({ asyncUtilTimeout: 15000 });
    const PhoneApp = nativeStubs.loadApp();
    const screen = render(<PhoneApp />);

    const pressButton = async name =>
      fireEvent.press(await screen.findByRole('button', { name }));
    const fillField = async (label, text) =>
      fireEvent.changeText(await screen.findByLabelText(label), text);
    const getReminderBodies = () =>
      [...NotifeeApiModule.triggers.values()].map(
        ({ notification }) => notification.body,
      );

    const [addButton] = await screen.findAllByRole('button', {
      name: 'Add item',
    });
    fireEvent.press(addButton);
    await fillField('Name', 'Laptop 14in');
    await fillField(/^Asset tag/, ASSET_TAG);
    await pressButton('Save');

    await pressButton('Check out');
    await nativeStubs.emitCameraRead(ASSET_TAG);
    await screen.findByText('Cart · 1 item');
    await fillField('Borrower', 'Field team B');
    await pressButton('Check out now · 1');
    await waitFor(() =>
      expect(getReminderBodies()).toContainEqual(
        expect.stringContaining('Field team B'),
      ),
    );

    await pressButton('Check in');
    await nativeStubs.emitCameraRead(ASSET_TAG);
    await pressButton('Check in 1 item');
    await waitFor(() => expect(getReminderBodies()).toEqual([]));
    await screen.findByRole('button', { name: 'Check in' });

    expect(screen.UNSAFE_queryByType('CKCamera')).toBeNull();
    expect(RNHapticFeedback.trigger).toHaveBeenCalled();
    expect(SQLite.query('SELECT status FROM items')).toEqual([
      { status: 'available' },
    ]);
    expect(
      SQLite.query('SELECT type, borrower, lat, lng FROM item_transactions'),
    ).toEqual([
      { type: 'check_out', borrower: 'Field team B', ...GPS_POSITION },
      { type: 'check_in', borrower: 'Field team B', ...GPS_POSITION },
    ]);
  },
);
