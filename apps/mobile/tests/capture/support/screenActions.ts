import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakes, renderApp, type Fakes } from '../../support';
import { createAudio } from './audio';
import { createFakeUploadServer } from './fakeUploadServer';

export type CaptureFakes = ReturnType<typeof createCaptureFakes>;

export function createCaptureFakes(options?: { isSignedIn: boolean }) {
  const fakes = createFakes(options);
  fakes.server.setResponse('GET /server-info', { speechLanguage: 'English' });
  return { ...fakes, uploadServer: createFakeUploadServer(fakes) };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Renders the app, presses Capture, and records `durationSec` of audio. */
export async function renderRecording(fakes: Fakes, durationSec = 10) {
  const runtime = await renderApp(fakes);
  await pressButton('Capture');
  await screen.findByText('Recording');
  await emitAudio(fakes, createAudio(durationSec));
  return runtime;
}

export function emitAudio(fakes: Fakes, audio: Uint8Array) {
  return act(() => Promise.resolve(fakes.recorder.emitFrame(audio)));
}
