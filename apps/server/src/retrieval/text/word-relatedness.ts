import { listSynonyms } from './synonyms.js';
import { measureSimilarity } from './word-vectors.js';

/** Unrelated words reach about this cosine similarity. */
const CHANCE_SIMILARITY = 0.2;
const SYNONYM_SIMILARITY = 0.8;

/** Returns how far `stem` is related to the nearest of `otherStems`: 0 by chance, 1 when equal. */
export function measureRelatedness(stem: string, otherStems: Iterable<string>): number {
  const synonyms = listSynonyms(stem);
  let similarity = CHANCE_SIMILARITY;
  for (const otherStem of otherStems) {
    const minSimilarity = synonyms.includes(otherStem) ? SYNONYM_SIMILARITY : 0;
    similarity = Math.max(similarity, minSimilarity, measureSimilarity(stem, otherStem));
  }
  return (similarity - CHANCE_SIMILARITY) / (1 - CHANCE_SIMILARITY);
}
