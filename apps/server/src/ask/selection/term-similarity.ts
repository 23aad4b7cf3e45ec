import { measureSimilarity } from '../../retrieval/text/word-vectors.js';
import type { MatchedExcerpt, MatchedTerm } from './term-matching.js';

/** Unrelated words reach about this cosine similarity. */
const CHANCE_SIMILARITY = 0.2;

/** Returns `term` with the strength of each segment's nearest word in meaning, from 0 to 1. */
export function matchBySimilarity(
  { stemsByIndex }: MatchedExcerpt,
  term: MatchedTerm
): MatchedTerm {
  const strengths = new Map<number, number>();
  for (const [index, stems] of stemsByIndex) {
    strengths.set(index, measureRelatedness(term.stem, stems));
  }
  return { ...term, strengths };
}

/** Returns how far `stem` is related to the nearest of `otherStems`: 0 by chance, 1 when equal. */
export function measureRelatedness(stem: string, otherStems: Iterable<string>): number {
  let similarity = CHANCE_SIMILARITY;
  for (const otherStem of otherStems) {
    similarity = Math.max(similarity, measureSimilarity(stem, otherStem));
  }
  return (similarity - CHANCE_SIMILARITY) / (1 - CHANCE_SIMILARITY);
}
