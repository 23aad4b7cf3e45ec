import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Binds `port` on loopback, releases it and returns it. Port 0 returns any free port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Resolves when `url` answers 2xx, and rejects when `signal` aborts. */
export async function waitUntilServing(url: string, signal: AbortSignal): Promise<void> {
  while (!(await isServing(url))) await sleep(POLL_INTERVAL_MS, undefined, { signal });
}

function isServing(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false
  );
}
