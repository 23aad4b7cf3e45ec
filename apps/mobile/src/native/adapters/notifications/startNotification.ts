import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native';

import { ANDROID_DEFAULTS } from './androidDefaults';

export const START_NOTIFICATION_ID = 'capture-start';

export async function showStartNotification(): Promise<void> {
  const channelId = await notifee.createChannel({
    id: START_NOTIFICATION_ID,
    name: 'Capture shortcut',
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.setNotificationCategories([
    {
      id: START_NOTIFICATION_ID,
      actions: [{ id: 'start', title: 'Start capture', foreground: true }],
    },
  ]);
  await notifee.displayNotification({
    id: START_NOTIFICATION_ID,
    title: 'Start a capture',
    body: 'Tap to record a conversation.',
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      ongoing: true,
      autoCancel: false,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: {
        id: 'start',
        launchActivity: 'app.saidso.mobile.capture.StartCaptureActivity',
      },
    },
    ios: {
      categoryId: START_NOTIFICATION_ID,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { list: true, banner: false, sound: false, badge: false },
    },
  });
}

export function hideStartNotification(): Promise<void> {
  return notifee.cancelNotification(START_NOTIFICATION_ID);
}
