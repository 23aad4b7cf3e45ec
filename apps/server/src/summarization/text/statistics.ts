import type { Sentence } from './conversation.js';

export function countOccurrences(values: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Returns the most frequent of `values`; the earliest wins a tie. */
export function findMostFrequent(values: string[]): string | null {
  return (
    [...countOccurrences(values)].toSorted((first, second) => second[1] - first[1])[0]?.[0] ?? null
  );
}

/** Returns each speaker's share, from 0 to 1, of the spoken words. */
export function measureSpeakerShares(sentences: Sentence[]): Map<string, number> {
  const tokenSpeakers = sentences.flatMap(({ speaker, tokens }) => tokens.map(() => speaker));
  const counts = [...countOccurrences(tokenSpeakers)];
  return new Map(counts.map(([speaker, count]) => [speaker, count / tokenSpeakers.length]));
}

export function sortByScore<Item extends { score: number }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => second.score - first.score);
}
