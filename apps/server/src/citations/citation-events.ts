import type { Transaction } from '../database/transaction.js';

/** Tells everyone who sees an answer citing the context that it may read differently now. */
export async function announceCitationChange(
  { manager, emitEvent }: Transaction,
  contextId: string
): Promise<void> {
  // An agent's answer can be in a chat with any member of its workspace.
  const viewers = await manager.query<{ userId: string; isAgent: boolean }[]>(
    `SELECT DISTINCT membership.user_id AS "userId", answer.is_agent AS "isAgent"
     FROM citations citation
     JOIN answers answer ON answer.id = citation.answer_id
     JOIN memberships membership ON membership.workspace_id = answer.workspace_id
     WHERE citation.context_id = $1 AND membership.status = 'active'
       AND (answer.is_agent OR membership.user_id = answer.user_id)`,
    [contextId]
  );
  const askerIds = viewers.filter(viewer => !viewer.isAgent).map(viewer => viewer.userId);
  const chatReaderIds = viewers.filter(viewer => viewer.isAgent).map(viewer => viewer.userId);
  emitEvent(askerIds, 'cache:invalidate', { tags: ['Ask'] });
  emitEvent(chatReaderIds, 'cache:invalidate', { tags: ['Chats', 'Messages'] });
}
