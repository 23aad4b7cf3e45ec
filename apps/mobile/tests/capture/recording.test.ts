import { BYTES_PER_SECOND } from '../../src/capture/audioFormat';
import { getChunkPath } from '../../src/capture/chunkFiles';
import { createAudio, createSilence, digestAudio } from './support/audio';
import {
  advanceTime,
  launchApp,
  waitForTimeout,
  type CaptureHarness,
} from './support/captureHarness';

let app: CaptureHarness;
let contextId: string;

beforeEach(async () => {
  app = await launchApp();
  contextId = await app.startCapture();
});

function getChunkDurationsSec() {
  return [...app.fakes.fileStore.files.values()].map(file => file.length / BYTES_PER_SECOND);
}

function expectServerAudio(...parts: Uint8Array[]) {
  expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(...parts) });
}

describe('background', () => {
  it('acceptance 3: the timer and the audio include a minute spent in another app', async () => {
    const before = await app.recordAudio(10);

    app.fakes.appLifecycle.setForeground(false);
    const during = await app.emitAudio(createAudio(60), { areTimersFrozen: true });
    app.fakes.appLifecycle.setForeground(true);
    const { elapsedSec } = app.getCapture();
    await app.stopCapture();

    expect(elapsedSec).toBe(70);
    expectServerAudio(before, during);
  });

  it('uploads 150 s as chunks of 60, 60 and 30 s while timers are frozen', async () => {
    const audio = await app.emitAudio(createAudio(150), { areTimersFrozen: true });
    await app.stopCapture();

    expect(getChunkDurationsSec()).toEqual([60, 60, 30]);
    expectServerAudio(audio);
  });
});

describe('pause', () => {
  it('acceptance 4: the audio excludes a pause of 30 s', async () => {
    const before = await app.recordAudio(10);
    app.getService().pauseCapture();
    await app.recordAudio(30);
    app.getService().resumeCapture();
    const after = await app.recordAudio(10);
    await app.stopCapture();

    expectServerAudio(before, after);
  });

  it('drops the last frame of a capture that is stopped while paused', async () => {
    const audio = await app.recordAudio(10);
    app.getService().pauseCapture();
    emitFrameOnStop(createAudio(0.5));

    await app.stopCapture();

    expectServerAudio(audio);
  });
});

describe('stop', () => {
  it('keeps the frame that the recorder delivers while stopping', async () => {
    const audio = await app.recordAudio(10);
    const lastFrame = createAudio(0.5);
    emitFrameOnStop(lastFrame);

    await app.stopCapture();

    expectServerAudio(audio, lastFrame);
  });

  it('sends finish once, after a delayed last write, when Stop is pressed twice', async () => {
    const firstMinute = await app.recordAudio(60);
    delayWrites(2000);
    const lastSecond = await app.recordAudio(1);

    await app.stopCapture();
    await app.stopCapture();
    await advanceTime(2000);

    expect(app.server.requestNames).toEqual(['create', 'chunk 0', 'chunk 1', 'finish']);
    expectServerAudio(firstMinute, lastSecond);
  });

  it('discards a capture under 5 s without a request', async () => {
    await app.recordAudio(4.9);
    await app.stopCapture();

    expect(app.getCapture().outcomes).toMatchObject([{ isSaved: false }]);
    expect(getChunkDurationsSec()).toEqual([]);
    expect(app.server.requestNames).toEqual([]);
  });

  it('keeps a capture of exactly 5 s', async () => {
    const audio = await app.recordAudio(5);
    await app.stopCapture();

    expectServerAudio(audio);
  });

  it('stops on a full disk and uploads what was written', async () => {
    const audio = await app.recordAudio(70);
    app.fakes.fileStore.appendBytes = () => Promise.reject(new Error('ENOSPC'));
    app.fakes.keyValueStore.setItem = () => Promise.reject(new Error('ENOSPC'));

    await app.recordAudio(2);

    expect(app.getCapture()).toMatchObject({
      status: 'idle',
      outcomes: [{ reason: 'storage_full' }],
    });
    expectServerAudio(audio);
  });
});

describe('interruption', () => {
  it('reports an interruption after 3 s without frames', async () => {
    await advanceTime(3000);

    expect(app.getCapture().status).toBe('interrupted');
  });

  it('keeps the audio from both sides of 15 s in which the recorder cannot restart', async () => {
    const before = await app.recordAudio(20);
    for (let attempt = 0; attempt < 4; attempt++) {
      app.fakes.recorder.start.mockRejectedValueOnce(new Error('A call holds the microphone'));
    }

    await advanceTime(15_000);
    const after = await app.recordAudio(20);
    await app.stopCapture();

    expectServerAudio(before, after);
  });

  it('restarts a stalled recorder and returns to recording', async () => {
    await app.recordAudio(30);

    await advanceTime(3000);
    await app.recordAudio(1);

    expect(app.fakes.recorder.start).toHaveBeenCalledTimes(2);
    expect(app.getCapture()).toMatchObject({ status: 'recording', contextId, elapsedSec: 31 });
  });

  it('uploads the audio from both sides of a restart as one context', async () => {
    const before = await app.recordAudio(30);
    await advanceTime(3000);
    const after = await app.recordAudio(30);

    await app.stopCapture();

    expectServerAudio(before, after);
  });

  it('restarts the recorder at once on Resume', async () => {
    await advanceTime(3000);

    app.getService().resumeCapture();
    await advanceTime();

    expect(app.fakes.recorder.start).toHaveBeenCalledTimes(3);
  });

  it('does not restart the recorder after Stop', async () => {
    await app.stopCapture();

    await advanceTime(10_000);

    expect(app.fakes.recorder.start).toHaveBeenCalledTimes(1);
  });
});

describe('lock-screen indicator', () => {
  const getIndicator = () => app.fakes.captureIndicator.show.mock.lastCall[0];

  it('warns about a long run of zero samples', async () => {
    await app.recordAudio(10);
    await app.emitAudio(createSilence(30));

    expect(getIndicator()).toMatchObject({ status: 'recording', warning: 'No sound' });
  });

  it('clears the warning when sound returns', async () => {
    await app.emitAudio(createSilence(30));
    await app.recordAudio(1);

    expect(getIndicator().warning).toBeNull();
  });

  it('resumes its timer from the recorded duration', async () => {
    await app.recordAudio(10);
    app.fakes.captureIndicator.emitCommand('pause');
    await app.recordAudio(30);

    app.fakes.captureIndicator.emitCommand('resume');
    await advanceTime();

    expect(getIndicator()).toEqual({ status: 'recording', elapsedMs: 10_000, warning: null });
  });

  it('stops the capture and hides on its Stop button', async () => {
    const audio = await app.recordAudio(10);
    app.fakes.captureIndicator.hide.mockClear();

    app.fakes.captureIndicator.emitCommand('stop');
    await advanceTime();

    expectServerAudio(audio);
    expect(app.fakes.captureIndicator.hide).toHaveBeenCalled();
  });
});

describe('crash', () => {
  it('finishes the capture at the next launch, less its last partial second', async () => {
    const audio = await app.recordAudio(90.5);

    await app.crashAndRelaunch();

    expect(app.getCapture().outcomes).toMatchObject([{ reason: 'crash', isSaved: true }]);
    expectServerAudio(audio.subarray(0, 90 * BYTES_PER_SECOND));
  });

  it('builds no backlog on a disk that takes 2 s per write', async () => {
    delayWrites(2000);

    await app.recordAudio(50);

    expect(getChunkDurationsSec()[0]).toBeGreaterThanOrEqual(45);
  });

  it('pads a sample that the crash cut in half', async () => {
    const audio = await app.recordAudio(10);
    await app.fakes.fileStore.appendBytes(getChunkPath(contextId, 0), Uint8Array.of(7));

    await app.crashAndRelaunch();

    expectServerAudio(audio, Uint8Array.of(7, 0));
  });
});

function delayWrites(delayMs: number) {
  const { appendBytes } = app.fakes.fileStore;
  app.fakes.fileStore.appendBytes = async (path, bytes) => {
    await waitForTimeout(delayMs);
    await appendBytes(path, bytes);
  };
}

function emitFrameOnStop(frame: Uint8Array) {
  const { recorder } = app.fakes;
  recorder.stop.mockImplementationOnce(() =>
    Promise.resolve().then(() => recorder.emitFrame(frame))
  );
}
