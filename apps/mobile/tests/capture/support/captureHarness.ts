import { api } from '../../../src/api/api.generated';
import { signedIn } from '../../../src/auth/authSlice';
import { BYTES_PER_SECOND, CHUNK_BYTES, getDurationMs } from '../../../src/capture/audioFormat';
import { selectPendingUploads } from '../../../src/capture/selectors';
import type { Runtime } from '../../../src/state/runtime';
import { createFakes, currentUser, startAppRuntime, stopApp, type Fakes } from '../../support';
import { createAudio } from './audio';
import { createFakeUploadServer } from './fakeUploadServer';

/** Not a divisor of one second, so frames cross block and chunk boundaries. */
const FRAME_DURATION_SEC = 0.75;

export type CaptureHarness = Awaited<ReturnType<typeof launchApp>>;

afterEach(() => jest.useRealTimers());

/** Runs the real store and services, without screens, on fake timers. */
export async function launchApp() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const fakes = createFakes();
  fakes.fileStore.appendBytes = (path, bytes) => appendInPlace(fakes, path, bytes);
  const server = createFakeUploadServer(fakes);
  let runtime: Runtime;
  let process: ReturnType<typeof createProcess>;
  let sessionCount = 0;

  async function startProcess() {
    process = createProcess(fakes);
    runtime = await startAppRuntime(process.dependencies);
    await loadWorkspaces();
  }

  /** Does what `SignedInGate` does when screens are rendered. */
  async function loadWorkspaces() {
    void runtime.store.dispatch(
      api.endpoints.listWorkspaces.initiate(undefined, { forceRefetch: true })
    );
    await advanceTime();
  }

  const app = {
    fakes,
    server,
    getService: () => runtime.services.capture,
    getStore: () => runtime.store,
    getCapture: () => runtime.store.getState().capture,
    isSignedIn: () => runtime.store.getState().auth.session !== null,
    getPendingUploads: () => selectPendingUploads(runtime.store.getState()),

    /** Resolves to the context id. */
    async startCapture() {
      app.getService().requestCapture('button');
      await advanceTime();
      return app.getCapture().contextId ?? '';
    },
    /** Delivers `audio` in frames, in real time on the fake timers unless they are frozen. */
    async emitAudio(
      audio: Uint8Array,
      { areTimersFrozen = false, frameDurationSec = FRAME_DURATION_SEC } = {}
    ) {
      const frameByteCount = frameDurationSec * BYTES_PER_SECOND;
      for (let offset = 0; offset < audio.length; offset += frameByteCount) {
        const frame = audio.subarray(offset, offset + frameByteCount);
        fakes.recorder.emitFrame(frame);
        await advanceTime(areTimersFrozen ? 0 : getDurationMs(frame.length));
      }
      return audio;
    },
    recordAudio: (durationSec: number) => app.emitAudio(createAudio(durationSec)),
    async stopCapture() {
      app.getService().stopCapture();
      await advanceTime();
    },
    /** Starts, records and stops. */
    async recordCapture(durationSec: number) {
      const contextId = await app.startCapture();
      const audio = await app.recordAudio(durationSec);
      await app.stopCapture();
      return { contextId, audio };
    },
    async signIn(user = currentUser) {
      const sessionToken = `session-token-${++sessionCount}`;
      server.validTokens.add(sessionToken);
      runtime.store.dispatch(signedIn({ sessionToken, user }));
      await loadWorkspaces();
    },
    async setOnline(isOnline: boolean) {
      fakes.setOnline(isOnline);
      await advanceTime();
    },
    async crashAndRelaunch() {
      process.kill();
      stopApp();
      await startProcess();
    },
  };

  await startProcess();
  return app;
}

/** Advances the fake timers, and lets pending promises settle. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function waitForTimeout(delayMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, delayMs));
}

/** After `kill`, no write or request of this process takes effect or settles. */
function createProcess(fakes: Fakes) {
  let isAlive = true;

  function guardMethods<Target extends object>(target: Target) {
    return new Proxy(target, {
      get: (_target, name) => (isAlive ? Reflect.get(target, name) : () => new Promise(() => {})),
    });
  }

  const dependencies = {
    ...fakes,
    fetch: (request: Request) => guardMethods(fakes.server).fetch(request),
    fileStore: guardMethods(fakes.fileStore),
    fileUploader: guardMethods(fakes.fileUploader),
    keyValueStore: guardMethods(fakes.keyValueStore),
  };
  return { dependencies, kill: () => (isAlive = false) };
}

/** Grows a file inside one buffer of `CHUNK_BYTES`, which keeps hours of audio fast to write. */
function appendInPlace({ fileStore: { files } }: Fakes, path: string, bytes: Uint8Array) {
  const file = files.get(path) ?? new Uint8Array(new ArrayBuffer(CHUNK_BYTES), 0, 0);
  const grownFile = new Uint8Array(file.buffer, 0, file.length + bytes.length);
  grownFile.set(bytes, file.length);
  files.set(path, grownFile);
  return Promise.resolve();
}
