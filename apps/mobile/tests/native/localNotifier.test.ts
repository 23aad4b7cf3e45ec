import { listNotifications, nativeModules, pressNotification } from './support/fakeNativeModules';

import { Platform } from 'react-native';

import { createLocalNotifier } from '../../src/native/adapters/notifications/localNotifier';
import { observeNotificationPresses } from '../../src/native/adapters/notifications/notificationPresses';
import { showStartNotification } from '../../src/native/adapters/notifications/startNotification';

const { cancelNotification, getInitialNotification } = nativeModules.NotifeeApiModule;
const MESSAGE = { id: 'chat-1', title: 'Priya', body: 'Hello', data: { chatId: '1' } };
const LAUNCH_NOTIFICATION = { data: { chatId: '1', displayId: 'display-1' } };

async function createNotifier() {
  const notifier = createLocalNotifier(observeNotificationPresses(), jest.fn());
  await getInitialNotification.mock.results[0]?.value;
  const listener = jest.fn();
  notifier.onPress(listener);
  return { notifier, listener };
}

afterEach(() => {
  Platform.OS = 'ios';
});

it("reports a press with the notification's data", async () => {
  const { notifier, listener } = await createNotifier();
  await notifier.showNotification(MESSAGE);

  pressNotification(listNotifications()[0]);

  expect(listener.mock.calls).toEqual([[{ chatId: '1' }]]);
});

it('reports presses on successive notifications with the same id', async () => {
  const { notifier, listener } = await createNotifier();
  await notifier.showNotification(MESSAGE);
  await notifier.showNotification(MESSAGE);

  listNotifications().forEach(notification => pressNotification(notification));

  expect(listener).toHaveBeenCalledTimes(2);
});

describe('when a press launched the app', () => {
  beforeEach(() => {
    getInitialNotification.mockResolvedValueOnce({
      notification: LAUNCH_NOTIFICATION,
      pressAction: { id: 'default' },
    });
  });

  it('reports it to a listener that subscribes later', async () => {
    const { listener } = await createNotifier();

    expect(listener).toHaveBeenCalledWith({ chatId: '1' });
  });

  it('ignores the event for the same press', async () => {
    const { listener } = await createNotifier();

    pressNotification(LAUNCH_NOTIFICATION);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it('ignores an initial notification that came from the launch intent', async () => {
  getInitialNotification.mockResolvedValueOnce({ notification: LAUNCH_NOTIFICATION });

  const { listener } = await createNotifier();

  expect(listener).not.toHaveBeenCalled();
});

it('cancels one notification by its id', async () => {
  const { notifier } = await createNotifier();

  await notifier.cancelNotification('chat-1');

  expect(cancelNotification.mock.calls).toEqual([['chat-1']]);
});

it('clears its own notifications and keeps the start notification', async () => {
  const { notifier } = await createNotifier();
  await notifier.showNotification(MESSAGE);
  await showStartNotification();

  await notifier.clearNotifications();

  expect(cancelNotification.mock.calls).toEqual([['chat-1']]);
});

it.each([
  ['android', 'R&amp;D &lt;b>'],
  ['ios', 'R&D <b>'],
] as const)('displays markup as text on %s', async (platform, expectedBody) => {
  Platform.OS = platform;
  const { notifier } = await createNotifier();

  await notifier.showNotification({ ...MESSAGE, body: 'R&D <b>' });

  expect(listNotifications()[0]?.body).toBe(expectedBody);
});
