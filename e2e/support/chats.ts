import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createSocketClient } from '../../apps/mobile/src/api/socketClient';
import { SERVER_URL, type TestUser } from './api';
import { createTeam } from './teams';

/** A new workspace in which Maya and Theo share a chat. */
export async function createDirectChat() {
  const { maya, theo, workspaceId } = await createTeam();
  const chat = await maya.api.post('/chats', { workspaceId, participantIds: [theo.id] });
  return { maya, theo, workspaceId, chatId: chat.id as string };
}

/** "Message 1" to "Message <count>". */
export function createBodies(count: number, prefix = 'Message') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

/** Sends `bodies` in order from a socket of `author`. */
export async function postMessages(author: TestUser, chatId: string, bodies: string[]) {
  const socket = createSocketClient(SERVER_URL);
  socket.connect(() => author.sessionToken);
  await expect.poll(() => socket.isConnected()).toBe(true);
  for (const body of bodies) {
    const message = { chatId, clientId: randomUUID(), body };
    expect(await socket.emitWithAck('message:send', message)).toMatchObject({ status: 'ok' });
  }
  socket.disconnect();
}
