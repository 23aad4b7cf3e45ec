import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export async function waitUntil(
  description: string,
  isSatisfied: () => Promise<boolean>
): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Exceeded ${TIMEOUT_MS} ms while waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
