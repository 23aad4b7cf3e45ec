import { buildReadableCondition, getReadableContext } from '../authorization/context-access.js';
import { assertMemberWhenEmpty } from '../authorization/workspace-access.js';
import { Space, User } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { createPage, type Page } from '../http/pagination.js';
import { listPointViews } from '../points/point-view.js';
import { listSpeakerViews } from '../speakers/speaker-view.js';
import { listAudioChunks } from '../storage/recorded-audio.js';
import { SECTIONS_BY_TYPE } from '../summarization/conversation-types.js';
import { canFinishPartially, listMissingChunkIndexes } from '../uploads/upload-state.js';
import type { ContextListItem, ContextView, ListContextsQuery } from './context.schemas.js';

/** The columns of a `ContextListItem`, for a query that aliases `contexts` as `context`. */
export const CONTEXT_LIST_ITEM_COLUMNS = `
  context.id, context.workspace_id AS "workspaceId", context.space_id AS "spaceId",
  context.owner_id AS "ownerId", context.title, context.type, context.status,
  context.failure_reason AS "failureReason", context.started_at AS "startedAt",
  context.time_zone AS "timeZone", context.duration_sec AS "durationSec",
  context.topic_tags AS "topicTags", context.is_private AS "isPrivate",
  context.chunk_count AS "chunkCount", context.received_chunk_count AS "receivedChunkCount",
  context.next_chunk_index AS "processedChunkCount"`;

export async function listContexts(
  { dataSource }: Dependencies,
  userId: string,
  { workspaceId, spaceId, isOwned, before, limit }: ListContextsQuery
): Promise<Page<ContextListItem>> {
  const rows = await dataSource.query<ContextListItem[]>(
    `SELECT ${CONTEXT_LIST_ITEM_COLUMNS} FROM contexts context
     WHERE context.workspace_id = $2 AND ${buildReadableCondition('context', '$1')}
       AND ($3::uuid IS NULL OR context.space_id = $3)
       AND ($4::boolean IS NULL OR (context.owner_id = $1) = $4)
       AND ($5::timestamptz IS NULL OR (context.started_at, context.id) < ($5, $6))
     ORDER BY context.started_at DESC, context.id DESC
     LIMIT $7`,
    [userId, workspaceId, spaceId, isOwned, before?.timestamp, before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  return createPage(rows, limit, row => ({ timestamp: row.startedAt, id: row.id }));
}

export async function getContext(
  { dataSource: { manager }, getNow }: Dependencies,
  userId: string,
  contextId: string
): Promise<ContextView> {
  const context = await getReadableContext(manager, userId, contextId);
  const isOwner = context.ownerId === userId;
  const [owner, space, chunks, speakers, points] = await Promise.all([
    manager.findOneByOrFail(User, { id: context.ownerId }),
    context.spaceId ? manager.findOneBy(Space, { id: context.spaceId }) : null,
    listAudioChunks(manager, contextId),
    listSpeakerViews(manager, contextId),
    listPointViews(manager, contextId),
  ]);
  return {
    ...context,
    processedChunkCount: context.nextChunkIndex,
    owner,
    spaceName: space?.name ?? null,
    note: isOwner ? context.note : null,
    hasAudio: isOwner && chunks.length > 0,
    hasSpeech: speakers.length > 0,
    needsSpeakerConfirmation: isOwner && context.needsSpeakerConfirmation,
    missingChunkIndexes: listMissingChunkIndexes(context, chunks),
    canFinishPartially: canFinishPartially(context, getNow()),
    sections: SECTIONS_BY_TYPE[context.type],
    speakers,
    points,
  };
}
