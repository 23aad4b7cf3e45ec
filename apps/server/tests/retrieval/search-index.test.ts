import { expect, it } from 'vitest';

import { Context, IndexedContext, Passage, Segment } from '../../src/database/entities/index.js';
import { indexContext, reindexLabels, reindexSegment } from '../../src/retrieval/search-index.js';
import { createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

async function createLongContext() {
  const segments = Array.from({ length: 25 }, (_, index) => ({
    speaker: 'Dana',
    text: `Budget item ${index}.`,
  }));
  return createReadyContext({ owner: await createUser(), segments });
}

async function readIndex(contextId: string) {
  return {
    context: await server.manager.findOneBy(IndexedContext, { contextId }),
    passages: await server.manager.find(Passage, {
      where: { contextId },
      order: { firstSegmentIndex: 'ASC' },
    }),
  };
}

async function readRebuiltIndex(contextId: string) {
  await indexContext(server.manager, contextId);
  return readIndex(contextId);
}

it.each([0, 13, 24])('reindexes segment %i as a full rebuild does', async index => {
  const context = await createLongContext();
  const segmentId = context.segments[index]?.id ?? '';
  await server.manager.update(Segment, segmentId, { text: 'The Lisbon pilot starts in March.' });

  await reindexSegment(server.manager, segmentId);

  expect(await readIndex(context.id)).toEqual(await readRebuiltIndex(context.id));
});

it('reindexes a title as a full rebuild does', async () => {
  const context = await createLongContext();
  await server.manager.update(Context, context.id, { title: 'Lisbon pilot' });

  await reindexLabels(server.manager, context.id);

  expect(await readIndex(context.id)).toEqual(await readRebuiltIndex(context.id));
});
