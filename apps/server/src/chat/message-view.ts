import type { EntityManager } from 'typeorm';

import type { Person } from '../auth/auth.schemas.js';
import { buildPersonJson } from '../auth/person-sql.js';
import { resolveAnswers } from '../citations/answer-view.js';
import type { Message } from '../database/entities/index.js';
import type { MessageView } from './message.schemas.js';

export interface MessageRow extends Omit<Message, 'timeZone'> {
  author: Person | null;
}

/** The columns of a `MessageRow`, for a query that aliases `messages` as `message`. */
export const MESSAGE_COLUMNS = `
  message.id, message.chat_id AS "chatId", message.sequence, message.client_id AS "clientId",
  message.author_id AS "authorId", message.is_agent AS "isAgent", message.body, message.mentions,
  message.answer_id AS "answerId", message.created_at AS "createdAt",
  (SELECT ${buildPersonJson('person')} FROM users person WHERE id = message.author_id) AS author`;

/** Resolves the text and citations of agent messages for the viewer, in one query. */
export async function resolveMessages(
  manager: EntityManager,
  viewerId: string,
  rows: MessageRow[]
): Promise<MessageView[]> {
  const answerIds = rows.flatMap(row => row.answerId ?? []);
  const getAnswer = await resolveAnswers(manager, viewerId, answerIds);
  return rows.map(row => {
    if (!row.isAgent) {
      return toMessageView(row);
    }
    const { text, ...details } = getAnswer(row.answerId);
    return { ...toMessageView(row), ...details, body: text, agentOfUserId: row.authorId };
  });
}

/** The view of a typed message, which is the same for every viewer. */
export function toMessageView(row: MessageRow): MessageView {
  const { id, chatId, sequence, clientId, authorId, author, isAgent, body, mentions } = row;
  return {
    id,
    chatId,
    sequence,
    clientId,
    authorId,
    author,
    isAgent,
    body,
    mentions,
    createdAt: row.createdAt,
    agentOfUserId: null,
    answerStatus: null,
    emphasis: [],
    citations: [],
    rating: 'none',
  };
}
