import { BACKGROUND_UPLOAD_TIMEOUT_MS } from '../../src/native/captureIndicator';
import { createErrorResponse } from '../support';
import { digestAudio } from './support/audio';
import {
  advanceTime,
  launchApp,
  waitForTimeout,
  type CaptureHarness,
} from './support/captureHarness';

let app: CaptureHarness;
let indicator: CaptureHarness['fakes']['captureIndicator'];
let contextId: string;
let audio: Uint8Array;

beforeEach(async () => {
  app = await launchApp();
  indicator = app.fakes.captureIndicator;
  contextId = await app.startCapture();
  app.fakes.appLifecycle.setForeground(false);
  audio = await app.recordAudio(10);
  indicator.hide.mockClear();
});

async function stopOnLockScreen() {
  indicator.emitCommand('stop');
  await advanceTime();
}

/** Resolves to the server's audio at the moment when the system may suspend the process. */
function getServerAudioAtHide() {
  return new Promise(resolve =>
    indicator.hide.mockImplementation(() => resolve(app.server.getFinishedAudio()))
  );
}

it('requests background time before it releases the microphone', async () => {
  app.fakes.recorder.stop.mockReturnValue(new Promise(() => {}));

  await stopOnLockScreen();

  expect(indicator.beginUpload).toHaveBeenCalled();
});

it('keeps the process running until a slow server has the last chunk and finish', async () => {
  app.server.intercept = (_requestName, respond) => waitForTimeout(3000).then(respond);
  const serverAudio = getServerAudioAtHide();

  await stopOnLockScreen();
  await advanceTime(10_000);

  await expect(serverAudio).resolves.toEqual({ [contextId]: digestAudio(audio) });
});

it('keeps the process running through a retry', async () => {
  app.server.intercept = () => createErrorResponse(503, 'unavailable');
  const serverAudio = getServerAudioAtHide();
  await stopOnLockScreen();

  app.server.intercept = null;
  await advanceTime(1000);

  await expect(serverAudio).resolves.toEqual({ [contextId]: digestAudio(audio) });
});

it('releases the process at the timeout when the server keeps failing', async () => {
  app.server.intercept = () => createErrorResponse(503, 'unavailable');
  await stopOnLockScreen();

  await advanceTime(BACKGROUND_UPLOAD_TIMEOUT_MS - 1);
  expect(indicator.hide).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(indicator.hide).toHaveBeenCalled();
});

it.each([401, 413])('releases the process at once after status %i', async status => {
  app.server.intercept = () => createErrorResponse(status, 'refused');

  await stopOnLockScreen();

  expect(indicator.hide).toHaveBeenCalled();
});

it('releases the process at once when offline', async () => {
  await app.setOnline(false);

  await stopOnLockScreen();

  expect(indicator.hide).toHaveBeenCalled();
});

it.each([
  ['completes', null],
  ['times out', () => createErrorResponse(503, 'unavailable')],
])("keeps the next capture's indicator when the upload %s", async (_outcome, intercept) => {
  app.server.intercept = () => createErrorResponse(503, 'unavailable');
  await stopOnLockScreen();
  await app.startCapture();

  app.server.intercept = intercept;
  await app.recordAudio(BACKGROUND_UPLOAD_TIMEOUT_MS / 1000 + 1);

  expect(indicator.hide).not.toHaveBeenCalled();
});
