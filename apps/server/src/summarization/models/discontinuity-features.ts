import { isNoun, type Token } from '../text/tokens.js';
import { createFeatures, type Features } from './linear-model.js';

const EDGE = '|';

/**
 * Describes the gap before `tokens[index]` for the model that detects a break in the grammar. Index
 * 0 is the start of the text, and `tokens.length` is its end.
 */
export function describeGap(tokens: Token[], index: number): Features {
  const window = [-2, -1, 0, 1].map(offset => tokens[index + offset]);
  const tags = window.map(getInflectedTag);
  const words = window.map(token => (token?.isStopWord ? token.word : getInflectedTag(token)));
  const describeSequence = (name: string, ...parts: (string | undefined)[]): string =>
    `${name}:${parts.join(' ')}`;
  const hasComma = index < tokens.length && Boolean(tokens[index - 1]?.punctuation);
  return createFeatures([
    describeSequence('comma', String(hasComma), tags[2]),
    describeSequence('tags', tags[1], String(hasComma), tags[2]),
    describeSequence('tagsBefore', ...tags.slice(0, 3)),
    describeSequence('tagsAfter', ...tags.slice(1)),
    describeSequence('words', words[1], words[2]),
    describeSequence('wordsBefore', ...words.slice(0, 3)),
    describeSequence('wordsAfter', ...words.slice(1)),
    describeSequence('wordThenTag', window[1]?.word, tags[2]),
    describeSequence('tagThenWord', tags[1], window[2]?.word),
  ]);
}

function getInflectedTag(token: Token | undefined): string {
  if (!token) return EDGE;
  if (isNoun(token)) return token.word === token.lemma ? 'NOUN' : 'NOUN-s';
  if (token.tag !== 'VERB' || token.word === token.lemma) return token.tag;
  const suffix = ['ing', 's'].find(ending => token.word.endsWith(ending)) ?? 'ed';
  return `VERB-${suffix}`;
}
