import type { NotificationAndroid } from '@notifee/react-native';

/** Pressing a notification's body opens the app only when it has a `pressAction`. */
export const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default', launchActivity: 'app.saidso.mobile.MainActivity' },
};
