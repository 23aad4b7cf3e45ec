import { installQueues } from '../jobs/install-queues.js';
import { createDataSource } from './data-source.js';

/** Applies pending migrations and creates missing job queues. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await createDataSource(databaseUrl).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
  await installQueues(databaseUrl);
}
