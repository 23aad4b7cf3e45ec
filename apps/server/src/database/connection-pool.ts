import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

export const CONNECT_TIMEOUT_MS = 10_000;

/** Creates a pool for a library that does not use TypeORM. */
export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  onError: (error: Error) => void
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    max: maxConnectionCount,
  });
  // Without the error listeners, a dropped connection is an uncaught exception.
  return pool.on('error', onError).on('connect', client => client.on('error', onError));
}

/** Runs the queued statements first; `pool.end` alone would discard them. */
export async function closePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) {
    await sleep(10);
  }
  await pool.end();
}
