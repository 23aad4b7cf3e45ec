import * as cues from '../cues/discourse-cues.js';
import { DANGLING_WORDS } from '../cues/grammar-cues.js';
import { findSpeakerNamed, isVocativePosition } from '../text/addressees.js';
import type { Conversation } from '../text/conversation.js';
import { removeDisfluencies } from '../text/disfluencies.js';
import {
  findPhrases,
  isListed,
  matchPhraseAt,
  matchPhraseBefore,
  removeSpans,
} from '../text/phrases.js';
import { createToken, isVerb, type Token } from '../text/tokens.js';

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
  const interjectionLength = matchPhraseAt(tokens, 0, cues.INTERJECTIONS);
  const isSetOff =
    Boolean(tokens[interjectionLength - 1]?.punctuation) ||
    isListed(tokens[interjectionLength], cues.CLAUSE_OPENERS);
  const length = Math.max(
    matchPhraseAt(tokens, 0, cues.DISCOURSE_MARKERS),
    matchPreamble(tokens),
    isSetOff ? interjectionLength : 0
  );
  return length === 0 ? tokens : removeOpeners(tokens.slice(length));
}

export function removeFillers(tokens: Token[]): Token[] {
  const ambiguousFillers = findPhrases(tokens, cues.AMBIGUOUS_FILLERS).filter(
    ({ start }) => !isListed(tokens[start - 1], cues.LITERAL_CONTEXTS)
  );
  const parentheticals = findPhrases(tokens, cues.PARENTHETICALS).filter(
    ({ start, end }) =>
      tokens[start - 1]?.punctuation === ',' &&
      (end === tokens.length || tokens[end - 1]?.punctuation === ',')
  );
  const fillers = [...findPhrases(tokens, cues.FILLERS), ...ambiguousFillers, ...parentheticals];
  return removeTrailingFillers(rewriteApproximations(removeSpans(tokens, fillers)));
}

export function removeDanglingWords(tokens: Token[]): Token[] {
  return tokens.slice(0, tokens.findLastIndex(token => !isListed(token, DANGLING_WORDS)) + 1);
}

/** "The problem is" is a preamble before a clause, and the statement itself before "the price". */
function matchPreamble(tokens: Token[]): number {
  const length = matchPhraseAt(tokens, 0, cues.PREAMBLES);
  if (length === 0) return 0;
  const remainder = tokens.slice(length);
  if (tokens[length - 1]?.word === 'is' && !remainder.some(isVerb)) return 0;
  const hasComplementizer =
    remainder[0]?.word === 'that' && ['DET', 'PRON'].includes(remainder[1]?.tag ?? '');
  return hasComplementizer ? length + 1 : length;
}

function removeTrailingFillers(tokens: Token[]): Token[] {
  const start = tokens.length - matchPhraseBefore(tokens, tokens.length, cues.TRAILING_FILLERS);
  const isFiller = start < tokens.length && !isListed(tokens[start - 1], cues.PREDICATE_CONTEXTS);
  return isFiller ? removeTrailingFillers(tokens.slice(0, start)) : tokens;
}

/** Turns "for like eight months" into "for about eight months". */
function rewriteApproximations(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isApproximation =
      token.word === 'like' &&
      next?.tag === 'NUM' &&
      (previous?.tag === 'ADP' || previous?.lemma === 'be');
    return isApproximation ? createToken('about', 'ADV') : token;
  });
}
