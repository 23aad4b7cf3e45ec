import type { EntityManager } from 'typeorm';

import { assertWorkspaceMember, isWorkspaceMember } from '../authorization/workspace-access.js';
import { announceContextChange } from '../contexts/context-change.js';
import { lockContext } from '../contexts/context-lock.js';
import type { ContextView } from '../contexts/context.schemas.js';
import { getContext } from '../contexts/context.service.js';
import { Context, Space } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { assertNotDeleted } from './tombstones.js';
import { isUploadComplete } from './upload-state.js';
import type { NewContext } from './upload.schemas.js';

export async function createContext(
  dependencies: Dependencies,
  userId: string,
  newContext: NewContext
): Promise<ContextView> {
  const { id, workspaceId } = newContext;
  await runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    // Concurrent creates of one id run one at a time; no row exists to lock yet.
    await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [id]);
    const existingContext = await lockContext(manager, { id });
    await assertNotDeleted(manager, userId, id);
    await assertWorkspaceMember(manager, userId, workspaceId);

    if (!existingContext) {
      await insertContext(manager, userId, newContext);
    } else if (existingContext.ownerId !== userId) {
      throw new NotFoundError('context', id);
    } else if (await hasLostMembershipDuringUpload(manager, existingContext)) {
      await manager.update(Context, id, { workspaceId, spaceId: null });
    }
    await announceContextChange(transaction, id);
  });
  return getContext(dependencies, userId, id);
}

async function insertContext(
  manager: EntityManager,
  ownerId: string,
  { spaceId, isPrivate, ...fields }: NewContext
): Promise<void> {
  // The Space can be deleted while the phone is offline; the capture is then unfiled.
  const hasSpace =
    spaceId && (await manager.existsBy(Space, { id: spaceId, workspaceId: fields.workspaceId }));
  await manager.insert(Context, {
    ...fields,
    ownerId,
    spaceId: hasSpace ? spaceId : null,
    isPrivate: isPrivate ?? true,
    isPrivacyAuto: typeof isPrivate !== 'boolean',
  });
}

async function hasLostMembershipDuringUpload(
  manager: EntityManager,
  context: Context
): Promise<boolean> {
  return (
    !isUploadComplete(context) &&
    !(await isWorkspaceMember(manager, context.ownerId, context.workspaceId))
  );
}
