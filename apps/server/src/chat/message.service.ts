import { findChatAccess, getChatAccess } from '../authorization/chat-access.js';
import { rateAnswer } from '../citations/answer-store.js';
import { Message } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import type { Page } from '../http/pagination.js';
import { MESSAGE_COLUMNS, resolveMessages, type MessageRow } from './message-view.js';
import type { ListMessagesQuery, MessageView } from './message.schemas.js';

export async function listMessages(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  chatId: string,
  { before, limit }: ListMessagesQuery
): Promise<Page<MessageView>> {
  const { firstSequence } = (await getChatAccess(manager, userId, chatId)).caller;
  const rows = await manager.query<MessageRow[]>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages message
     WHERE chat_id = $1 AND sequence >= $2 AND ($3::integer IS NULL OR sequence < $3)
     ORDER BY sequence DESC
     LIMIT $4`,
    [chatId, firstSequence, before, limit]
  );
  const oldestSequence = rows.at(-1)?.sequence ?? firstSequence;
  return {
    items: await resolveMessages(manager, userId, rows),
    nextCursor: oldestSequence > firstSequence ? String(oldestSequence) : null,
  };
}

export async function rateMessage(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  messageId: string,
  rating: MessageView['rating']
): Promise<void> {
  const message = await manager.findOneBy(Message, { id: messageId });
  const access = message && (await findChatAccess(manager, userId, message.chatId));
  if (!message?.answerId || !access || message.sequence < access.caller.firstSequence) {
    throw new NotFoundError('message', messageId);
  }
  await rateAnswer(manager, message.answerId, userId, rating);
}
