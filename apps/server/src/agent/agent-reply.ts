import { isDeepStrictEqual } from 'node:util';

import { Between, type EntityManager } from 'typeorm';

import { answerQuestion } from '../ask/answering.service.js';
import { findChatAccess, getRecipientIds, type ChatAccess } from '../authorization/chat-access.js';
import { createChatNotification } from '../chat/chat-notification.js';
import { appendMessage } from '../chat/message-store.js';
import { resolveMessages, type MessageRow } from '../chat/message-view.js';
import { storeAnswer, type AnswerDraft } from '../citations/answer-store.js';
import { Chat, Message } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import type { AgentAccess } from '../retrieval/retrieval-scope.js';
import { getQuestionText } from './question-text.js';

export interface ReplyDraft {
  question: Message;
  access: AgentAccess;
  answer: AnswerDraft;
}

/** Answers `question` as the member's agent. Null when the member or the asker has left. */
export async function draftReply(
  dependencies: Dependencies,
  memberId: string,
  question: Message
): Promise<ReplyDraft | null> {
  const { manager } = dependencies.dataSource;
  const { chatId, sequence, timeZone } = question;
  const chat = await findChatAccess(manager, memberId, chatId);
  const access = chat && getAgentAccess(chat, question);
  if (!chat || !access) {
    return null;
  }
  const previousReply = await findPreviousReply(manager, chat, sequence);
  const answer = await answerQuestion(dependencies, {
    workspaceId: chat.caller.workspaceId,
    access,
    question: getQuestionText(question, memberId),
    timeZone,
    previousAnswerId: previousReply?.answerId ?? undefined,
  });
  return { question, access, answer };
}

/** Blocks other appends to the chat until the transaction ends. */
export async function lockChat(manager: EntityManager, chatId: string): Promise<void> {
  await manager.findOne(Chat, { where: { id: chatId }, lock: { mode: 'for_no_key_update' } });
}

/** Posts the draft, at most once for each question. The caller holds the lock of `lockChat`. */
export async function postReply(
  { getNow }: Dependencies,
  transaction: Transaction,
  { question, access, answer }: ReplyDraft
): Promise<void> {
  const { manager } = transaction;
  const replyKey = { chatId: question.chatId, authorId: access.memberId, clientId: question.id };
  const chat = await findChatAccess(manager, access.memberId, question.chatId);
  if (!chat || (await manager.existsBy(Message, { ...replyKey, isAgent: true }))) {
    return;
  }
  if (!isDeepStrictEqual(getAgentAccess(chat, question), access)) {
    // The job's retry drafts the reply again, for the new readers or without the consent.
    throw new Error(`access changed while the agent answered messageId ${question.id}`);
  }
  const row = await appendMessage(manager, {
    ...replyKey,
    answerId: await storeAnswer(manager, answer),
    body: '',
    mentions: [],
    timeZone: question.timeZone,
    createdAt: getNow(),
  });
  await deliverReply(transaction, chat, row);
}

/** A follow-up repeats the earlier question's terms, so every participant must see that reply. */
function findPreviousReply(
  manager: EntityManager,
  { caller: member, participants }: ChatAccess,
  questionSequence: number
): Promise<Message | null> {
  const firstSharedSequence = Math.max(...participants.map(({ firstSequence }) => firstSequence));
  return manager.findOne(Message, {
    where: {
      chatId: member.chatId,
      authorId: member.id,
      isAgent: true,
      sequence: Between(firstSharedSequence, questionSequence),
    },
    order: { sequence: 'DESC' },
  });
}

function getAgentAccess(
  { caller: member, participants }: ChatAccess,
  { authorId: askerId }: Message
): AgentAccess | null {
  if (askerId === null || !getRecipientIds(participants).includes(askerId)) {
    return null;
  }
  return {
    kind: 'agent',
    memberId: member.id,
    askerId,
    // An inactive participant counts, because they read the chat again after rejoining.
    participantIds: participants.map(participant => participant.id),
    hasConsent: member.agentAutoReply || askerId === member.id,
  };
}

async function deliverReply(
  { manager, emitEvent }: Transaction,
  { caller: member, participants }: ChatAccess,
  row: MessageRow
): Promise<void> {
  for (const viewerId of getRecipientIds(participants)) {
    const isMember = viewerId === member.id;
    const heading = isMember ? 'Your agent replied' : `Agent for ${member.displayName}`;
    for (const message of await resolveMessages(manager, viewerId, [row])) {
      emitEvent([viewerId], 'agent:reply', message);
      emitEvent([viewerId], 'notification:new', {
        ...createChatNotification(member, heading, message.citations[0]?.quote ?? message.body),
        kind: isMember ? 'agent_replied' : 'message',
      });
    }
  }
}
