import { parseConfig, readEnvironment } from './config.js';
import { migrateDatabase } from './database/migrate-database.js';
import { exitWithError } from './run-process.js';

try {
  await migrateDatabase(parseConfig(readEnvironment()).databaseUrl);
  console.log('The database schema is up to date.');
} catch (error) {
  exitWithError(error);
}
