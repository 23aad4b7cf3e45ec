import { isEligible, isSufficientEvidence, measureSupport } from './evidence-check.js';
import { scoreSegments, type ScoredSegment } from './segment-scoring.js';
import type { Query } from '../questions/query.types.js';
import type { Finding } from './selection.types.js';
import type { MatchedExcerpt } from './term-matching.js';

const QUOTE_COUNT = 3;
const MAX_SOURCE_COUNT = 6;
const MAX_STATEMENT_COUNT = 2;
/** A segment of another context that is this close to the best one is an equally valid answer. */
const RIVAL_SCORE_RATIO = 0.75;
const RIVAL_SUPPORT_RATIO = 0.95;
const SUPPORTING_SCORE_RATIO = 0.6;

/** Selects the segments that answer the query, or none when the evidence is weak. */
export function selectSegments(matches: MatchedExcerpt[], query: Query): Finding[] {
  const candidates = matches
    .flatMap(match => scoreSegments(match, query))
    .filter(candidate => isEligible(candidate, query))
    .sort((a, b) => b.score - a.score);
  const best = candidates
    .slice(0, QUOTE_COUNT)
    .find(candidate => isSufficientEvidence(candidate, query));
  if (!best) {
    return [];
  }

  const statements = listRivals(best, candidates);
  const supporting = candidates
    .filter(
      candidate =>
        !statements.includes(candidate) && candidate.score >= best.score * SUPPORTING_SCORE_RATIO
    )
    .filter(candidate => candidate.match === best.match || isSufficientEvidence(candidate, query))
    .slice(0, Math.max(0, QUOTE_COUNT - statements.length));
  return [...statements, ...supporting].map(({ match, segment }, index) => ({
    excerpt: match.excerpt,
    segment,
    isSupporting: index >= Math.min(statements.length, MAX_STATEMENT_COUNT),
  }));
}

/** Returns `best` and each other context's equally valid segment, newest first. */
function listRivals(best: ScoredSegment, candidates: ScoredSegment[]): ScoredSegment[] {
  const minSupport = measureSupport(best) * RIVAL_SUPPORT_RATIO;
  const rivals = [best];
  for (const candidate of candidates) {
    const isRival =
      candidate.score >= best.score * RIVAL_SCORE_RATIO &&
      measureSupport(candidate) >= minSupport &&
      candidate.features.isBySubject >= best.features.isBySubject;
    if (isRival && !rivals.some(rival => rival.match === candidate.match)) rivals.push(candidate);
  }
  return rivals
    .sort((a, b) => b.match.excerpt.startedAt.getTime() - a.match.excerpt.startedAt.getTime())
    .slice(0, MAX_SOURCE_COUNT);
}
