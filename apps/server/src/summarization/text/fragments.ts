import { DANGLING_WORDS } from '../cues/grammar-cues.js';
import { STATUS_OPENERS } from '../cues/section-cues.js';
import { isPersonName } from './lexicon.js';
import { definePhrases, isListed, startsWithPhrase } from './phrases.js';
import { isQuestion, opensQuestion } from './questions.js';
import { isNoun, isVerb, toMidSentenceCase, type Token } from './tokens.js';

const MAX_JOINED_TOKEN_COUNT = 30;
const OBJECT_PREPOSITIONS = definePhrases(`with, for, from, about, to, of, at, by`);
const PREDICATE_OPENERS = definePhrases(`is, are, was, were, has, have, will`);

/**
 * The recognizer cuts at pauses, which also fall inside a sentence. Returns the sentence that two
 * consecutive fragments of one speaker form, or null when they are separate sentences.
 */
export function joinFragments(first: Token[], second: Token[]): Token[] | null {
  const lastToken = first.at(-1);
  if (!lastToken || first.length + second.length > MAX_JOINED_TOKEN_COUNT) return null;
  const isAddress = first.length === 1 && isPersonName(lastToken.word) && opensQuestion(second, 0);
  const isStatusOpener =
    first.length === 1 && startsWithPhrase([lastToken, ...second], STATUS_OPENERS);
  const isOneSentence =
    isAddress || isStatusOpener || isUnfinished(first, second) || isContinuation(first, second);
  if (!isOneSentence) return null;
  const punctuation = isAddress ? ',' : '';
  return [...first.with(-1, { ...lastToken, punctuation }), ...toMidSentenceCase(second)];
}

/** Matches "I will send the. Report" and "I will share it with. The design team". */
function isUnfinished(first: Token[], second: Token[]): boolean {
  const lastToken = first.at(-1);
  const isDangling =
    isListed(lastToken, DANGLING_WORDS) &&
    (lastToken?.tag === 'DET' || lastToken?.punctuation === '');
  const precedesObject =
    isListed(lastToken, OBJECT_PREPOSITIONS) &&
    lastToken?.punctuation !== '?' &&
    ['DET', 'PROPN'].includes(second[0]?.tag ?? '') &&
    !second.some(token => isVerb(token) || token.punctuation === '?');
  return first.length > 2 && (isDangling || precedesObject);
}

/** Matches "We open from nine. To five" and "Check that the product. Is feasible". */
function isContinuation(first: Token[], second: Token[]): boolean {
  const lastToken = first.at(-1);
  if (first.length <= 2 || lastToken?.punctuation === '?' || isQuestion(second)) return false;
  if (startsWithPhrase(second, OBJECT_PREPOSITIONS)) return !second.some(isVerb);
  const isPredicate =
    startsWithPhrase(second, PREDICATE_OPENERS) && ['ADJ', 'ADV'].includes(second[1]?.tag ?? '');
  return isPredicate && isNoun(lastToken);
}
