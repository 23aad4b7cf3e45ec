import type { Query } from '../questions/query.types.js';
import { VALUE_TYPES } from './answer-values.js';
import type { ScoredSegment } from './segment-scoring.js';
import {
  getStrength,
  measureCoverage,
  type MatchedExcerpt,
  type MatchedTerm,
} from './term-matching.js';

export interface EvidenceThresholds {
  /** The support that a question for one fact needs: a number, a date or a name. */
  minFactSupport: number;
  minTopicSupport: number;
  synonymCredit: number;
  /** A longer question needs no more confirmed terms than a question with this many. */
  maxTermCount: number;
}

export const CONTEXT_THRESHOLDS: EvidenceThresholds = {
  minFactSupport: 0.6,
  minTopicSupport: 0.25,
  synonymCredit: 1,
  maxTermCount: 3,
};

/** Across many contexts, a partial match is more often a coincidence. */
export const WORKSPACE_THRESHOLDS: EvidenceThresholds = {
  minFactSupport: 0.6,
  minTopicSupport: 0.5,
  synonymCredit: 0.8,
  maxTermCount: 4,
};

const NEIGHBOUR_CREDIT = 0.7;
const PASSAGE_CREDIT = 0.4;

/** Returns the share, from 0 to 1, of the question's topic that the segment's surroundings confirm. */
export function measureSupport(
  { match, segment: { index }, firstIndex }: ScoredSegment,
  { synonymCredit, maxTermCount }: EvidenceThresholds
): number {
  const getCredit = (term: MatchedTerm, first: number, last: number): number => {
    const strength = getStrength(term, first, last);
    return strength > 0 && strength < 1 ? synonymCredit : strength;
  };
  const terms = listEvidenceTerms(match);
  const coverage = measureCoverage(terms, term =>
    Math.max(
      getCredit(term, firstIndex, index),
      NEIGHBOUR_CREDIT * getCredit(term, index - 2, index + 2),
      PASSAGE_CREDIT * (term.isLabel ? 1 : getCredit(term, index - 10, index + 10))
    )
  );
  return Math.min(1, coverage * Math.max(1, terms.length / maxTermCount));
}

export function isSufficientEvidence(
  candidate: ScoredSegment,
  query: Query,
  thresholds: EvidenceThresholds
): boolean {
  if (isListRequest(candidate.match, query)) {
    return true;
  }
  const { answerType } = query;
  const asksForFact = answerType !== 'any' && answerType !== 'reason';
  return (
    measureSupport(candidate, thresholds) >=
    (asksForFact ? thresholds.minFactSupport : thresholds.minTopicSupport)
  );
}

/** False for a segment that cannot answer the question, whatever words it shares with it. */
export function isEligible({ match, features }: ScoredSegment, query: Query): boolean {
  const { intent, answerType, subject } = query;
  const lacksValue = VALUE_TYPES.includes(answerType) && !features.hasValue;
  const isByOther = subject !== null && !features.isBySubject;
  if (lacksValue || query.dueRange || (subject?.kind === 'candidate' && isByOther)) {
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
  return features.passageMatch > 0;
}

/** "Who is blocked?" has no topic, so the spoken cue of its intent is the only evidence. */
function isListRequest({ topicTerms }: MatchedExcerpt, { intent }: Query): boolean {
  return intent !== 'lookup' && intent !== 'summary' && topicTerms.length === 0;
}

function listEvidenceTerms({ terms, topicTerms }: MatchedExcerpt): MatchedTerm[] {
  const contentTerms = terms.filter(term => !term.isSpeakerName);
  return [topicTerms, contentTerms].find(list => list.length > 0) ?? terms;
}
