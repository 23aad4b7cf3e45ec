import { Platform } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';
import type { CaptureRequestSource, CaptureShortcuts } from '../captureShortcuts';
import CaptureRequests from '../specs/NativeCaptureRequests';
import { createBufferedEmitter } from './bufferedEmitter';
import type { SubscribeToPresses } from './notifications/notificationPresses';
import {
  hideStartNotification,
  showStartNotification,
  START_NOTIFICATION_ID,
} from './notifications/startNotification';
import { TIMER_NOTIFICATION_ID } from './notifications/timerNotification';

/** An accidental key press must not start the microphone at the next unlock. */
export const REQUEST_TIMEOUT_MS = 30_000;

export function createSystemCaptureShortcuts(
  appLifecycle: AppLifecycle,
  subscribeToPresses: SubscribeToPresses,
  reportError: (error: unknown) => void
): CaptureShortcuts {
  const requests = createBufferedEmitter<CaptureRequestSource>();
  let pendingRequest: { source: CaptureRequestSource; receivedAtMs: number } | undefined;

  function receiveRequest(source: CaptureRequestSource): void {
    pendingRequest = { source, receivedAtMs: Date.now() };
    deliverPendingRequest(appLifecycle.isForeground());
  }

  // Neither platform lets an app open the microphone before it is in the foreground.
  function deliverPendingRequest(isForeground: boolean): void {
    if (!pendingRequest || !isForeground) return;
    const { source, receivedAtMs } = pendingRequest;
    pendingRequest = undefined;
    requests.emit(Date.now() - receivedAtMs > REQUEST_TIMEOUT_MS ? 'link' : source);
  }

  appLifecycle.subscribe(deliverPendingRequest);
  CaptureRequests.onRequest(source => receiveRequest(source === 'system' ? 'system' : 'link'));
  CaptureRequests.startDelivery();

  subscribeToPresses(({ notification, actionId }) => {
    if (notification.id === TIMER_NOTIFICATION_ID && actionId === 'default') receiveRequest('link');
    // iOS removes a pressed notification. Android keeps it, and its activity posts the request.
    if (notification.id === START_NOTIFICATION_ID && Platform.OS === 'ios') {
      receiveRequest('system');
      showStartNotification().catch(reportError);
    }
  });

  return {
    onCaptureRequest: requests.subscribe,
    setStartNotificationEnabled: isEnabled =>
      isEnabled ? showStartNotification() : hideStartNotification(),
  };
}
