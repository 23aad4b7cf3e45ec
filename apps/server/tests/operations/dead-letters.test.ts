import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import type { PayloadHandler } from '../../src/jobs/job-queue.js';
import { useTestServer } from '../support/test-server.js';

const QUEUE_NAME = 'summarize-failed';
const PAYLOAD = { contextId: 'context' };
const server = useTestServer();

beforeAll(() => server.stopWorker());
beforeEach(() =>
  server.manager.query('INSERT INTO pgboss.job (name, data) VALUES ($1, $2)', [QUEUE_NAME, PAYLOAD])
);

function runDeadLetters(handle: PayloadHandler, beforeCommit = () => Promise.resolve()) {
  return server.manager.transaction(async manager => {
    await server.dependencies.jobQueue.runDeadLetters(manager, QUEUE_NAME, handle);
    await beforeCommit();
  });
}

async function collectPayloads() {
  const handle = vi.fn<PayloadHandler>().mockResolvedValue();
  await runDeadLetters(handle);
  return handle.mock.calls.flat();
}

describe('a dead-letter job', () => {
  const throwError = () => Promise.reject(new Error('connection terminated'));

  it('is not delivered again after its handler has succeeded', async () => {
    await collectPayloads();

    expect(await collectPayloads()).toEqual([]);
  });

  it('is delivered again after its handler has failed', async () => {
    await runDeadLetters(throwError);

    await expect.poll(collectPayloads).toEqual([PAYLOAD]);
  });

  it('is delivered again at once after its transaction has rolled back', async () => {
    await expect(runDeadLetters(() => Promise.resolve(), throwError)).rejects.toThrow();

    expect(await collectPayloads()).toEqual([PAYLOAD]);
  });
});
