import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import { createProductionProcess } from '../../dev/processes/production-process.js';
import { waitUntil } from '../../dev/processes/wait-until.js';
import { createPool } from '../../src/database/connection-pool.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { startOidcProvider } from '../auth/local-oidc-provider.js';
import { createObjectStore, createPostgres } from './infrastructure.js';

const FIRST_PORT = 5201;
const OIDC_CLIENT_ID = 'saidso';

export type Deployment = Awaited<ReturnType<typeof useDeployment>>;

/**
 * Runs two APIs and two workers of the production build, with the real speech models, on a
 * PostgreSQL cluster, an S3 server and an OpenID provider of their own. Before each test, it starts
 * the processes that are not running.
 */
export async function useDeployment() {
  const createDirectory = () => mkdtempSync(path.join(tmpdir(), 'saidso-system-'));
  const directories = [createDirectory(), createDirectory()] as const;
  const postgres = createPostgres(directories[0], FIRST_PORT);
  const objectStore = createObjectStore(directories[1], FIRST_PORT + 1);
  const provider = await startOidcProvider([OIDC_CLIENT_ID]);
  const settings = {
    ...postgres.settings,
    ...objectStore.settings,
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    OIDC_ISSUER: provider.issuer,
    OIDC_AUDIENCE: OIDC_CLIENT_ID,
    AUTO_REPLY_DELAY_MS: '3000',
    LOG_LEVEL: 'warn',
  };
  const apis = [
    createProductionProcess('main', FIRST_PORT + 2, settings),
    createProductionProcess('main', FIRST_PORT + 3, settings),
  ] as const;
  const workers = [
    createProductionProcess('worker', FIRST_PORT + 4, settings),
    createProductionProcess('worker', FIRST_PORT + 5, settings),
  ] as const;
  const services = [objectStore.process, ...apis, ...workers];
  // The tests drop this pool's idle connection on purpose.
  const pool = createPool(settings.DATABASE_URL, 1, () => undefined);

  async function startPostgres() {
    await postgres.process.start();
    await waitUntil('PostgreSQL accepts queries', () =>
      pool.query('SELECT').then(Boolean, () => false)
    );
  }

  beforeAll(async () => {
    await startPostgres();
    await migrateDatabase(settings.DATABASE_URL);
  });
  beforeEach(async () => {
    await startPostgres();
    await Promise.all(services.map(service => service.start()));
  });
  afterEach(({ task }) => {
    if (task.result?.state === 'fail') {
      services.forEach(service => console.error(`Output of ${service.url}:\n${service.output}`));
    }
  });
  afterAll(async () => {
    provider.close();
    await Promise.all([pool.end(), ...services.map(service => service.stop('SIGKILL'))]);
    await postgres.process.stop('SIGINT');
    directories.forEach(directory => rmSync(directory, { recursive: true }));
  });

  return {
    apis,
    workers,
    pool,
    startPostgres,
    postgres: postgres.process,
    objectStore: objectStore.process,
    bucketDirectory: objectStore.bucketDirectory,
    getIdentityToken: (login: string) => provider.signIn(OIDC_CLIENT_ID, login),
  };
}
