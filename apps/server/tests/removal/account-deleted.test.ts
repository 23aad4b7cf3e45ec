import { expect, it } from 'vitest';

import {
  advanceAgentTimers,
  createDirectChat,
  listChats,
  listMessages,
  postMessage,
} from '../support/chats.js';
import { createReadyContext, getContext } from '../support/contexts.js';
import { listItems } from '../support/lists.js';
import { listInbox } from '../support/sharing.js';
import { connectSocket } from '../support/sockets.js';
import { listTablesContaining } from '../support/tables.js';
import { useTestServer } from '../support/test-server.js';
import { createTeam, createUser } from '../support/users.js';
import { removeMember } from '../support/workspaces.js';
import { createCitedContext, QUESTION, REMOVED_ANSWER } from './cited-context.js';

useTestServer();

async function deleteCitedAccount() {
  const scenario = await createCitedContext();
  await scenario.theo.api.delete('/me').expect(204);
  return scenario;
}

it("leaves the user's id only in other people's chats and mentions", async () => {
  const { theo } = await deleteCitedAccount();

  expect(await listTablesContaining(theo.id)).toEqual(['chats', 'messages']);
});

it("leaves the user's handle and identity in no table", async () => {
  const { theo } = await deleteCitedAccount();

  expect(await listTablesContaining(theo.handle)).toEqual([]);
});

it("leaves their context's id and text in no table", async () => {
  const { context, codeWord } = await deleteCitedAccount();

  expect(await listTablesContaining(context.id)).toEqual([]);
  expect(await listTablesContaining(codeWord)).toEqual([]);
});

it('erases the audio', async () => {
  const { hasAudio } = await deleteCitedAccount();

  await expect.poll(hasAudio).toBe(false);
});

it('erases contexts in a workspace that the user had left', async () => {
  const { maya, theo, workspace, codeWord } = await createCitedContext();
  await removeMember({ owner: maya, workspace }, theo).expect(204);

  await theo.api.delete('/me').expect(204);

  expect(await listTablesContaining(codeWord)).toEqual([]);
});

it('erases the to-dos', async () => {
  const { listTeamTodos } = await deleteCitedAccount();

  expect(await listTeamTodos()).toEqual([]);
});

it('erases the share requests', async () => {
  const { priya, workspace } = await deleteCitedAccount();

  expect(await listInbox(priya, workspace)).toEqual([]);
});

it('marks the answers that cite their context as source_removed', async () => {
  const { listAnswers } = await deleteCitedAccount();

  expect(await listAnswers()).toMatchObject([REMOVED_ANSWER, REMOVED_ANSWER]);
});

it('erases the text and author of typed messages', async () => {
  const { maya, chat } = await deleteCitedAccount();

  expect((await listMessages(maya, chat))[0]).toMatchObject({ body: '', author: null });
});

it('leaves their name and text out of the chat list', async () => {
  const { maya, theo, workspace, chat } = await createDirectChat();
  await postMessage(theo, chat, 'The code word is marzipan');

  await theo.api.delete('/me').expect(204);

  expect(JSON.stringify(await listChats(maya, workspace))).not.toMatch(/marzipan|Theo/);
});

it('ends the sessions and sockets of other devices', async () => {
  const user = await createUser();
  const otherDevice = await createUser({ handle: user.handle });
  const { socket } = await connectSocket(otherDevice);

  await user.api.delete('/me').expect(204);

  await otherDevice.api.get('/me').expect(401);
  await expect.poll(() => socket.connected).toBe(false);
});

it('cancels agent timers', async () => {
  const { maya, theo, chat } = await createCitedContext();
  await postMessage(maya, chat, QUESTION);
  await theo.api.delete('/me').expect(204);

  await advanceAgentTimers(120_000);

  expect((await listMessages(maya, chat)).at(-1)).toMatchObject({ isAgent: false });
});

it('gives the same identity an empty account at its next sign-in', async () => {
  const { theo } = await deleteCitedAccount();

  const newUser = await createUser({ handle: theo.handle });

  expect(await listItems(newUser, '/workspaces')).toMatchObject([{ isPersonal: true }]);
});

it('is refused, and erases nothing, while the user owns a workspace with members', async () => {
  const { owner } = await createTeam();
  const context = await createReadyContext({ owner });

  const response = await owner.api.delete('/me').expect(409);

  expect(response.body.error.code).toBe('workspace_has_members');
  await owner.api.get(`/contexts/${context.id}`).expect(200);
});

it("moves a former member's contexts to their personal workspace", async () => {
  const team = await createTeam();
  const { owner, member, recipient, workspace } = team;
  const context = await createReadyContext({ owner: member, workspace });
  await removeMember(team, member).expect(204);
  await removeMember(team, recipient).expect(204);

  await owner.api.delete('/me').expect(204);

  expect(await getContext(member, context.id)).toMatchObject({
    workspaceId: member.personalWorkspace.id,
  });
});
