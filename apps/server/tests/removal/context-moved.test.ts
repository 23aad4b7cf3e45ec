import { expect, it } from 'vitest';

import { listMessages } from '../support/chats.js';
import { createReadyContext, getContext } from '../support/contexts.js';
import { listApprovals, listInbox } from '../support/sharing.js';
import { useTestServer } from '../support/test-server.js';
import { listTodos } from '../support/todos.js';
import { addMember, createSpace, createTeam } from '../support/users.js';
import { moveContexts } from '../support/workspaces.js';
import {
  askForCodeWord,
  createCitedContext,
  REMOVED_ANSWER,
  TYPED_MESSAGE,
} from './cited-context.js';

useTestServer();

/** Every reader is also a member of `destination`, so only the move can end their access. */
async function moveCitedContext() {
  const scenario = await createCitedContext();
  const { maya, theo, priya, context } = scenario;
  const { body: destination } = await theo.api.post('/workspaces').send({ name: 'Contoso' });
  await addMember(destination, maya);
  await addMember(destination, priya);
  await moveContexts(theo, [context], destination).expect(204);
  return { ...scenario, destination };
}

it('moves the context with its audio and index', async () => {
  const { theo, context, destination } = await moveCitedContext();

  expect(await getContext(theo, context.id)).toMatchObject({
    workspaceId: destination.id,
    hasAudio: true,
  });
  expect(await askForCodeWord(theo, destination)).toMatchObject({ answerStatus: 'answered' });
});

it('leaves nothing for Ask to find in the previous workspace', async () => {
  const { theo, workspace } = await moveCitedContext();

  expect(await askForCodeWord(theo, workspace)).toMatchObject({ answerStatus: 'not_found' });
});

it('clears the Space', async () => {
  const { owner, workspace } = await createTeam();
  const space = await createSpace(workspace);
  const context = await createReadyContext({ owner, workspace, spaceId: space.id });

  await moveContexts(owner, [context], owner.personalWorkspace).expect(204);

  expect(await getContext(owner, context.id)).toMatchObject({ spaceId: null });
});

it('moves the to-dos', async () => {
  const { theo, destination, listTeamTodos } = await moveCitedContext();

  expect(await listTodos(theo, destination)).toHaveLength(1);
  expect(await listTeamTodos()).toEqual([]);
});

it('cancels pending share requests', async () => {
  const { theo, workspace, destination } = await moveCitedContext();

  expect(await listApprovals(theo, workspace)).toEqual([]);
  expect(await listApprovals(theo, destination)).toEqual([]);
});

it('revokes approved shares', async () => {
  const { priya, context, destination } = await moveCitedContext();

  await priya.api.get(`/contexts/${context.id}`).expect(404);
  expect(await listInbox(priya, destination)).toEqual([]);
});

it('marks the answers that cite it as source_removed', async () => {
  const { listAnswers, codeWord } = await moveCitedContext();

  const answers = await listAnswers();

  expect(answers).toMatchObject([REMOVED_ANSWER, REMOVED_ANSWER]);
  expect(JSON.stringify(answers)).not.toContain(codeWord);
});

it('keeps typed messages', async () => {
  const { maya, chat } = await moveCitedContext();

  expect((await listMessages(maya, chat))[0]?.body).toBe(TYPED_MESSAGE);
});

it('unlinks a speaker who is not a member of the destination, and keeps the name', async () => {
  const { owner, member, workspace } = await createTeam();
  const context = await createReadyContext({ owner, workspace });
  await owner.api
    .patch(`/speakers/${context.speakers[0]?.id}`)
    .send({ userId: member.id })
    .expect(200);

  await moveContexts(owner, [context], owner.personalWorkspace).expect(204);

  const { speakers } = await getContext(owner, context.id);
  expect(speakers[0]).toMatchObject({ userId: null, name: member.displayName });
});

it('moves no context when one of them belongs to another member', async () => {
  const { owner, member, workspace } = await createTeam();
  const ownContext = await createReadyContext({ owner, workspace });
  const otherContext = await createReadyContext({ owner: member, workspace });

  await moveContexts(owner, [ownContext, otherContext], owner.personalWorkspace).expect(404);

  expect(await getContext(owner, ownContext.id)).toMatchObject({ workspaceId: workspace.id });
});
