import type { EntityManager } from 'typeorm';

import { listParticipants } from '../authorization/chat-access.js';
import {
  assertMemberWhenEmpty,
  assertWorkspaceMember,
  buildMemberCondition,
} from '../authorization/workspace-access.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { createPage, type Page, type WorkspacePageQuery } from '../http/pagination.js';
import { MAX_UNREAD_COUNT, type ChatView } from './chat.schemas.js';
import { MESSAGE_COLUMNS, resolveMessages, type MessageRow } from './message-view.js';

interface ChatRow extends Omit<ChatView, 'participantIds' | 'participants' | 'lastMessage'> {
  lastSequence: number;
}

/** Selects the chats that the user `$1` can read. */
const FROM_READABLE_CHATS = `
  FROM chat_participants viewer JOIN chats chat ON chat.id = viewer.chat_id
  WHERE viewer.user_id = $1 AND ${buildMemberCondition('chat.workspace_id', '$1')}`;

const UNREAD_COUNT = `(
  SELECT count(*)::integer FROM messages message
  WHERE message.chat_id = chat.id
    AND message.sequence > GREATEST(
      viewer.last_read_sequence, chat.last_sequence - ${MAX_UNREAD_COUNT}
    )
    AND (message.is_agent OR message.author_id <> viewer.user_id)
)`;

const CHAT_COLUMNS = `
  chat.id, chat.workspace_id AS "workspaceId", chat.title, chat.pair_key IS NULL AS "isGroup",
  chat.last_sequence AS "lastSequence", chat.last_activity_at AS "lastActivityAt",
  viewer.last_read_sequence AS "lastReadSequence", ${UNREAD_COUNT} AS "unreadCount"`;

export async function listChats(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  { workspaceId, before, limit }: WorkspacePageQuery
): Promise<Page<ChatView>> {
  const rows = await manager.query<ChatRow[]>(
    `SELECT ${CHAT_COLUMNS} ${FROM_READABLE_CHATS}
       AND chat.workspace_id = $2 AND (chat.last_sequence > 0 OR viewer.is_initiator)
       AND ($3::timestamptz IS NULL OR (chat.last_activity_at, chat.id) < ($3, $4))
     ORDER BY chat.last_activity_at DESC, chat.id DESC
     LIMIT $5`,
    [userId, workspaceId, before?.timestamp, before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(manager, userId, workspaceId, rows);
  const page = createPage(rows, limit, row => ({ timestamp: row.lastActivityAt, id: row.id }));
  return { ...page, items: await resolveChats(manager, userId, page.items) };
}

export async function getChat(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  chatId: string
): Promise<ChatView> {
  const rows = await manager.query<ChatRow[]>(
    `SELECT ${CHAT_COLUMNS} ${FROM_READABLE_CHATS} AND chat.id = $2`,
    [userId, chatId]
  );
  const [chat] = await resolveChats(manager, userId, rows);
  if (!chat) {
    throw new NotFoundError('chat', chatId);
  }
  return chat;
}

export async function countUnreadMessages(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  workspaceId: string
): Promise<{ unreadCount: number }> {
  await assertWorkspaceMember(manager, userId, workspaceId);
  const [row] = await manager.query<{ total: number | null }[]>(
    `SELECT sum(${UNREAD_COUNT})::integer AS total ${FROM_READABLE_CHATS}
       AND chat.workspace_id = $2 AND chat.last_sequence > viewer.last_read_sequence`,
    [userId, workspaceId]
  );
  return { unreadCount: row?.total ?? 0 };
}

async function resolveChats(
  manager: EntityManager,
  userId: string,
  rows: ChatRow[]
): Promise<ChatView[]> {
  const chatIds = rows.map(row => row.id);
  const [allParticipants, messageRows] = await Promise.all([
    listParticipants(manager, chatIds),
    manager.query<MessageRow[]>(
      `SELECT ${MESSAGE_COLUMNS}
       FROM unnest($1::uuid[], $2::integer[]) AS last_message (chat_id, sequence)
       JOIN messages message USING (chat_id, sequence)`,
      [chatIds, rows.map(row => row.lastSequence)]
    ),
  ]);
  const lastMessages = await resolveMessages(manager, userId, messageRows);
  return rows.map(row => {
    const participants = allParticipants.filter(participant => participant.chatId === row.id);
    return {
      ...row,
      participants,
      participantIds: participants.map(participant => participant.id),
      lastMessage: lastMessages.find(message => message.chatId === row.id) ?? null,
    };
  });
}
