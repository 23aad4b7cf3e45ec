import notifee from '@notifee/react-native';

import { BACKGROUND_UPLOAD_TIMEOUT_MS, type CaptureIndicator } from '../captureIndicator';
import WakeLock from '../specs/NativeWakeLockAndroid';
import type { SubscribeToPresses } from './notifications/notificationPresses';
import {
  showTimerNotification,
  showUploadNotification,
  TIMER_NOTIFICATION_ID,
} from './notifications/timerNotification';

/** The capture indicator on Android, where only a foreground service keeps the microphone. */
export function createForegroundServiceIndicator(
  subscribeToPresses: SubscribeToPresses
): CaptureIndicator {
  let serviceTask: Promise<void> | undefined;
  let completeServiceTask: (() => void) | undefined;

  // JavaScript timers run in the background for as long as this task is pending.
  notifee.registerForegroundService(() => serviceTask ?? Promise.resolve());

  return {
    show(state) {
      serviceTask ??= new Promise(resolve => {
        completeServiceTask = resolve;
      });
      return showTimerNotification(state);
    },
    async beginUpload() {
      if (!serviceTask) return;
      // A foreground service keeps the process alive, but only recording kept the CPU awake.
      WakeLock?.acquireLock(BACKGROUND_UPLOAD_TIMEOUT_MS);
      await showUploadNotification();
    },
    async hide() {
      // Notifee stops the service asynchronously, so a needless stop could end the next capture's.
      if (!serviceTask) return;
      completeServiceTask?.();
      serviceTask = undefined;
      await notifee.stopForegroundService();
      WakeLock?.releaseLock();
    },
    onCommand: listener =>
      subscribeToPresses(({ notification, actionId }) => {
        const isCommand = actionId === 'pause' || actionId === 'resume' || actionId === 'stop';
        if (notification.id === TIMER_NOTIFICATION_ID && isCommand) listener(actionId);
      }),
  };
}
