import { MigrationExecutor, type DataSource } from 'typeorm';

import { createDataSource } from './data-source.js';

/** Connects, and refuses a database whose schema is older than this build. */
export async function connectDatabase(databaseUrl: string): Promise<DataSource> {
  const dataSource = await createDataSource(databaseUrl).initialize();
  const pendingMigrations = await new MigrationExecutor(dataSource).getPendingMigrations();
  if (pendingMigrations.length > 0) {
    await dataSource.destroy();
    const names = pendingMigrations.map(migration => migration.name).join(', ');
    throw new Error(`The database has pending migrations (${names}). Run "npm run migrate".`);
  }
  return dataSource;
}
