import { BM25_K1 } from '../../retrieval/retrieval.constants.js';
import { measureRelatedness } from '../../retrieval/text/word-relatedness.js';
import { measureTextSimilarity } from '../../retrieval/text/word-vectors.js';
import {
  getStrength,
  measureCoverage,
  measureRangeCoverage,
  type MatchedTerm,
} from '../selection/term-matching.js';
import type { RankingFeatures } from './linear-models.js';
import type { Candidate } from './ranking.types.js';

type MatchFeatures = Pick<
  RankingFeatures,
  | 'hasMatch'
  | 'segmentMatch'
  | 'precedingMatch'
  | 'discussionMatch'
  | 'segmentRelatedness'
  | 'topicShare'
  | 'textSimilarity'
  | 'missingTermCount'
>;

/** The distances, in segments, at which an occurrence of a term counts 1/e. */
const PRECEDING_DECAY_DISTANCE = 8;
const DISCUSSION_DECAY_DISTANCE = 30;

/** Measures the query's terms in and around the segment. A `Match` is a weighted share of them. */
export function measureMatchFeatures(candidate: Candidate): MatchFeatures {
  const { match, terms, relatedTerms, segment, question } = candidate;
  const { index } = segment;
  const firstIndex = question?.index ?? index;
  const segmentMatch = measureRangeCoverage(terms, firstIndex, index);
  const stems = [...(match.stemsByIndex.get(index) ?? [])];
  const queryStems = terms.map(term => term.stem);
  return {
    hasMatch: Number(segmentMatch > 0),
    segmentMatch,
    // People name a topic once and then talk about it.
    precedingMatch: measureCoverage(terms, term =>
      measureFrequency(term, index, PRECEDING_DECAY_DISTANCE, index)
    ),
    discussionMatch: measureCoverage(terms, term =>
      measureFrequency(term, index, DISCUSSION_DECAY_DISTANCE, Infinity)
    ),
    segmentRelatedness: measureRangeCoverage(relatedTerms, firstIndex, index),
    // The reverse direction: how much of the segment is about the query.
    topicShare:
      stems.reduce((sum, stem) => sum + measureRelatedness(stem, queryStems), 0) /
      (stems.length + 1),
    textSimilarity: measureTextSimilarity(queryStems, [
      ...new Set([...stems, ...(match.stemsByIndex.get(firstIndex) ?? [])]),
    ]),
    missingTermCount: relatedTerms
      .filter(term => term.role !== 'generic')
      .reduce((sum, term) => sum + 1 - getStrength(term, index - 2, index + 1), 0),
  };
}

/** Counts the term up to `lastIndex`, weighted by proximity and saturated as in BM25. */
function measureFrequency(
  term: MatchedTerm,
  segmentIndex: number,
  decayDistance: number,
  lastIndex: number
): number {
  let frequency = 0;
  for (const [index, strength] of term.strengths) {
    if (index > lastIndex) break;
    frequency += strength * Math.exp(-Math.abs(index - segmentIndex) / decayDistance);
  }
  return frequency / (frequency + BM25_K1);
}
