import { DeviceEventEmitter } from 'react-native';
import {
  enterText,
  expectNoText,
  expectText,
  pressControl,
  runInApp,
  startApp,
  submitText,
} from '../support/app';
import { createTags } from '../support/operations';

function emitKeyboardEvent(eventName) {
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  return runInApp(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test('an open keyboard leaves room for the form and keeps the main action', async () => {
  await startApp({ items: createTags(1) });
  await pressControl('Check out');

  await emitKeyboardEvent('keyboardDidShow');
  expectNoText('LendTag');
  expectNoText('Create approval sheet');
  expectText('Check out now');
  await emitKeyboardEvent('keyboardDidHide');

  expectText('Create approval sheet');
});

test('wedge scans stay apart when the phone ignores the clearing of the field', async () => {
  await startApp({
    items: ['A-1', 'B-2', 'B-20', 'C-3'],
    permissionStatuses: { camera: 'denied' },
  });
  await pressControl('Check out');

  await submitText('Search', 'A-1');
  await enterText('Search', 'A-1C');
  await enterText('Search', 'A-1C-');
  await submitText('Search', 'A-1C-3');
  expectText('Added Item C-3 · C-3');
  await submitText('Search', 'B-2');
  await submitText('Search', 'B-20');

  expectText('Cart · 4 items');
});
