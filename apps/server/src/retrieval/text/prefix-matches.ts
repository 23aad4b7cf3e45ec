import type { TextRange } from './text-ranges.js';
import { findIndexWords } from './words.js';

/** Returns the ranges of the words that start with a prefix, or none unless every prefix matches. */
export function findPrefixMatches(text: string, prefixes: string[]): TextRange[] {
  const words = findIndexWords(text);
  if (!prefixes.every(prefix => words.some(word => word.value.startsWith(prefix)))) {
    return [];
  }
  const ranges: TextRange[] = [];
  for (const { start, end, value } of words) {
    if (!prefixes.some(prefix => value.startsWith(prefix))) continue;
    const previous = ranges.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
}
