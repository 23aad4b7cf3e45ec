import { BOUNDARY_SCORES, scoreWordBoundary } from './sentences.js';
import { findMaxIndex, mapAdjacentPairs, sumValues } from './sequences.js';
import { getDurationMs, type TimedText, type TimeSpan } from './time-span.js';
import type { VoiceSpan } from './voice.js';

export interface AlignedWord extends TimedText {
  span: VoiceSpan;
}

/** Variance of a phrase's duration around its estimate, in ms² per ms of speech. */
const DURATION_VARIANCE_MS = 150;
/** The longer a pause, the more it attracts punctuation. */
const PAUSE_PER_WEIGHT_MS = 100;
/** A digit takes about as long to say as this many letters. */
const LETTERS_PER_DIGIT = 4;

/**
 * Estimates word times, which the recognizer does not report. It distributes `words` over `spans`
 * so that the speaking rate is even and span boundaries fall on punctuation.
 */
export function alignWords(words: string[], spans: VoiceSpan[]): AlignedWord[] {
  const offsetsMs = estimateWordOffsets(words, sumValues(spans.map(span => span.speechMs)));
  const endIndexes = partitionWords(words, offsetsMs, spans);

  return spans.flatMap((span, index) => {
    const spanWords = words.slice(endIndexes[index - 1] ?? 0, endIndexes[index]);
    return spreadWords(spanWords, span).map(word => ({ ...word, span }));
  });
}

/** Divides `span` among `words` in proportion to their lengths. */
export function spreadWords(words: string[], span: TimeSpan): TimedText[] {
  const timesMs = estimateWordOffsets(words, getDurationMs(span)).map(
    offsetMs => span.startMs + Math.round(offsetMs)
  );
  return mapAdjacentPairs(timesMs, (startMs, endMs, index) => ({
    startMs,
    endMs,
    text: words[index]!,
  }));
}

/** Returns the speech time before each word and after the last, at a constant speaking rate. */
function estimateWordOffsets(words: string[], speechMs: number): number[] {
  const offsets = [0];
  for (const word of words) {
    const letterCount = word.match(/\p{L}/gu)?.length ?? 0;
    const digitCount = word.match(/\d/g)?.length ?? 0;
    offsets.push(offsets.at(-1)! + 1 + letterCount + digitCount * LETTERS_PER_DIGIT);
  }
  return offsets.map(offset => (offset * speechMs) / offsets.at(-1)!);
}

/** Returns the exclusive end index of each span's words, by dynamic programming. */
function partitionWords(words: string[], offsetsMs: number[], spans: VoiceSpan[]): number[] {
  // Speakers pause at a comma as readily as at a full stop.
  const boundaryScores = [0, ...mapAdjacentPairs(words, scoreWordBoundary), 0].map(score =>
    Math.min(score, BOUNDARY_SCORES.comma)
  );
  const pausesMs = mapAdjacentPairs(spans, (previous, next) => next.startMs - previous.endMs);
  // partitions[wordCount] is the best way to place that many words in the spans seen so far.
  let partitions = [{ score: 0, endIndexes: [] as number[] }];

  for (const [spanIndex, { speechMs }] of spans.entries()) {
    const boundaryWeight = 1 + (pausesMs[spanIndex] ?? 0) / PAUSE_PER_WEIGHT_MS;
    const previousPartitions = partitions;
    partitions = offsetsMs.map((endOffsetMs, endIndex) => {
      const scores = previousPartitions.slice(0, endIndex + 1).map(({ score }, startIndex) => {
        const estimateMs = endOffsetMs - offsetsMs[startIndex]!;
        const rateCost =
          (estimateMs - speechMs) ** 2 / (DURATION_VARIANCE_MS * (estimateMs + speechMs));
        const bonus = startIndex < endIndex ? boundaryWeight * boundaryScores[endIndex]! : 0;
        return score + bonus - rateCost;
      });
      const startIndex = findMaxIndex(scores);
      return {
        score: scores[startIndex]!,
        endIndexes: [...previousPartitions[startIndex]!.endIndexes, endIndex],
      };
    });
  }
  return partitions[words.length]!.endIndexes;
}
