import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';

import type { Unsubscribe } from '../../subscription';

export interface NotificationPress {
  notification: Notification;
  /** `default` for the notification's body, otherwise the id of the button. */
  actionId: string;
}

export type SubscribeToPresses = (listener: (press: NotificationPress) => void) => Unsubscribe;

/** Call once, while the entry point loads: Notifee accepts a single background handler. */
export function observeNotificationPresses(): SubscribeToPresses {
  const listeners = new Set<(press: NotificationPress) => void>();

  function handleEvent({ type, detail: { notification, pressAction } }: Event): void {
    const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
    if (!isPress || !notification || !pressAction) return;
    listeners.forEach(listener => listener({ notification, actionId: pressAction.id }));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}
