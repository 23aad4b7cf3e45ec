import type { EntityManager } from 'typeorm';

import { getChatAccess, getRecipientIds } from '../authorization/chat-access.js';
import { assertWorkspaceMember, listMemberIds } from '../authorization/workspace-access.js';
import { Chat } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { BadRequestError, NotFoundError } from '../http/errors.js';
import { getChat } from './chat-list.service.js';
import type { ChatView, CreateChatInput } from './chat.schemas.js';

/** Creates a chat of the user and `participantIds`. Two people get the chat that they share. */
export async function createChat(
  dependencies: Dependencies,
  userId: string,
  { workspaceId, participantIds, title }: CreateChatInput
): Promise<ChatView> {
  const { manager } = dependencies.dataSource;
  const userIds = [...new Set([userId, ...participantIds])].sort();
  await assertWorkspaceMember(manager, userId, workspaceId);
  await assertValidParticipants(manager, workspaceId, userIds);

  const pairKey = userIds.length === 2 ? userIds.join(':') : null;
  // The update of `pair_key` changes nothing; it makes the statement return an existing chat.
  const [chat] = await manager.query<[{ id: string }]>(
    `WITH chat AS (
       INSERT INTO chats (workspace_id, pair_key, title, last_activity_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (workspace_id, pair_key) DO UPDATE SET pair_key = excluded.pair_key
       RETURNING id
     ), participants AS (
       INSERT INTO chat_participants (chat_id, user_id, is_initiator)
       SELECT chat.id, user_id, user_id = $6 FROM chat, unnest($5::uuid[]) AS user_id
       ON CONFLICT (chat_id, user_id) DO UPDATE SET is_initiator = true WHERE excluded.is_initiator
     )
     SELECT id FROM chat`,
    [workspaceId, pairKey, pairKey ? null : title, dependencies.getNow(), userIds, userId]
  );
  return getChat(dependencies, userId, chat.id);
}

export async function renameChat(
  dependencies: Dependencies,
  userId: string,
  chatId: string,
  title: string | null
): Promise<ChatView> {
  const { dataSource, realtime } = dependencies;
  const { participants } = await getChatAccess(dataSource.manager, userId, chatId);
  await dataSource.manager.update(Chat, chatId, { title });
  realtime.emitEvent(getRecipientIds(participants), 'cache:invalidate', { tags: ['Chats'] });
  return getChat(dependencies, userId, chatId);
}

async function assertValidParticipants(
  manager: EntityManager,
  workspaceId: string,
  userIds: string[]
): Promise<void> {
  if (userIds.length < 2) {
    throw new BadRequestError('invalid_request', 'participantIds must include another member');
  }
  const memberIds = await listMemberIds(manager, workspaceId);
  const unknownId = userIds.find(userId => !memberIds.includes(userId));
  if (unknownId) {
    throw new NotFoundError('member', unknownId);
  }
}
