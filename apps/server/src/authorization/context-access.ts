import type { EntityManager, SelectQueryBuilder } from 'typeorm';

import { Context } from '../database/entities/index.js';
import { NotFoundError } from '../http/errors.js';
import { buildMemberCondition } from './workspace-access.js';

/**
 * The one definition of "contexts this user can read": the user is an active member of the
 * context's workspace, and owns the context or holds an approved share of it. Both arguments are
 * SQL (a table alias; a column or placeholder), never user input.
 */
export function buildReadableCondition(contextAlias: string, userIdSql: string): string {
  return `(
    ${buildMemberCondition(`${contextAlias}.workspace_id`, userIdSql)}
    AND (
      ${contextAlias}.owner_id = ${userIdSql}
      OR ${contextAlias}.id = ANY (ARRAY(
        SELECT access_share.context_id FROM share_requests access_share
        WHERE access_share.recipient_id = ${userIdSql} AND access_share.state = 'approved'
      ))
    )
  )`;
}

/**
 * Selects `started_at` of the contexts in a Space that `buildReadableCondition` accepts for an
 * active member. It reads only two indexes, where the condition would read each context's row.
 */
export function buildReadableInSpaceQuery(spaceIdSql: string, memberIdSql: string): string {
  return `
    SELECT started_at FROM contexts WHERE space_id = ${spaceIdSql} AND owner_id = ${memberIdSql}
    UNION ALL
    SELECT context_started_at FROM share_requests
    WHERE context_space_id = ${spaceIdSql} AND recipient_id = ${memberIdSql} AND state = 'approved'`;
}

export function getReadableContext(
  manager: EntityManager,
  userId: string,
  contextId: string
): Promise<Context> {
  return getContextOrThrow(selectReadableContexts(manager, userId), contextId);
}

export function getOwnedContext(
  manager: EntityManager,
  userId: string,
  contextId: string
): Promise<Context> {
  return getContextOrThrow(selectOwnedContexts(manager, userId), contextId);
}

/** Like `getOwnedContext`, and locks the row until the transaction of `manager` ends. */
export function lockOwnedContext(
  manager: EntityManager,
  userId: string,
  contextId: string
): Promise<Context> {
  const query = selectOwnedContexts(manager, userId).setLock('pessimistic_write');
  return getContextOrThrow(query, contextId);
}

/** Yields the user's own readable contexts, oldest first. Each one's access is checked in turn. */
export async function* iterateOwnedContexts(
  manager: EntityManager,
  userId: string
): AsyncGenerator<Context> {
  const keys = await selectOwnedContexts(manager, userId)
    .select('context.id')
    .orderBy('context.startedAt')
    .getMany();
  for (const { id } of keys) {
    const context = await selectOwnedContexts(manager, userId).andWhere({ id }).getOne();
    if (context) {
      yield context;
    }
  }
}

/** Returns the ids of the users who can read the context. */
export async function listReaderIds(manager: EntityManager, contextId: string): Promise<string[]> {
  const readers = await manager.query<{ userId: string }[]>(
    `SELECT membership.user_id AS "userId"
     FROM contexts context JOIN memberships membership USING (workspace_id)
     WHERE context.id = $1 AND ${buildReadableCondition('context', 'membership.user_id')}`,
    [contextId]
  );
  return readers.map(reader => reader.userId);
}

function selectReadableContexts(
  manager: EntityManager,
  userId: string
): SelectQueryBuilder<Context> {
  return manager
    .createQueryBuilder(Context, 'context')
    .where(buildReadableCondition('context', ':userId'), { userId });
}

function selectOwnedContexts(manager: EntityManager, userId: string): SelectQueryBuilder<Context> {
  return selectReadableContexts(manager, userId).andWhere({ ownerId: userId });
}

async function getContextOrThrow(
  query: SelectQueryBuilder<Context>,
  contextId: string
): Promise<Context> {
  const context = await query.andWhere({ id: contextId }).getOne();
  if (!context) {
    throw new NotFoundError('context', contextId);
  }
  return context;
}
