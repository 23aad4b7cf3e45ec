import type { Query } from '../questions/query.types.js';
import type { ScoredSegment } from '../ranking/ranking.types.js';
import { asksForDiscussion, rankSegments } from '../ranking/segment-scoring.js';
import { canStateAnswer, rateConfidence } from './confidence.js';
import type { Finding, SelectionInput } from './selection.types.js';
import { measureSupport } from './support.js';
import type { MatchedExcerpt } from './term-matching.js';

export const QUOTE_COUNT = 3;
const MAX_SOURCE_COUNT = 6;
/** Each margin is a difference from the best segment's score. */
const STATEMENT_SCORE_MARGIN = 1.5;
const SUPPORTING_SCORE_MARGIN = 5;
/** A segment of another context within this margin can be an equally valid answer. */
const ALTERNATIVE_SCORE_MARGIN = 3;
const ALTERNATIVE_SUPPORT_RATIO = 0.9;
const ALTERNATIVE_FEATURES = [
  'isBySubject',
  'isByNamedSpeaker',
  'hasValue',
  'hasName',
  'hasReason',
] as const;
const COMPLETE_MATCH = 0.9;
const MIN_QUOTE_SUPPORT = 0.5;
/** The quotes of a long discussion come from different passages where those are nearly as good. */
const REDUNDANCY_RADIUS = 50;
const MAX_REDUNDANCY_PENALTY = 3;

/** Selects the segments that answer the query, or none when the evidence is weak. */
export function selectSegments(matches: MatchedExcerpt[], input: SelectionInput): Finding[] {
  const candidates = rankSegments(matches, input);
  const best = findBestAnswer(candidates, input.query);
  const confidence = best && rateConfidence(best, candidates, input);
  if (!best || confidence === 'none') {
    return [];
  }

  const alternatives = confidence === 'definite' ? listAlternatives(best, candidates) : [];
  const selected = [best, ...alternatives]
    .sort((a, b) => b.match.excerpt.startedAt.getTime() - a.match.excerpt.startedAt.getTime())
    .slice(0, MAX_SOURCE_COUNT);
  const isDiscussion = asksForDiscussion(matches, input);
  // The earlier statement is stated too, unless it matches less of the question.
  const statedCount =
    (selected[1]?.features.segmentMatch ?? -1) >= best.features.segmentMatch ? 2 : 1;
  const statesAllQuotes = isDiscussion && input.query.intent === 'summary';
  const supporting = candidates.filter(candidate => isSupporting(candidate, best));
  const maxPenalty = isDiscussion ? MAX_REDUNDANCY_PENALTY : 0;
  const quotes = addQuotes(selected, supporting, maxPenalty);
  const orderedQuotes =
    confidence === 'definite' ? quotes : moveStatementFirst(quotes, input.query);
  return orderedQuotes.map(({ match, segment }, index) => ({
    excerpt: match.excerpt,
    segment,
    isSupporting: index >= statedCount && !statesAllQuotes,
    isApproximate: confidence === 'approximate',
  }));
}

/** Prefers a statement with the requested value to a slightly better question or mention. */
function findBestAnswer(candidates: ScoredSegment[], query: Query): ScoredSegment | undefined {
  const minScore = (candidates[0]?.score ?? 0) - STATEMENT_SCORE_MARGIN;
  const statement = candidates.find(
    candidate => candidate.score >= minScore && canStateAnswer(candidate, query)
  );
  return statement ?? candidates[0];
}

/** An approximate answer states the first quote that has the requested value or reason, if any. */
function moveStatementFirst(quotes: ScoredSegment[], query: Query): ScoredSegment[] {
  const statement = quotes.find(quote => canStateAnswer(quote, query));
  return statement ? [statement, ...quotes.filter(quote => quote !== statement)] : quotes;
}

/** Returns each other context's segment that is as valid as `best`. */
function listAlternatives(best: ScoredSegment, candidates: ScoredSegment[]): ScoredSegment[] {
  const minSupport = measureSupport(best) * ALTERNATIVE_SUPPORT_RATIO;
  return candidates
    .filter(
      candidate =>
        candidate.match !== best.match &&
        candidate.score >= best.score - ALTERNATIVE_SCORE_MARGIN &&
        !candidate.features.isQuestion &&
        ALTERNATIVE_FEATURES.every(name => candidate.features[name] >= best.features[name]) &&
        measureSupport(candidate) >= minSupport
    )
    .filter(({ match }, index, all) => all.findIndex(other => other.match === match) === index);
}

/** Beside a segment that holds the whole question, a further quote must be on its topic too. */
function isSupporting(candidate: ScoredSegment, best: ScoredSegment): boolean {
  const mayBeParaphrase =
    candidate.match === best.match && best.features.segmentMatch < COMPLETE_MATCH;
  return (
    candidate.score >= best.score - SUPPORTING_SCORE_MARGIN &&
    (mayBeParaphrase || measureSupport(candidate) >= MIN_QUOTE_SUPPORT)
  );
}

/** Adds candidates up to `QUOTE_COUNT`. One next to a selected segment loses `maxPenalty`. */
function addQuotes(
  selected: ScoredSegment[],
  candidates: ScoredSegment[],
  maxPenalty: number
): ScoredSegment[] {
  const getGain = ({ segment, score }: ScoredSegment): number => {
    const distances = selected.map(other => Math.abs(other.segment.index - segment.index));
    return score - maxPenalty * Math.max(0, 1 - Math.min(...distances) / REDUNDANCY_RADIUS);
  };
  const [next] = candidates
    .filter(candidate => !selected.includes(candidate))
    .sort((a, b) => getGain(b) - getGain(a));
  return next && selected.length < QUOTE_COUNT
    ? addQuotes([...selected, next], candidates, maxPenalty)
    : selected;
}
