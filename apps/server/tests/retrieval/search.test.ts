import { expect, it } from 'vitest';

import type { SearchResult } from '../../src/retrieval/search.schemas.js';
import { createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

function createTranscript(owner: TestUser, texts: string[], options = {}) {
  return createReadyContext({
    owner,
    segments: texts.map(text => ({ speaker: 'Dana', text })),
    ...options,
  });
}

async function searchSegments(user: TestUser, query: string, options = {}): Promise<SearchResult> {
  const workspaceId = user.personalWorkspace.id;
  return (
    await user.api
      .get('/search')
      .query({ workspaceId, query, ...options })
      .expect(200)
  ).body;
}

it.each([
  ['migrati', 'The billing migration runs tonight.'],
  ['REUNION equ', "La réunion d'équipe est annulée."],
  ['strasse', 'Wir sind in der Straße.'],
  ['бюдж', 'Бюджет утверждён.'],
  ['προυπολογισ', 'Ο προϋπολογισμός εγκρίθηκε.'],
  ['预算', '我们的预算已经批准。'],
  ['プロジェ', '新しいプロジェクトです。'],
  ['बज', 'बजट मंज़ूर हो गया।'],
  ['15000', 'The price is $15,000.'],
  ['15,0', 'The price is 15000.'],
  ['setup', 'The set-up fee is high.'],
  ['don’t', "We don't need it."],
  ['fee & !(high):*', 'The fee is high.'],
])('finds %j in %j', async (query, text) => {
  const owner = await createUser();
  const context = await createTranscript(owner, ['Good morning.', text]);

  const { items } = await searchSegments(owner, query);

  expect(items).toMatchObject([
    { contextId: context.id, segmentId: context.segments[1]?.id, quote: text },
  ]);
});

it('requires all words in the same segment', async () => {
  const owner = await createUser();
  await createTranscript(owner, ['The budget is fine.', 'The pilot is late.']);

  expect((await searchSegments(owner, 'budget pilot')).items).toEqual([]);
});

it('returns nothing for a query without words', async () => {
  const owner = await createUser();
  await createTranscript(owner, ['100% sure.']);

  expect((await searchSegments(owner, '%')).items).toEqual([]);
});

it('returns the ranges of the matched words', async () => {
  const owner = await createUser();
  await createTranscript(owner, ['A set-up fee.']);

  const { items } = await searchSegments(owner, 'set');

  expect(items[0]?.highlights).toEqual([{ start: 2, end: 8 }]);
});

it('finds a context by its edited title', async () => {
  const owner = await createUser();
  const context = await createTranscript(owner, ['Good morning.']);
  await owner.api.patch(`/contexts/${context.id}`).send({ title: 'Lisbon rollout' }).expect(200);

  const { titleMatches } = await searchSegments(owner, 'lisb');

  expect(titleMatches).toMatchObject([{ contextId: context.id }]);
});

it('pages through contexts of one timestamp without losing or repeating a segment', async () => {
  const owner = await createUser();
  const texts = Array.from({ length: 25 }, (_, index) => `Budget item ${index}.`);
  const options = { startedAt: new Date() };
  await Promise.all([1, 2].map(() => createTranscript(owner, texts, options)));

  const first = await searchSegments(owner, 'budget');
  const second = await searchSegments(owner, 'budget', { before: first.nextCursor });

  const segmentIds = [...first.items, ...second.items].map(match => match.segmentId);
  expect([segmentIds.length, new Set(segmentIds).size, second.nextCursor]).toEqual([50, 50, null]);
});
