import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Runs `sql` twice on one connection, and counts the statements prepared for it. */
function countPreparedStatements(sql: string) {
  return server.manager.transaction(async manager => {
    await manager.query(sql, ['first']);
    await manager.query(sql, ['second']);
    const rows = await manager.query('SELECT FROM pg_prepared_statements WHERE statement = $1', [
      sql,
    ]);
    return rows.length;
  });
}

describe('a database connection', () => {
  it('prepares a repeated query once', async () => {
    expect(await countPreparedStatements('SELECT id FROM users WHERE handle = $1')).toBe(1);
  });

  it('does not prepare a text search', async () => {
    expect(await countPreparedStatements('SELECT FROM passages WHERE stems @@ $1')).toBe(0);
  });
});
