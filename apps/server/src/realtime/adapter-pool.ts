import { EventEmitter } from 'node:events';

import type pg from 'pg';

import { createPool } from '../database/connection-pool.js';

export interface AdapterPool {
  pool: pg.Pool;
  /** Emits `listening` each time that the adapter has run LISTEN on a new connection. */
  listenerEvents: EventEmitter;
}

/** Creates the connection pool of the Socket.IO adapter. */
export function createAdapterPool(
  databaseUrl: string,
  onError: (error: Error) => void
): AdapterPool {
  // One connection listens and one publishes, so events leave a process in the order emitted.
  const pool = createPool(databaseUrl, 2, onError);
  const listenerEvents = new EventEmitter();
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    client.on('drain', () => isListener(client) && listenerEvents.emit('listening'));
    // The adapter replaces a dropped listener without releasing it, which would exhaust the pool.
    client.on(
      'end',
      () => isListener(client) && acquiredClients.has(client) && client.release(true)
    );
  });
  return { pool, listenerEvents };
}

function isListener(client: pg.PoolClient): boolean {
  return client.listenerCount('notification') > 0;
}
