import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Notifier {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Does nothing when no notification has `id`. */
  cancelNotification(id: string): Promise<void>;
  /** Removes every notification that `showNotification` displayed. */
  clearNotifications(): Promise<void>;
  /** Also delivers the press that launched the app, once. */
  onPress(listener: (data: Record<string, string>) => void): Unsubscribe;
}
