import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCurrentRoute, NOW, pressButton, renderApp, stopApp } from '../support';
import { createCaptureFakes, renderRecording } from './support/screenActions';

const SIGN_IN_LABEL = 'Continue with your work account';

describe('capture request', () => {
  it('starts recording when a system shortcut launches the app', async () => {
    const fakes = createCaptureFakes();

    const launch = renderApp(fakes);
    fakes.captureShortcuts.emitCaptureRequest('system');
    await launch;

    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });

  it('returns to the active capture without starting another', async () => {
    const fakes = createCaptureFakes();
    await renderRecording(fakes);
    await pressButton('Minimize');

    act(() => fakes.captureShortcuts.emitCaptureRequest('system'));

    expect(getCurrentRoute()?.name).toBe('Capture');
    expect(await screen.findByRole('timer')).toHaveTextContent('0:10');
  });

  it('starts recording after sign-in', async () => {
    const fakes = createCaptureFakes({ isSignedIn: false });
    await renderApp(fakes);

    act(() => fakes.captureShortcuts.emitCaptureRequest('system'));
    await pressButton(SIGN_IN_LABEL);

    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });

  it('does not start the microphone when sign-in follows an hour later', async () => {
    const fakes = createCaptureFakes({ isSignedIn: false });
    await renderApp(fakes);

    act(() => fakes.captureShortcuts.emitCaptureRequest('system'));
    fakes.clock.getTimeMs.mockReturnValue(Date.parse(NOW) + 3_600_000);
    await pressButton(SIGN_IN_LABEL);

    expect(await screen.findByText('Ready when you are')).toBeOnTheScreen();
    expect(fakes.recorder.start).not.toHaveBeenCalled();
  });

  it('does not start the microphone for a link', async () => {
    const fakes = createCaptureFakes();
    await renderApp(fakes);

    act(() => fakes.captureShortcuts.emitCaptureRequest('link'));

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeEnabled();
    expect(fakes.permissions.requestMicrophone).not.toHaveBeenCalled();
  });
});

describe('capture-start notification', () => {
  const findSwitch = () => screen.findByRole('switch', { name: 'Start from a notification' });

  it('is shown again at the next launch once enabled', async () => {
    const fakes = createCaptureFakes();
    await renderApp(fakes, 'CaptureShortcuts');
    fireEvent.press(await findSwitch());
    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
    stopApp();

    await renderApp(fakes, 'CaptureShortcuts');

    expect(await findSwitch()).toBeChecked();
    expect(fakes.captureShortcuts.setStartNotificationEnabled.mock.calls).toEqual([[true], [true]]);
  });

  it('stays off and links to the system settings when notifications are denied', async () => {
    const fakes = createCaptureFakes();
    fakes.permissions.requestNotifications.mockResolvedValue('denied');
    await renderApp(fakes, 'CaptureShortcuts');

    fireEvent.press(await findSwitch());
    await pressButton(/Notifications are off/);

    expect(await findSwitch()).not.toBeChecked();
    expect(fakes.permissions.openSystemSettings).toHaveBeenCalled();
  });
});
