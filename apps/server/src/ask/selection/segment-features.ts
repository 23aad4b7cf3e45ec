import { BM25_K1 } from '../../retrieval/retrieval.constants.js';
import type { ExcerptSegment } from '../../retrieval/retrieval.types.js';
import type { Query } from '../questions/query.types.js';
import { findAnswerValues, VALUE_TYPES } from './answer-values.js';
import { matchesIntent, SPOKEN_CUES } from './intents.js';
import type { RankingFeatures } from './linear-models.js';
import { endsWithQuestion } from './replies.js';
import {
  getStrength,
  isLongExcerpt,
  measureCoverage,
  type MatchedExcerpt,
  type MatchedTerm,
} from './term-matching.js';
import { measureRelatedness } from './term-similarity.js';

/** A segment that may answer the query. */
export interface Candidate {
  match: MatchedExcerpt;
  /** The terms that rank segments, matched by stem or synonym. */
  terms: MatchedTerm[];
  /** The same terms, matched by word vectors. */
  similarTerms: MatchedTerm[];
  segment: ExcerptSegment;
  /** The index of the question that the segment replies to, or else its own. */
  firstIndex: number;
}

const PRECEDING_COUNT = 8;
const DISCUSSION_RADIUS = 40;
const AGENDA_SEGMENT_COUNT = 30;
const INFORMATIVE_STEM_COUNT = 8;

/** Each `Match` and `Similarity` feature is a weighted share of the query's terms, from 0 to 1. */
export function measureFeatures(candidate: Candidate, query: Query): RankingFeatures {
  const { match, terms, similarTerms, firstIndex } = candidate;
  const { id, index, text, speakerId } = candidate.segment;
  const { answerType } = query;
  const stems = [...(match.stemsByIndex.get(index) ?? [])];
  const queryStems = terms.map(term => term.stem);
  const points = match.excerpt.points.filter(point => point.sourceSegmentId === id);
  const isCommitment = points.some(point => point.kind === 'commitment');
  const isProblem = points.some(
    point => matchesIntent(point, 'blockers') || matchesIntent(point, 'concerns')
  );
  const hasAnswerValue = findAnswerValues(text, answerType).length > 0;
  const asksForCommitment =
    ['date', 'person'].includes(answerType) || query.intent === 'commitments';
  return {
    segmentMatch: measureRangeCoverage(terms, firstIndex, index),
    neighbourMatch: measureRangeCoverage(terms, index - 2, index + 1),
    // People name a topic once and then talk about it.
    precedingMatch: measureRangeCoverage(terms, index - PRECEDING_COUNT, index),
    discussionMatch: measureCoverage(terms, term => measureFrequency(term, index)),
    // A long meeting opens by naming its topics without discussing them.
    agendaProximity: isLongExcerpt(match) ? Math.exp(-index / AGENDA_SEGMENT_COUNT) : 0,
    labelMatch: measureCoverage(match.terms, term => Number(term.isLabel)),
    segmentSimilarity: measureRangeCoverage(similarTerms, firstIndex, index),
    previousSimilarity: measureRangeCoverage(similarTerms, index - 1, index - 1),
    nextSimilarity: measureRangeCoverage(similarTerms, index + 1, index + 1),
    precedingSimilarity: measureRangeCoverage(similarTerms, index - PRECEDING_COUNT, index),
    onTopicShare:
      stems.reduce((sum, stem) => sum + measureRelatedness(stem, queryStems), 0) /
      (stems.length + 1),
    hasValue: Number(hasAnswerValue && VALUE_TYPES.includes(answerType)),
    hasName: Number(hasAnswerValue && (answerType === 'entity' || answerType === 'person')),
    hasReason: Number(answerType === 'reason' && (hasAnswerValue || isProblem)),
    hasNumber: Number(findAnswerValues(text, 'quantity').length > 0),
    hasIntentCue: Number(SPOKEN_CUES[query.intent]?.test(text) ?? false),
    isPoint: Number(points.length > 0),
    isDecision: Number(points.some(point => point.kind === 'decision')),
    isUnrequestedCommitment: Number(isCommitment && !asksForCommitment),
    isBySubject: Number(match.subjectSpeakerIds.includes(speakerId)),
    isByNamedSpeaker: Number(match.namedSpeakerIds.includes(speakerId)),
    informativeness: Math.min(1, stems.length / INFORMATIVE_STEM_COUNT),
    isQuestion: Number(endsWithQuestion(text)),
  };
}

export function measureRangeCoverage(
  terms: MatchedTerm[],
  firstIndex: number,
  lastIndex: number
): number {
  return measureCoverage(terms, term => getStrength(term, firstIndex, lastIndex));
}

/** Counts the term around a segment, with BM25's saturation of repeated terms. */
function measureFrequency(term: MatchedTerm, segmentIndex: number): number {
  let frequency = 0;
  for (const [index, strength] of term.strengths) {
    frequency += strength * Math.max(0, 1 - Math.abs(index - segmentIndex) / DISCUSSION_RADIUS);
  }
  return frequency / (frequency + BM25_K1);
}
