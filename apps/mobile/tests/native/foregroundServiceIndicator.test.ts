import './support/androidPlatform';
import { listNotifications, nativeModules, pressNotification } from './support/fakeNativeModules';

import notifee, { AndroidForegroundServiceType, EventType } from '@notifee/react-native';

import { createForegroundServiceIndicator } from '../../src/native/adapters/foregroundServiceIndicator';
import { observeNotificationPresses } from '../../src/native/adapters/notifications/notificationPresses';

const RECORDING = { status: 'recording', elapsedMs: 75_000, warning: null } as const;

const createIndicator = () => createForegroundServiceIndicator(observeNotificationPresses());

it('starts a foreground service of the microphone type', async () => {
  await createIndicator().show(RECORDING);

  expect(listNotifications()[0]?.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
  });
});

it('starts the chronometer at the recorded duration', async () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_000_000);

  await createIndicator().show(RECORDING);

  expect(listNotifications()[0]?.android).toMatchObject({
    showChronometer: true,
    timestamp: 925_000,
  });
});

it('shows a fixed duration and Resume while paused', async () => {
  await createIndicator().show({ ...RECORDING, status: 'paused' });

  expect(listNotifications()[0]).toMatchObject({
    title: 'Paused at 1:15',
    android: { showChronometer: false, actions: [{ title: 'Resume' }, { title: 'Stop' }] },
  });
});

it('shows the warning', async () => {
  await createIndicator().show({ ...RECORDING, warning: 'No sound' });

  expect(listNotifications()[0]?.body).toBe('No sound');
});

it('keeps the service, without the timer or buttons, during the upload', async () => {
  const indicator = createIndicator();
  await indicator.show(RECORDING);

  await indicator.beginUpload();

  const [timerNotification, uploadNotification] = listNotifications();
  expect(uploadNotification).toMatchObject({
    id: timerNotification?.id,
    android: { asForegroundService: true, showChronometer: false },
  });
  expect(uploadNotification?.android?.actions).toBeUndefined();
});

it('holds a wake lock with a timeout from beginUpload until hide', async () => {
  const { acquireLock, releaseLock } = nativeModules.WakeLockAndroid;
  const indicator = createIndicator();
  await indicator.show(RECORDING);

  await indicator.beginUpload();
  expect(acquireLock).toHaveBeenCalledWith(60_000);
  expect(releaseLock).not.toHaveBeenCalled();
  await indicator.hide();

  expect(releaseLock).toHaveBeenCalled();
});

it('does not start the service for an upload', async () => {
  await createIndicator().beginUpload();

  expect(listNotifications()).toEqual([]);
});

it('stops the service on hide', async () => {
  const indicator = createIndicator();
  await indicator.show(RECORDING);

  await indicator.hide();

  expect(nativeModules.NotifeeApiModule.stopForegroundService).toHaveBeenCalled();
});

it('sends no stop when the service is not running', async () => {
  await createIndicator().hide();

  expect(nativeModules.NotifeeApiModule.stopForegroundService).not.toHaveBeenCalled();
});

it('keeps the service task pending until hide', async () => {
  const register = jest.spyOn(notifee, 'registerForegroundService');
  const indicator = createIndicator();
  const onTaskEnd = jest.fn();
  await indicator.show(RECORDING);
  void register.mock.calls[0]?.[0]({}).then(onTaskEnd);

  await indicator.show({ ...RECORDING, status: 'paused' });
  await indicator.beginUpload();
  expect(onTaskEnd).not.toHaveBeenCalled();
  await indicator.hide();

  expect(onTaskEnd).toHaveBeenCalled();
});

it.each(['pause', 'resume', 'stop'])('reports the %s button', command => {
  const listener = jest.fn();
  createIndicator().onCommand(listener);

  pressNotification({ id: 'capture-timer' }, command);

  expect(listener.mock.calls).toEqual([[command]]);
});

it('reports a button pressed in the background', async () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const listener = jest.fn();
  createIndicator().onCommand(listener);

  await onBackgroundEvent.mock.calls[0]?.[0]({
    type: EventType.ACTION_PRESS,
    detail: { notification: { id: 'capture-timer' }, pressAction: { id: 'stop' } },
  });

  expect(listener).toHaveBeenCalledWith('stop');
});

it('reports no command for a press on the body', () => {
  const listener = jest.fn();
  createIndicator().onCommand(listener);

  pressNotification({ id: 'capture-timer' });

  expect(listener).not.toHaveBeenCalled();
});
