import { nativeModules } from './support/fakeNativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createLiveActivityIndicator } from '../../src/native/adapters/liveActivityIndicator';

const { LiveActivityIOS } = nativeModules;
const indicator = createLiveActivityIndicator(LiveActivityIOS);

it('runs the timer and shows the warning while recording', async () => {
  await indicator.show({ status: 'recording', elapsedMs: 5000, warning: 'No sound' });

  expect(LiveActivityIOS.show).toHaveBeenCalledWith('Recording', 'No sound', true, 5000);
});

it('stops the timer during an interruption', async () => {
  await indicator.show({ status: 'interrupted', elapsedMs: 5000, warning: null });

  expect(LiveActivityIOS.show).toHaveBeenCalledWith('Interrupted', expect.any(String), false, 5000);
});

it('reports commands until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = indicator.onCommand(listener);

  DeviceEventEmitter.emit('captureCommand', 'pause');
  unsubscribe();
  DeviceEventEmitter.emit('captureCommand', 'stop');

  expect(listener.mock.calls).toEqual([['pause']]);
});
