import { TASK_VERBS } from '../cues/commitment-cues.js';
import { COORDINATORS } from '../cues/grammar-cues.js';
import { isTimeWord } from '../text/noun-phrases.js';
import { definePhrases, isListed, matchPhraseAt } from '../text/phrases.js';
import type { Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';

/** These take an object without a determiner: "buy stamps". */
const ERRAND_VERBS = definePhrases(`buy, get, bring, fetch, collect, send, renew, cancel`);
const NOMINATIVE_PRONOUNS = definePhrases(`i, you, we, they`);

/** False inside a complement, such as the "we can" of "ask whether we can move". */
export function opensClause(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    previous?.punctuation !== '' ||
    isListed(previous, COORDINATORS) ||
    removeOpeners(tokens)[0] === tokens[index]
  );
}

export function isImperative(tokens: Token[], index: number): boolean {
  const [verb, next] = [tokens[index], tokens[index + 1]];
  if (!verb || !next || verb.word !== verb.lemma || verb.punctuation !== '') return false;
  // Before "of", the word is a noun: "change of plan", "order of business".
  if (next.word === 'of') return false;
  // The tagger reads a sentence-initial verb such as "Count the boxes" as a noun.
  const isBaseVerb =
    verb.tag === 'VERB' ||
    matchPhraseAt(tokens, index, TASK_VERBS) > 0 ||
    (verb.tag === 'NOUN' && !isTimeWord(verb) && next.word === 'the');
  const hasBareObject = next.tag === 'NOUN' && isListed(verb, ERRAND_VERBS);
  const hasObject = hasBareObject || ['DET', 'PRON', 'ADP', 'PROPN'].includes(next.tag);
  return isBaseVerb && hasObject && !isListed(next, NOMINATIVE_PRONOUNS);
}
