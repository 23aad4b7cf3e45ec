import type { EntityManager } from 'typeorm';

import { buildScopeCondition, type RetrievalScope } from './retrieval-scope.js';
import type { Excerpt, SegmentRange } from './retrieval.types.js';
import { runQuery } from './run-query.js';

/** Loads the contexts of `ranges` and `contextIds` that lie within the scope, newest first. */
export async function loadExcerpts(
  manager: EntityManager,
  scope: RetrievalScope,
  ranges: SegmentRange[],
  contextIds: string[] = []
): Promise<Excerpt[]> {
  const allIds = [...contextIds, ...ranges.map(range => range.contextId)];
  if (allIds.length === 0) {
    return [];
  }
  return runQuery<Excerpt>(
    manager,
    bind => `
      SELECT context.id AS "contextId", context.owner_id AS "ownerId", context.title, context.type,
        context.topic_tags AS "topicTags", context.started_at AS "startedAt",
        (SELECT name FROM spaces WHERE id = context.space_id) AS "spaceName",
        ${aggregateRows(`
          SELECT id, COALESCE(name, label) AS name, user_id AS "userId"
          FROM speakers WHERE context_id = context.id ORDER BY index`)} AS speakers,
        ${aggregateRows(`
          SELECT kind, section, text, source_segment_id AS "sourceSegmentId",
            owner_speaker_id AS "ownerSpeakerId", due_date AS "dueDate",
            done_at IS NOT NULL AS "isDone"
          FROM points WHERE context_id = context.id ORDER BY kind, section, "order"`)} AS points,
        ${aggregateRows(`
          SELECT id, index, text, speaker_id AS "speakerId"
          FROM json_to_recordset(${bind(JSON.stringify(ranges))})
            AS range("contextId" uuid, "firstIndex" integer, "lastIndex" integer)
          JOIN segments ON context_id = "contextId" AND index BETWEEN "firstIndex" AND "lastIndex"
          WHERE "contextId" = context.id
          UNION
          SELECT id, index, text, speaker_id FROM segments
          WHERE id IN (SELECT source_segment_id FROM points WHERE context_id = context.id)
          ORDER BY index`)} AS segments
      FROM contexts context
      WHERE context.id = ANY (${bind(allIds)}) AND ${buildScopeCondition(scope, bind)}
      ORDER BY context.started_at DESC, context.id`
  );
}

function aggregateRows(selectSql: string): string {
  return `(SELECT COALESCE(json_agg(item), '[]') FROM (${selectSql}) item)`;
}
