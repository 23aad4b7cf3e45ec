import { expect, it } from 'vitest';

import { listMessages } from '../support/chats.js';
import { uploadCapture, waitForStatus } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { listItems } from '../support/lists.js';
import { listApprovals, listInbox } from '../support/sharing.js';
import { listTablesContaining } from '../support/tables.js';
import { useTestServer } from '../support/test-server.js';
import { listTodos } from '../support/todos.js';
import { createUser } from '../support/users.js';
import {
  askForCodeWord,
  createCitedContext,
  REMOVED_ANSWER,
  TYPED_MESSAGE,
} from './cited-context.js';

const server = useTestServer();

async function deleteCitedContext() {
  const scenario = await createCitedContext();
  await scenario.theo.api.delete(`/contexts/${scenario.context.id}`).expect(204);
  return scenario;
}

it('erases its text from every table, the index and answers included', async () => {
  const { codeWord } = await deleteCitedContext();

  expect(await listTablesContaining(codeWord)).toEqual([]);
});

it('erases the audio of a shared context', async () => {
  const { hasAudio } = await deleteCitedContext();

  await expect.poll(hasAudio).toBe(false);
});

it('leaves nothing for Ask to find', async () => {
  const { theo, workspace } = await deleteCitedContext();

  expect(await askForCodeWord(theo, workspace)).toMatchObject({ answerStatus: 'not_found' });
});

it('stores nothing from a job that was queued before the deletion', async () => {
  const owner = await createUser();
  await server.stopWorker();
  const deletedId = await uploadCapture({ owner, chunks: [encodeSpeech('Buy liquorice.')] });
  const laterId = await uploadCapture({ owner, chunks: [encodeSpeech('Buy bread.')] });
  await owner.api.delete(`/contexts/${deletedId}`).expect(204);

  await server.startWorker();
  await waitForStatus(owner, laterId, 'ready');

  expect(await listTablesContaining('liquorice')).toEqual([]);
});

it('refuses a late chunk', async () => {
  const { theo, context } = await deleteCitedContext();

  const response = await theo.api
    .put(`/contexts/${context.id}/chunks/0`)
    .type('application/octet-stream')
    .send(encodeSpeech('Late.'));

  expect(response.status).toBe(410);
});

it('erases the to-dos', async () => {
  const { theo, workspace, listTeamTodos } = await deleteCitedContext();

  expect(await listTodos(theo, workspace)).toEqual([]);
  expect(await listTeamTodos()).toEqual([]);
});

it('erases pending and approved share requests', async () => {
  const { theo, priya, workspace } = await deleteCitedContext();

  expect(await listApprovals(theo, workspace)).toEqual([]);
  expect(await listInbox(priya, workspace)).toEqual([]);
});

it('marks the answers that cite it as source_removed', async () => {
  const { listAnswers } = await deleteCitedContext();

  expect(await listAnswers()).toMatchObject([REMOVED_ANSWER, REMOVED_ANSWER]);
});

it('returns the quote from no list', async () => {
  const { maya, theo, priya, workspace, codeWord } = await deleteCitedContext();
  const paths = ['/ask-turns', '/chats', '/contexts', '/inbox', '/search?query=code word'];

  const lists = await Promise.all(
    [maya, theo, priya].flatMap(user => paths.map(path => listItems(user, path, workspace)))
  );

  expect(JSON.stringify(lists)).not.toContain(codeWord);
});

it('keeps typed messages', async () => {
  const { maya, chat } = await deleteCitedContext();

  expect((await listMessages(maya, chat))[0]?.body).toBe(TYPED_MESSAGE);
});
