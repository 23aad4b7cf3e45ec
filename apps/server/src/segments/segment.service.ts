import { getReadableContext } from '../authorization/context-access.js';
import { getContextRow, getOwnedContextId } from '../authorization/context-row-access.js';
import { eraseOutdatedWording } from '../citations/citation-erasure.js';
import { editTranscript } from '../contexts/context-change.js';
import { Point, Segment, Speaker } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import type { Page } from '../http/pagination.js';
import { reindexSegment } from '../retrieval/search-index.js';
import { getDisplayName } from '../speakers/speaker-view.js';
import type { SegmentChanges, SegmentView } from './segment.schemas.js';

export async function listSegments(
  { dataSource }: Dependencies,
  userId: string,
  contextId: string
): Promise<Page<SegmentView>> {
  await getReadableContext(dataSource.manager, userId, contextId);
  const items = await dataSource.query<SegmentView[]>(
    `SELECT segment.id, segment.context_id AS "contextId", segment.index,
       segment.speaker_id AS "speakerId", COALESCE(speaker.name, speaker.label) AS speaker,
       segment.start_ms AS "startMs", segment.end_ms AS "endMs", segment.text
     FROM segments segment JOIN speakers speaker ON speaker.id = segment.speaker_id
     WHERE segment.context_id = $1 AND speaker.context_id = $1
     ORDER BY segment.index`,
    [contextId]
  );
  return { items, nextCursor: null };
}

export async function updateSegment(
  dependencies: Dependencies,
  userId: string,
  segmentId: string,
  changes: SegmentChanges
): Promise<SegmentView> {
  const contextId = await getOwnedContextId(
    dependencies.dataSource.manager,
    userId,
    Segment,
    segmentId
  );
  return editTranscript(dependencies, userId, contextId, async transaction => {
    const { manager } = transaction;
    const segment = await getContextRow(manager, Segment, contextId, segmentId);
    const { speakerId = segment.speakerId, text = segment.text } = changes;
    const speaker = await getContextRow(manager, Speaker, contextId, speakerId);
    // A commitment follows its segment only when the segment's speaker was its owner.
    await manager.update(
      Point,
      { sourceSegmentId: segmentId, ownerSpeakerId: segment.speakerId },
      { ownerSpeakerId: speakerId }
    );
    if (speakerId !== segment.speakerId || text !== segment.text) {
      await manager.update(Segment, segmentId, { speakerId, text });
      await reindexSegment(manager, segmentId);
      await eraseOutdatedWording(transaction, [segmentId]);
    }
    return { ...segment, speakerId, text, speaker: getDisplayName(speaker) };
  });
}
