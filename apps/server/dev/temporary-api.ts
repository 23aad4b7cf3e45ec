import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import type { RunningApi } from '../src/http/api.js';
import { createMissingDatabase, dropDatabase, replaceDatabaseName } from './database-admin.js';
import { startDevApi } from './dev-api.js';
import { readDevEnvironment } from './environment.js';

/** Runs `work` against the API on a new database and audio directory, and removes both. */
export async function runWithTemporaryApi<Result>(
  work: (api: RunningApi) => Promise<Result>
): Promise<Result> {
  const environment = readDevEnvironment();
  const databaseName = `saidso_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(environment.DATABASE_URL, databaseName);
  const audioDirectory = join(tmpdir(), databaseName);
  await createMissingDatabase(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
    const api = await startDevApi({
      ...parseConfig(environment),
      databaseUrl,
      port: 0,
      audioDirectory,
      s3: null,
    });
    return await work(api).finally(() => api.close());
  } finally {
    await dropDatabase(databaseUrl);
    await rm(audioDirectory, { recursive: true, force: true });
  }
}
