import { describe, expect, it } from 'vitest';

import { draftReply, postReply } from '../../src/agent/agent-reply.js';
import { NOT_FOUND_TEXT, SOURCE_REMOVED_TEXT } from '../../src/citations/answer.constants.js';
import { Message } from '../../src/database/entities/index.js';
import { runTransaction } from '../../src/database/transaction.js';
import { askQuestion } from '../support/ask.js';
import {
  advanceAgentTimers,
  askAgent,
  connectToChat,
  createChat,
  createMention,
  listChats,
  postMessage,
  setAutoReply,
} from '../support/chats.js';
import { createApprovedShare, createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';
import { createAgentChat, listAgentReplies, QUESTION, QUOTE } from './agent-chat.js';

const server = useTestServer();

const SALARY_QUESTION = 'What is the salary?';

function createSalaryContext(
  owner: TestUser,
  workspace: { id: string },
  { mayBePrivate }: { mayBePrivate: boolean }
) {
  const segments = [{ speaker: owner.displayName, text: 'My salary is 95,000 euros.' }];
  const summary = { type: 'one_on_one', title: 'Pay review', mayBePrivate } as const;
  return createReadyContext({ owner, workspace, segments, ...summary });
}

describe('retrieval scope', () => {
  it.each([
    { trigger: 'a mention', isAgent: true, agentAutoReply: false },
    { trigger: 'a mention', isAgent: true, agentAutoReply: true },
    { trigger: 'its timer', isAgent: false, agentAutoReply: true },
  ])(
    'reveals nothing of a private context after $trigger with agentAutoReply $agentAutoReply',
    async ({ isAgent, agentAutoReply }) => {
      const { maya, theo, workspace, chat } = await createAgentChat({ agentAutoReply });
      await createSalaryContext(theo, workspace, { mayBePrivate: true });
      const asker = await connectToChat(maya, chat);

      await asker.sendMessage(SALARY_QUESTION, { mentions: [createMention(theo, { isAgent })] });
      await advanceAgentTimers(server.config.autoReplyDelayMs);

      await expect.poll(() => asker.listPayloads('notification:new')).toHaveLength(1);
      const replies = await listAgentReplies(maya, chat);
      expect(replies).toMatchObject([{ body: NOT_FOUND_TEXT, citations: [] }]);
      expect(JSON.stringify([replies, asker.events])).not.toMatch(/95,000|euros|Pay review/);
    }
  );

  it('quotes the same context when it is not private', async () => {
    const { maya, theo, workspace, chat } = await createAgentChat();
    await createSalaryContext(theo, workspace, { mayBePrivate: false });

    const reply = await askAgent(maya, chat, theo, SALARY_QUESTION);

    expect(reply.citations).toMatchObject([{ quote: 'My salary is 95,000 euros.' }]);
  });

  it('gives the not-found sentence where Ask offers an approximate match', async () => {
    const { maya, theo, workspace, chat } = await createAgentChat();
    const question = 'Is the billing migration risky for invoices?';
    const turn = await askQuestion(theo, question, { workspaceId: workspace.id });

    const reply = await askAgent(maya, chat, theo, question);

    expect(turn.answer).toMatch(/^This is the closest I found/);
    expect(reply).toMatchObject({ body: NOT_FOUND_TEXT, citations: [] });
  });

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

  it('does not quote a context that its member only received', async () => {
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
