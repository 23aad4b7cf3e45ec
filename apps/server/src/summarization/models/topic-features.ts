import { sumValues } from '../../transcription/sequences.js';
import type { Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { countOccurrences } from '../text/statistics.js';
import { describeMagnitude } from './linear-model.js';

/** Returns, per sentence, feature names for how far it uses and introduces recurring topics. */
export function describeTopicality(sentences: Sentence[]): string[][] {
  const topicLemmas = sentences.map(({ tokens }) => {
    const phraseTokens = findNounPhrases(tokens).flatMap(phrase => phrase.tokens);
    return [...new Set(phraseTokens.map(({ lemma }) => lemma))];
  });
  const countByLemma = countOccurrences(topicLemmas.flat());
  const measureRecurrence = (lemmas: string[]): number =>
    sumValues(lemmas.map(lemma => Math.log(countByLemma.get(lemma) ?? 1))) /
    Math.log(sentences.length + 1);
  const seenLemmas = new Set<string>();
  return topicLemmas.map(lemmas => {
    const newLemmas = lemmas.filter(lemma => !seenLemmas.has(lemma));
    newLemmas.forEach(lemma => seenLemmas.add(lemma));
    return [
      ...describeMagnitude('recurrence', measureRecurrence(lemmas), [0.1, 0.3, 0.6, 1, 1.5, 2.2]),
      ...describeMagnitude('introduction', measureRecurrence(newLemmas), [0.1, 0.25, 0.5, 0.9]),
    ];
  });
}
