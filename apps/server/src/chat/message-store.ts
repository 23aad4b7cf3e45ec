import type { EntityManager } from 'typeorm';

import type { Message } from '../database/entities/index.js';
import { NotFoundError } from '../http/errors.js';
import { MESSAGE_COLUMNS, type MessageRow } from './message-view.js';

export interface NewMessage extends Omit<Message, 'id' | 'sequence' | 'isAgent'> {
  authorId: string;
}

/**
 * Appends a message in one atomic statement, which also takes the chat's next sequence number and,
 * for a typed message, cancels its author's agent timer. A repeated `clientId` violates a unique
 * constraint and changes nothing.
 */
export async function appendMessage(
  manager: EntityManager,
  { chatId, authorId, clientId, body, mentions, timeZone, answerId, createdAt }: NewMessage
): Promise<MessageRow> {
  const [row] = await manager.query<MessageRow[]>(
    `WITH chat AS (
       UPDATE chats SET last_sequence = last_sequence + 1, last_activity_at = $8
       WHERE id = $1 RETURNING last_sequence
     ), cancelled_timer AS (
       DELETE FROM agent_timers WHERE chat_id = $1 AND member_id = $2 AND $7::uuid IS NULL
     )
     INSERT INTO messages AS message (
       chat_id, author_id, client_id, body, mentions, time_zone, answer_id, created_at,
       is_agent, sequence
     )
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $7 IS NOT NULL, last_sequence FROM chat
     RETURNING ${MESSAGE_COLUMNS}`,
    [chatId, authorId, clientId, body, JSON.stringify(mentions), timeZone, answerId, createdAt]
  );
  if (!row) {
    throw new NotFoundError('chat', chatId);
  }
  return row;
}

export async function findTypedMessage(
  manager: EntityManager,
  { chatId, authorId, clientId }: NewMessage
): Promise<MessageRow | undefined> {
  const [row] = await manager.query<MessageRow[]>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages message
     WHERE chat_id = $1 AND author_id = $2 AND client_id = $3 AND NOT is_agent`,
    [chatId, authorId, clientId]
  );
  return row;
}
