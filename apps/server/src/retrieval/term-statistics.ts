import type { EntityManager } from 'typeorm';

import { buildScopeCondition, type BindParameter, type RetrievalScope } from './retrieval-scope.js';
import { SEGMENTS_PER_PASSAGE } from './retrieval.constants.js';
import { runQuery } from './run-query.js';
import { formatQuery } from './text-search-syntax.js';

export interface TermStatistics {
  stem: string;
  passageCount: number;
  idf: number;
}

export interface ScopeStatistics {
  /** An upper bound, from the number of passages; 0 without `terms`. */
  segmentCount: number;
  averageStemCount: number;
  terms: TermStatistics[];
}

interface StatisticsRow {
  stem: string;
  matchCount: number;
  passageCount: number;
  stemCount: number;
}

/** Bounds the rows that one statement reads for one stem. */
export const MAX_PASSAGE_READ_COUNT = 1000;

/** Counts within the scope only, so that unreadable contexts cannot influence a score. */
export async function readScopeStatistics(
  manager: EntityManager,
  scope: RetrievalScope,
  stems: string[]
): Promise<ScopeStatistics> {
  const queries = stems.map(stem => formatQuery([stem], '|'));
  const rows = await runQuery<StatisticsRow>(
    manager,
    bind => `
      WITH ${buildScopedContexts(scope, bind)}
      SELECT term.stem, total.*, (
        SELECT count(*)::integer FROM (
          SELECT FROM passages passage
          WHERE passage.stems @@ term.query AND passage.context_id IN (SELECT id FROM scoped)
          LIMIT ${MAX_PASSAGE_READ_COUNT}
        ) matches
      ) AS "matchCount"
      FROM unnest(${bind(stems)}::text[], ${bind(queries)}::tsquery[]) term(stem, query), (
        SELECT COALESCE(sum(passage_count), 0)::float AS "passageCount",
          COALESCE(sum(stem_count), 0)::float AS "stemCount"
        FROM scoped
      ) total`
  );
  const { passageCount = 0, stemCount = 0 } = rows[0] ?? {};
  return {
    segmentCount: passageCount * SEGMENTS_PER_PASSAGE,
    averageStemCount: Math.max(1, stemCount / Math.max(1, passageCount)),
    terms: rows.map(toTermStatistics),
  };
}

/** Defines the common table expression `scoped`: the indexed contexts within the scope. */
export function buildScopedContexts(scope: RetrievalScope, bind: BindParameter): string {
  return `scoped AS MATERIALIZED (
    SELECT context.id, context.started_at, indexed.label_stems, indexed.passage_count,
      indexed.stem_count
    FROM contexts context JOIN indexed_contexts indexed ON indexed.context_id = context.id
    WHERE ${buildScopeCondition(scope, bind)}
  )`;
}

function toTermStatistics(row: StatisticsRow): TermStatistics {
  // A count that reached the limit lies between it and the total; this is their geometric mean.
  const passageCount =
    row.matchCount < MAX_PASSAGE_READ_COUNT
      ? row.matchCount
      : Math.sqrt(row.matchCount * row.passageCount);
  // Counting segments keeps the weights apart in a scope of only a few passages.
  const segmentCount = row.passageCount * SEGMENTS_PER_PASSAGE;
  return { stem: row.stem, passageCount, idf: Math.log(1 + segmentCount / (passageCount + 1)) };
}
