import { isSmallTalk } from '../ask/questions/utterances.js';
import type { Participant } from '../authorization/chat-access.js';
import type { Message } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { startTimer } from './agent-timer.js';
import { agentMentionQueue } from './agent.queues.js';
import { getQuestionText } from './question-text.js';

/** Only typed messages are inspected for triggers, so an agent never triggers an agent. */
type TypedMessage = Pick<Message, 'authorId' | 'body' | 'mentions'>;

export interface AgentTrigger {
  kind: 'mention' | 'timer';
  memberId: string;
}

export function listAgentTriggers(
  message: TypedMessage,
  participants: Participant[]
): AgentTrigger[] {
  return participants.flatMap((member): AgentTrigger[] => {
    const mentions = message.mentions.filter(mention => mention.userId === member.id);
    if (member.isActive && mentions.some(mention => mention.isAgent)) {
      return [{ kind: 'mention', memberId: member.id }];
    }
    // In a two-person chat, a message for the author's own agent does not address the other person.
    const isDirect = participants.length === 2 && !message.mentions.some(({ isAgent }) => isAgent);
    const isAddressed = member.id !== message.authorId && (isDirect || mentions.length > 0);
    const startsTimer =
      isAddressed && member.agentAutoReply && !isSmallTalk(getQuestionText(message, member.id));
    return startsTimer ? [{ kind: 'timer', memberId: member.id }] : [];
  });
}

export async function scheduleAgentReplies(
  dependencies: Dependencies,
  transaction: Transaction,
  { chatId, sequence, createdAt }: Pick<Message, 'chatId' | 'sequence' | 'createdAt'>,
  triggers: AgentTrigger[]
): Promise<void> {
  for (const { kind, memberId } of triggers) {
    const payload = { chatId, memberId, sequence };
    if (kind === 'mention') {
      await transaction.enqueueJob(agentMentionQueue, payload);
    } else {
      await startTimer(dependencies, transaction, payload, createdAt);
    }
  }
}
