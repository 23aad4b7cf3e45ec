import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { Closable } from '../src/run-process.js';

const RESTART_DELAY_MS = 1000;

/** Runs the worker as a child process, and restarts it when it exits. */
export function superviseWorker(): Closable {
  let child: ChildProcess | null = null;
  let restartTimer: NodeJS.Timeout | undefined;

  function startChild(): void {
    child = fork(path.join(import.meta.dirname, 'worker.ts')).once('exit', scheduleRestart);
  }
  function scheduleRestart(): void {
    child = null;
    restartTimer = setTimeout(startChild, RESTART_DELAY_MS);
  }
  startChild();

  return {
    async close() {
      clearTimeout(restartTimer);
      if (child) {
        child.off('exit', scheduleRestart).kill();
        await once(child, 'exit');
      }
    },
  };
}
