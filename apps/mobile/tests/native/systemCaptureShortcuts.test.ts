import { listNotifications, nativeModules } from './support/fakeNativeModules';

import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createBufferedEmitter } from '../../src/native/adapters/bufferedEmitter';
import type { NotificationPress } from '../../src/native/adapters/notifications/notificationPresses';
import {
  createSystemCaptureShortcuts,
  REQUEST_TIMEOUT_MS,
} from '../../src/native/adapters/systemCaptureShortcuts';

const START_PRESS = { notification: { id: 'capture-start' }, actionId: 'start' };

function createShortcuts({ isForeground = true } = {}) {
  const foregroundChanges = createBufferedEmitter<boolean>();
  const presses = createBufferedEmitter<NotificationPress>();
  const appLifecycle = { isForeground: () => isForeground, subscribe: foregroundChanges.subscribe };
  const shortcuts = createSystemCaptureShortcuts(appLifecycle, presses.subscribe, jest.fn());
  const sources: string[] = [];
  const unsubscribe = shortcuts.onCaptureRequest(source => sources.push(source));
  return {
    shortcuts,
    sources,
    unsubscribe,
    setForeground: foregroundChanges.emit,
    press: presses.emit,
  };
}

function queueLaunchRequest() {
  nativeModules.CaptureRequests.startDelivery.mockImplementationOnce(() =>
    DeviceEventEmitter.emit('captureRequest', 'system')
  );
}

afterEach(() => {
  jest.useRealTimers();
  Platform.OS = 'ios';
});

it.each([
  ['system', 'system'],
  ['link', 'link'],
  ['unknown', 'link'],
])('reports the native source %s as %s', (nativeSource, expectedSource) => {
  const { sources } = createShortcuts();

  DeviceEventEmitter.emit('captureRequest', nativeSource);

  expect(sources).toEqual([expectedSource]);
});

it('delivers the request that launched the app', () => {
  queueLaunchRequest();

  const { sources } = createShortcuts();

  expect(sources).toEqual(['system']);
});

it('does not repeat the launch request for a later subscriber', () => {
  queueLaunchRequest();
  const { shortcuts, unsubscribe } = createShortcuts();
  const laterListener = jest.fn();

  unsubscribe();
  shortcuts.onCaptureRequest(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

it('holds a request until the app is in the foreground', () => {
  const { sources, setForeground } = createShortcuts({ isForeground: false });
  DeviceEventEmitter.emit('captureRequest', 'system');
  expect(sources).toEqual([]);

  setForeground(true);

  expect(sources).toEqual(['system']);
});

it('reports a request held beyond the timeout as a link', () => {
  jest.useFakeTimers();
  const { sources, setForeground } = createShortcuts({ isForeground: false });
  DeviceEventEmitter.emit('captureRequest', 'system');

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + 1);
  setForeground(true);

  expect(sources).toEqual(['link']);
});

it('reports a press on the timer notification as a link', () => {
  const { sources, press } = createShortcuts();

  press({ notification: { id: 'capture-timer' }, actionId: 'default' });

  expect(sources).toEqual(['link']);
});

it("reports no request for the timer notification's Stop button", () => {
  const { sources, press } = createShortcuts();

  press({ notification: { id: 'capture-timer' }, actionId: 'stop' });

  expect(sources).toEqual([]);
});

describe('start notification', () => {
  it('is a system request on iOS', async () => {
    const { sources, press } = createShortcuts();

    press(START_PRESS);

    await waitFor(() => expect(sources).toEqual(['system']));
  });

  it('is displayed again after a press on iOS', async () => {
    createShortcuts().press(START_PRESS);

    await waitFor(() => expect(listNotifications()).toMatchObject([{ id: 'capture-start' }]));
  });

  it('adds no request to that of its activity on Android', () => {
    Platform.OS = 'android';
    const { sources, press } = createShortcuts();

    press(START_PRESS);

    expect(sources).toEqual([]);
  });

  it('is cancelled when disabled', async () => {
    await createShortcuts().shortcuts.setStartNotificationEnabled(false);

    expect(nativeModules.NotifeeApiModule.cancelNotification).toHaveBeenCalledWith('capture-start');
  });
});
