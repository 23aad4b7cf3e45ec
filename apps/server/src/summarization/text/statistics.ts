import { sumValues } from '../../transcription/sequences.js';
import type { Sentence } from './conversation.js';

const MIN_ACTIVE_SPEAKER_SHARE = 0.03;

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
  const tokenCount = sumValues(sentences.map(({ tokens }) => tokens.length));
  const shareBySpeaker = new Map<string, number>();
  for (const { speaker, tokens } of sentences) {
    shareBySpeaker.set(speaker, (shareBySpeaker.get(speaker) ?? 0) + tokens.length / tokenCount);
  }
  return shareBySpeaker;
}

export function countActiveSpeakers(sentences: Sentence[]): number {
  const shares = [...measureSpeakerShares(sentences).values()];
  return shares.filter(share => share >= MIN_ACTIVE_SPEAKER_SHARE).length;
}

export function sortByScore<Item extends { score: number }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => second.score - first.score);
}
