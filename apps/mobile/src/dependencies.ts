import { v4 as generateUuid } from 'uuid';

import { createSocketClient, type SocketClient } from './api/socketClient';
import type { AppLifecycle } from './native/appLifecycle';
import type { AudioPlayer } from './native/audioPlayer';
import type { CaptureIndicator } from './native/captureIndicator';
import type { CaptureShortcuts } from './native/captureShortcuts';
import type { Clipboard } from './native/clipboard';
import type { DocumentPicker } from './native/documentPicker';
import type { FileStore } from './native/fileStore';
import type { FileUploader } from './native/fileUploader';
import type { IdentityProvider } from './native/identityProvider';
import type { KeyValueStore } from './native/keyValueStore';
import type { NetworkMonitor } from './native/networkMonitor';
import type { Notifier } from './native/notifier';
import type { Permissions } from './native/permissions';
import type { Recorder } from './native/recorder';
import type { SessionKeychain } from './native/sessionKeychain';
import type { ShareSheet } from './native/shareSheet';
import { createSocketPushGateway, type PushGateway } from './notifications/pushGateway';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

/** Dependencies that need no device library. */
export interface CoreDependencies {
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
  fetch: (request: Request) => Promise<Response>;
  socket: SocketClient;
  pushGateway: PushGateway;
  clock: Clock;
  generateId: () => string;
  /** Receives failures of background work that no screen can show. */
  reportError: (error: unknown) => void;
}

export interface DeviceDependencies {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  captureIndicator: CaptureIndicator;
  captureShortcuts: CaptureShortcuts;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  fileUploader: FileUploader;
  identityProvider: IdentityProvider;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  permissions: Permissions;
  recorder: Recorder;
  sessionKeychain: SessionKeychain;
  shareSheet: ShareSheet;
}

export type AppDependencies = CoreDependencies & DeviceDependencies;

export function createCoreDependencies(serverUrl: string): CoreDependencies {
  const socket = createSocketClient(serverUrl);
  return {
    serverUrl,
    fetch: request => fetch(request),
    socket,
    pushGateway: createSocketPushGateway(socket),
    clock: { getTimeMs: () => Date.now() },
    generateId: () => generateUuid(),
    reportError: error => console.error(error),
  };
}
