import {
  AMBIGUOUS_FILLERS,
  DISCOURSE_MARKERS,
  FILLERS,
  INTERJECTIONS,
  PARENTHETICALS,
  PREAMBLES,
} from '../cues/discourse-cues.js';
import { DANGLING_WORDS } from '../cues/grammar-cues.js';
import { findSpeakerNamed, isVocativePosition } from '../text/addressees.js';
import type { Conversation } from '../text/conversation.js';
import { removeDisfluencies } from '../text/disfluencies.js';
import {
  definePhrases,
  findPhrases,
  isListed,
  matchPhraseAt,
  removeSpans,
} from '../text/phrases.js';
import type { Token } from '../text/tokens.js';

const LITERAL_CONTEXTS = definePhrases(`
  what, which, this, that, some, any, the, a, same, different, do, did, if, let, as, than, not`);

/** Removes openers, forms of address, fillers and a dangling ending. */
export function cleanSpeech(conversation: Conversation, tokens: Token[]): Token[] {
  const statement = removeOpeners(removeVocatives(conversation, tokens));
  return removeDanglingWords(removeOpeners(removeDisfluencies(removeFillers(statement))));
}

export function removeVocatives(conversation: Conversation, tokens: Token[]): Token[] {
  const vocatives = tokens.flatMap((token, index) =>
    findSpeakerNamed(conversation, token) && isVocativePosition(tokens, index)
      ? [{ start: index, end: index + 1 }]
      : []
  );
  return removeSpans(tokens, vocatives);
}

export function removeOpeners(tokens: Token[]): Token[] {
  const interjectionLength = matchPhraseAt(tokens, 0, INTERJECTIONS);
  const isSetOff =
    Boolean(tokens[interjectionLength - 1]?.punctuation) ||
    ['i', 'we', 'so', 'let'].includes(tokens[interjectionLength]?.word ?? '');
  const length = Math.max(
    matchPhraseAt(tokens, 0, DISCOURSE_MARKERS),
    matchPhraseAt(tokens, 0, PREAMBLES),
    isSetOff ? interjectionLength : 0
  );
  return length === 0 ? tokens : removeOpeners(tokens.slice(length));
}

export function removeFillers(tokens: Token[]): Token[] {
  const ambiguousFillers = findPhrases(tokens, AMBIGUOUS_FILLERS).filter(
    ({ start }) => !isListed(tokens[start - 1], LITERAL_CONTEXTS)
  );
  const parentheticals = findPhrases(tokens, PARENTHETICALS).filter(
    ({ start, end }) =>
      tokens[start - 1]?.punctuation === ',' &&
      (end === tokens.length || tokens[end - 1]?.punctuation === ',')
  );
  return removeSpans(tokens, [
    ...findPhrases(tokens, FILLERS),
    ...ambiguousFillers,
    ...parentheticals,
  ]);
}

export function removeDanglingWords(tokens: Token[]): Token[] {
  return tokens.slice(0, tokens.findLastIndex(token => !isListed(token, DANGLING_WORDS)) + 1);
}
