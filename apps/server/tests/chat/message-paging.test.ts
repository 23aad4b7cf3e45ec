import { describe, expect, it } from 'vitest';

import type { MessageView } from '../../src/chat/message.schemas.js';
import { connectToChat, createDirectChat, postMessage } from '../support/chats.js';
import { listAllPages } from '../support/lists.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

const server = useTestServer();

async function postNumberedMessages(author: TestUser, chat: { id: string }, messageCount: number) {
  const bodies = Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`);
  for (const body of bodies) {
    await postMessage(author, chat, body);
  }
  return bodies;
}

describe('paging', () => {
  it('returns pages of 30, 30, 30 and 10 when ten messages share a timestamp', async () => {
    const { maya, chat } = await createDirectChat();
    const bodies = await postNumberedMessages(maya, chat, 100);
    await server.manager.query(
      'UPDATE messages SET created_at = now() WHERE chat_id = $1 AND sequence BETWEEN 66 AND 75',
      [chat.id]
    );

    const pages: MessageView[][] = await listAllPages(maya, `/chats/${chat.id}/messages`);

    expect(pages.map(page => page.length)).toEqual([30, 30, 30, 10]);
    expect(pages.flat().map(message => message.body)).toEqual(bodies.toReversed());
  });

  it('returns 45 missed messages and a live one, in order and once each', async () => {
    const { maya, theo, chat } = await createDirectChat();
    const missedBodies = await postNumberedMessages(theo, chat, 45);
    const connection = await connectToChat(maya, chat);
    await postMessage(theo, chat, 'Live');
    await expect
      .poll(() => connection.listPayloads('message:new'))
      .toMatchObject([{ sequence: 46 }]);

    const pages: MessageView[][] = await listAllPages(maya, `/chats/${chat.id}/messages`);

    expect(pages.flat().map(message => message.body)).toEqual(['Live', ...missedBodies.reverse()]);
  });

  it('refuses a malformed cursor', async () => {
    const { maya, chat } = await createDirectChat();

    const response = await maya.api.get(`/chats/${chat.id}/messages?before=yesterday`);

    expect(response.status).toBe(400);
  });
});
