import type { EntityManager } from 'typeorm';

import { buildScopeCondition, type RetrievalScope } from './retrieval-scope.js';
import { BM25_B, BM25_K1, SEGMENTS_PER_PASSAGE, SYNONYM_WEIGHT } from './retrieval.constants.js';
import type { SegmentRange } from './retrieval.types.js';
import { runQuery } from './run-query.js';
import {
  MAX_PASSAGE_READ_COUNT,
  type ScopeStatistics,
  type TermStatistics,
} from './term-statistics.js';
import { formatQuery } from './text-search-syntax.js';

const BEST_PASSAGE_COUNT = 12;
/** The newest good passages are kept too, because a later statement can replace an earlier one. */
const NEWEST_PASSAGE_COUNT = 4;
const NEWEST_MIN_SCORE_RATIO = 0.6;
const LABEL_WEIGHT = 0.5;
const MARGIN_SEGMENT_COUNT = 8;

/** Ranks passages by BM25 plus their context's label matches, and returns the best with margins. */
export async function rankPassages(
  manager: EntityManager,
  scope: RetrievalScope,
  queryStems: string[],
  { terms, averageStemCount }: ScopeStatistics
): Promise<SegmentRange[]> {
  const candidateQuery = buildCandidateQuery(terms, queryStems);
  if (candidateQuery === '') {
    return [];
  }
  const stems = terms.map(term => term.stem);
  const weights = terms.map(
    ({ stem, idf }) => idf * (queryStems.includes(stem) ? 1 : SYNONYM_WEIGHT)
  );
  return runQuery<SegmentRange>(
    manager,
    bind => `
      WITH term AS (SELECT * FROM unnest(${bind(stems)}::text[], ${bind(weights)}::float[]) term(stem, weight)),
      candidate AS (
        SELECT passage.context_id, passage.first_segment_index, passage.stems, passage.stem_count,
          context.started_at, indexed.label_stems
        FROM contexts context
        JOIN indexed_contexts indexed ON indexed.context_id = context.id
        JOIN passages passage ON passage.context_id = context.id
        WHERE passage.stems @@ ${bind(candidateQuery)}::tsquery AND ${buildScopeCondition(scope, bind)}
        ORDER BY context.started_at DESC LIMIT ${MAX_PASSAGE_READ_COUNT}
      ),
      scored AS (
        SELECT context_id, first_segment_index, started_at, (
          SELECT sum(weight * cardinality(positions) * ${BM25_K1 + 1} / (cardinality(positions)
            + ${BM25_K1} * (${1 - BM25_B} + ${BM25_B} * (stem_count / ${bind(averageStemCount)}::float))))
          FROM unnest(ts_filter(setweight(stems, 'A', ${bind(stems)}::text[]), '{a}'))
          JOIN term ON term.stem = lexeme
        ) + (
          SELECT COALESCE(sum(weight), 0) * ${LABEL_WEIGHT} FROM term WHERE stem = ANY (label_stems)
        ) AS score
        FROM candidate
      )
      SELECT context_id AS "contextId",
        first_segment_index - ${MARGIN_SEGMENT_COUNT} AS "firstIndex",
        first_segment_index + ${SEGMENTS_PER_PASSAGE - 1 + MARGIN_SEGMENT_COUNT} AS "lastIndex"
      FROM (
        (SELECT * FROM scored
         ORDER BY score DESC, started_at DESC, first_segment_index DESC LIMIT ${BEST_PASSAGE_COUNT})
        UNION
        (SELECT * FROM scored WHERE score >= (SELECT max(score) FROM scored) * ${NEWEST_MIN_SCORE_RATIO}
         ORDER BY started_at DESC, score DESC, first_segment_index DESC LIMIT ${NEWEST_PASSAGE_COUNT})
      ) selected`
  );
}

/**
 * Takes candidates from the rarest stems first, up to the read limit. When every query stem is
 * frequent, a candidate must contain all of them.
 */
function buildCandidateQuery(terms: TermStatistics[], queryStems: string[]): string {
  const presentTerms = terms.filter(term => term.passageCount > 0);
  const isQueryTerm = (term: TermStatistics): boolean => queryStems.includes(term.stem);
  const orderedTerms = presentTerms.toSorted(
    (a, b) => Number(isQueryTerm(b)) - Number(isQueryTerm(a)) || a.passageCount - b.passageCount
  );
  const rareStems: string[] = [];
  let candidateCount = 0;
  for (const term of orderedTerms) {
    candidateCount += term.passageCount;
    if (candidateCount > MAX_PASSAGE_READ_COUNT) break;
    rareStems.push(term.stem);
  }
  if (rareStems.length > 0) {
    return formatQuery(rareStems, '|');
  }
  const frequentStems = presentTerms.filter(isQueryTerm).map(term => term.stem);
  return frequentStems.length > 0
    ? formatQuery(frequentStems, '&')
    : formatQuery(
        presentTerms.map(term => term.stem),
        '|'
      );
}
