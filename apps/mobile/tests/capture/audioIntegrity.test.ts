import fc from 'fast-check';

import { BYTES_PER_SECOND, MIN_CAPTURE_BYTES } from '../../src/capture/audioFormat';
import { stopApp } from '../support';
import { createAudio, digestAudio } from './support/audio';
import {
  advanceTime,
  launchApp,
  waitForTimeout,
  type CaptureHarness,
} from './support/captureHarness';
import { Buffer } from './support/nodeModules';

const SEED = 20270113;
const SEQUENCE_COUNT = 500;
const MAX_CRASH_LOSS_BYTES = 2 * BYTES_PER_SECOND;
/** In each direction, so that actions land before and after the server applies a request. */
const LATENCY_MS = 400;

interface Recording {
  contextId: string;
  parts: Uint8Array[];
  hasCrashed: boolean;
}

/** What the user did, tracked independently of the app's state. */
interface Model {
  recordings: Recording[];
  active: Recording | null;
  isPaused: boolean;
  isOnline: boolean;
  lostResponseCount: number;
}

const ACTIONS = {
  pause(app, model) {
    app.getService().pauseCapture();
    model.isPaused = true;
  },
  resume(app, model) {
    app.getService().resumeCapture();
    model.isPaused = false;
  },
  async stop(app, model) {
    await app.stopCapture();
    model.active = null;
  },
  async crash(app, model) {
    await app.crashAndRelaunch();
    if (model.active) model.active.hasCrashed = true;
    model.active = null;
  },
  toggleNetwork: (app, model) => app.setOnline((model.isOnline = !model.isOnline)),
  expireSession: app => app.server.validTokens.clear(),
  signIn: (app, model) => model.isOnline && !app.isSignedIn() && app.signIn(),
  loseResponse: (_app, model) => model.lostResponseCount++,
} satisfies Record<string, (app: CaptureHarness, model: Model) => unknown>;

const stepArbitrary = fc.record({
  // Short steps interleave with requests; long ones end near a chunk boundary.
  durationMs: fc.oneof(
    { arbitrary: fc.integer({ min: 0, max: 6000 }), weight: 5 },
    { arbitrary: fc.integer({ min: 54_000, max: 62_000 }), weight: 1 }
  ),
  action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
});

it('delivers the recorded audio byte for byte, less at most 2 s per crash', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 10 }),
    async steps => {
      const app = await launchApp();
      const model = createModel(app);

      for (const { durationMs, action } of steps) {
        await recordAudio(app, model, durationMs);
        await ACTIONS[action](app, model);
      }
      await drainUploads(app, model);

      expectRecordingsOnServer(app, model.recordings);
    }
  );

  await fc.assert(property.afterEach(stopApp), { seed: SEED, numRuns: SEQUENCE_COUNT });
}, 600_000);

function createModel(app: CaptureHarness) {
  const model: Model = {
    recordings: [],
    active: null,
    isPaused: false,
    isOnline: true,
    lostResponseCount: 0,
  };

  app.server.intercept = async (_requestName, respond) => {
    await waitForTimeout(LATENCY_MS);
    const response = respond();
    await waitForTimeout(LATENCY_MS);
    if (model.lostResponseCount === 0 && model.isOnline) return response;
    model.lostResponseCount = Math.max(0, model.lostResponseCount - 1);
    throw new TypeError('Network request failed');
  };
  return model;
}

/** Starts a capture when none is active and a user is signed in, then delivers audio. */
async function recordAudio(app: CaptureHarness, model: Model, durationMs: number) {
  if (!model.active && app.isSignedIn()) {
    model.active = { contextId: await app.startCapture(), parts: [], hasCrashed: false };
    model.recordings.push(model.active);
    model.isPaused = false;
  }
  const audio = await app.emitAudio(createAudio(durationMs / 1000), { frameDurationSec: 2.75 });
  if (!model.isPaused) model.active?.parts.push(audio);
}

async function drainUploads(app: CaptureHarness, model: Model) {
  await app.stopCapture();
  model.isOnline = true;
  await app.setOnline(true);
  await app.signIn();
  for (let attempt = 0; attempt < 60 && app.getPendingUploads().length > 0; attempt++) {
    await advanceTime(5000);
  }
}

function expectRecordingsOnServer(app: CaptureHarness, recordings: Recording[]) {
  const serverAudio = app.server.getFinishedAudio();
  for (const { contextId, parts, hasCrashed } of recordings) {
    const recorded = Buffer.concat(parts);
    const requiredByteCount = recorded.length - (hasCrashed ? MAX_CRASH_LOSS_BYTES : 0);
    const received = serverAudio[contextId];
    if (!received && requiredByteCount < MIN_CAPTURE_BYTES) continue;

    const receivedByteCount = Math.round((received?.durationSec ?? 0) * BYTES_PER_SECOND);
    expect(receivedByteCount).toBeGreaterThanOrEqual(requiredByteCount);
    expect(received).toEqual(digestAudio(recorded.subarray(0, receivedByteCount)));
  }
  expect(Object.keys(serverAudio)).toEqual([...app.server.contexts.keys()]);
}
