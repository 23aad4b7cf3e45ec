import type { EntityManager } from 'typeorm';

import type { ChatAccess } from '../authorization/chat-access.js';
import { listMemberIds } from '../authorization/workspace-access.js';
import { Chat, ChatParticipant } from '../database/entities/index.js';
import type { Mention, MessageView } from './message.schemas.js';

/** A mention of anyone outside the workspace is plain text, so its id is not returned. */
export async function listMentionedNonParticipantIds(
  manager: EntityManager,
  { caller, participants }: ChatAccess,
  mentions: Mention[]
): Promise<string[]> {
  const mentionedIds = mentions
    .map(mention => mention.userId)
    .filter(userId => !participants.some(participant => participant.id === userId));
  if (mentionedIds.length === 0) {
    return [];
  }
  const memberIds = await listMemberIds(manager, caller.workspaceId);
  return memberIds.filter(memberId => mentionedIds.includes(memberId));
}

/** Adds participants who can read the chat from the given message onward. */
export async function addParticipants(
  manager: EntityManager,
  { chatId, sequence }: MessageView,
  userIds: string[]
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  await manager.update(Chat, chatId, { pairKey: null });
  const readRange = { firstSequence: sequence, lastReadSequence: sequence - 1 };
  await manager
    .createQueryBuilder()
    .insert()
    .into(ChatParticipant)
    .values(userIds.map(userId => ({ chatId, userId, ...readRange })))
    .orIgnore()
    .execute();
}
