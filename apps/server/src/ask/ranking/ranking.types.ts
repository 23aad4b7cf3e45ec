import type { ExcerptSegment } from '../../retrieval/retrieval.types.js';
import type { MatchedExcerpt, MatchedTerm } from '../selection/term-matching.js';
import type { RankingFeatures } from './linear-models.js';

/** A segment that may answer the query. */
export interface Candidate {
  match: MatchedExcerpt;
  /** The terms that rank segments, matched by stem or synonym. */
  terms: MatchedTerm[];
  /** The same terms, with the relatedness of each segment's nearest word as their strengths. */
  relatedTerms: MatchedTerm[];
  segment: ExcerptSegment;
  /** The spoken question that the segment replies to. */
  question: ExcerptSegment | undefined;
}

export interface ScoredSegment extends Candidate {
  features: RankingFeatures;
  /** A logit: only differences between scores of one query have a meaning. */
  score: number;
}
