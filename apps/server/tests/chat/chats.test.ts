import { describe, expect, it } from 'vitest';

import {
  connectToChat,
  createChat,
  createDirectChat,
  listChats,
  postMessage,
} from '../support/chats.js';
import { useTestServer } from '../support/test-server.js';
import { createTeam, createUser } from '../support/users.js';

useTestServer();

describe('creating a chat', () => {
  it('returns one chat when two people create it concurrently', async () => {
    const { owner, member, workspace } = await createTeam();

    const [first, second] = await Promise.all([
      createChat(workspace, owner, [member]),
      createChat(workspace, member, [owner]),
    ]);

    expect(second.id).toBe(first.id);
  });

  it('creates a titled group that includes its creator', async () => {
    const { owner, member, recipient, workspace } = await createTeam();
    const participantIds = [member.id, recipient.id];

    const { body } = await owner.api
      .post('/chats')
      .send({ workspaceId: workspace.id, participantIds, title: 'Launch' });

    expect(body).toMatchObject({
      title: 'Launch',
      isGroup: true,
      participantIds: [owner.id, recipient.id, member.id],
    });
  });

  it('refuses a participant from outside the workspace', async () => {
    const { owner, workspace } = await createTeam();
    const outsider = await createUser();

    const response = await owner.api
      .post('/chats')
      .send({ workspaceId: workspace.id, participantIds: [outsider.id] });

    expect(response.body.error.code).toBe('member_not_found');
  });

  it('refuses a chat with no other participant', async () => {
    const { owner, workspace } = await createTeam();

    const response = await owner.api
      .post('/chats')
      .send({ workspaceId: workspace.id, participantIds: [owner.id] });

    expect(response.status).toBe(400);
  });
});

describe('the chat list', () => {
  it('lists an empty chat only for the person who started it', async () => {
    const { maya, theo, workspace } = await createDirectChat();

    expect(await listChats(maya, workspace)).toHaveLength(1);
    expect(await listChats(theo, workspace)).toEqual([]);
  });

  it('orders chats by their last message', async () => {
    const { maya, priya, workspace, chat } = await createDirectChat();
    await postMessage(maya, await createChat(workspace, maya, [priya]), 'Earlier');
    await postMessage(maya, chat, 'Later');

    const chats = await listChats(maya, workspace);

    expect(chats.map(({ lastMessage }) => lastMessage?.body)).toEqual(['Later', 'Earlier']);
  });

  it('omits the chats of other workspaces', async () => {
    const { maya } = await createDirectChat();

    expect(await listChats(maya, maya.personalWorkspace)).toEqual([]);
  });

  it('shows a new title to every participant', async () => {
    const { maya, theo, priya, workspace } = await createDirectChat();
    const group = await createChat(workspace, theo, [maya, priya]);

    await maya.api.patch(`/chats/${group.id}`).send({ title: 'Launch' }).expect(200);

    expect(await listChats(theo, workspace)).toMatchObject([{ title: 'Launch' }]);
  });
});

describe('unread counts', () => {
  it("counts only other people's messages", async () => {
    const { maya, theo, workspace, chat } = await createDirectChat();
    await postMessage(theo, chat, 'One');
    await postMessage(maya, chat, 'Two');

    expect(await listChats(maya, workspace)).toMatchObject([{ unreadCount: 1 }]);
  });

  it('sums the chats of a workspace', async () => {
    const { maya, theo, priya, workspace, chat } = await createDirectChat();
    await postMessage(theo, chat, 'One');
    await postMessage(priya, await createChat(workspace, priya, [maya]), 'Two');

    const response = await maya.api.get(`/chats/unread-count?workspaceId=${workspace.id}`);

    expect(response.body).toEqual({ unreadCount: 2 });
  });

  it('never moves the read position backward', async () => {
    const { maya, theo, workspace, chat } = await createDirectChat();
    await postMessage(theo, chat, 'One');
    await postMessage(theo, chat, 'Two');
    const connection = await connectToChat(maya, chat);

    await connection.emitEvent('chat:read', { sequence: 2 });
    await connection.emitEvent('chat:read', { sequence: 1 });

    expect(await listChats(maya, workspace)).toMatchObject([{ unreadCount: 0 }]);
  });

  it('does not mark future messages as read', async () => {
    const { maya, theo, workspace, chat } = await createDirectChat();
    const connection = await connectToChat(maya, chat);
    await connection.emitEvent('chat:read', { sequence: 50 });

    await postMessage(theo, chat, 'One');

    expect(await listChats(maya, workspace)).toMatchObject([{ unreadCount: 1 }]);
  });

  it("sends the read position to the reader's other devices", async () => {
    const { maya, theo, chat } = await createDirectChat();
    await postMessage(theo, chat, 'One');
    const phone = await connectToChat(maya, chat);
    const tablet = await connectToChat(maya, chat);

    await phone.emitEvent('chat:read', { sequence: 1 });

    await expect
      .poll(() => tablet.listPayloads('chat:read'))
      .toEqual([{ chatId: chat.id, sequence: 1 }]);
  });
});
