import { eraseOutdatedWording } from '../citations/citation-erasure.js';
import { editTranscript } from '../contexts/context-change.js';
import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from '../contexts/context.constants.js';
import { Point, Segment, Speaker } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { indexContext } from '../retrieval/search-index.js';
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
    const segments = replaceInRows(await manager.findBy(Segment, { contextId }), replaceWords);
    const points = replaceInRows(await manager.findBy(Point, { contextId }), replaceWords);
    await manager.save([...segments, ...points]);
    for (const { id, name } of await manager.findBy(Speaker, { contextId })) {
      await manager.update(Speaker, id, { name: name && replaceWords(name) });
    }

    const topicTags = context.topicTags.map(tag => replaceWords(tag).slice(0, MAX_TAG_LENGTH));
    context.topicTags = [...new Set(topicTags)];
    context.title = replaceWords(context.title).slice(0, MAX_TITLE_LENGTH);
    await manager.save(context);
    await indexContext(manager, contextId);
    await eraseOutdatedWording(transaction, [
      ...segments.map(segment => segment.id),
      ...points.map(point => point.sourceSegmentId),
    ]);
    await createMatchingShareRequests(transaction, context);
    return { changedSegmentCount: segments.length };
  });
}

/** Sets the new text on each row that it changes, and returns those rows. */
function replaceInRows<Row extends Segment | Point>(
  rows: Row[],
  replaceWords: (text: string) => string
): Row[] {
  const changedRows = rows.filter(row => replaceWords(row.text) !== row.text);
  for (const row of changedRows) {
    row.text = replaceWords(row.text);
  }
  return changedRows;
}
