import { normalizeWord, TIME_ADVERBIAL_END_PATTERN } from './english-words.js';
import { endsSentence, isCapitalized } from './sentences.js';
import { findMaxIndex, mapAdjacentPairs } from './sequences.js';
import { getDurationMs, type TimedText } from './time-span.js';
import type { VoiceSpan } from './voice.js';

/** The duration of a name or a time adverbial, plus the error of the estimated word times. */
const SEARCH_RADIUS_MS = 900;

/**
 * A name or a time adverbial fits the end of one sentence as well as the start of the next, and the
 * recognizer attaches it without regard to pauses: "I fixed it. This morning I am testing" becomes
 * "I fixed it this morning. I am testing". For each such full stop, returns the span that follows
 * the longest pause near it.
 */
export function findAmbiguousBoundaries(words: TimedText[], spans: VoiceSpan[]): VoiceSpan[] {
  const pauses = mapAdjacentPairs(spans, (previous, nextSpan) => ({
    startMs: previous.endMs,
    endMs: nextSpan.startMs,
    nextSpan,
  })).filter(pause => getDurationMs(pause) > 0);

  return words
    .slice(0, -1)
    .filter((word, index) => isMovableEnding(words[index - 1]?.text ?? '', word.text))
    .flatMap(({ endMs }) => {
      const nearbyPauses = pauses.filter(
        pause => pause.startMs - SEARCH_RADIUS_MS < endMs && endMs < pause.endMs + SEARCH_RADIUS_MS
      );
      return nearbyPauses[findMaxIndex(nearbyPauses.map(getDurationMs))]?.nextSpan ?? [];
    });
}

function isMovableEnding(previousWord: string, word: string): boolean {
  const isVocative = previousWord.endsWith(',') && isCapitalized(word);
  const ending = `${normalizeWord(previousWord)} ${normalizeWord(word)}`;
  return endsSentence(word) && (isVocative || TIME_ADVERBIAL_END_PATTERN.test(ending));
}
