import { measureRelatedness } from '../../retrieval/text/word-relatedness.js';
import type { Query } from '../questions/query.types.js';
import { isEligible, isFiller } from '../selection/eligibility.js';
import type { SelectionInput } from '../selection/selection.types.js';
import {
  isLongExcerpt,
  type MatchedExcerpt,
  type MatchedTerm,
} from '../selection/term-matching.js';
import { asksForFact } from '../values/answer-values.js';
import { computeLogit, WEIGHTS } from './linear-models.js';
import type { Candidate, ScoredSegment } from './ranking.types.js';
import { findRepliedQuestion } from './replies.js';
import { measureFeatures } from './segment-features.js';

/** Returns the segments that could answer the query, best first. */
export function rankSegments(matches: MatchedExcerpt[], input: SelectionInput): ScoredSegment[] {
  const { query } = input;
  const isDiscussion = asksForDiscussion(matches, input);
  const weights = isDiscussion ? WEIGHTS.discussion : WEIGHTS.statement;
  return matches
    .flatMap(match => listCandidates(match, query))
    .map(candidate => {
      const features = measureFeatures(candidate, query);
      return { ...candidate, features, score: computeLogit(weights, features) };
    })
    .filter(candidate => isEligible(candidate, query) && !(isDiscussion && isFiller(candidate)))
    .sort((a, b) => b.score - a.score);
}

/** In a long meeting, a passage answers such a question, rather than one segment. */
export function asksForDiscussion(
  matches: MatchedExcerpt[],
  { query, isOneContext }: SelectionInput
): boolean {
  return isOneContext && !asksForFact(query) && matches.some(isLongExcerpt);
}

function listCandidates(match: MatchedExcerpt, query: Query): Candidate[] {
  const contentTerms = match.terms.filter(
    term => term.role === 'generic' || match.topicTerms.includes(term)
  );
  const terms = contentTerms.length > 0 ? contentTerms : match.terms;
  const relatedTerms = terms.map(term => matchByRelatedness(match, term));
  return match.excerpt.segments.map((segment, position) => {
    const question = findRepliedQuestion(match, query, position);
    return { match, terms, relatedTerms, segment, question };
  });
}

function matchByRelatedness({ stemsByIndex }: MatchedExcerpt, term: MatchedTerm): MatchedTerm {
  const strengths = new Map<number, number>();
  for (const [index, stems] of stemsByIndex) {
    strengths.set(index, measureRelatedness(term.stem, stems));
  }
  return { ...term, strengths };
}
