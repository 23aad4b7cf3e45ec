import type { Closable } from '../run-process.js';
import type { WorkerDependencies } from './job.js';

/**
 * Runs `task` now, and again `intervalMs` after each run. Every worker does so, so a task must be
 * safe to run concurrently. Closing waits for the active run.
 */
export function repeatTask(
  dependencies: WorkerDependencies,
  intervalMs: number,
  task: (dependencies: WorkerDependencies) => Promise<void>
): Closable {
  let timer: NodeJS.Timeout | undefined;
  let activeRun = runTask();

  async function runTask(): Promise<void> {
    try {
      await task(dependencies);
    } catch (error) {
      dependencies.logger.warn({ err: error, taskName: task.name }, 'periodic task failed');
    }
    timer = setTimeout(() => {
      activeRun = runTask();
    }, intervalMs);
  }

  return {
    async close() {
      await activeRun;
      clearTimeout(timer);
    },
  };
}
