import { DataSource } from 'typeorm';

import { CONNECT_TIMEOUT_MS } from './connection-pool.js';
import * as entities from './entities/index.js';
import { migrations } from './migrations/index.js';
import { SnakeCaseNamingStrategy } from './naming-strategy.js';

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
  });
}
