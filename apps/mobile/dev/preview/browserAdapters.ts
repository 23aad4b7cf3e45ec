import type { DeviceDependencies } from '../../src/dependencies';
import type { PickedDocument } from '../../src/native/documentPicker';
import type { TextFile } from '../../src/native/shareSheet';
import type { Unsubscribe } from '../../src/native/subscription';
import { browserAudioPlayer } from './browserAudioPlayer';
import { browserFileStore } from './browserFileStore';
import { browserFileUploader } from './browserFileUploader';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserRecorder, requestBrowserMicrophone } from './browserRecorder';

const SESSION_TOKEN_KEY = 'preview.sessionToken';

const resolveImmediately = (): Promise<void> => Promise.resolve();
const ignoreListener = (): Unsubscribe => () => undefined;

/** The device interfaces in a browser. The lock screen and system shortcuts do nothing. */
export const browserAdapters: Omit<DeviceDependencies, 'identityProvider'> = {
  appLifecycle: {
    isForeground: () => !document.hidden,
    subscribe: listener =>
      addListener(document, ['visibilitychange'], () => listener(!document.hidden)),
  },
  audioPlayer: browserAudioPlayer,
  captureIndicator: {
    show: resolveImmediately,
    beginUpload: resolveImmediately,
    hide: resolveImmediately,
    onCommand: ignoreListener,
  },
  captureShortcuts: {
    // The fragment `#capture` acts as the link saidso://capture.
    onCaptureRequest: listener =>
      addListener(window, ['hashchange'], () => {
        if (location.hash === '#capture') listener('link');
      }),
    setStartNotificationEnabled: resolveImmediately,
  },
  clipboard: { writeText: text => void navigator.clipboard.writeText(text) },
  documentPicker: { pickDocument },
  fileStore: browserFileStore,
  fileUploader: browserFileUploader,
  keyValueStore: {
    getItem: key => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    removeItem: key => Promise.resolve(localStorage.removeItem(key)),
    getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
  },
  networkMonitor: {
    subscribe(listener) {
      listener(navigator.onLine);
      return addListener(window, ['online', 'offline'], () => listener(navigator.onLine));
    },
  },
  notifier: createBrowserNotifier(),
  permissions: {
    requestMicrophone: requestBrowserMicrophone,
    requestNotifications: () =>
      Promise.resolve(Notification.permission === 'denied' ? 'denied' : 'granted'),
    openSystemSettings: () => Promise.resolve(alert('On a phone, this opens the system settings.')),
  },
  recorder: createBrowserRecorder(),
  sessionKeychain: {
    readToken: () => Promise.resolve(localStorage.getItem(SESSION_TOKEN_KEY)),
    writeToken: token => Promise.resolve(localStorage.setItem(SESSION_TOKEN_KEY, token)),
    deleteToken: () => Promise.resolve(localStorage.removeItem(SESSION_TOKEN_KEY)),
  },
  shareSheet: { shareText: text => navigator.clipboard.writeText(text), shareFile: downloadFile },
};

function addListener(target: EventTarget, eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach(eventName => target.addEventListener(eventName, listener));
  return () => eventNames.forEach(eventName => target.removeEventListener(eventName, listener));
}

function pickDocument(): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise(resolve => {
    addListener(input, ['change', 'cancel'], () => {
      const file = input.files?.[0];
      resolve(
        file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null
      );
    });
    input.click();
  });
}

function downloadFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}
