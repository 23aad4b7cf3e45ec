// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';

import { createCoreDependencies, type AppDependencies } from '../../dependencies';
import LiveActivity from '../specs/NativeLiveActivityIOS';
import { appStateLifecycle } from './appStateLifecycle';
import { createForegroundServiceIndicator } from './foregroundServiceIndicator';
import { createLiveActivityIndicator } from './liveActivityIndicator';
import { createMicrophoneRecorder } from './microphoneRecorder';
import { createNetInfoMonitor } from './netInfoMonitor';
import { createLocalNotifier } from './notifications/localNotifier';
import { observeNotificationPresses } from './notifications/notificationPresses';
import { privateFileStore } from './privateFileStore';
import { createStreamingAudioPlayer } from './streamingAudioPlayer';
import { createSystemCaptureShortcuts } from './systemCaptureShortcuts';
import { systemDocumentPicker } from './systemDocumentPicker';
import { systemKeychain } from './systemKeychain';
import { systemPermissions } from './systemPermissions';
import { systemShareSheet } from './systemShareSheet';
import { xhrFileUploader } from './xhrFileUploader';

/** The dependencies that the release and dev entry points share. Call it once. */
export function createPhoneDependencies(
  serverUrl: string
): Omit<AppDependencies, 'identityProvider'> {
  const core = createCoreDependencies(serverUrl);
  const subscribeToPresses = observeNotificationPresses();
  const audioPlayer = createStreamingAudioPlayer();

  return {
    ...core,
    appLifecycle: appStateLifecycle,
    audioPlayer,
    captureIndicator: LiveActivity
      ? createLiveActivityIndicator(LiveActivity)
      : createForegroundServiceIndicator(subscribeToPresses),
    captureShortcuts: createSystemCaptureShortcuts(
      appStateLifecycle,
      subscribeToPresses,
      core.reportError
    ),
    clipboard: { writeText: text => Clipboard.setString(text) },
    documentPicker: systemDocumentPicker,
    fileStore: privateFileStore,
    fileUploader: xhrFileUploader,
    // RCTAsyncStorageExcludeFromBackup in Info.plist covers only the default instance.
    keyValueStore: AsyncStorage,
    networkMonitor: createNetInfoMonitor(),
    notifier: createLocalNotifier(subscribeToPresses, core.reportError),
    permissions: systemPermissions,
    recorder: createMicrophoneRecorder(audioPlayer.setPlaybackBlocked),
    sessionKeychain: systemKeychain,
    shareSheet: systemShareSheet,
  };
}
