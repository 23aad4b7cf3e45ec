import { expect, it, onTestFinished } from 'vitest';

import { sendAutoReply } from '../../src/agent/auto-reply.service.js';
import { NOT_FOUND_TEXT } from '../../src/citations/answer.constants.js';
import {
  advanceAgentTimers,
  connectToChat,
  createChat,
  createMention,
  postMessage,
  setAutoReply,
} from '../support/chats.js';
import { useTestServer } from '../support/test-server.js';
import { createAgentChat, listAgentReplies, QUESTION, QUOTE } from './agent-chat.js';

const DELAY_MS = 120_000;

const server = useTestServer();

it('acceptance 9: replies with a label and a source after 2 minutes of silence', async () => {
  const { maya, theo, chat, context } = await createAgentChat();
  await postMessage(maya, chat, QUESTION);

  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toMatchObject([
    { agentOfUserId: theo.id, citations: [{ contextId: context.id, quote: QUOTE }] },
  ]);
});

it('does not reply before the delay has elapsed', async () => {
  const { maya, chat } = await createAgentChat();
  await postMessage(maya, chat, QUESTION);

  await advanceAgentTimers(DELAY_MS / 2);

  expect(await listAgentReplies(maya, chat)).toEqual([]);
});

it("is cancelled by the member's reply at 1:59", async () => {
  const { maya, theo, chat } = await createAgentChat();
  await postMessage(maya, chat, QUESTION);
  server.setClockOffset(119_000);

  await postMessage(theo, chat, 'Let me check.');
  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toEqual([]);
});

it("does not answer a later question when a cancelled timer's job runs", async () => {
  const { maya, theo, chat } = await createAgentChat();
  await postMessage(maya, chat, 'Where is the roadmap?');
  await postMessage(theo, chat, 'In the wiki.');
  server.setClockOffset(100_000);
  await postMessage(maya, chat, QUESTION);

  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toEqual([]);
});

it('does not reply while auto-reply is off', async () => {
  const { maya, chat } = await createAgentChat({ agentAutoReply: false });
  await postMessage(maya, chat, QUESTION);

  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toEqual([]);
});

it('does not reply when auto-reply was turned off during the delay', async () => {
  const { maya, theo, workspace, chat } = await createAgentChat();
  await postMessage(maya, chat, QUESTION);

  await setAutoReply(workspace, theo, false);
  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toEqual([]);
});

it('replies once to several messages, answering the one with evidence', async () => {
  const { maya, chat } = await createAgentChat();
  for (const body of ['Hi Theo', QUESTION, 'Dana keeps asking me.', 'Thanks!']) {
    await postMessage(maya, chat, body);
  }

  await advanceAgentTimers(DELAY_MS);
  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toMatchObject([{ citations: [{ quote: QUOTE }] }]);
});

it('gives the not-found sentence once to questions without evidence', async () => {
  const { maya, chat } = await createAgentChat();
  await postMessage(maya, chat, 'Who ordered the catering?');
  await postMessage(maya, chat, 'Where is the offsite?');

  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toMatchObject([{ body: NOT_FOUND_TEXT }]);
});

it.each(['Hi Theo, how are you?', 'Good night!', 'What’s up?', '👍', 'I ordered the catering.'])(
  'does not reply to "%s"',
  async body => {
    const { maya, chat } = await createAgentChat();
    await postMessage(maya, chat, body);

    await advanceAgentTimers(DELAY_MS);

    expect(await listAgentReplies(maya, chat)).toEqual([]);
  }
);

it('does not reply in a group without a mention', async () => {
  const { maya, theo, priya, workspace } = await createAgentChat();
  const group = await createChat(workspace, maya, [theo, priya]);
  await postMessage(maya, group, QUESTION);

  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, group)).toEqual([]);
});

it('replies in a group when its member is mentioned', async () => {
  const { maya, theo, priya, workspace } = await createAgentChat();
  const group = await createChat(workspace, maya, [theo, priya]);
  await postMessage(maya, group, `@Theo Lind ${QUESTION}`, { mentions: [createMention(theo)] });

  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(priya, group)).toMatchObject([{ citations: [{ quote: QUOTE }] }]);
});

it("does not trigger the other person's agent", async () => {
  const { maya, theo, workspace, chat } = await createAgentChat();
  await setAutoReply(workspace, maya, true);
  await postMessage(maya, chat, QUESTION);

  await advanceAgentTimers(DELAY_MS);
  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toMatchObject([{ agentOfUserId: theo.id }]);
});

it('notifies its member with the quote', async () => {
  const { maya, theo, chat } = await createAgentChat();
  const connection = await connectToChat(theo, chat);
  await postMessage(maya, chat, QUESTION);

  await advanceAgentTimers(DELAY_MS);

  await expect
    .poll(() => connection.listPayloads('notification:new').at(-1))
    .toMatchObject({ kind: 'agent_replied', chatId: chat.id, body: QUOTE });
});

it('survives a restart, and fires once with two workers', async () => {
  const { maya, chat } = await createAgentChat();
  await postMessage(maya, chat, QUESTION);
  await server.stopWorker();
  await server.restartApi();
  await server.startWorker();
  const firstWorker = server.worker;
  onTestFinished(() => firstWorker?.close());
  await server.startWorker();

  await advanceAgentTimers(DELAY_MS);

  expect(await listAgentReplies(maya, chat)).toHaveLength(1);
});

it('replies once when its job is delivered twice concurrently', async () => {
  const { maya, theo, chat } = await createAgentChat();
  const { sequence } = await postMessage(maya, chat, QUESTION);
  const runJob = () =>
    sendAutoReply(server.dependencies, { chatId: chat.id, memberId: theo.id, sequence });

  await Promise.all([runJob(), runJob()]);

  expect(await listAgentReplies(maya, chat)).toHaveLength(1);
});
