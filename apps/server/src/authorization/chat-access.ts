import type { EntityManager } from 'typeorm';

import { buildPersonColumns } from '../auth/person-sql.js';
import type { ParticipantView } from '../chat/chat.schemas.js';
import { NotFoundError } from '../http/errors.js';

export interface Participant extends ParticipantView {
  chatId: string;
  chatTitle: string | null;
  workspaceId: string;
  firstSequence: number;
}

export interface ChatAccess {
  caller: Participant;
  /** Includes the caller, and anyone who has left the workspace but not the chat. */
  participants: Participant[];
}

/** A user can use a chat as one of its participants with an active membership. */
export async function getChatAccess(
  manager: EntityManager,
  userId: string,
  chatId: string
): Promise<ChatAccess> {
  const access = await findChatAccess(manager, userId, chatId);
  if (!access) {
    throw new NotFoundError('chat', chatId);
  }
  return access;
}

export async function findChatAccess(
  manager: EntityManager,
  userId: string,
  chatId: string
): Promise<ChatAccess | null> {
  // With `= ANY` of one id, PostgreSQL would plan the join again for every message.
  const participants = await manager.query<Participant[]>(buildParticipantQuery('$1'), [chatId]);
  const caller = participants.find(({ id, isActive }) => id === userId && isActive);
  return caller ? { caller, participants } : null;
}

export function listParticipants(
  manager: EntityManager,
  chatIds: string[]
): Promise<Participant[]> {
  return manager.query<Participant[]>(buildParticipantQuery('ANY ($1)'), [chatIds]);
}

/** Returns the ids of the participants who receive the chat's events. */
export function getRecipientIds(participants: Participant[], excludedId?: string): string[] {
  return participants
    .filter(({ id, isActive }) => isActive && id !== excludedId)
    .map(({ id }) => id);
}

function buildParticipantQuery(chatIdSql: string): string {
  return `SELECT ${buildPersonColumns('person')}, membership.status = 'active' AS "isActive",
       membership.status = 'active' AND membership.agent_auto_reply AS "agentAutoReply",
       chat.id AS "chatId", chat.title AS "chatTitle", chat.workspace_id AS "workspaceId",
       participant.first_sequence AS "firstSequence"
     FROM chat_participants participant
     JOIN chats chat ON chat.id = participant.chat_id
     JOIN users person ON person.id = participant.user_id
     JOIN memberships membership USING (workspace_id, user_id)
     WHERE participant.chat_id = ${chatIdSql}
     ORDER BY participant.first_sequence, person.display_name, person.id`;
}
