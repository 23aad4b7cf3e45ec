import { describe, expect, it } from 'vitest';

import { replyToMention } from '../../src/agent/mention-reply.service.js';
import { NOT_FOUND_TEXT } from '../../src/citations/answer.constants.js';
import {
  advanceAgentTimers,
  askAgent,
  connectToChat,
  createMention,
  postMessage,
  waitForAgentJobs,
} from '../support/chats.js';
import { useTestServer } from '../support/test-server.js';
import { createAgentChat, listAgentReplies, QUESTION, QUOTE } from './agent-chat.js';

const server = useTestServer();

describe('a mentioned agent', () => {
  it('emits agent:reply with the citations resolved for each reader', async () => {
    const { maya, theo, chat } = await createAgentChat();
    const asker = await connectToChat(maya, chat);
    const member = await connectToChat(theo, chat);

    await askAgent(maya, chat, theo, QUESTION);

    await expect
      .poll(() => [asker, member].flatMap(reader => reader.listPayloads('agent:reply')))
      .toMatchObject([
        { citations: [{ quote: QUOTE, canOpen: false }] },
        { citations: [{ quote: QUOTE, canOpen: true }] },
      ]);
  });

  it('does not also auto-reply', async () => {
    const { maya, theo, chat } = await createAgentChat();
    await askAgent(maya, chat, theo, QUESTION);

    await advanceAgentTimers(server.config.autoReplyDelayMs);

    expect(await listAgentReplies(maya, chat)).toHaveLength(1);
  });

  it('replies once when the message is resent after a restart', async () => {
    const { maya, theo, chat } = await createAgentChat();
    const fields = { clientId: 'client-1', mentions: [createMention(theo, { isAgent: true })] };
    await postMessage(maya, chat, QUESTION, fields);
    await server.restartApi();

    await postMessage(maya, chat, QUESTION, fields);
    await waitForAgentJobs();

    expect(await listAgentReplies(maya, chat)).toMatchObject([{ sequence: 2 }]);
  });

  it('replies once when its job is delivered again', async () => {
    const { maya, theo, chat } = await createAgentChat();
    await askAgent(maya, chat, theo, QUESTION);

    await replyToMention(server.dependencies, { chatId: chat.id, memberId: theo.id, sequence: 1 });

    expect(await listAgentReplies(maya, chat)).toHaveLength(1);
  });

  it('answers a follow-up to its previous reply', async () => {
    const { maya, theo, chat } = await createAgentChat();
    await askAgent(maya, chat, theo, QUESTION);

    const reply = await askAgent(maya, chat, theo, 'Who said that?');

    expect(reply.citations).toMatchObject([{ quote: QUOTE }]);
  });

  it('does not follow up on a reply from before a participant joined', async () => {
    const { maya, theo, priya, chat } = await createAgentChat();
    await askAgent(maya, chat, theo, QUESTION);
    const mentions = [createMention(priya)];
    await postMessage(maya, chat, '@Priya Nair', { mentions, addsMentionedMembers: true });

    const reply = await askAgent(priya, chat, theo, 'Who said that?');

    expect(reply.body).toBe(NOT_FOUND_TEXT);
  });

  it('stores a rating for the reader who gave it', async () => {
    const { maya, theo, chat } = await createAgentChat();
    const reply = await askAgent(maya, chat, theo, QUESTION);

    await maya.api.put(`/messages/${reply.id}/rating`).send({ rating: 'up' }).expect(204);

    expect(await listAgentReplies(maya, chat)).toMatchObject([{ rating: 'up' }]);
    expect(await listAgentReplies(theo, chat)).toMatchObject([{ rating: 'none' }]);
  });
});
