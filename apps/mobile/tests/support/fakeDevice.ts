import type { CaptureCommand } from '../../src/native/captureIndicator';
import type { CaptureRequestSource } from '../../src/native/captureShortcuts';
import { createEmitter } from './emitter';
import {
  createFakeFileStore,
  createFakeKeyValueStore,
  createFakeSessionKeychain,
} from './fakeStorage';

/** Calls are Jest mocks. Each `emit…` and `set…` function acts as the operating system. */
export function createFakeDevice() {
  const commands = createEmitter<CaptureCommand>();
  const captureRequests = createEmitter<CaptureRequestSource>();
  const notificationPresses = createEmitter<Record<string, string>>();

  return {
    appLifecycle: createFakeAppLifecycle(),
    audioPlayer: { loadTrack: jest.fn() },
    captureIndicator: {
      show: mockAsync(),
      beginUpload: mockAsync(),
      hide: mockAsync(),
      onCommand: commands.subscribe,
      emitCommand: commands.emit,
    },
    captureShortcuts: {
      setStartNotificationEnabled: mockAsync(),
      onCaptureRequest: captureRequests.subscribe,
      emitCaptureRequest: captureRequests.emit,
    },
    clipboard: { writeText: jest.fn() },
    documentPicker: { pickDocument: mockAsync(null) },
    fileStore: createFakeFileStore(),
    fileUploader: { uploadFile: mockAsync({ status: 204, body: '' }) },
    identityProvider: { requestIdentityToken: mockAsync('identity-token') },
    keyValueStore: createFakeKeyValueStore(),
    networkMonitor: createFakeNetworkMonitor(),
    notifier: {
      showNotification: mockAsync(),
      cancelNotification: mockAsync(),
      clearNotifications: mockAsync(),
      onPress: notificationPresses.subscribe,
      emitPress: notificationPresses.emit,
    },
    permissions: {
      requestMicrophone: mockAsync('granted'),
      requestNotifications: mockAsync('granted'),
      openSystemSettings: mockAsync(),
    },
    recorder: createFakeRecorder(),
    sessionKeychain: createFakeSessionKeychain(),
    shareSheet: { shareText: mockAsync(), shareFile: mockAsync() },
  };
}

function mockAsync(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

function createFakeAppLifecycle() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}

function createFakeNetworkMonitor() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

function createFakeRecorder() {
  let onFrame: ((frame: Uint8Array) => void) | null = null;
  return {
    start: jest.fn((listener: (frame: Uint8Array) => void) => {
      onFrame = listener;
      return Promise.resolve();
    }),
    stop: jest.fn(() => {
      onFrame = null;
      return Promise.resolve();
    }),
    emitFrame: (frame: Uint8Array) => onFrame?.(frame),
  };
}
