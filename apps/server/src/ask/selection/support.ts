import type { Candidate } from '../ranking/ranking.types.js';
import {
  getStrength,
  measureCoverage,
  measureRangeCoverage,
  type MatchedExcerpt,
  type MatchedTerm,
} from './term-matching.js';

const NEIGHBOUR_RADIUS = 2;
const NEIGHBOUR_CREDIT = 0.7;
const PASSAGE_RADIUS = 10;
const PASSAGE_CREDIT = 0.4;

/** Returns the share, from 0 to 1, of the question's topic that is in or around the segment. */
export function measureSupport({ match, segment: { index }, question }: Candidate): number {
  const getNearbyStrength = (term: MatchedTerm, radius: number): number =>
    getStrength(term, index - radius, index + radius);
  return measureCoverage(listEvidenceTerms(match), term =>
    Math.max(
      getStrength(term, question?.index ?? index, index),
      NEIGHBOUR_CREDIT * getNearbyStrength(term, NEIGHBOUR_RADIUS),
      PASSAGE_CREDIT * (term.isLabel ? 1 : getNearbyStrength(term, PASSAGE_RADIUS))
    )
  );
}

/** Returns how near in meaning, from 0 to 1, the segment's words are to the question's topic. */
export function measureTopicRelatedness({ relatedTerms, segment, question }: Candidate): number {
  const topicTerms = relatedTerms.filter(term => term.role !== 'generic');
  return measureRangeCoverage(topicTerms, question?.index ?? segment.index, segment.index);
}

function listEvidenceTerms({ terms, topicTerms }: MatchedExcerpt): MatchedTerm[] {
  const contentTerms = terms.filter(term => !term.isSpeakerName);
  return [topicTerms, contentTerms].find(list => list.length > 0) ?? terms;
}
