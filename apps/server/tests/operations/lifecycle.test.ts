import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createMissingDatabase, dropDatabase } from '../../dev/database-admin.js';
import { startApi } from '../../src/http/api.js';
import { getContext, startCapture } from '../support/contexts.js';
import { encodeSpeech, fakeTranscriber } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

/** Starts a second API, and a chunk upload of which it has received only the headers. */
async function startApiWithActiveUpload(drainTimeoutMs?: number) {
  const api = await startApi({ ...server.dependencies, drainTimeoutMs });
  const owner = await createUser();
  const capture = await startCapture({ owner });
  const upload = request(`${api.url}/contexts/${capture.id}/chunks/0`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${owner.sessionToken}`,
      'Content-Type': 'application/octet-stream',
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  return { api, upload };
}

describe('starting the API', () => {
  it('names the migrate command when migrations are pending', async () => {
    const databaseUrl = `${server.config.databaseUrl}_empty`;
    await createMissingDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const start = startApi({ ...server.dependencies, config: { ...server.config, databaseUrl } });

    await expect(start).rejects.toThrow('Run "npm run migrate"');
  });
});

describe('closing the API', () => {
  it('completes an active request', async () => {
    const { api, upload } = await startApiWithActiveUpload();

    const closing = api.close();
    const [[response]] = await Promise.all([
      once(upload.end(encodeSpeech('Hello.')), 'response'),
      closing,
    ]);

    expect(response.statusCode).toBe(204);
  });

  it('aborts a request that outlasts the drain timeout', async () => {
    const { api, upload } = await startApiWithActiveUpload(1);

    const [[error]] = await Promise.all([once(upload, 'error'), api.close()]);

    expect(error.code).toBe('ECONNRESET');
  });
});

describe('closing a worker', () => {
  it('completes the active job', async () => {
    const owner = await createUser();
    const capture = await startCapture({ owner });
    await server.stopWorker();
    let closing: Promise<void> | undefined;
    await server.startWorker({
      transcriber: {
        transcribeAudio(input) {
          if (input.pcm.includes('Close.')) closing = server.stopWorker();
          return fakeTranscriber.transcribeAudio(input);
        },
      },
    });

    await capture.uploadChunk(0, encodeSpeech('Close.'));
    await expect.poll(() => closing !== undefined).toBe(true);
    await closing;

    expect((await getContext(owner, capture.id)).processedChunkCount).toBe(1);
  });
});
