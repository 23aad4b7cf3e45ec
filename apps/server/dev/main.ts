import { ensureModels } from '../scripts/models/ensure-models.js';
import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { runProcess } from '../src/run-process.js';
import { createMissingDatabase } from './database-admin.js';
import { startDevApi } from './dev-api.js';
import { readDevEnvironment } from './environment.js';
import { seedDatabase } from './seed/seed-database.js';
import { superviseWorker } from './worker-supervisor.js';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

await runProcess(async () => {
  const config = parseConfig(readDevEnvironment());
  await createMissingDatabase(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  await ensureModels().catch((error: Error) => console.warn(error.message));
  await seedDatabase(config);

  const api = await startDevApi(config).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${config.port} is in use. Stop the process that holds it, or set PORT.`)
      : error;
  });
  const worker = superviseWorker();
  console.log(`API and worker are running at ${api.url}`);
  if (!LOOPBACK_HOSTS.includes(config.host)) {
    console.warn(`HOST is ${config.host}: test logins are exposed to everyone on this network.`);
  }

  return {
    async close() {
      await Promise.all([worker.close(), api.close()]);
    },
  };
});
