import { getChatAccess, getRecipientIds } from '../authorization/chat-access.js';
import type { Dependencies } from '../dependencies.js';
import type { ReadState } from './chat-event.schemas.js';

/** Moves the user's read position forward, at most to the last message, and notifies their devices. */
export async function markChatRead(
  { dataSource: { manager }, realtime }: Dependencies,
  userId: string,
  { chatId, sequence }: ReadState
): Promise<void> {
  await getChatAccess(manager, userId, chatId);
  await manager.query(
    `UPDATE chat_participants
     SET last_read_sequence = GREATEST(last_read_sequence, LEAST($3, chat.last_sequence))
     FROM chats chat
     WHERE chat.id = $1 AND chat_id = $1 AND user_id = $2`,
    [chatId, userId, sequence]
  );
  realtime.emitEvent([userId], 'chat:read', { chatId, sequence });
}

export async function announceTyping(
  { dataSource: { manager }, realtime }: Dependencies,
  userId: string,
  chatId: string
): Promise<void> {
  const { participants } = await getChatAccess(manager, userId, chatId);
  realtime.emitEvent(getRecipientIds(participants, userId), 'typing', { chatId, userId });
}
