import { describe, expect, it } from 'vitest';

import { migrations } from '../../src/database/migrations/index.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('the migrations', () => {
  it('produce the schema that the entities declare', async () => {
    const { upQueries } = await server.dependencies.dataSource.driver.createSchemaBuilder().log();

    expect(upQueries.map(({ query }) => query)).toEqual([]);
  });

  it('can be reverted and applied again', async () => {
    const { dataSource } = server.dependencies;
    for (let revertedCount = 0; revertedCount < migrations.length; revertedCount += 1) {
      await dataSource.undoLastMigration();
    }

    const appliedMigrations = await dataSource.runMigrations();

    expect(appliedMigrations).toHaveLength(migrations.length);
  });
});
