import { randomUUID } from 'node:crypto';

import { sendAutoReply } from '../../src/agent/auto-reply.service.js';
import { markChatRead } from '../../src/chat/chat-activity.service.js';
import { createChat } from '../../src/chat/chat.service.js';
import { sendMessage } from '../../src/chat/send-message.service.js';
import { AgentTimer } from '../../src/database/entities/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { CHAT_SCRIPTS, type ChatScript } from './chat-scripts.js';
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
  const { config, dataSource } = dependencies;
  const { id: chatId } = await createChat(dependencies, users[handles[0]].id, {
    workspaceId: workspace.id,
    participantIds: handles.map(handle => users[handle].id),
    title,
  });

  for (const [minutesAgo, handle, body] of messages) {
    const authorId = users[handle].id;
    const sentAtMs = Date.now() - minutesAgo * 60_000;
    const input = { chatId, clientId: randomUUID(), body };
    const { sequence } = await sendMessage(freezeClock(dependencies, sentAtMs), authorId, input);
    await markChatRead(dependencies, authorId, { chatId, sequence });
    for (const timer of await dataSource.manager.findBy(AgentTimer, { chatId })) {
      const dueAtMs = sentAtMs + config.autoReplyDelayMs;
      await sendAutoReply(freezeClock(dependencies, dueAtMs), { ...timer });
    }
  }
}

function freezeClock(dependencies: Dependencies, timeMs: number): Dependencies {
  return { ...dependencies, getNow: () => new Date(timeMs) };
}
