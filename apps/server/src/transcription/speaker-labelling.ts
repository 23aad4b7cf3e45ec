import { endsSentence } from './sentences.js';
import { findMaxIndex } from './sequences.js';
import type { TimedText } from './time-span.js';
import { computeDotProduct } from './vectors.js';
import type { Voice } from './voice.js';

export interface Phrase extends TimedText, Voice {}

/** In units of cosine similarity times milliseconds of speech. */
const CHANGE_PENALTIES = { withinSentence: 100, betweenSentences: 10 };

/**
 * Returns the index of each phrase's centroid, by Viterbi decoding: a phrase takes the nearest
 * centroid unless the evidence is too weak to pay for a change of speaker.
 */
export function labelPhrases(phrases: Phrase[], centroids: Float32Array[]): number[] {
  let scores = centroids.map(() => 0);
  const backPointers: number[][] = [];

  for (const [index, phrase] of phrases.entries()) {
    const bestLabel = findMaxIndex(scores);
    const changeScore = scores[bestLabel]! - getChangePenalty(phrases[index - 1]);
    backPointers.push(scores.map((score, label) => (score >= changeScore ? label : bestLabel)));
    scores = scores.map((score, label) => {
      const similarity = computeDotProduct(centroids[label]!, phrase.embedding);
      return Math.max(score, changeScore) + similarity * phrase.speechMs;
    });
  }

  const labels: number[] = [];
  let label = findMaxIndex(scores);
  for (const previousLabels of backPointers.toReversed()) {
    labels.push(label);
    label = previousLabels[label]!;
  }
  return labels.reverse();
}

function getChangePenalty(previous: Phrase | undefined): number {
  return previous && !endsSentence(previous.text)
    ? CHANGE_PENALTIES.withinSentence
    : CHANGE_PENALTIES.betweenSentences;
}
