import { describe, expect, it } from 'vitest';

import { AgentTimer } from '../../src/database/entities/index.js';
import {
  connectToChat,
  createChat,
  createDirectChat,
  listChats,
  listMessages,
  postMessage,
  setAutoReply,
} from '../support/chats.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

const server = useTestServer();

/** Removes a connected member, and waits until the server has closed their socket. */
async function removeMember(workspace: { id: string }, owner: TestUser, member: TestUser) {
  const { socket } = await connectSocket(member);
  await owner.api.delete(`/workspaces/${workspace.id}/members/${member.id}`).expect(204);
  await expect.poll(() => socket.connected).toBe(false);
}

describe('a removed member', () => {
  it('gets no message, typing event or notification after reconnecting', async () => {
    const { maya, theo, workspace, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);
    await removeMember(workspace, maya, theo);
    const removed = await connectToChat(theo, chat);

    await sender.emitEvent('typing');
    await sender.sendMessage('After the removal');

    // Events reach a socket in order, so this sentinel arrives after any leaked event.
    server.dependencies.realtime.emitEvent([theo.id], 'chat:read', {
      chatId: chat.id,
      sequence: 0,
    });
    await expect
      .poll(() =>
        removed.events.map(({ name }) => name).filter(name => name !== 'cache:invalidate')
      )
      .toEqual(['chat:read']);
  });

  it('cannot send after reconnecting', async () => {
    const { maya, theo, workspace, chat } = await createDirectChat();
    await removeMember(workspace, maya, theo);
    const removed = await connectToChat(theo, chat);

    const acknowledgement = await removed.sendMessage('Still here?');

    expect(acknowledgement).toMatchObject({ error: { code: 'chat_not_found' } });
  });

  it('keeps their name on their typed messages', async () => {
    const { maya, theo, workspace, chat } = await createDirectChat();
    await postMessage(theo, chat, 'Goodbye');

    await removeMember(workspace, maya, theo);

    expect(await listMessages(maya, chat)).toMatchObject([
      { body: 'Goodbye', author: { displayName: 'Theo Lind' } },
    ]);
  });

  it('leaves every group', async () => {
    const { maya, theo, priya, workspace } = await createDirectChat();
    await createChat(workspace, priya, [maya, theo]);

    await removeMember(workspace, maya, theo);

    expect(await listChats(priya, workspace)).toMatchObject([
      { participantIds: [maya.id, priya.id] },
    ]);
  });

  it('loses their running agent timer', async () => {
    const { maya, theo, workspace, chat } = await createDirectChat();
    await setAutoReply(workspace, theo, true);
    await postMessage(maya, chat, 'When is the billing migration?');
    const countTimers = () => server.manager.countBy(AgentTimer, { chatId: chat.id });
    expect(await countTimers()).toBe(1);

    await removeMember(workspace, maya, theo);

    expect(await countTimers()).toBe(0);
  });
});

it("erases the text and name of a deleted account's messages", async () => {
  const { maya, theo, workspace, chat } = await createDirectChat();
  await postMessage(theo, chat, 'The code word is marzipan');

  await theo.api.delete('/me').expect(204);

  expect(await listMessages(maya, chat)).toMatchObject([{ body: '', author: null, sequence: 1 }]);
  expect(JSON.stringify(await listChats(maya, workspace))).not.toMatch(/marzipan|Theo/);
});
