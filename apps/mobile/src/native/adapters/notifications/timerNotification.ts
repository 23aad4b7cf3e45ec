import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';

import { formatTimer } from '../../../design/formatting';
import type { CaptureIndicatorState } from '../../captureIndicator';
import { getIndicatorText } from '../indicatorText';
import { ANDROID_DEFAULTS } from './androidDefaults';

export const TIMER_NOTIFICATION_ID = 'capture-timer';

const PAUSE_ACTION = { title: 'Pause', pressAction: { id: 'pause' } };
const RESUME_ACTION = { title: 'Resume', pressAction: { id: 'resume' } };
const STOP_ACTION = { title: 'Stop', pressAction: { id: 'stop' } };

export function showTimerNotification(state: CaptureIndicatorState): Promise<void> {
  const { title, detail } = getIndicatorText(state);
  const isRecording = state.status === 'recording';

  return showServiceNotification({
    title: isRecording ? title : `${title} at ${formatTimer(state.elapsedMs)}`,
    body: detail,
    android: {
      showChronometer: isRecording,
      timestamp: Date.now() - state.elapsedMs,
      actions: [isRecording ? PAUSE_ACTION : RESUME_ACTION, STOP_ACTION],
    },
  });
}

export function showUploadNotification(): Promise<void> {
  return showServiceNotification({ title: 'Finishing up…', body: 'Recording has stopped.' });
}

/** Starts the microphone foreground service, or updates its notification. */
async function showServiceNotification({ title, body, android }: Notification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: TIMER_NOTIFICATION_ID,
    name: 'Capture timer',
    // Many lock screens hide lower importances. A channel without `sound` is silent.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    id: TIMER_NOTIFICATION_ID,
    title,
    body,
    android: {
      ...ANDROID_DEFAULTS,
      ...android,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
    },
  });
}
