import type { Query } from '../questions/query.types.js';
import type { ScoredSegment } from './segment-scoring.js';
import {
  getStrength,
  measureCoverage,
  type MatchedExcerpt,
  type MatchedTerm,
} from './term-matching.js';

const NEIGHBOUR_CREDIT = 0.7;
const PASSAGE_CREDIT = 0.4;

/** Returns the share, from 0 to 1, of the question's topic that the segment's surroundings confirm. */
export function measureSupport({ match, segment: { index }, firstIndex }: ScoredSegment): number {
  return measureCoverage(listEvidenceTerms(match), term =>
    Math.max(
      getStrength(term, firstIndex, index),
      NEIGHBOUR_CREDIT * getStrength(term, index - 2, index + 2),
      PASSAGE_CREDIT * (term.isLabel ? 1 : getStrength(term, index - 10, index + 10))
    )
  );
}

/** False for a segment that cannot answer the question, whatever words it shares with it. */
export function isEligible({ match, features }: ScoredSegment, query: Query): boolean {
  const { intent, answerType, subject } = query;
  const isByOther = subject !== null && !features.isBySubject;
  if (query.dueRange || (subject?.kind === 'candidate' && isByOther)) {
    return false;
  }
  if (intent === 'commitments' && match.topicTerms.length === 0) {
    // The summary has already told the commitments from the other uses of "I'll".
    return false;
  }
  if (isListRequest(match, query) || (intent === 'commitments' && answerType !== 'date')) {
    const isOnTopic = match.topicTerms.length === 0 || features.segmentMatch > 0;
    return isOnTopic && features.hasIntentCue > 0 && !features.isQuestion && !isByOther;
  }
  return match.terms.length > 0;
}

/** "Who is blocked?" has no topic, so the spoken cue of its intent is the only evidence. */
export function isListRequest({ topicTerms }: MatchedExcerpt, { intent }: Query): boolean {
  return intent !== 'lookup' && intent !== 'summary' && topicTerms.length === 0;
}

export function listEvidenceTerms({ terms, topicTerms }: MatchedExcerpt): MatchedTerm[] {
  const contentTerms = terms.filter(term => !term.isSpeakerName);
  return [topicTerms, contentTerms].find(list => list.length > 0) ?? terms;
}
