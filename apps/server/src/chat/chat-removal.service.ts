import { getRecipientIds, listParticipants } from '../authorization/chat-access.js';
import type { Transaction } from '../database/transaction.js';

/**
 * Ends a former member's agent timers and takes them out of the workspace's groups. They stay in
 * two-person chats, inactive, so that the other person keeps a named history.
 */
export async function endChatMembership(
  { manager }: Transaction,
  workspaceId: string,
  userId: string
): Promise<void> {
  await manager.query(
    `DELETE FROM agent_timers USING chats chat
     WHERE chat.id = chat_id AND chat.workspace_id = $1 AND member_id = $2`,
    [workspaceId, userId]
  );
  await manager.query(
    `DELETE FROM chat_participants USING chats chat
     WHERE chat.id = chat_id AND chat.workspace_id = $1 AND user_id = $2 AND chat.pair_key IS NULL`,
    [workspaceId, userId]
  );
}

/** Erases the text and author of the user's messages. The rows stay, so sequences have no gaps. */
export async function eraseUserMessages(
  { manager, emitEvent }: Transaction,
  userId: string
): Promise<void> {
  const chats = await manager.query<{ id: string }[]>(
    `WITH erased AS (
       UPDATE messages SET author_id = NULL, body = '', mentions = DEFAULT, time_zone = DEFAULT
       WHERE author_id = $1 RETURNING chat_id
     )
     SELECT DISTINCT chat_id AS id FROM erased`,
    [userId]
  );
  const chatIds = chats.map(chat => chat.id);
  const recipientIds = getRecipientIds(await listParticipants(manager, chatIds));
  emitEvent(recipientIds, 'cache:invalidate', { tags: ['Chats', 'Messages'] });
}
