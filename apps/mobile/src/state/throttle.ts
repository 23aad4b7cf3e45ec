import type { Service } from './service';

interface Throttle extends Service {
  requestRun: () => void;
}

/** Runs `task` at once, and merges the requests of the next `intervalMs` into one later run. */
export function createThrottle(task: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunPending = false;

  function requestRun(): void {
    isRunPending = timer !== undefined;
    if (isRunPending) return;
    timer = setTimeout(endInterval, intervalMs);
    task();
  }

  function endInterval(): void {
    timer = undefined;
    if (isRunPending) requestRun();
  }

  return { requestRun, dispose: () => clearTimeout(timer) };
}
