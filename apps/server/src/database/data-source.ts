import type { ClientBase } from 'pg';
import { DataSource } from 'typeorm';

import { CONNECT_TIMEOUT_MS } from './connection-pool.js';
import * as entities from './entities/index.js';
import { migrations } from './migrations/index.js';
import { SnakeCaseNamingStrategy } from './naming-strategy.js';
import { PreparingClient } from './preparing-client.js';

const IDLE_CONNECTION_TIMEOUT_MS = 120_000;

/**
 * The default page cost assumes a spinning disk, and selects table scans for 30-row lists. JIT
 * compilation takes longer than any of these queries.
 */
const PLANNER_SETTINGS = 'SET random_page_cost = 1.1; SET jit = off';

export function createDataSource(databaseUrl: string): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    entities: Object.values(entities),
    migrations,
    namingStrategy: new SnakeCaseNamingStrategy(),
    // Selects gen_random_uuid(), which PostgreSQL has without the extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: {
      Client: PreparingClient,
      idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
      onConnect: (client: ClientBase) => client.query(PLANNER_SETTINGS),
    },
  });
}
