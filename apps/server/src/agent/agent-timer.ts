import type { Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { agentTimerQueue, type AgentPayload } from './agent.queues.js';

/** Starts the member's timer in the chat, unless one is running. */
export async function startTimer(
  { config }: Dependencies,
  { manager, enqueueJob }: Transaction,
  payload: AgentPayload,
  addressedAt: Date
): Promise<void> {
  const insertedRows = await manager.query<unknown[]>(
    `INSERT INTO agent_timers (chat_id, member_id, sequence) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING sequence`,
    [payload.chatId, payload.memberId, payload.sequence]
  );
  if (insertedRows.length > 0) {
    const startAfter = new Date(addressedAt.getTime() + config.autoReplyDelayMs);
    await enqueueJob(agentTimerQueue, payload, { startAfter });
  }
}
