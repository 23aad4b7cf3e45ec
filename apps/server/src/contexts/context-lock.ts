import type { EntityManager, FindOptionsWhere } from 'typeorm';

import { Context } from '../database/entities/index.js';

/**
 * Locks the context that matches `where` until the transaction of `manager` ends. Every write to
 * a context or its rows holds this lock, which serializes uploads, edits, deletion and job commits.
 */
export function lockContext(
  manager: EntityManager,
  where: FindOptionsWhere<Context> & { id: string }
): Promise<Context | null> {
  return manager.findOne(Context, { where, lock: { mode: 'pessimistic_write' } });
}
