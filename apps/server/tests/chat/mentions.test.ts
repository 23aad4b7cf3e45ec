import { expect, it } from 'vitest';

import {
  connectToChat,
  createChat,
  createDirectChat,
  createMention,
  listChats,
  listMessages,
  postMessage,
} from '../support/chats.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

it('rejects an unconfirmed mention of a non-participant', async () => {
  const { maya, priya, chat } = await createDirectChat();
  const sender = await connectToChat(maya, chat);

  const acknowledgement = await sender.sendMessage('@Priya Nair', {
    mentions: [createMention(priya)],
  });

  expect(acknowledgement).toMatchObject({ error: { code: 'confirmation_required' } });
  expect(await listMessages(maya, chat)).toEqual([]);
});

it.each([
  ['member', false],
  ["member's agent", true],
])('shows the chat from the mention of a %s onward', async (_target, isAgent) => {
  const { maya, priya, chat } = await createDirectChat();
  await postMessage(maya, chat, 'Between the two of us');
  const mention = createMention(priya, { isAgent });

  await postMessage(maya, chat, mention.text, { mentions: [mention], addsMentionedMembers: true });

  const { body: page } = await priya.api.get(`/chats/${chat.id}/messages`);
  expect(page.items.at(-1).body).toBe(mention.text);
  expect(page.nextCursor).toBeNull();
});

it('counts only the visible messages as unread for an added member', async () => {
  const { maya, priya, workspace, chat } = await createDirectChat();
  await postMessage(maya, chat, 'Between the two of us');
  const mentions = [createMention(priya)];

  await postMessage(maya, chat, '@Priya Nair', { mentions, addsMentionedMembers: true });

  expect(await listChats(priya, workspace)).toMatchObject([{ unreadCount: 1, isGroup: true }]);
});

it('creates a new two-person chat after the old one became a group', async () => {
  const { maya, theo, priya, workspace, chat } = await createDirectChat();
  const mentions = [createMention(priya)];
  await postMessage(maya, chat, '@Priya Nair', { mentions, addsMentionedMembers: true });

  const newChat = await createChat(workspace, maya, [theo]);

  expect(newChat.participantIds).toEqual([maya.id, theo.id]);
});

it('never adds a user from outside the workspace', async () => {
  const { maya, theo, workspace, chat } = await createDirectChat();
  const mentions = [createMention(await createUser())];

  await postMessage(maya, chat, '@Someone', { mentions, addsMentionedMembers: true });

  expect(await listChats(maya, workspace)).toMatchObject([{ participantIds: [maya.id, theo.id] }]);
});

it('stores a mention whose text ends with a lone surrogate', async () => {
  const { maya, theo, chat } = await createDirectChat();
  const sender = await connectToChat(maya, chat);
  const text = '@Theo \uD83D';

  const acknowledgement = await sender.sendMessage(text, {
    mentions: [{ ...createMention(theo), text }],
  });

  expect(acknowledgement).toMatchObject({ message: { mentions: [{ text: '@Theo \uFFFD' }] } });
});
