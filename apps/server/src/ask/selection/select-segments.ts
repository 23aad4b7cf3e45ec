import type { Query } from '../questions/query.types.js';
import { isSufficientEvidence } from './answerability.js';
import { isEligible, isListRequest, measureSupport } from './evidence-check.js';
import { scoreSegments, type ScoredSegment } from './segment-scoring.js';
import type { Finding, SelectionInput } from './selection.types.js';
import { isLongExcerpt, type MatchedExcerpt } from './term-matching.js';

export const QUOTE_COUNT = 3;
const MAX_SOURCE_COUNT = 6;
/** Each margin is a difference from the best segment's score. */
const STATEMENT_SCORE_MARGIN = 1.5;
const SUPPORTING_SCORE_MARGIN = 5;
/** A segment that is this close to the best one is an equally valid answer. */
const RIVAL_SCORE_MARGIN = 3;
const RIVAL_SUPPORT_RATIO = 0.9;
const RIVAL_FEATURES = ['isBySubject', 'isByNamedSpeaker', 'hasValue'] as const;
/** With less support than this, the answer says that it is only the closest match. */
const MIN_DEFINITE_SUPPORT = 0.5;
const COMPLETE_MATCH = 0.9;
/** Further quotes come from another part of a long conversation where that is nearly as good. */
const REDUNDANCY_RADIUS = 25;
const REDUNDANCY_PENALTY = 3;

/** Selects the segments that answer the query, or none when the evidence is weak. */
export function selectSegments(matches: MatchedExcerpt[], input: SelectionInput): Finding[] {
  const candidates = rankSegments(matches, input.query);
  const isSufficient = (candidate: ScoredSegment): boolean =>
    isSufficientEvidence(candidate, candidates, input);
  const best = findBestAnswer(candidates);
  if (!best || !isSufficient(best)) {
    return [];
  }

  const isApproximate =
    !isListRequest(best.match, input.query) && measureSupport(best) < MIN_DEFINITE_SUPPORT;
  const statements = [best, ...listRivals(best, candidates).filter(isSufficient)]
    .sort((a, b) => b.match.excerpt.startedAt.getTime() - a.match.excerpt.startedAt.getTime())
    .slice(0, MAX_SOURCE_COUNT);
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
    isApproximate,
  }));
}

/** Returns the segments that could answer the query, best first. */
export function rankSegments(matches: MatchedExcerpt[], query: Query): ScoredSegment[] {
  return matches
    .flatMap(match => scoreSegments(match, query))
    .filter(candidate => isEligible(candidate, query))
    .sort((a, b) => b.score - a.score);
}

/** A spoken question can be quoted, but a statement answers. `candidates` is ordered best first. */
export function findBestAnswer(candidates: ScoredSegment[]): ScoredSegment | undefined {
  const minScore = (candidates[0]?.score ?? 0) - STATEMENT_SCORE_MARGIN;
  return (
    candidates.find(({ features, score }) => !features.isQuestion && score >= minScore) ??
    candidates[0]
  );
}

/** Returns each other context's segment that is as valid as `best`. */
function listRivals(best: ScoredSegment, candidates: ScoredSegment[]): ScoredSegment[] {
  const minSupport = measureSupport(best) * RIVAL_SUPPORT_RATIO;
  return candidates
    .filter(({ match, score }) => match !== best.match && score >= best.score - RIVAL_SCORE_MARGIN)
    .filter(rival => !rival.features.isQuestion && measureSupport(rival) >= minSupport)
    .filter(({ features }) => RIVAL_FEATURES.every(name => features[name] >= best.features[name]))
    .filter((rival, index, all) => all.findIndex(({ match }) => match === rival.match) === index);
}

/** Beside a segment that holds the whole question, a segment near none of its words is noise. */
function isSupporting({ score, features }: ScoredSegment, best: ScoredSegment): boolean {
  const isNoise = best.features.segmentMatch >= COMPLETE_MATCH && features.neighbourMatch === 0;
  return !isNoise && score >= best.score - SUPPORTING_SCORE_MARGIN;
}

function addQuotes(selected: ScoredSegment[], candidates: ScoredSegment[]): ScoredSegment[] {
  const getGain = ({ match, segment, score }: ScoredSegment): number => {
    const isRedundant =
      isLongExcerpt(match) &&
      selected.some(
        other =>
          other.match === match &&
          Math.abs(other.segment.index - segment.index) <= REDUNDANCY_RADIUS
      );
    return isRedundant ? score - REDUNDANCY_PENALTY : score;
  };
  const [next] = candidates
    .filter(candidate => !selected.includes(candidate))
    .sort((a, b) => getGain(b) - getGain(a));
  return next && selected.length < QUOTE_COUNT
    ? addQuotes([...selected, next], candidates)
    : selected;
}
