import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { connectToChat, createDirectChat, listMessages, postMessage } from '../support/chats.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('sending', () => {
  it('delivers a message to the other participant', async () => {
    const { maya, theo, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);
    const receiver = await connectToChat(theo, chat);

    await sender.sendMessage('Lunch at noon?');

    await expect
      .poll(() => receiver.listPayloads('message:new'))
      .toMatchObject([{ authorId: maya.id, body: 'Lunch at noon?', sequence: 1, isAgent: false }]);
  });

  it('notifies the recipient and not the author', async () => {
    const { maya, theo, workspace, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);
    const receiver = await connectToChat(theo, chat);

    await sender.sendMessage('Lunch at noon?');

    await expect
      .poll(() => receiver.listPayloads('notification:new'))
      .toEqual([
        {
          kind: 'message',
          workspaceId: workspace.id,
          chatId: chat.id,
          title: 'Maya Okafor',
          body: 'Lunch at noon?',
        },
      ]);
    expect(sender.listPayloads('notification:new')).toEqual([]);
  });

  it('acknowledges a repeated clientId with the stored message', async () => {
    const { maya, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);
    const firstAcknowledgement = await sender.sendMessage('Hello', { clientId: 'client-1' });

    const secondAcknowledgement = await sender.sendMessage('Hello', { clientId: 'client-1' });

    expect(secondAcknowledgement).toEqual(firstAcknowledgement);
    expect(await listMessages(maya, chat)).toHaveLength(1);
  });

  it('delivers a message once when it is resent after a restart', async () => {
    const { maya, theo, chat } = await createDirectChat();
    await postMessage(maya, chat, 'First', { clientId: 'client-1' });
    await server.restartApi();
    const sender = await connectToChat(maya, chat);
    const receiver = await connectToChat(theo, chat);

    await sender.sendMessage('First', { clientId: 'client-1' });
    await sender.sendMessage('Second');

    await expect
      .poll(() => receiver.listPayloads('message:new'))
      .toMatchObject([{ body: 'Second', sequence: 2 }]);
  });

  it('keeps equal texts that have different client ids', async () => {
    const { maya, chat } = await createDirectChat();

    await postMessage(maya, chat, 'ok');
    await postMessage(maya, chat, 'ok');

    expect(await listMessages(maya, chat)).toMatchObject([{ body: 'ok' }, { body: 'ok' }]);
  });

  it('numbers concurrent and repeated sends without gaps', async () => {
    const { maya, chat } = await createDirectChat();
    const clientIds = ['a', 'b', 'a', 'c', 'b', 'd', 'a'];

    await Promise.all(clientIds.map(clientId => postMessage(maya, chat, 'Hello', { clientId })));

    const messages = await listMessages(maya, chat);
    expect(messages.map(message => message.sequence)).toEqual([1, 2, 3, 4]);
  });

  it("stores one socket's unacknowledged sends in the order emitted", async () => {
    const { maya, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);
    const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);

    await Promise.all(bodies.map(body => sender.sendMessage(body)));

    expect((await listMessages(maya, chat)).map(message => message.body)).toEqual(bodies);
  });

  it.each([
    ['blank', '  '],
    ['oversized', 'a'.repeat(4001)],
    ['U+0000', 'a\u0000b'],
  ])('rejects the %s body', async (_description, body) => {
    const { maya, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);

    const acknowledgement = await sender.sendMessage(body);

    expect(acknowledgement).toMatchObject({
      status: 'rejected',
      error: { code: 'invalid_request' },
    });
  });

  it('rejects an unknown time zone', async () => {
    const { maya, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);

    const acknowledgement = await sender.sendMessage('Hello', { timeZone: 'Europe/Atlantis' });

    expect(acknowledgement).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it.each([
    ['message:send', { clientId: 'client-1', body: 'Hello' }],
    ['chat:read', { sequence: 1 }],
    ['typing', {}],
  ])('rejects %s from a member outside the chat', async (eventName, fields) => {
    const { priya, chat } = await createDirectChat();
    const outsider = await connectToChat(priya, chat);

    const acknowledgement = await outsider.emitEvent(eventName, fields);

    expect(acknowledgement).toMatchObject({
      status: 'rejected',
      error: { code: 'chat_not_found' },
    });
  });

  it('reports a database error as a retryable failure', async () => {
    const { maya, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);
    const query = vi.spyOn(server.manager, 'query').mockRejectedValue(new Error('connection lost'));
    onTestFinished(() => query.mockRestore());

    const acknowledgement = await sender.sendMessage('Hello');

    expect(acknowledgement.status).toBe('failed');
  });

  it('relays typing to the other participant', async () => {
    const { maya, theo, chat } = await createDirectChat();
    const sender = await connectToChat(maya, chat);
    const receiver = await connectToChat(theo, chat);

    await sender.emitEvent('typing');

    await expect
      .poll(() => receiver.listPayloads('typing'))
      .toEqual([{ chatId: chat.id, userId: maya.id }]);
  });
});
