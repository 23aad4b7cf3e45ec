import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import {
  createMissingDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-admin.js';
import { readDevEnvironment } from '../../dev/environment.js';
import { ensureModels } from '../../scripts/models/ensure-models.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function setUpTests(project: TestProject) {
  const templateName = `saidso_template_${randomBytes(6).toString('hex')}`;
  const templateUrl = replaceDatabaseName(readDevEnvironment().DATABASE_URL, templateName);
  await ensureModels();
  await createMissingDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseName', templateName);

  return () => dropDatabase(templateUrl);
}
