import type { EntityManager } from 'typeorm';

import { getReadableContext } from '../authorization/context-access.js';
import {
  assertSpaceInWorkspace,
  assertWorkspaceMember,
} from '../authorization/workspace-access.js';
import { BadRequestError, NotFoundError } from '../http/errors.js';
import type { RetrievalScope } from '../retrieval/retrieval-scope.js';
import type { AskScope } from './ask.schemas.js';

/** Checks that the user can see the workspace, Space or context, and returns it as a scope. */
export async function authorizeScope(
  manager: EntityManager,
  userId: string,
  { workspaceId, scope, scopeId }: AskScope
): Promise<RetrievalScope> {
  await assertWorkspaceMember(manager, userId, workspaceId);
  const workspaceScope: RetrievalScope = {
    workspaceId,
    access: { kind: 'asker', askerId: userId },
  };
  if (scope === 'all') {
    return workspaceScope;
  }
  if (!scopeId) {
    throw new BadRequestError('invalid_request', `scopeId is required for scope ${scope}`);
  }
  if (scope === 'space') {
    await assertSpaceInWorkspace(manager, scopeId, workspaceId);
    return { ...workspaceScope, spaceId: scopeId };
  }
  const context = await getReadableContext(manager, userId, scopeId);
  if (context.workspaceId !== workspaceId) {
    throw new NotFoundError('context', scopeId);
  }
  return { ...workspaceScope, contextIds: [scopeId] };
}
