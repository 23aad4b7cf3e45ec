import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { Acknowledgement, SendMessageInput } from '../../src/chat/chat-event.schemas.js';
import type { ChatView } from '../../src/chat/chat.schemas.js';
import type { MessageView } from '../../src/chat/message.schemas.js';
import { sendMessage } from '../../src/chat/send-message.service.js';
import { Membership } from '../../src/database/entities/index.js';
import { connectSocket } from './sockets.js';
import { getTestServer } from './test-server.js';
import { createTeam, type TestUser } from './users.js';

interface Resource {
  id: string;
}

export async function createChat(
  workspace: Resource,
  creator: TestUser,
  others: TestUser[]
): Promise<ChatView> {
  const body = { workspaceId: workspace.id, participantIds: others.map(user => user.id) };
  return (await creator.api.post('/chats').send(body).expect(200)).body;
}

/** A team in which Maya and Theo share a chat, and Priya is outside it. */
export async function createDirectChat() {
  const { owner: maya, member: theo, recipient: priya, workspace } = await createTeam();
  return { maya, theo, priya, workspace, chat: await createChat(workspace, maya, [theo]) };
}

/** Sends through the service, for tests that need no socket. */
export function postMessage(
  author: TestUser,
  chat: Resource,
  body: string,
  fields: Partial<SendMessageInput> = {}
) {
  const input = { chatId: chat.id, clientId: randomUUID(), body, ...fields };
  return sendMessage(getTestServer().dependencies, author.id, input);
}

export function createMention({ id, displayName }: TestUser, { isAgent = false } = {}) {
  return { userId: id, isAgent, text: isAgent ? `@Agent for ${displayName}` : `@${displayName}` };
}

/** Mentions the agent of `member`, and returns the newest message once the agent has run. */
export async function askAgent(
  asker: TestUser,
  chat: Resource,
  member: TestUser,
  question: string
) {
  const mention = createMention(member, { isAgent: true });
  await postMessage(asker, chat, `${mention.text} ${question}`, {
    mentions: [mention],
    addsMentionedMembers: true,
  });
  await waitForAgentJobs();
  return (await listMessages(asker, chat)).at(-1)!;
}

/** Returns the newest 100 messages, oldest first. */
export async function listMessages(viewer: TestUser, chat: Resource): Promise<MessageView[]> {
  const response = await viewer.api.get(`/chats/${chat.id}/messages?limit=100`).expect(200);
  return response.body.items.reverse();
}

export async function listChats(viewer: TestUser, workspace: Resource): Promise<ChatView[]> {
  return (await viewer.api.get(`/chats?workspaceId=${workspace.id}`).expect(200)).body.items;
}

export async function connectToChat(user: TestUser, chat: Resource) {
  const connection = await connectSocket(user);
  const emitEvent = (eventName: string, fields: object = {}): Promise<Acknowledgement> =>
    connection.socket.emitWithAck(eventName, { chatId: chat.id, ...fields });
  return {
    ...connection,
    emitEvent,
    sendMessage: (body: string, fields: Partial<SendMessageInput> = {}) =>
      emitEvent('message:send', { clientId: randomUUID(), body, ...fields }),
  };
}

export function setAutoReply(workspace: Resource, user: TestUser, agentAutoReply: boolean) {
  const membershipKey = { workspaceId: workspace.id, userId: user.id };
  return getTestServer().manager.update(Membership, membershipKey, { agentAutoReply });
}

/** Brings every stored timer `elapsedMs` closer to its due time, and runs those that are due. */
export async function advanceAgentTimers(elapsedMs: number) {
  const { manager, dependencies } = getTestServer();
  await manager.query(
    `UPDATE pgboss.job SET start_after = start_after - $1 * interval '1 millisecond'
     WHERE name = 'agent-timer'`,
    [elapsedMs]
  );
  dependencies.realtime.announceJob('agent-timer');
  await waitForAgentJobs();
}

export async function waitForAgentJobs() {
  const listDueJobs = () =>
    getTestServer().manager.query(
      `SELECT id FROM pgboss.job WHERE name LIKE 'agent-%'
         AND (state IN ('active', 'retry') OR (state = 'created' AND start_after <= now()))`
    );
  await expect.poll(listDueJobs).toEqual([]);
}
