import { BM25_K1 } from '../../retrieval/retrieval.constants.js';
import type { ExcerptSegment } from '../../retrieval/retrieval.types.js';
import type { Query } from '../questions/query.types.js';
import { findAnswerValues } from './answer-values.js';
import { SPOKEN_CUES } from './intents.js';
import {
  getStrength,
  measureCoverage,
  type MatchedExcerpt,
  type MatchedTerm,
} from './term-matching.js';

/** Each `Match` feature is the IDF-weighted share of the query's terms, from 0 to 1. */
const FEATURE_WEIGHTS = {
  /** In the segment, or in the question that it replies to. */
  segmentMatch: 4,
  questionMatch: 0.5,
  neighbourMatch: 1.8,
  /** In the preceding segments: people name a topic once and then talk about it. */
  precedingMatch: 2.3,
  /** In the surrounding passage, with BM25's saturation of repeated terms. */
  passageMatch: 1.5,
  labelMatch: 2,
  hasValue: 1.8,
  hasNumber: 0.5,
  hasIntentCue: 0.5,
  isDecision: 1,
  isBySubject: 1.5,
  isByNamedSpeaker: 1.5,
  informativeness: 1.7,
  isQuestion: -1.5,
};

type SegmentFeatures = Record<keyof typeof FEATURE_WEIGHTS, number>;

export interface ScoredSegment {
  match: MatchedExcerpt;
  segment: ExcerptSegment;
  /** The index of the question that the segment replies to, or else its own. */
  firstIndex: number;
  features: SegmentFeatures;
  score: number;
}

const NEIGHBOUR_RADIUS = 2;
const PRECEDING_COUNT = 8;
const PASSAGE_RADIUS = 12;
const MIN_TOPIC_REPLY_STEM_COUNT = 2;
const INFORMATIVE_STEM_COUNT = 8;

export function scoreSegments(match: MatchedExcerpt, query: Query): ScoredSegment[] {
  return match.excerpt.segments.map((segment, position) => {
    // "Yes, will do." answers a direct question, but says nothing about a topic.
    const isTooShort =
      query.isOpenEnded && (match.stemCounts.get(segment.index) ?? 0) < MIN_TOPIC_REPLY_STEM_COUNT;
    const question = isTooShort ? undefined : findQuestion(match, position);
    const firstIndex = question?.index ?? segment.index;
    const features = measureFeatures(match, query, segment, firstIndex);
    const score = Object.entries(FEATURE_WEIGHTS).reduce(
      (sum, [name, weight]) => sum + weight * features[name as keyof SegmentFeatures],
      0
    );
    return { match, segment, firstIndex, features, score };
  });
}

function measureFeatures(
  match: MatchedExcerpt,
  query: Query,
  { id, index, text, speakerId }: ExcerptSegment,
  firstIndex: number
): SegmentFeatures {
  const contentTerms = match.terms.filter(
    term => term.role === 'generic' || match.topicTerms.includes(term)
  );
  const terms = contentTerms.length > 0 ? contentTerms : match.terms;
  return {
    segmentMatch: measureCoverage(terms, term => getStrength(term, firstIndex, index)),
    questionMatch: measureCoverage(terms, term => getStrength(term, firstIndex, index - 1)),
    neighbourMatch: measureCoverage(terms, term =>
      getStrength(term, index - NEIGHBOUR_RADIUS, index + 1)
    ),
    passageMatch: measureCoverage(terms, term => measurePassageFrequency(term, index)),
    precedingMatch: measureCoverage(terms, term =>
      getStrength(term, index - PRECEDING_COUNT, index)
    ),
    isDecision: Number(
      match.excerpt.points.some(point => point.sourceSegmentId === id && point.kind === 'decision')
    ),
    hasNumber: Number(findAnswerValues(text, 'quantity').length > 0),
    labelMatch: measureCoverage(match.terms, term => Number(term.isLabel)),
    hasValue: Number(findAnswerValues(text, query.answerType).length > 0),
    hasIntentCue: Number(SPOKEN_CUES[query.intent]?.test(text) ?? false),
    isBySubject: Number(match.subjectSpeakerIds.includes(speakerId)),
    isByNamedSpeaker: Number(match.namedSpeakerIds.includes(speakerId)),
    informativeness: Math.min(1, (match.stemCounts.get(index) ?? 0) / INFORMATIVE_STEM_COUNT),
    isQuestion: Number(endsWithQuestion(text)),
  };
}

function measurePassageFrequency(term: MatchedTerm, segmentIndex: number): number {
  let frequency = 0;
  for (const [index, strength] of term.strengths) {
    frequency += strength * Math.max(0, 1 - Math.abs(index - segmentIndex) / PASSAGE_RADIUS);
  }
  return frequency / (frequency + BM25_K1);
}

/** Returns the question that the segment at `position` replies to. One "Hmm." may lie between. */
function findQuestion(match: MatchedExcerpt, position: number): ExcerptSegment | undefined {
  const { segments } = match.excerpt;
  const index = segments[position]?.index ?? 0;
  const isAfterFiller = match.stemCounts.get(index - 1) === 0;
  return segments
    .slice(Math.max(0, position - 2), position)
    .findLast(
      other => endsWithQuestion(other.text) && index - other.index <= (isAfterFiller ? 2 : 1)
    );
}

function endsWithQuestion(text: string): boolean {
  return /[?？؟]\W*$|\b(?:tell|walk|talk) (?:me|us) (?:about|through)\b[^.]*\.?$/i.test(text);
}
