// Import this before an adapter. Only the native side is faked, so each library's JavaScript,
// including its argument validation, runs as it does on a phone.
import type { Notification } from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const createAsyncFake = (value?: unknown) => jest.fn().mockResolvedValue(value);
const createEventSource =
  (eventName: string) =>
  <Payload>(listener: (payload: Payload) => unknown) =>
    DeviceEventEmitter.addListener(eventName, listener);
const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

export const nativeModules = {
  AudioStream: {
    loadTrack: createAsyncFake(90_000),
    playTrack: jest.fn(),
    pauseTrack: jest.fn(),
    releaseTrack: jest.fn(),
    onPlaybackEnd: createEventSource('playbackEnd'),
  },
  CaptureRequests: { startDelivery: jest.fn(), onRequest: createEventSource('captureRequest') },
  LiveActivityIOS: {
    show: createAsyncFake(),
    beginUpload: createAsyncFake(),
    hide: createAsyncFake(),
    onCommand: createEventSource('captureCommand'),
  },
  NotifeeApiModule: {
    ...emitterMethods,
    ANDROID_API_LEVEL: 36,
    cancelNotification: createAsyncFake(),
    createChannel: createAsyncFake(),
    displayNotification: createAsyncFake(),
    getDisplayedNotifications: () =>
      Promise.resolve(listNotifications().map(notification => ({ notification }))),
    getInitialNotification: createAsyncFake(null),
    setNotificationCategories: createAsyncFake(),
    stopForegroundService: createAsyncFake(),
  },
  RNAudioRecord: {
    ...emitterMethods,
    init: jest.fn(),
    start: createAsyncFake(),
    stop: createAsyncFake(),
  },
  RNFSManager: {
    ...emitterMethods,
    RNFSCachesDirectoryPath: '/caches',
    RNFSDocumentDirectoryPath: '/documents',
    appendFile: createAsyncFake(),
    exists: createAsyncFake(false),
    mkdir: createAsyncFake(),
    readDir: createAsyncFake([]),
    unlink: createAsyncFake(),
    writeFile: createAsyncFake(),
  },
  RNDocumentPicker: { pick: createAsyncFake() },
  RNKeychainManager: {
    getGenericPasswordForOptions: createAsyncFake(false),
    setGenericPasswordForOptions: createAsyncFake({}),
  },
  RNPermissions: { request: createAsyncFake('granted') },
  RNShare: { getConstants: () => ({}), open: createAsyncFake({ success: true }) },
  WakeLockAndroid: { acquireLock: jest.fn(), releaseLock: jest.fn() },
};

Object.assign(NativeModules, nativeModules);

afterEach(() => {
  jest.clearAllMocks();
  for (const eventName of ['playbackEnd', 'captureRequest', 'captureCommand']) {
    DeviceEventEmitter.removeAllListeners(eventName);
  }
});

/** Returns the notifications that the test displayed, as Notifee passed them to the platform. */
export function listNotifications(): Notification[] {
  return nativeModules.NotifeeApiModule.displayNotification.mock.calls.map(([first]) => first);
}

export function pressNotification(notification: Notification | undefined, actionId = 'default') {
  // The values of EventType.PRESS and EventType.ACTION_PRESS.
  const type = actionId === 'default' ? 1 : 2;
  const detail = { notification, pressAction: { id: actionId } };
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });
}
