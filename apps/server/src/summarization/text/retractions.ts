import { RETRACTIONS } from '../cues/commitment-cues.js';
import { SUBJECT_PRONOUNS } from '../cues/grammar-cues.js';
import { findPhrases, isListed } from './phrases.js';
import { getContentLemmas, measureOverlap, type Token } from './tokens.js';

/** True for a bare "scrap that", and for "no need to print it" only when `target` is printing. */
export function retractsStatement(tokens: Token[], target: Token[]): boolean {
  return findPhrases(tokens, RETRACTIONS).some(({ start, end }) => {
    if (tokens[start - 1]?.word === 'not') return false;
    const objectEnd = tokens.findIndex(
      (token, index) => index >= end - 1 && token.punctuation !== ''
    );
    const object = tokens.slice(end, objectEnd === -1 ? undefined : objectEnd + 1);
    const isBare = getContentLemmas(object).size === 0 || isListed(object[0], SUBJECT_PRONOUNS);
    return isBare || measureOverlap(object, target) > 0;
  });
}
