import type { EntityManager } from 'typeorm';

import type { Dependencies } from '../dependencies.js';
import type { EnqueueOptions, Queue } from '../jobs/job.js';
import type { EmitEvent } from '../realtime/realtime.js';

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

export async function runTransaction<Result>(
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
