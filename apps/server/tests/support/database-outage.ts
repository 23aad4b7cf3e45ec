import pg from 'pg';

import { replaceDatabaseName } from '../../dev/database-admin.js';
import { getTestServer } from './test-server.js';

/** Drops and refuses the connections to this test file's database while `work` runs. */
export async function runDuringDatabaseOutage<Result>(work: () => PromiseLike<Result>) {
  const { databaseUrl } = getTestServer().config;
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    await client.query(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
       WHERE datname = $1 AND usename = user`,
      [databaseName]
    );
    return await work();
  } finally {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
    await client.end();
  }
}
