import { createDataSource } from '../src/database/data-source.js';
import { readDevEnvironment } from './environment.js';

/** The development database, with which the TypeORM CLI compares the entities. */
export const dataSource = createDataSource(readDevEnvironment().DATABASE_URL);
