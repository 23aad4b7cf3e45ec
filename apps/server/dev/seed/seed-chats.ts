import { randomUUID } from 'node:crypto';

import { sendAutoReply } from '../../src/agent/auto-reply.service.js';
import { markChatRead } from '../../src/chat/chat-activity.service.js';
import { createChat } from '../../src/chat/chat.service.js';
import { sendMessage } from '../../src/chat/send-message.service.js';
import { AgentTimer, Message } from '../../src/database/entities/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { CHAT_SCRIPTS, type ChatScript } from './chat-scripts.js';
import { freezeClock } from './frozen-clock.js';
import type { SeededTeam } from './seed-team.js';

export async function seedChats(dependencies: Dependencies, team: SeededTeam): Promise<void> {
  for (const script of CHAT_SCRIPTS) {
    await seedChat(dependencies, team, script);
  }
}

/** Replays a script through the real services, so an agent's reply is a real answer. */
async function seedChat(
  dependencies: Dependencies,
  { workspace, users }: SeededTeam,
  { handles, title, messages }: ChatScript
): Promise<void> {
  const { id: chatId } = await createChat(dependencies, users[handles[0]].id, {
    workspaceId: workspace.id,
    participantIds: handles.map(handle => users[handle].id),
    title,
  });

  for (const [minutesAgo, handle, body] of messages) {
    const authorId = users[handle].id;
    const sentAtMs = Date.now() - minutesAgo * 60_000;
    await runDueTimers(dependencies, chatId, sentAtMs);
    const input = { chatId, clientId: randomUUID(), body };
    const { sequence } = await sendMessage(freezeClock(dependencies, sentAtMs), authorId, input);
    await markChatRead(dependencies, authorId, { chatId, sequence });
  }
}

/** Runs the chat's agent timers that are due by `timeMs`, each at its due time. */
async function runDueTimers(
  dependencies: Dependencies,
  chatId: string,
  timeMs: number
): Promise<void> {
  const { manager } = dependencies.dataSource;
  for (const { memberId, sequence } of await manager.findBy(AgentTimer, { chatId })) {
    const { createdAt } = await manager.findOneByOrFail(Message, { chatId, sequence });
    const dueAtMs = createdAt.getTime() + dependencies.config.autoReplyDelayMs;
    if (dueAtMs <= timeMs) {
      await sendAutoReply(freezeClock(dependencies, dueAtMs), { chatId, memberId, sequence });
    }
  }
}
