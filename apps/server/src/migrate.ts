import { parseConfig, readEnvironment } from './config.js';
import { migrateDatabase } from './database/migrate-database.js';

await migrateDatabase(parseConfig(readEnvironment()).databaseUrl);
console.log('The database schema is up to date.');
