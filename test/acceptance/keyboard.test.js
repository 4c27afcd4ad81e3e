import { DeviceEventEmitter } from 'react-native';
import {
  expectNoText,
  expectText,
  pressControl,
  runInApp,
  startApp,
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
