import type { EntityManager } from 'typeorm';

import { Context, type Point, type Segment, type Speaker } from '../database/entities/index.js';
import { NotFoundError } from '../http/errors.js';
import { buildReadableCondition } from './context-access.js';

type ContextRow = Point | Segment | Speaker;

/** Returns the id of the context that holds the row, if the user owns that context. */
export async function getOwnedContextId(
  manager: EntityManager,
  userId: string,
  entity: new () => ContextRow,
  rowId: string
): Promise<string> {
  const row = await manager
    .createQueryBuilder(entity, 'child')
    .innerJoin(Context, 'context', 'context.id = child.contextId')
    .where({ id: rowId })
    .andWhere('context.ownerId = :userId', { userId })
    .andWhere(buildReadableCondition('context', ':userId'))
    .getOne();
  if (!row) {
    throw new NotFoundError(entity.name.toLowerCase(), rowId);
  }
  return row.contextId;
}

/** Returns a row of the context. The id of another context's row counts as missing. */
export async function getContextRow<Row extends ContextRow>(
  manager: EntityManager,
  entity: new () => Row,
  contextId: string,
  rowId: string
): Promise<Row> {
  const row = await manager
    .createQueryBuilder(entity, 'child')
    .where({ id: rowId, contextId })
    .getOne();
  if (!row) {
    throw new NotFoundError(entity.name.toLowerCase(), rowId);
  }
  return row;
}
