import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { connectJobQueue } from '../../src/jobs/job-queue.js';
import { transcribeQueue } from '../../src/processing/processing.queues.js';
import { deleteAudioQueue } from '../../src/storage/storage.queues.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
beforeAll(() => server.stopWorker());

async function countBlockedFetches() {
  const rows = await server.manager.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%SKIP LOCKED%'`
  );
  return rows.length;
}

describe('the job queue', () => {
  it('completes a job whose fetch was in progress when closing began', async () => {
    const jobQueue = await connectJobQueue(server.config, server.dependencies.logger);
    let closing: Promise<void> | undefined;

    await server.manager.transaction(async manager => {
      await manager.query('LOCK TABLE pgboss.job');
      await jobQueue.enqueueJob(manager, deleteAudioQueue, { audioKey: randomUUID() });
      await jobQueue.consumeQueue(deleteAudioQueue.name, () =>
        server.manager.query('SELECT pg_sleep(0.1)')
      );
      await expect.poll(countBlockedFetches).toBe(1);
      closing = jobQueue.close();
    });
    await closing;

    const jobs = await server.manager.query('SELECT state FROM pgboss.job');
    expect(jobs).toEqual([{ state: 'completed' }]);
  });

  it('expires a transcription job only after speechTimeoutMs', () => {
    const config = { ...server.config, speechTimeoutMs: 300_000 };

    expect(transcribeQueue.getTimeoutSeconds(config)).toBeGreaterThan(300);
  });
});
