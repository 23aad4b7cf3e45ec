import type { EntityManager } from 'typeorm';

import type { Dependencies } from '../dependencies.js';
import type { EnqueueOptions, Queue } from '../jobs/job.js';
import type { EmitEvent } from '../realtime/realtime.js';
import { hasSqlState } from './sql-state.js';

const MAX_ATTEMPT_COUNT = 3;

/** A database transaction whose jobs and events take effect only if it commits. */
export interface Transaction {
  manager: EntityManager;
  enqueueJob: <Payload extends object>(
    queue: Queue<Payload>,
    payload: Payload,
    options?: EnqueueOptions
  ) => Promise<void>;
  emitEvent: EmitEvent;
}

/**
 * Statements that change several rows lock them in no fixed order, so PostgreSQL can abort one as a
 * deadlock. `work` then runs again, and must have no effect outside its `transaction`.
 */
export async function runTransaction<Result>(
  dependencies: Dependencies,
  work: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(dependencies, work);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !hasSqlState(error, 'deadlockDetected')) {
        throw error;
      }
      dependencies.logger.warn({ err: error, attemptCount }, 'retrying after a deadlock');
    }
  }
}

async function attemptTransaction<Result>(
  { dataSource, jobQueue, realtime }: Dependencies,
  work: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const commitCallbacks: (() => void)[] = [];
  const result = await dataSource.transaction(manager =>
    work({
      manager,
      async enqueueJob(queue, payload, options) {
        await jobQueue.enqueueJob(manager, queue, payload, options);
        commitCallbacks.push(() => realtime.announceJob(queue.name));
      },
      emitEvent(userIds, eventName, payload) {
        commitCallbacks.push(() => realtime.emitEvent(userIds, eventName, payload));
      },
    })
  );
  commitCallbacks.forEach(callback => callback());
  return result;
}
