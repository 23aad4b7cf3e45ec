import { Message } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { draftReply, lockChat, postReply } from './agent-reply.js';
import type { AgentPayload } from './agent.queues.js';

export async function replyToMention(
  dependencies: Dependencies,
  { chatId, memberId, sequence }: AgentPayload
): Promise<void> {
  const question = await dependencies.dataSource.manager.findOneBy(Message, { chatId, sequence });
  const draft = question && (await draftReply(dependencies, memberId, question));
  if (!draft) {
    return;
  }
  await runTransaction(dependencies, async transaction => {
    await lockChat(transaction.manager, chatId);
    await postReply(dependencies, transaction, draft);
  });
}
