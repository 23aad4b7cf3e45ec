import type { Query } from '../questions/query.types.js';
import {
  isEligible,
  isSufficientEvidence,
  measureSupport,
  type EvidenceThresholds,
} from './evidence-check.js';
import { scoreSegments, type ScoredSegment } from './segment-scoring.js';
import type { Finding } from './selection.types.js';
import type { MatchedExcerpt } from './term-matching.js';

export const QUOTE_COUNT = 3;
const MAX_SOURCE_COUNT = 6;
const ANSWER_SCORE_RATIO = 0.8;
/** A segment that is this close to the best one is an equally valid answer. */
const RIVAL_SCORE_RATIO = 0.7;
const RIVAL_MATCH_RATIO = 0.9;
const RIVAL_FEATURES = ['isBySubject', 'isByNamedSpeaker'] as const;
const SUPPORTING_SCORE_RATIO = 0.55;
const COMPLETE_MATCH = 0.8;
const MIN_SUPPORTING_MATCH = 0.45;
/** Further quotes come from another part of a long conversation where that is nearly as good. */
const REDUNDANCY_RADIUS = 25;
const REDUNDANCY_FACTOR = 0.7;

/** Selects the segments that answer the query, or none when the evidence is weak. */
export function selectSegments(
  matches: MatchedExcerpt[],
  query: Query,
  thresholds: EvidenceThresholds
): Finding[] {
  const candidates = matches
    .flatMap(match => scoreSegments(match, query))
    .filter(candidate => isEligible(candidate, query))
    .sort((a, b) => b.score - a.score);
  const isSufficient = (candidate: ScoredSegment): boolean =>
    isSufficientEvidence(candidate, query, thresholds);
  const minScore = (candidates[0]?.score ?? 0) * ANSWER_SCORE_RATIO;
  const answers = candidates.filter(
    candidate => candidate.score >= minScore && isSufficient(candidate)
  );
  const best = answers.find(answer => !answer.features.isQuestion) ?? answers[0];
  if (!best) {
    return [];
  }

  const statements = listRivals(best, candidates.slice(candidates.indexOf(best)), thresholds);
  // The earlier statement is stated too, unless it matches less of the question.
  const statedCount =
    (statements[1]?.features.segmentMatch ?? -1) >= best.features.segmentMatch ? 2 : 1;
  const supporting = candidates.filter(
    candidate =>
      isSupporting(candidate, best) && (candidate.match === best.match || isSufficient(candidate))
  );
  return addQuotes(statements, supporting).map(({ match, segment }, index) => ({
    excerpt: match.excerpt,
    segment,
    isSupporting: index >= statedCount,
  }));
}

/** Returns `best` and each other context's equally valid segment, newest first. */
function listRivals(
  best: ScoredSegment,
  answers: ScoredSegment[],
  thresholds: EvidenceThresholds
): ScoredSegment[] {
  const minSupport = measureSupport(best, thresholds) * RIVAL_MATCH_RATIO;
  return answers
    .filter(answer => answer.score >= best.score * RIVAL_SCORE_RATIO)
    .filter(answer => measureSupport(answer, thresholds) >= minSupport)
    .filter(({ features }) => RIVAL_FEATURES.every(name => features[name] >= best.features[name]))
    .filter((answer, index, all) => all.findIndex(({ match }) => match === answer.match) === index)
    .sort((a, b) => b.match.excerpt.startedAt.getTime() - a.match.excerpt.startedAt.getTime())
    .slice(0, MAX_SOURCE_COUNT);
}

/** Beside a segment that holds the whole question, a segment with few of its words is noise. */
function isSupporting({ score, features }: ScoredSegment, best: ScoredSegment): boolean {
  const isBestComplete = best.features.segmentMatch >= COMPLETE_MATCH;
  return (
    score >= best.score * SUPPORTING_SCORE_RATIO &&
    (features.segmentMatch >= MIN_SUPPORTING_MATCH || !isBestComplete)
  );
}

function addQuotes(selected: ScoredSegment[], candidates: ScoredSegment[]): ScoredSegment[] {
  const getGain = ({ match, segment, score }: ScoredSegment): number => {
    const isRedundant = selected.some(
      other =>
        other.match === match && Math.abs(other.segment.index - segment.index) <= REDUNDANCY_RADIUS
    );
    return isRedundant ? score * REDUNDANCY_FACTOR : score;
  };
  const [next] = candidates
    .filter(candidate => !selected.includes(candidate))
    .sort((a, b) => getGain(b) - getGain(a));
  return next && selected.length < QUOTE_COUNT
    ? addQuotes([...selected, next], candidates)
    : selected;
}
