import * as cues from '../cues/formality-cues.js';
import { hasPhrase, isListed, matchPhraseAt, startsWithPhrase } from './phrases.js';
import { isVerb, type Token } from './tokens.js';

const GREETING_SEARCH_TOKEN_COUNT = 3;
const MIN_DICTATED_NUMBER_COUNT = 3;

/** True when `clause`, given without its openers, is a courtesy within `sentenceTokens`. */
export function isFormality(clause: Token[], sentenceTokens: Token[]): boolean {
  if (hasPhrase(clause, cues.FORMALITIES) || startsWithPhrase(clause, cues.FRAMING_OPENERS)) {
    return true;
  }
  const isGreeting = hasPhrase(
    sentenceTokens.slice(0, GREETING_SEARCH_TOKEN_COUNT),
    cues.SALUTATIONS
  );
  return isGreeting && isIntroduction(clause);
}

/** True for "my account number is four four one" and for a bare "six zero two nine". */
export function isDictation(tokens: Token[]): boolean {
  const numberCount = tokens.filter(({ tag }) => tag === 'NUM').length;
  if (hasPhrase(tokens, cues.PERSONAL_IDENTIFIERS)) return tokens.at(-1)?.tag === 'NUM';
  return (
    numberCount >= Math.max(MIN_DICTATED_NUMBER_COUNT, tokens.length / 2) && !tokens.some(isVerb)
  );
}

/** Matches "this is Dana from Acme", "Dana speaking" and a bare "Riverside Dental". */
function isIntroduction(clause: Token[]): boolean {
  const name = clause.slice(matchPhraseAt(clause, 0, cues.CALLER_INTRODUCTIONS));
  return (
    name[0]?.tag !== 'ADP' &&
    name.every(token => !isVerb(token) || isListed(token, cues.CALLER_SUFFIXES))
  );
}
