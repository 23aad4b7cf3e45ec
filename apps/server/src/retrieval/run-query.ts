import type { EntityManager } from 'typeorm';

import type { BindParameter } from './retrieval-scope.js';

/** Runs the statement that `buildSql` returns, with the values that it bound as parameters. */
export function runQuery<Row>(
  manager: EntityManager,
  buildSql: (bind: BindParameter) => string
): Promise<Row[]> {
  const parameters: unknown[] = [];
  const sql = buildSql(value => `$${parameters.push(value)}`);
  return manager.query(sql, parameters);
}
