import type { EntityManager } from 'typeorm';

import { buildScopeCondition, type BindParameter, type RetrievalScope } from './retrieval-scope.js';
import { SEGMENTS_PER_PASSAGE } from './retrieval.constants.js';
import type { PointFilter } from './retrieval.types.js';
import { runQuery } from './run-query.js';
import { formatQuery } from './text-search-syntax.js';

export interface PointRequest extends PointFilter {
  /** Stems that mark such a point in speech, for the segments that did not become one. */
  cueStems?: string[];
  /** The member who owns the commitment. */
  ownerId?: string | null;
  dueRange?: { start: string; end: string } | null;
}

const MAX_CONTEXT_COUNT = 12;

/** Returns the newest contexts with a matching point whose passage or labels hold one of `stems`. */
export async function listContextsWithPoints(
  manager: EntityManager,
  scope: RetrievalScope,
  request: PointRequest,
  stems: string[]
): Promise<string[]> {
  const contexts = await runQuery<{ id: string }>(manager, bind => {
    const pointCondition = buildPointCondition(request, bind);
    return `
      SELECT context.id
      FROM contexts context JOIN indexed_contexts indexed ON indexed.context_id = context.id
      WHERE ${buildScopeCondition(scope, bind)}
        AND EXISTS (SELECT FROM points point WHERE point.context_id = context.id AND ${pointCondition})
        AND ${stems.length > 0 ? buildTopicCondition(stems, pointCondition, bind) : 'true'}
      ORDER BY context.started_at DESC LIMIT ${MAX_CONTEXT_COUNT}`;
  });
  return contexts.map(context => context.id);
}

function buildPointCondition(request: PointRequest, bind: BindParameter): string {
  const { kinds, sections, ownerId, dueRange } = request;
  return [
    `(point.kind = ANY (${bind(kinds)}) OR point.section = ANY (${bind(sections)}))`,
    ownerId &&
      `point.owner_speaker_id IN (SELECT id FROM speakers WHERE user_id = ${bind(ownerId)})`,
    dueRange && `point.due_date BETWEEN ${bind(dueRange.start)} AND ${bind(dueRange.end)}`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

function buildTopicCondition(stems: string[], pointCondition: string, bind: BindParameter): string {
  return `(indexed.label_stems && ${bind(stems)} OR EXISTS (
    SELECT FROM points point
    JOIN segments segment ON segment.id = point.source_segment_id
    JOIN passages passage ON passage.context_id = point.context_id
      AND passage.first_segment_index = segment.index - segment.index % ${SEGMENTS_PER_PASSAGE}
    WHERE point.context_id = context.id AND ${pointCondition}
      AND passage.stems @@ ${bind(formatQuery(stems, '|'))}::tsquery
  ))`;
}
