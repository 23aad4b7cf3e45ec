import { MAX_CAPTURE_BYTES } from '../../src/capture/audioFormat';
import { createAudio } from './support/audio';
import { launchApp, type CaptureHarness } from './support/captureHarness';
import { memoryUsage, runInNewContext, setFlagsFromString } from './support/nodeModules';

const MAX_MEMORY_GROWTH_BYTES = 5_000_000;
const ONE_MINUTE = createAudio(60);

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

let app: CaptureHarness;
let writtenByteCount: number;

// The fake disk counts bytes instead of keeping them, so that only the app's memory is measured.
beforeEach(async () => {
  app = await launchApp();
  writtenByteCount = 0;
  const { fileStore } = app.fakes;
  fileStore.listDirectory = () => Promise.resolve([{ name: 'all', sizeBytes: writtenByteCount }]);
  fileStore.appendBytes = (path, bytes) => {
    writtenByteCount += bytes.length;
    fileStore.files.set(path, new Uint8Array());
    return Promise.resolve();
  };
  await app.startCapture();
});

async function recordMinutes(minuteCount: number) {
  for (let minute = 0; minute < minuteCount; minute++) {
    await app.emitAudio(ONE_MINUTE, { areTimersFrozen: true });
  }
}

function measureMemoryBytes() {
  // The first collection releases array buffers asynchronously; the second waits for that.
  collectGarbage();
  collectGarbage();
  const { heapUsed, arrayBuffers } = memoryUsage();
  return heapUsed + arrayBuffers;
}

it('keeps memory flat while the last 3 h of a capture write 344 MB', async () => {
  await recordMinutes(60);
  const baselineBytes = measureMemoryBytes();

  await recordMinutes(179);

  expect(measureMemoryBytes() - baselineBytes).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});

it('warns at 3:55:00 and stops at exactly 4:00:00 while timers are frozen', async () => {
  await recordMinutes(235);
  const { warning } = app.getCapture();

  await app.emitAudio(createAudio(360), { areTimersFrozen: true });

  expect(warning).toBe('limit_near');
  expect(app.getCapture()).toMatchObject({ status: 'idle', outcomes: [{ reason: 'limit' }] });
  expect(writtenByteCount).toBe(MAX_CAPTURE_BYTES);
  expect([...app.server.contexts.values()]).toMatchObject([{ chunkCount: 240 }]);
});
