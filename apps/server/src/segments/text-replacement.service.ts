import type { EntityManager } from 'typeorm';

import { editTranscript } from '../contexts/context-change.js';
import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from '../contexts/context.constants.js';
import { Point, Segment, Speaker } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { createMatchingShareRequests } from '../sharing/topic-matching.service.js';
import { createWordReplacer } from '../speakers/name-replacement.js';
import type { ReplacementResult, TextReplacement } from './segment.schemas.js';

/** Replaces whole words in the segments, points, speaker names, title and tags of a context. */
export function replaceText(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  { searchText, replacementText }: TextReplacement
): Promise<ReplacementResult> {
  const replaceWords = createWordReplacer(searchText, replacementText, { ignoreCase: true });
  return editTranscript(dependencies, userId, contextId, async (transaction, context) => {
    const { manager } = transaction;
    const changedSegmentCount = await replaceInRows(manager, Segment, contextId, replaceWords);
    await replaceInRows(manager, Point, contextId, replaceWords);
    for (const { id, name } of await manager.findBy(Speaker, { contextId })) {
      await manager.update(Speaker, id, { name: name && replaceWords(name) });
    }

    const topicTags = context.topicTags.map(tag => replaceWords(tag).slice(0, MAX_TAG_LENGTH));
    context.topicTags = [...new Set(topicTags)];
    context.title = replaceWords(context.title).slice(0, MAX_TITLE_LENGTH);
    await manager.save(context);
    await createMatchingShareRequests(transaction, context);
    return { changedSegmentCount };
  });
}

/** Returns the number of changed rows. */
async function replaceInRows(
  manager: EntityManager,
  entity: new () => Segment | Point,
  contextId: string,
  replaceWords: (text: string) => string
): Promise<number> {
  const rows = await manager.findBy(entity, { contextId });
  const changedRows = rows.filter(row => replaceWords(row.text) !== row.text);
  for (const row of changedRows) {
    await manager.update(entity, row.id, { text: replaceWords(row.text) });
  }
  return changedRows.length;
}
