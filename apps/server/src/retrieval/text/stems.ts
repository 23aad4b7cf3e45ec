import { stem } from 'porter2';

import { maskMatches } from './text-ranges.js';
import { IRREGULAR_FORMS, STOP_WORDS } from './word-lists.js';
import { findIndexWords, type Word } from './words.js';

/** "n't" with its auxiliary verb, and the endings of other contractions and possessives. */
const CONTRACTION = /\b[a-z]{2,6}n['’]t\b|(?<=\p{L})['’](?:s|ll|re|ve|d|m)\b/giu;

const BASE_FORMS = new Map(
  IRREGULAR_FORMS.flatMap(([baseForm = '', ...forms]) => forms.map(form => [form, baseForm]))
);

export function stemWord(word: string): string {
  return stem(BASE_FORMS.get(word) ?? word);
}

/** Returns the content words of English text as stems. Other languages pass through unstemmed. */
export function findStems(text: string): Word[] {
  return findIndexWords(maskMatches(text, CONTRACTION))
    .filter(word => !STOP_WORDS.has(word.value))
    .map(({ start, end, value }) => ({ start, end, value: stemWord(value) }));
}

export function listStems(text: string): string[] {
  return findStems(text).map(word => word.value);
}
