import type { Notifier } from '../../src/native/notifier';

/** Shows the app's notifications as the browser's, once the developer allows them. */
export function createBrowserNotifier(): Notifier {
  const notificationsById = new Map<string, Notification>();
  const pressListeners = new Set<(data: Record<string, string>) => void>();

  return {
    async showNotification({ id, title, body, data }) {
      if ((await Notification.requestPermission()) !== 'granted') return;
      const notification = new Notification(title, { body, tag: id });
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        pressListeners.forEach(listener => listener(data));
      });
      notificationsById.set(id, notification);
    },
    cancelNotification: id => Promise.resolve(notificationsById.get(id)?.close()),
    clearNotifications() {
      notificationsById.forEach(notification => notification.close());
      notificationsById.clear();
      return Promise.resolve();
    },
    onPress(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}
