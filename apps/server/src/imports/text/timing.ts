import { MAX_DURATION_MS } from '../import.constants.js';
import type { Utterance } from './utterance.js';

const USUAL_MS_PER_WORD = 400;
/** Faster than anyone speaks, so only text that cannot fit the duration limit exceeds it. */
const MIN_MS_PER_WORD = 120;

/** Estimates the times that the file does not give, from the word counts. */
export function completeTimes(utterances: Utterance[]): Required<Utterance>[] {
  const wordCount = utterances.reduce((total, { text }) => total + countWords(text), 0);
  const fittingMsPerWord = Math.floor(MAX_DURATION_MS / wordCount);
  const msPerWord = Math.max(Math.min(USUAL_MS_PER_WORD, fittingMsPerWord), MIN_MS_PER_WORD);
  const originMs = getOriginMs(utterances[0]);

  let previousEndMs = originMs;
  return utterances.map((utterance, index) => {
    const startMs = utterance.startMs ?? previousEndMs;
    const nextStartMs = utterances[index + 1]?.startMs ?? Infinity;
    const estimatedEndMs = Math.min(startMs + countWords(utterance.text) * msPerWord, nextStartMs);
    previousEndMs = utterance.endMs ?? Math.max(estimatedEndMs, startMs + 1);
    return { ...utterance, startMs: startMs - originMs, endMs: previousEndMs - originMs };
  });
}

/** Plain text that starts beyond the duration limit gives times of day, not offsets. */
function getOriginMs(first: Utterance | undefined): number {
  return first?.startMs && first.endMs === undefined && first.startMs > MAX_DURATION_MS
    ? first.startMs
    : 0;
}

function countWords(text: string): number {
  return text.split(/\s+/).length;
}
