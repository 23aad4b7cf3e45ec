import { findStems } from '../../retrieval/text/stems.js';
import { measureRarity } from '../../retrieval/text/word-vectors.js';
import type { Word } from '../../retrieval/text/words.js';
import { MONTH, WEEKDAY } from '../questions/date-phrases.js';

const CALENDAR_NAME = new RegExp(`^(?:${WEEKDAY}s?|${MONTH}|christmas|easter)$`, 'i');
/** Every sentence starts with a capital, so only a word of this rarity counts as a name there. */
const MIN_OPENING_NAME_RARITY = 0.97;

/** Returns the proper nouns and acronyms of a segment's text. */
export function findNames(text: string): Word[] {
  return findStems(text).filter(
    word =>
      isCapitalized(text, word) &&
      (!startsSentence(text, word) || measureRarity(word.value) >= MIN_OPENING_NAME_RARITY)
  );
}

/** False for weekdays, months and holidays, whose capital marks no name. */
export function isCapitalized(text: string, { start, end }: Word): boolean {
  const wordText = text.slice(start, end);
  return /^\p{Lu}\p{L}+$/u.test(wordText) && !CALENDAR_NAME.test(wordText);
}

export function startsSentence(text: string, { start }: Word): boolean {
  return /(?:^|[.?!])[^\p{L}\p{N}.?!]*$/u.test(text.slice(0, start));
}
