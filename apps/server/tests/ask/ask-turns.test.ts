import { describe, expect, it } from 'vitest';

import { answerQuestion } from '../../src/ask/answering.service.js';
import { storeAnswer } from '../../src/citations/answer-store.js';
import { Answer } from '../../src/database/entities/index.js';
import { askQuestion, listQuotes, parseSegments } from '../support/ask.js';
import { createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { createSpace, createTeam, createUser, type TestUser } from '../support/users.js';

const server = useTestServer();
const QUESTION = 'What is the code word?';
const CORRECTED_ANSWER = 'A source was edited after this answer. It now reads:';
const segments = parseSegments(
  'Dana: The code word is marzipan until Friday.',
  "Dana: Let's rotate it."
);

async function createCitedContext() {
  const owner = await createUser();
  const decisions = [{ text: 'Rotate marzipan', segmentIndex: 1 }];
  const context = await createReadyContext({ owner, segments, decisions, topicTags: ['marzipan'] });
  return { owner, context, turn: await askQuestion(owner, QUESTION) };
}

function draftAnswer(user: TestUser) {
  return answerQuestion(server.dependencies, {
    workspaceId: user.personalWorkspace.id,
    access: { kind: 'asker', askerId: user.id },
    question: QUESTION,
    timeZone: 'UTC',
  });
}

async function listHistory(user: TestUser, query = {}) {
  const workspaceId = user.personalWorkspace.id;
  return (
    await user.api
      .get('/ask-turns')
      .query({ workspaceId, ...query })
      .expect(200)
  ).body;
}

describe('scope', () => {
  it('acceptance 7: cites only the contexts of the Space', async () => {
    const owner = await createUser();
    const { id: spaceId } = await createSpace(owner.personalWorkspace);
    const first = await createReadyContext({ owner, segments, spaceId });
    const second = await createReadyContext({ owner, segments, spaceId });
    await createReadyContext({ owner, segments });

    const { citations } = await askQuestion(owner, QUESTION, { scope: 'space', scopeId: spaceId });

    expect(new Set(citations.map(({ contextId }) => contextId))).toEqual(
      new Set([first.id, second.id])
    );
  });

  it('answers "Summarize this" from the context of the scope', async () => {
    const { owner, context } = await createCitedContext();
    await createReadyContext({ owner, decisions: [{ text: 'Lower the fee', segmentIndex: 0 }] });

    const turn = await askQuestion(owner, 'Summarize this', {
      scope: 'context',
      scopeId: context.id,
    });

    expect(listQuotes(turn)).toEqual(["Let's rotate it."]);
  });

  it('applies access before the limit on passages', async () => {
    const { owner, member, workspace } = await createTeam();
    const readable = await createReadyContext({ owner, workspace, segments });
    const betterMatches = parseSegments(...Array(300).fill('Dana: The code word, the code word.'));
    await createReadyContext({ owner: member, workspace, segments: betterMatches });

    const { citations } = await askQuestion(owner, QUESTION, { workspaceId: workspace.id });

    expect(new Set(citations.map(({ contextId }) => contextId))).toEqual(new Set([readable.id]));
  });

  it('rejects a Space scope without scopeId', async () => {
    const { api, personalWorkspace } = await createUser();
    const body = {
      workspaceId: personalWorkspace.id,
      scope: 'space',
      question: QUESTION,
      timeZone: 'UTC',
    };

    const response = await api.post('/ask').send(body);

    expect(response.status).toBe(400);
  });
});

describe('history', () => {
  it('lists turns newest first, in pages', async () => {
    const owner = await createUser();
    for (const question of ['First?', 'Second?', 'Third?']) await askQuestion(owner, question);

    const firstPage = await listHistory(owner, { limit: 2 });
    const secondPage = await listHistory(owner, { limit: 2, before: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ question: 'Third?' }, { question: 'Second?' }]);
    expect(secondPage).toMatchObject({ items: [{ question: 'First?' }], nextCursor: null });
  });

  it('keeps the latest rating', async () => {
    const { owner, turn } = await createCitedContext();

    await owner.api.put(`/ask-turns/${turn.id}/rating`).send({ rating: 'up' });
    await owner.api.put(`/ask-turns/${turn.id}/rating`).send({ rating: 'down' });

    expect((await listHistory(owner)).items).toMatchObject([{ rating: 'down' }]);
  });
});

describe('a corrected source', () => {
  const text = 'The code word is nougat.';

  it('removes the former text of the segment from an earlier answer', async () => {
    const { owner, turn } = await createCitedContext();

    await owner.api.patch(`/segments/${turn.citations[0]?.segmentId}`).send({ text }).expect(200);

    expect((await listHistory(owner)).items).toMatchObject([
      { answer: CORRECTED_ANSWER, emphasis: [], suggestions: [] },
    ]);
  });

  it('removes a deleted point from an earlier answer', async () => {
    const { owner, context } = await createCitedContext();
    await askQuestion(owner, 'What did we decide?');

    await owner.api.delete(`/points/${context.points[0]?.id}`).expect(204);

    expect((await listHistory(owner)).items[0].answer).toBe(CORRECTED_ANSWER);
  });

  it('keeps an earlier answer that cites another context', async () => {
    const { owner, turn } = await createCitedContext();
    const other = await createReadyContext({ owner, segments });

    await owner.api.patch(`/segments/${other.segments[0]?.id}`).send({ text }).expect(200);

    expect((await listHistory(owner)).items[0].answer).toBe(turn.answer);
  });

  it('removes the former text from an answer that is stored after the correction', async () => {
    const { owner, turn } = await createCitedContext();
    const draft = await draftAnswer(owner);
    await owner.api.patch(`/segments/${turn.citations[0]?.segmentId}`).send({ text }).expect(200);

    const id = await server.manager.transaction(manager => storeAnswer(manager, draft));

    const { content } = await server.manager.findOneByOrFail(Answer, { id });
    expect(content?.text).toBe(CORRECTED_ANSWER);
  });

  it('shows its new text in an earlier quote', async () => {
    const { owner, turn } = await createCitedContext();

    await owner.api.patch(`/segments/${turn.citations[0]?.segmentId}`).send({ text }).expect(200);

    expect(listQuotes((await listHistory(owner)).items[0])[0]).toBe(text);
  });
});

describe('a deleted source', () => {
  it('leaves no text in the stored answer', async () => {
    const { owner, context } = await createCitedContext();

    await owner.api.delete(`/contexts/${context.id}`).expect(204);

    expect(await server.manager.findBy(Answer, { userId: owner.id })).toMatchObject([
      { content: null },
    ]);
  });

  it('is not found by a follow-up', async () => {
    const { owner, context, turn } = await createCitedContext();
    await owner.api.delete(`/contexts/${context.id}`).expect(204);

    const followUp = await askQuestion(owner, 'Until when?', { previousTurnId: turn.id });

    expect(followUp.answerStatus).toBe('not_found');
  });

  it('erases an answer that was composed before the deletion and stored after it', async () => {
    const { owner, context } = await createCitedContext();
    const draft = await draftAnswer(owner);
    await owner.api.delete(`/contexts/${context.id}`).expect(204);

    const id = await server.manager.transaction(manager => storeAnswer(manager, draft));

    expect(await server.manager.findOneBy(Answer, { id })).toMatchObject({ content: null });
  });
});
