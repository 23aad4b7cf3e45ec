import type { Query } from '../questions/query.types.js';
import { VALUE_TYPES } from './answer-values.js';
import type { ScoredSegment } from './segment-scoring.js';
import { getStrength, measureCoverage, type MatchedTerm } from './term-matching.js';

/** A question for one fact needs more of its words confirmed than a question about a topic. */
const MIN_FACT_SUPPORT = 0.5;
const MIN_TOPIC_SUPPORT = 0.3;

const NEIGHBOUR_CREDIT = 0.7;
const CONTEXT_CREDIT = 0.4;

/** Returns the share, from 0 to 1, of the question's topic that the segment's surroundings confirm. */
export function measureSupport({ match, segment, firstIndex }: ScoredSegment): number {
  return measureCoverage(listEvidenceTerms(match), term =>
    Math.max(
      getStrength(term, firstIndex, segment.index),
      NEIGHBOUR_CREDIT * getStrength(term, segment.index - 2, segment.index + 2),
      CONTEXT_CREDIT *
        (term.isLabel ? 1 : getStrength(term, segment.index - 10, segment.index + 10))
    )
  );
}

export function isSufficientEvidence(candidate: ScoredSegment, query: Query): boolean {
  const asksForFact = [...VALUE_TYPES, 'entity', 'person'].includes(query.answerType);
  return (
    isEligible(candidate, query) &&
    measureSupport(candidate) >= (asksForFact ? MIN_FACT_SUPPORT : MIN_TOPIC_SUPPORT)
  );
}

/** False for a segment that cannot answer the question, whatever words it shares with it. */
export function isEligible({ match, features }: ScoredSegment, query: Query): boolean {
  if (VALUE_TYPES.includes(query.answerType) && !features.hasValue) {
    return false;
  }
  const needsCue =
    query.intent !== 'lookup' &&
    query.intent !== 'summary' &&
    (match.topicTerms.length === 0 ||
      (query.intent === 'commitments' && query.answerType !== 'date'));
  if (needsCue) {
    return Boolean(
      features.hasIntentCue && !features.isQuestion && (!query.subject || features.isBySubject)
    );
  }
  return features.passageMatch > 0;
}

function listEvidenceTerms({ terms, topicTerms }: ScoredSegment['match']): MatchedTerm[] {
  const contentTerms = terms.filter(term => !term.isSpeakerName);
  return [topicTerms, contentTerms].find(list => list.length > 0) ?? terms;
}
