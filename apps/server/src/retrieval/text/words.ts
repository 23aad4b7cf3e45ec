import type { TextRange } from './text-ranges.js';

/** A normalized word, and the range of the text that it came from. */
export interface Word extends TextRange {
  value: string;
}

const MAX_WORD_LENGTH = 64;
const PLAIN_WORD = new RegExp(`^[a-zA-Z0-9]{1,${MAX_WORD_LENGTH}}$`);
const UNSPACED_LETTER = String.raw`(?=[\p{L}\p{M}])[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}](?<![\u0300-\u036f])`;
/** The apostrophe of "don't", unlike that of "l'équipe", and the separators inside a number. */
const INNER_PUNCTUATION = String.raw`(?<=\p{L})['’](?=\p{L}{1,2}(?!\p{L}))|(?<=\p{N})[.,:'’\u00a0\u202f](?=\p{N})`;
const WORD_PATTERN = new RegExp(
  String.raw`((?:${UNSPACED_LETTER})+)|(?:[a-zA-Z]|(?!${UNSPACED_LETTER})[\p{L}\p{M}\p{N}]|${INNER_PUNCTUATION})+`,
  'gu'
);

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;

/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ' };

/**
 * Splits text into words without case, accents and punctuation: "Réunion" gives "reunion" and
 * "$15,000" gives "15000". Indexing and queries both use it.
 */
function findWords(text: string): Word[] {
  const words: Word[] = [];
  for (const { 0: run, 1: unspacedRun, index } of text.matchAll(WORD_PATTERN)) {
    if (unspacedRun) words.push(...findBigrams(run, index));
    else words.push(createWord(run, index));
  }
  return words.filter(word => word.value !== '');
}

export function listWords(text: string): string[] {
  return findWords(text).map(word => word.value);
}

/** `findWords`, and each hyphenated pair as one word, so that "setup" finds "set-up". */
export function findIndexWords(text: string): Word[] {
  const words: Word[] = [];
  for (const word of findWords(text)) {
    const previous = words.at(-1);
    if (previous?.end === word.start - 1 && text[previous.end] === '-') {
      words.push({ start: previous.start, end: word.end, value: previous.value + word.value });
    }
    words.push(word);
  }
  return words;
}

/** A script without spaces has no word boundaries, so each character starts a two-character word. */
function findBigrams(run: string, offset: number): Word[] {
  return [...run.matchAll(/(?=(..?))/gu)].map(({ 1: bigram = '', index }) =>
    createWord(bigram, offset + index)
  );
}

function createWord(text: string, start: number): Word {
  const value = PLAIN_WORD.test(text) ? text.toLowerCase() : normalizeWord(text);
  return { start, end: start + text.length, value };
}

function normalizeWord(word: string): string {
  const letters = word
    .normalize('NFKD')
    // Upper case first, which expands "ß" to "SS".
    .toUpperCase()
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')
    .replace(/[øłđæœς]/g, letter => BASE_LETTERS[letter] ?? letter);
  return letters.length > MAX_WORD_LENGTH
    ? [...letters].slice(0, MAX_WORD_LENGTH).join('')
    : letters;
}
