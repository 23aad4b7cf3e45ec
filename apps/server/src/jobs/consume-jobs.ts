import type { Closable } from '../run-process.js';
import type { PayloadHandler } from './job-queue.js';
import { getDeadLetterName, type JobHandler, type WorkerDependencies } from './job.js';
import { jobs } from './jobs.js';
import { repeatTask } from './repeat-task.js';

const DEAD_LETTER_POLL_INTERVAL_MS = 1000;

/** Starts every queue's consumer. Closing stops the failure handlers; `jobQueue.close` stops the rest. */
export async function consumeJobs(dependencies: WorkerDependencies): Promise<Closable> {
  const { jobQueue, realtime } = dependencies;
  for (const { queue, handle } of jobs) {
    await jobQueue.consumeQueue(queue.name, bindHandler(dependencies, queue.name, handle));
  }
  realtime.onJobAnnounced(jobQueue.pollQueue);
  return repeatTask(dependencies, DEAD_LETTER_POLL_INTERVAL_MS, runFailureHandlers);
}

async function runFailureHandlers(dependencies: WorkerDependencies): Promise<void> {
  await dependencies.dataSource.transaction(async manager => {
    for (const { queue, handleFailure } of jobs) {
      if (handleFailure) {
        const queueName = getDeadLetterName(queue);
        const handle = bindHandler(dependencies, queueName, handleFailure);
        await dependencies.jobQueue.runDeadLetters(manager, queueName, handle);
      }
    }
  });
}

function bindHandler(
  dependencies: WorkerDependencies,
  queueName: string,
  handle: JobHandler<object>
): PayloadHandler {
  return async payload => {
    try {
      await handle(dependencies, payload);
    } catch (error) {
      dependencies.logger.error({ err: error, queueName, payload }, 'job failed');
      // pg-boss stores the thrown error, and the original can hold transcript text.
      throw new Error(`${queueName} job failed; the worker log has the cause`);
    }
  };
}
