import type { EntityManager } from 'typeorm';

import { Context, IndexedContext, Passage, Segment, Speaker } from '../database/entities/index.js';
import { insertRows } from '../database/insert-rows.js';
import { buildPassages, formatWordVector } from './passages.js';
import { SEGMENTS_PER_PASSAGE } from './retrieval.constants.js';
import { listStems } from './text/stems.js';

type IndexedLabels = Pick<IndexedContext, 'labelStems' | 'titleWords'>;

/** Rebuilds the search index of one context from its title, tags, speakers, segments and points. */
export async function indexContext(manager: EntityManager, contextId: string): Promise<void> {
  const passages = await buildPassages(manager, contextId);
  await manager.delete(IndexedContext, { contextId });
  await manager.insert(IndexedContext, {
    contextId,
    ...(await buildLabels(manager, contextId)),
    passageCount: passages.length,
    stemCount: passages.reduce((sum, passage) => sum + passage.stemCount, 0),
  });
  await insertRows(manager, Passage, passages);
}

/** Updates an indexed context after a change of its title, tags or speaker names. */
export async function reindexLabels(manager: EntityManager, contextId: string): Promise<void> {
  await manager.update(IndexedContext, { contextId }, await buildLabels(manager, contextId));
}

/** Updates an indexed context after a change of one segment's text, or of that segment's points. */
export async function reindexSegment(manager: EntityManager, segmentId: string): Promise<void> {
  const { contextId, index } = await manager.findOneByOrFail(Segment, { id: segmentId });
  const firstIndex = index - (index % SEGMENTS_PER_PASSAGE);
  const passages = await buildPassages(manager, contextId, firstIndex, SEGMENTS_PER_PASSAGE);
  await manager.upsert(Passage, passages, ['contextId', 'firstSegmentIndex']);
  const stemCount = await manager.sum(Passage, 'stemCount', { contextId });
  await manager.update(IndexedContext, { contextId }, { stemCount: stemCount ?? 0 });
}

async function buildLabels(manager: EntityManager, contextId: string): Promise<IndexedLabels> {
  const { title, topicTags } = await manager.findOneByOrFail(Context, { id: contextId });
  const speakers = await manager.findBy(Speaker, { contextId });
  const titleText = [title, ...topicTags].join(' ');
  const speakerNames = speakers.map(speaker => speaker.name ?? speaker.label);
  return {
    labelStems: [...new Set([titleText, ...speakerNames].flatMap(listStems))],
    titleWords: formatWordVector([titleText]),
  };
}
