import { MoreThanOrEqual, type EntityManager } from 'typeorm';

import { listParticipants } from '../authorization/chat-access.js';
import { AgentTimer, Message } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { draftReply, lockChat, postReply, type ReplyDraft } from './agent-reply.js';
import { startTimer } from './agent-timer.js';
import { listAgentTriggers } from './agent-triggers.js';
import type { AgentPayload } from './agent.queues.js';

/** Bounds the searches of one timer. */
const MAX_QUESTION_COUNT = 5;

/** Runs when a timer is due: rechecks every condition, and posts at most one reply. */
export async function sendAutoReply(
  dependencies: Dependencies,
  timer: AgentPayload
): Promise<void> {
  if (!(await dependencies.dataSource.manager.existsBy(AgentTimer, timer))) {
    return;
  }
  const messages = await listUnansweredMessages(dependencies.dataSource.manager, timer);
  const dueMessages = messages[0]?.sequence === timer.sequence ? messages : [];
  const draft = await draftBestReply(dependencies, timer.memberId, dueMessages);

  await runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    await lockChat(manager, timer.chatId);
    const { affected } = await manager.delete(AgentTimer, timer);
    if (affected === 0) {
      return;
    }
    const currentMessages = await listUnansweredMessages(manager, timer);
    if (draft && currentMessages.some(message => message.id === draft.question.id)) {
      await postReply(dependencies, transaction, draft);
    }
    // A message that arrived during the search found this timer running, and started none.
    const lastDueSequence = dueMessages.at(-1)?.sequence ?? timer.sequence;
    const nextMessage = currentMessages.find(message => message.sequence > lastDueSequence);
    if (nextMessage) {
      const { sequence, createdAt } = nextMessage;
      await startTimer(dependencies, transaction, { ...timer, sequence }, createdAt);
    }
  });
}

/** Lets the next message start a timer after this one's job has failed. */
export async function discardTimer(
  { dataSource }: Dependencies,
  timer: AgentPayload
): Promise<void> {
  await dataSource.manager.delete(AgentTimer, timer);
}

/** Returns the messages that still address the member and follow their last reply, oldest first. */
async function listUnansweredMessages(
  manager: EntityManager,
  { chatId, memberId, sequence }: AgentPayload
): Promise<Message[]> {
  const participants = await listParticipants(manager, [chatId]);
  const messages = await manager.find(Message, {
    where: { chatId, isAgent: false, sequence: MoreThanOrEqual(sequence) },
    order: { sequence: 'ASC' },
  });
  const lastReplyIndex = messages.findLastIndex(message => message.authorId === memberId);
  return messages
    .slice(lastReplyIndex + 1)
    .filter(message =>
      listAgentTriggers(message, participants).some(
        trigger => trigger.kind === 'timer' && trigger.memberId === memberId
      )
    );
}

/** Prefers the newest message with evidence, then the newest question. A statement gets no reply. */
async function draftBestReply(
  dependencies: Dependencies,
  memberId: string,
  messages: Message[]
): Promise<ReplyDraft | null> {
  let notFoundDraft: ReplyDraft | null = null;
  for (const message of messages.slice(-MAX_QUESTION_COUNT).reverse()) {
    const draft = await draftReply(dependencies, memberId, message);
    if (draft && draft.answer.citations.length > 0) {
      return draft;
    }
    if (draft?.answer.isQuestion) {
      notFoundDraft ??= draft;
    }
  }
  return notFoundDraft;
}
