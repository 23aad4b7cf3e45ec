import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakes, pressButton, renderApp, type Fakes } from '../../support';
import { createAudio } from './audio';
import { createFakeUploadServer } from './fakeUploadServer';

export type CaptureFakes = ReturnType<typeof createCaptureFakes>;

let frameTimer: ReturnType<typeof setInterval>;

afterEach(stopEmptyFrames);

export function stopEmptyFrames() {
  clearInterval(frameTimer);
}

export function createCaptureFakes(options?: { isSignedIn: boolean }) {
  const fakes = createFakes(options);
  fakes.server.setResponse('GET /server-info', { speechLanguage: 'English' });
  // These tests run on real timers. Empty frames keep a slow test from causing an interruption.
  frameTimer = setInterval(() => fakes.recorder.emitFrame(new Uint8Array()), 200);
  return { ...fakes, uploadServer: createFakeUploadServer(fakes) };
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

export function waitForFinishedContext(fakes: CaptureFakes, expectedFields: object = {}) {
  const expectedContext = { status: 'processing', ...expectedFields };
  return waitFor(() =>
    expect([...fakes.uploadServer.contexts.values()]).toMatchObject([expectedContext])
  );
}
