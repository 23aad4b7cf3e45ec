import { once } from 'node:events';

import pg from 'pg';

/** Creates the connection pool of the Socket.IO adapter. */
export function createAdapterPool(databaseUrl: string, onError: (error: Error) => void): pg.Pool {
  // One connection listens and one publishes, so events leave a process in the order emitted.
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  // Without the error listeners, a dropped connection is an uncaught exception.
  pool.on('error', onError);
  pool.on('connect', client => {
    client.on('error', onError);
    // The adapter replaces a dropped listener without releasing it, which would exhaust the pool.
    client.on('end', () => acquiredClients.has(client) && client.release(true));
  });
  return pool;
}

/** Resolves once the adapter's first connection has run its LISTEN statement. */
export async function waitUntilListening(pool: pg.Pool): Promise<void> {
  const [listener] = (await once(pool, 'acquire')) as [pg.PoolClient];
  await once(listener, 'drain');
}
