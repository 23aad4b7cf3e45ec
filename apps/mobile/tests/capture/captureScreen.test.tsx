import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { workspaceSelected } from '../../src/state/workspaceSlice';
import {
  getCurrentRoute,
  personalWorkspace,
  pressButton,
  renderApp,
  stopApp,
  teamWorkspace,
} from '../support';
import { createAudio, createSilence } from './support/audio';
import {
  createCaptureFakes,
  emitAudio,
  renderRecording,
  stopEmptyFrames,
  waitForFinishedContext,
  type CaptureFakes,
} from './support/screenActions';

let fakes: CaptureFakes;

beforeEach(() => {
  fakes = createCaptureFakes();
});

describe('start', () => {
  it('acceptance 2: a denied microphone shows a settings link and creates no context', async () => {
    fakes.permissions.requestMicrophone.mockResolvedValue('denied');
    const { store } = await renderApp(fakes);

    await pressButton('Capture');
    await pressButton('Open Settings');

    expect(screen.getByText('Saidso needs your microphone')).toBeOnTheScreen();
    expect(fakes.permissions.openSystemSettings).toHaveBeenCalled();
    expect(store.getState().manifests.ids).toEqual([]);
  });

  it('starts on Try again after the microphone was busy', async () => {
    fakes.recorder.start.mockRejectedValueOnce(new Error('A call holds the microphone'));
    await renderApp(fakes);
    await pressButton('Capture');
    await screen.findByText('The microphone is busy');

    await pressButton('Try again');

    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });

  it('keeps the requested Space on Try again', async () => {
    fakes.permissions.requestMicrophone.mockResolvedValueOnce('denied');
    const { services } = await renderApp(fakes);
    act(() => services.capture.requestCapture('button', 'space-acme'));

    await pressButton('Try again');
    await screen.findByText('Recording');
    await emitAudio(fakes, createAudio(10));
    await pressButton('Stop');

    await waitForFinishedContext(fakes, { spaceId: 'space-acme' });
  });

  it('names the server’s language in the first-capture notice', async () => {
    await renderRecording(fakes);

    expect(await screen.findByText(/Saidso understands English/)).toBeOnTheScreen();
  });

  it('does not repeat a dismissed first-capture notice after a restart', async () => {
    await renderApp(fakes, 'Capture');
    await pressButton('Got it');
    stopApp();

    await renderRecording(fakes);

    expect(screen.queryByText('Tell everyone you’re recording')).toBeNull();
  });
});

describe('recording', () => {
  it('shows the recorded duration', async () => {
    await renderRecording(fakes, 75);

    expect(screen.getByRole('timer')).toHaveTextContent('1:15');
  });

  it('re-renders no control while the timer and the level meter advance', async () => {
    await renderRecording(fakes);
    await screen.findByText(/Saidso understands/);
    const getProps = () =>
      ['Recording', 'Stop', 'No Space'].map(text => screen.getByText(text).props);
    const previousProps = getProps();

    await emitAudio(fakes, createAudio(5));

    expect(screen.getByRole('timer')).toHaveTextContent('0:15');
    getProps().forEach((props, index) => expect(props).toBe(previousProps[index]));
  });

  it('shows an interruption, with Resume, when the frames stop', async () => {
    await renderRecording(fakes);

    stopEmptyFrames();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Microphone interrupted/);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
  });

  it('shows a pause in its row on Home', async () => {
    await renderRecording(fakes);
    await pressButton('Pause');

    await pressButton('Minimize');

    expect(await screen.findByLabelText('New conversation, Paused')).toBeOnTheScreen();
  });

  it('returns to Capture from its row on Home', async () => {
    await renderRecording(fakes);
    await pressButton('Minimize');

    await pressButton('New conversation, Recording…');

    expect(getCurrentRoute()?.name).toBe('Capture');
  });

  it('shows the no-sound warning', async () => {
    await renderRecording(fakes);

    await emitAudio(fakes, createSilence(30));

    expect(screen.getByRole('alert')).toHaveTextContent(/No sound/);
  });

  it('sends the privacy choice and the note', async () => {
    await renderRecording(fakes);

    await pressButton('Privacy: Auto');
    fireEvent.changeText(screen.getByLabelText('Your note'), 'Ask about pricing');
    await pressButton('Stop');

    await waitForFinishedContext(fakes, { isPrivate: true, note: 'Ask about pricing' });
  });

  it('keeps its new Space and its workspace through a change of tab and workspace', async () => {
    const space = { id: 'space-acme', workspaceId: teamWorkspace.id, name: 'Acme' };
    fakes.server.setResponse('POST /spaces', space);
    const { store } = await renderRecording(fakes);
    await pressButton('Space: No Space');
    await pressButton('New Space');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Acme');
    await pressButton('Create Space');

    await pressButton('Minimize');
    fireEvent.press(await screen.findByRole('tab', { name: 'To-dos' }));
    act(() => void store.dispatch(workspaceSelected(personalWorkspace.id)));
    await pressButton('Recording. Back to Capture');
    await screen.findByText(`In ${teamWorkspace.name}`);
    await pressButton('Stop');

    await waitForFinishedContext(fakes, { workspaceId: teamWorkspace.id, spaceId: space.id });
  });

  it('keeps Stop reachable on Sign-in after the session expires', async () => {
    await renderRecording(fakes);
    fakes.uploadServer.validTokens.clear();
    await emitAudio(fakes, createAudio(60));
    await screen.findByText(/You were signed out/);

    await pressButton('Stop');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Stop' })).not.toBeOnTheScreen()
    );
    expect(fakes.recorder.stop).toHaveBeenCalled();
  });
});

describe('end', () => {
  it('opens Context on Stop', async () => {
    await renderRecording(fakes);

    await pressButton('Stop');
    await waitForFinishedContext(fakes);

    const [contextId] = fakes.uploadServer.contexts.keys();
    expect(getCurrentRoute()).toMatchObject({ name: 'Context', params: { contextId } });
  });

  it('returns Home with a message after a capture under 5 s', async () => {
    await renderRecording(fakes, 3);

    await pressButton('Stop');

    expect(await screen.findByText(/under 5 seconds/)).toBeOnTheScreen();
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
  });

  it('keeps the audio when Discard is cancelled', async () => {
    await renderRecording(fakes);

    await pressButton('Discard');
    await pressButton('Keep it');
    await pressButton('Stop');

    await waitForFinishedContext(fakes);
  });

  it('deletes the audio and returns Home when Discard is confirmed', async () => {
    await renderRecording(fakes);

    await pressButton('Discard');
    await pressButton('Discard recording');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
    expect(fakes.fileStore.files.size).toBe(0);
  });

  it('tells the user about a capture recovered after a crash', async () => {
    await renderRecording(fakes);
    stopApp();

    await renderApp(fakes);

    expect(await screen.findByText('Your recording was recovered')).toBeOnTheScreen();
  });
});
