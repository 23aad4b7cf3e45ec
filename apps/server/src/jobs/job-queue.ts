import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';

import type { Config } from '../config.js';
import type { EnqueueOptions, Queue } from './job.js';

export interface JobQueue {
  /** Inserts the job through `manager`, so that it commits or rolls back with the transaction. */
  enqueueJob: <Payload extends object>(
    manager: EntityManager,
    queue: Queue<Payload>,
    payload: Payload,
    options?: EnqueueOptions
  ) => Promise<void>;
  /** Runs the queue's jobs one at a time. */
  consumeQueue: (queueName: string, handle: (payload: object) => Promise<void>) => Promise<void>;
  /** Makes this process's consumer of the queue fetch now. */
  pollQueue: (queueName: string) => void;
  /** Waits for the active jobs. */
  close: () => Promise<void>;
}

export async function connectJobQueue(config: Config, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    connectionString: config.databaseUrl,
    max: 3,
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: 3,
  });
  boss.on('error', error => logger.warn({ reason: error.message }, 'job queue error'));
  await boss.start();

  const workerIdsByQueue = new Map<string, string>();
  function pollQueue(queueName: string): void {
    const workerId = workerIdsByQueue.get(queueName);
    if (workerId) {
      boss.notifyWorker(workerId);
    }
  }

  return {
    async enqueueJob(manager, queue, payload, options) {
      const languageModelTimeout = config.languageModel && queue.languageModelTimeoutSeconds;
      const jobId = await boss.send(queue.name, payload, {
        ...options,
        expireInSeconds: languageModelTimeout ?? queue.timeoutSeconds,
        retryLimit: queue.retryLimit,
        retryDelay: 1,
        retryBackoff: true,
        db: { executeSql: async (sql, values) => ({ rows: await manager.query(sql, values) }) },
      });
      if (jobId === null) {
        throw new Error(`queue ${queue.name} does not exist; run the migrate command`);
      }
    },
    async consumeQueue(queueName, handle) {
      const options = { pollingIntervalSeconds: 1 };
      const workerId = await boss.work<object>(queueName, options, async fetchedJobs => {
        for (const job of fetchedJobs) {
          await handle(job.data);
        }
        pollQueue(queueName);
      });
      workerIdsByQueue.set(queueName, workerId);
    },
    pollQueue,
    close: () => boss.stop(),
  };
}
