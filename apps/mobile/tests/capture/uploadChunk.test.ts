import { CHUNK_IDLE_TIMEOUT_MS } from '../../src/capture/upload/uploadChunk';
import type { FileUploadRequest } from '../../src/native/fileUploader';
import { digestAudio } from './support/audio';
import { advanceTime, launchApp } from './support/captureHarness';

/** The first chunk request of the capture settles only when it is aborted. */
async function captureWithStalledChunk() {
  const app = await launchApp();
  const { uploadFile } = app.fakes.fileUploader;
  uploadFile.mockImplementationOnce(
    ({ signal }: FileUploadRequest) =>
      new Promise((_resolve, reject) =>
        signal?.addEventListener('abort', () => reject(new Error('The request was aborted')))
      )
  );
  const capture = await app.recordCapture(10);
  return { app, ...capture, request: uploadFile.mock.calls[0][0] as FileUploadRequest };
}

it('resends a chunk whose request makes no progress', async () => {
  const { app, contextId, audio } = await captureWithStalledChunk();

  await advanceTime(CHUNK_IDLE_TIMEOUT_MS + 1000);

  expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
});

it('does not abort a slow request that makes progress', async () => {
  const { request } = await captureWithStalledChunk();

  await advanceTime(CHUNK_IDLE_TIMEOUT_MS - 1);
  request.onProgress?.(0.5);
  await advanceTime(CHUNK_IDLE_TIMEOUT_MS - 1);

  expect(request.signal?.aborted).toBe(false);
});
