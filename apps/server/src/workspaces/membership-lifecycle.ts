import { endChatMembership } from '../chat/chat-removal.service.js';
import { Invite, Membership, TopicShare } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';
import { announceWorkspaceChange, MEMBERSHIP_TAGS } from './workspace-events.js';

/** Adds the user to a locked workspace. A former member gets their contexts and chats back. */
export async function startMembership(
  transaction: Transaction,
  workspaceId: string,
  userId: string
): Promise<void> {
  await transaction.manager.upsert(
    Membership,
    { workspaceId, userId, role: 'member', status: 'active' },
    ['workspaceId', 'userId']
  );
  await announceWorkspaceChange(transaction, workspaceId, MEMBERSHIP_TAGS);
}

/** Removes the user from a locked workspace. Their contexts stay, and nobody can read them. */
export async function endMembership(
  transaction: Transaction,
  workspaceId: string,
  userId: string
): Promise<void> {
  const { manager } = transaction;
  await announceWorkspaceChange(transaction, workspaceId, MEMBERSHIP_TAGS);
  await manager.update(
    Membership,
    { workspaceId, userId },
    { status: 'removed', agentAutoReply: false }
  );
  // A former owner could otherwise rejoin with a code of their own.
  await manager.delete(Invite, { workspaceId, createdBy: userId });
  await manager.delete(TopicShare, { workspaceId, ownerId: userId });
  await manager.delete(TopicShare, { workspaceId, recipientId: userId });
  // Declined requests stay, so that they are not raised again if the user rejoins.
  await manager.query(
    `DELETE FROM share_requests request USING contexts context
     WHERE context.id = request.context_id AND context.workspace_id = $1
       AND $2 IN (context.owner_id, request.recipient_id) AND request.state <> 'declined'`,
    [workspaceId, userId]
  );
  await endChatMembership(transaction, workspaceId, userId);
}
