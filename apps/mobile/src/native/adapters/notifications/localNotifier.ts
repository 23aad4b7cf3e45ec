import notifee, { AndroidImportance } from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { Notifier } from '../../notifier';
import { createBufferedEmitter } from '../bufferedEmitter';
import { ANDROID_DEFAULTS } from './androidDefaults';
import type { SubscribeToPresses } from './notificationPresses';

/** The `data` of a notification. Capture notifications have no `displayId`. */
type NotificationData = Record<string, string> & { displayId?: string };

export function createLocalNotifier(
  subscribeToPresses: SubscribeToPresses,
  reportError: (error: unknown) => void
): Notifier {
  const presses = createBufferedEmitter<Record<string, string>>();
  let lastDisplayId: string | undefined;

  // The press that launches the app can arrive as an event, as the initial notification, or as both.
  function handlePress(notification: Notification): void {
    const { displayId, ...data } = getData(notification);
    if (!displayId || displayId === lastDisplayId) return;
    lastDisplayId = displayId;
    presses.emit(data);
  }

  subscribeToPresses(press => handlePress(press.notification));
  notifee
    .getInitialNotification()
    .then(initial => {
      // Without `pressAction`, Notifee read it from the launch intent, which any app can send.
      if (initial?.pressAction) handlePress(initial.notification);
    })
    .catch(reportError);

  return {
    async showNotification({ id, title, body, data }) {
      const channelId = await notifee.createChannel({
        id: 'updates',
        name: 'Write-ups, approvals and messages',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: toNotificationText(title),
        body: toNotificationText(body),
        data: { ...data, displayId: createUuid() },
        android: { ...ANDROID_DEFAULTS, channelId, showTimestamp: true },
        ios: { sound: 'default' },
      });
    },
    cancelNotification: id => notifee.cancelNotification(id),
    async clearNotifications() {
      for (const { notification } of await notifee.getDisplayedNotifications()) {
        if (notification.id && getData(notification).displayId) {
          await notifee.cancelNotification(notification.id);
        }
      }
    },
    onPress: presses.subscribe,
  };
}

function getData(notification: Notification): NotificationData {
  return (notification.data ?? {}) as NotificationData;
}

/** On Android, Notifee parses the title and body as HTML. */
function toNotificationText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}
