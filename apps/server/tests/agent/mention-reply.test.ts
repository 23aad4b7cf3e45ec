import { describe, expect, it } from 'vitest';

import { draftReply, postReply } from '../../src/agent/agent-reply.js';
import { replyToMention } from '../../src/agent/mention-reply.service.js';
import { NOT_FOUND_TEXT, SOURCE_REMOVED_TEXT } from '../../src/citations/answer.constants.js';
import { Message } from '../../src/database/entities/index.js';
import { runTransaction } from '../../src/database/transaction.js';
import {
  advanceAgentTimers,
  askAgent,
  connectToChat,
  createChat,
  createMention,
  listChats,
  postMessage,
  setAutoReply,
  waitForAgentJobs,
} from '../support/chats.js';
import { createApprovedShare, createReadyContext } from '../support/contexts.js';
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

  it('stores a rating for the reader who gave it', async () => {
    const { maya, theo, chat } = await createAgentChat();
    const reply = await askAgent(maya, chat, theo, QUESTION);

    await maya.api.put(`/messages/${reply.id}/rating`).send({ rating: 'up' }).expect(204);

    expect(await listAgentReplies(maya, chat)).toMatchObject([{ rating: 'up' }]);
    expect(await listAgentReplies(theo, chat)).toMatchObject([{ rating: 'none' }]);
  });
});

describe('retrieval scope', () => {
  it.each([false, true])(
    'reveals nothing of a private context with agentAutoReply %s',
    async agentAutoReply => {
      const { maya, theo, workspace, chat } = await createAgentChat({ agentAutoReply });
      await createReadyContext({
        owner: theo,
        workspace,
        type: 'one_on_one',
        mayBePrivate: true,
        title: 'Pay review',
        segments: [{ speaker: theo.displayName, text: 'My salary is 95,000 euros.' }],
      });

      const reply = await askAgent(maya, chat, theo, 'What is the salary?');

      expect(reply).toMatchObject({ body: NOT_FOUND_TEXT, citations: [] });
    }
  );

  it('does not quote an unshared context without consent', async () => {
    const { maya, theo, chat } = await createAgentChat({ agentAutoReply: false });

    const reply = await askAgent(maya, chat, theo, QUESTION);

    expect(reply.body).toBe(NOT_FOUND_TEXT);
  });

  it("treats the member's own mention as consent", async () => {
    const { maya, theo, chat } = await createAgentChat({ agentAutoReply: false });

    await askAgent(theo, chat, theo, QUESTION);

    expect(await listAgentReplies(maya, chat)).toMatchObject([{ citations: [{ quote: QUOTE }] }]);
  });

  it('quotes without consent a context that every participant can read', async () => {
    const { maya, theo, chat, context } = await createAgentChat({ agentAutoReply: false });
    await createApprovedShare(context, maya);

    const reply = await askAgent(maya, chat, theo, QUESTION);

    expect(reply.citations).toMatchObject([{ quote: QUOTE, canOpen: true }]);
  });

  it('does not quote without consent a context that one participant cannot read', async () => {
    const { maya, theo, priya, workspace, context } = await createAgentChat({
      agentAutoReply: false,
    });
    await createApprovedShare(context, maya);
    const group = await createChat(workspace, maya, [theo, priya]);

    const reply = await askAgent(maya, group, theo, QUESTION);

    expect(reply.body).toBe(NOT_FOUND_TEXT);
  });

  it('does not pass on a context that its member only received', async () => {
    const { maya, priya, workspace, context } = await createAgentChat();
    await createApprovedShare(context, priya);
    await setAutoReply(workspace, priya, true);
    const chat = await createChat(workspace, maya, [priya]);

    const reply = await askAgent(maya, chat, priya, QUESTION);

    expect(reply.body).toBe(NOT_FOUND_TEXT);
  });

  it('does not post a draft after consent was withdrawn', async () => {
    const { maya, theo, workspace, chat } = await createAgentChat();
    const { id } = await postMessage(maya, chat, QUESTION);
    const question = await server.manager.findOneByOrFail(Message, { id });
    const draft = await draftReply(server.dependencies, theo.id, question);
    await setAutoReply(workspace, theo, false);

    const result = runTransaction(server.dependencies, transaction =>
      postReply(server.dependencies, transaction, draft!)
    );

    await expect(result).rejects.toThrow('access changed');
  });
});

describe('a cited context', () => {
  it('stays unreadable to a reader who sees its quote', async () => {
    const { maya, theo, chat, context } = await createAgentChat();
    await askAgent(maya, chat, theo, QUESTION);

    const response = await maya.api.get(`/contexts/${context.id}/segments`);

    expect(response.status).toBe(404);
  });

  it('leaves no quote in the messages or the chat list after its deletion', async () => {
    const { maya, theo, workspace, chat } = await createAgentChat();
    const segments = [{ speaker: theo.displayName, text: 'The code word is marzipan.' }];
    const context = await createReadyContext({ owner: theo, workspace, segments });
    await askAgent(maya, chat, theo, 'What is the code word?');

    await theo.api.delete(`/contexts/${context.id}`).expect(204);

    const replies = await listAgentReplies(maya, chat);
    expect(replies).toMatchObject([{ body: SOURCE_REMOVED_TEXT, citations: [] }]);
    expect(JSON.stringify([replies, await listChats(maya, workspace)])).not.toMatch(/marzipan/i);
  });

  it('is withdrawn from readers without access when it becomes private', async () => {
    const { maya, theo, chat, context } = await createAgentChat();
    await askAgent(maya, chat, theo, QUESTION);

    await theo.api.patch(`/contexts/${context.id}`).send({ isPrivate: true }).expect(200);

    expect(await listAgentReplies(maya, chat)).toMatchObject([{ body: SOURCE_REMOVED_TEXT }]);
    expect(await listAgentReplies(theo, chat)).toMatchObject([{ answerStatus: 'answered' }]);
  });
});
