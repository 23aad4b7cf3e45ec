import { setTimeout as sleep } from 'node:timers/promises';

import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';

import type { Config } from '../config.js';
import { DRAIN_TIMEOUT_MS } from '../run-process.js';
import type { EnqueueOptions, Queue } from './job.js';
import { createPooledExecutor, createTransactionExecutor } from './sql-executors.js';

const DEAD_LETTER_BATCH_SIZE = 20;
const DEAD_LETTER_RETRY_DELAY_SECONDS = 2;
const DRAIN_POLL_INTERVAL_MS = 10;

export type PayloadHandler = (payload: object) => Promise<void>;

export interface JobQueue {
  /** Inserts the job through `manager`, so that it commits or rolls back with the transaction. */
  enqueueJob: <Payload extends object>(
    manager: EntityManager,
    queue: Queue<Payload>,
    payload: Payload,
    options?: EnqueueOptions
  ) => Promise<void>;
  /** Runs the queue's jobs one at a time. */
  consumeQueue: (queueName: string, handle: PayloadHandler) => Promise<void>;
  /**
   * Runs a dead-letter queue's due jobs inside the transaction of `manager`, so that a killed
   * worker releases them at once, and repeats those that fail. As ordinary jobs, they would get a
   * 15-minute timeout and could exhaust their retries.
   */
  runDeadLetters: (
    manager: EntityManager,
    queueName: string,
    handle: PayloadHandler
  ) => Promise<void>;
  /** Makes this process's consumer of the queue fetch now. */
  pollQueue: (queueName: string) => void;
  /** Waits for the active jobs. */
  close: () => Promise<void>;
}

export async function connectJobQueue(config: Config, logger: Logger): Promise<JobQueue> {
  const logError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'job queue error');
  const pooledExecutor = createPooledExecutor(config.databaseUrl, logError);
  const boss = new PgBoss({
    db: pooledExecutor,
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: 3,
  });
  boss.on('error', logError);
  await boss.start();

  let activeJobCount = 0;
  const workerIdsByQueue = new Map<string, string>();
  function pollQueue(queueName: string): void {
    const workerId = workerIdsByQueue.get(queueName);
    if (workerId) {
      boss.notifyWorker(workerId);
    }
  }

  return {
    async enqueueJob(manager, queue, payload, options) {
      const jobId = await boss.send(queue.name, payload, {
        ...options,
        expireInSeconds: queue.getTimeoutSeconds(config),
        retryLimit: queue.retryLimit,
        retryDelay: 1,
        retryBackoff: true,
        db: createTransactionExecutor(manager),
      });
      if (jobId === null) {
        throw new Error(`queue ${queue.name} does not exist; run the migrate command`);
      }
    },
    async consumeQueue(queueName, handle) {
      const options = { pollingIntervalSeconds: 1 };
      const workerId = await boss.work<object>(queueName, options, async fetchedJobs => {
        for (const job of fetchedJobs) {
          activeJobCount += 1;
          await handle(job.data).finally(() => (activeJobCount -= 1));
        }
        pollQueue(queueName);
      });
      workerIdsByQueue.set(queueName, workerId);
    },
    async runDeadLetters(manager, queueName, handle) {
      const db = createTransactionExecutor(manager);
      const jobs = await boss.fetch<object>(queueName, { db, batchSize: DEAD_LETTER_BATCH_SIZE });
      for (const { id, data } of jobs) {
        await handle(data).catch(() =>
          boss.send(queueName, data, { db, startAfter: DEAD_LETTER_RETRY_DELAY_SECONDS })
        );
        await boss.complete(queueName, id, {}, { db });
      }
    },
    pollQueue,
    async close() {
      const drainTimeout = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
      await boss.stop({ timeout: DRAIN_TIMEOUT_MS });
      // `boss.stop` does not wait for a fetch in progress, which can still start a job.
      while ((pooledExecutor.isBusy() || activeJobCount > 0) && !drainTimeout.aborted) {
        await sleep(DRAIN_POLL_INTERVAL_MS);
      }
      await pooledExecutor.close();
    },
  };
}
