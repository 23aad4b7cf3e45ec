import { HEDGES } from '../cues/commitment-cues.js';
import { ANAPHORS } from '../cues/grammar-cues.js';
import type { Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase, isListed } from '../text/phrases.js';
import { getContentLemmas, type Token } from '../text/tokens.js';
import { isAnaphor } from '../wording/antecedents.js';
import { rateDefects, rateFluency } from '../wording/fluency.js';

const MIN_SPECIFIC_LEMMA_COUNT = 4;

/** Returns a factor from 0 to 1 that falls with each sign that `note` does not stand alone. */
export function rateReadability(sentence: Sentence, note: Token[]): number {
  const [firstNounPhrase] = findNounPhrases(note);
  const anaphorIndex = note.findIndex((_token, index) => isAnaphor(note, index));
  const independence = rateDefects([
    sentence.isQuestion,
    firstNounPhrase === undefined,
    anaphorIndex === 0,
    anaphorIndex !== -1 && anaphorIndex <= (firstNounPhrase?.start ?? note.length),
    note.filter(token => isListed(token, ANAPHORS)).length > 1,
    note.some(({ text }) => text.toLowerCase() === 'you'),
    getContentLemmas(note).size < MIN_SPECIFIC_LEMMA_COUNT,
    hasPhrase(note, HEDGES),
  ]);
  return independence * rateFluency(sentence, note);
}
