import type { EntityManager } from 'typeorm';

import { buildScopeCondition, type BindParameter, type RetrievalScope } from './retrieval-scope.js';
import type { PointFilter } from './retrieval.types.js';
import { runQuery } from './run-query.js';

export interface PointRequest extends PointFilter {
  /** Stems that mark such a point in speech, for the segments that did not become one. */
  cueStems?: string[];
  /** The member who owns the commitment. */
  ownerId?: string | null;
  dueRange?: { start: string; end: string } | null;
}

const MAX_CONTEXT_COUNT = 12;

/** Returns the newest contexts with a matching point and, given `stems`, one of them as a label. */
export async function listContextsWithPoints(
  manager: EntityManager,
  scope: RetrievalScope,
  request: PointRequest,
  stems: string[]
): Promise<string[]> {
  const contexts = await runQuery<{ id: string }>(
    manager,
    bind => `
      SELECT context.id
      FROM contexts context JOIN indexed_contexts indexed ON indexed.context_id = context.id
      WHERE ${buildScopeCondition(scope, bind)}
        AND ${stems.length > 0 ? `indexed.label_stems && ${bind(stems)}` : 'true'}
        AND EXISTS (
          SELECT FROM points point
          WHERE point.context_id = context.id AND ${buildPointCondition(request, bind)}
        )
      ORDER BY context.started_at DESC LIMIT ${MAX_CONTEXT_COUNT}`
  );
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
