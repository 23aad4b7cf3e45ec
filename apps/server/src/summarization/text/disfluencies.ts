import { isDictionaryWord } from './lexicon.js';
import type { Token } from './tokens.js';

const REPETITION_TOKEN_COUNTS = [1, 2, 3, 4];
const MAX_FRAGMENT_LENGTH = 5;

/** Drops stutters ("we can we can ship"), word fragments ("re remote") and restarted phrases. */
export function removeDisfluencies(tokens: Token[]): Token[] {
  const keptTokens: Token[] = [];
  for (let start = 0; start < tokens.length;) {
    const abandonedCount = countAbandonedTokens(tokens, start);
    const token = tokens[start];
    if (token && abandonedCount === 0) keptTokens.push(token);
    start += Math.max(1, abandonedCount);
  }
  return keptTokens;
}

function countAbandonedTokens(tokens: Token[], start: number): number {
  if (isFragment(tokens[start], tokens[start + 1])) return 1;
  const repeatedCount = REPETITION_TOKEN_COUNTS.find(count =>
    isRepeated(tokens, start, count, count)
  );
  return repeatedCount ?? (isRestart(tokens, start) ? 3 : 0);
}

function isRepeated(tokens: Token[], start: number, count: number, distance: number): boolean {
  for (let index = start; index < start + count; index++) {
    const token = tokens[index];
    if (!token || token.word !== tokens[index + distance]?.word) return false;
    // Repeated digits are a code or a year: "four four one", "twenty twenty".
    if (!['', ','].includes(token.punctuation) || (count === 1 && token.tag === 'NUM'))
      return false;
  }
  return true;
}

function isFragment(token: Token | undefined, next: Token | undefined): boolean {
  if (!token || !next || token.punctuation !== '' || token.tag === 'NUM') return false;
  return (
    token.text.length <= MAX_FRAGMENT_LENGTH &&
    next.word.startsWith(token.text) &&
    !isDictionaryWord(token.word) &&
    (!token.isStopWord || token.word === 're')
  );
}

/** Matches "the error ra the error rate": two words repeated after one abandoned word. */
function isRestart(tokens: Token[], start: number): boolean {
  const abandoned = tokens[start + 2];
  return (
    isRepeated(tokens, start, 2, 3) &&
    abandoned?.punctuation === '' &&
    !['ADP', 'CCONJ', 'SCONJ', 'PART', 'AUX', 'VERB', 'NUM'].includes(abandoned.tag) &&
    abandoned.word.length <= 3
  );
}
