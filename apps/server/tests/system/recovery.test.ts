import { describe, expect, it } from 'vitest';

import {
  CHUNKS,
  completeUpload,
  EXPECTED_RESULT,
  pollStatus,
  readResult,
  recordCapture,
} from './captures.js';
import { createChatAcrossApis, signUp } from './clients.js';
import { useDeployment } from './deployment.js';

const deployment = await useDeployment();
const { apis, workers, postgres, objectStore, pool } = deployment;

async function waitForRow(sql: string) {
  await expect.poll(async () => (await pool.query(sql)).rowCount, { interval: 10 }).toBe(1);
}

/** Uploads a capture while no worker runs. */
async function enqueueCapture() {
  await Promise.all(workers.map(worker => worker.stop()));
  const user = await signUp(deployment);
  return { user, contextId: await recordCapture(user) };
}

/** Returns while the first worker, the only one running, transcribes a capture. */
async function startTranscription() {
  const capture = await enqueueCapture();
  await workers[0].start();
  await waitForRow(`SELECT FROM pgboss.job WHERE name = 'transcribe' AND state = 'active'`);
  return capture;
}

async function startEmptyCapture() {
  const user = await signUp(deployment);
  const contextId = await user.firstApi.startCapture(user.workspaceId);
  return {
    user,
    contextId,
    uploadChunk: () => user.firstApi.uploadChunk(contextId, 0, CHUNKS[0]!),
  };
}

describe('a worker that stops during transcription', () => {
  it.each(['SIGKILL', 'SIGTERM'] as const)('is replaced by another after %s', async signal => {
    const { user, contextId } = await startTranscription();

    await Promise.all([workers[0].stop(signal), workers[1].start()]);

    expect(await readResult(user, contextId)).toEqual(EXPECTED_RESULT);
  });
});

describe('an API that is killed between storing a chunk and committing its row', () => {
  it('lets the client repeat the upload on the other API', async () => {
    const { user, contextId, uploadChunk } = await startEmptyCapture();
    await pool.query('BEGIN; LOCK audio_chunks IN SHARE MODE');
    const upload = uploadChunk();
    await waitForRow('SELECT FROM pg_locks WHERE NOT granted');

    await Promise.all([apis[0].stop('SIGKILL'), expect(upload).rejects.toThrow()]);
    await pool.query('COMMIT');
    await completeUpload({ ...user, firstApi: user.secondApi }, contextId);

    expect(await readResult(user, contextId)).toEqual(EXPECTED_RESULT);
  });
});

describe.each([
  ['restart', 'SIGINT'],
  ['crash', 'SIGQUIT'],
] as const)('a PostgreSQL %s', (_name, signal) => {
  it('interrupts transcription without ending the worker or losing data', async () => {
    const { user, contextId } = await startTranscription();
    workers[0].output = '';

    await postgres.stop(signal);
    await expect.poll(() => workers[0].output).toContain('job failed');
    await deployment.startPostgres();

    expect(await readResult(user, contextId)).toEqual(EXPECTED_RESULT);
  });

  it('makes sockets reconnect, after which messages cross APIs again', async () => {
    const { maya, theo } = await createChatAcrossApis(deployment);
    // A round trip first: an outage during a new socket's session check would also close it.
    await theo.sendMessage('Before');
    await expect.poll(() => maya.messages).toHaveLength(1);
    const reconnections = [maya, theo].map(
      ({ socket }) => new Promise<void>(resolve => socket.once('connect', resolve))
    );

    await postgres.stop(signal);
    await deployment.startPostgres();
    await Promise.all(reconnections);
    await maya.sendMessage('After');

    await expect.poll(() => theo.messages).toMatchObject([{ body: 'Before' }, { body: 'After' }]);
  });
});

describe('a storage outage', () => {
  it('refuses a chunk, which the client can upload afterwards', async () => {
    const { user, contextId, uploadChunk } = await startEmptyCapture();

    await objectStore.stop('SIGKILL');
    await expect(uploadChunk()).rejects.toThrow('responded 500');
    await objectStore.start();
    await completeUpload(user, contextId);

    expect(await readResult(user, contextId)).toEqual(EXPECTED_RESULT);
  });

  it.each([
    ['refuses connections', 'SIGKILL'],
    ['never responds', 'SIGSTOP'],
  ] as const)(
    'fails a context when the store %s, and Retry completes it',
    async (_name, signal) => {
      const { user, contextId } = await enqueueCapture();
      objectStore.sendSignal(signal);
      await workers[0].start();
      await pollStatus(user, contextId, 'failed');
      await objectStore.stop('SIGKILL');
      await objectStore.start();

      await user.firstApi.fetchBytes('POST', `/contexts/${contextId}/retry`);

      expect(await readResult(user, contextId)).toEqual(EXPECTED_RESULT);
    }
  );
});
