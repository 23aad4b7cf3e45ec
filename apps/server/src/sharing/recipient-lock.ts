import type { EntityManager } from 'typeorm';

import type { TopicShare } from '../database/entities/index.js';
import { BadRequestError } from '../http/errors.js';
import { lockMembership } from '../workspaces/workspace-locks.js';

/** Asserts that the recipient is another member of the workspace, and blocks their removal. */
export async function lockRecipient(
  manager: EntityManager,
  { workspaceId, ownerId, recipientId }: Pick<TopicShare, 'workspaceId' | 'ownerId' | 'recipientId'>
): Promise<void> {
  if (recipientId === ownerId) {
    throw new BadRequestError('recipient_is_owner', `recipientId ${recipientId} is the owner`);
  }
  await lockMembership(manager, recipientId, workspaceId);
}
