import type { Query } from '../questions/query.types.js';
import { computeLogit, RANKING_WEIGHTS, type RankingFeatures } from './linear-models.js';
import { findQuestionIndex } from './replies.js';
import { measureFeatures, type Candidate } from './segment-features.js';
import type { MatchedExcerpt } from './term-matching.js';
import { matchBySimilarity } from './term-similarity.js';

export interface ScoredSegment extends Candidate {
  features: RankingFeatures;
  /** A logit: only differences between scores of one query have a meaning. */
  score: number;
}

export function scoreSegments(match: MatchedExcerpt, query: Query): ScoredSegment[] {
  const contentTerms = match.terms.filter(
    term => term.role === 'generic' || match.topicTerms.includes(term)
  );
  const terms = contentTerms.length > 0 ? contentTerms : match.terms;
  const similarTerms = terms.map(term => matchBySimilarity(match, term));
  return match.excerpt.segments.map((segment, position) => {
    const firstIndex = findQuestionIndex(match, query, position) ?? segment.index;
    const candidate = { match, terms, similarTerms, segment, firstIndex };
    const features = measureFeatures(candidate, query);
    return { ...candidate, features, score: computeLogit(RANKING_WEIGHTS, features) };
  });
}
