import { FILLERS, normalizeWord } from './english-words.js';
import type { Recognizer } from './recognizer.js';
import { collapseRepetitionLoops } from './repetition-loops.js';
import { sliceSamples } from './samples.js';
import { sumValues } from './sequences.js';
import { bisectUtterance, type Utterance } from './utterances.js';
import { alignWords, type AlignedWord } from './word-alignment.js';

/** What the recognizer returns for noise that the detector took for speech. */
const NOISE_TEXT_PATTERN = /^(you)?[^\p{L}\p{N}]*$/iu;
/** Conversation has about 15 characters a second. Far fewer means that decoding ended early. */
const MIN_CHARACTERS_PER_SECOND = 4;
const MIN_RETRY_SPEECH_MS = 3000;
const MAX_RETRY_DEPTH = 2;

/** Recognizes an utterance. When decoding loops or ends early, its two halves are retried. */
export async function recognizeUtterance(
  recognizer: Recognizer,
  samples: Float32Array,
  utterance: Utterance,
  retryDepth = 0
): Promise<AlignedWord[]> {
  const rawText = await recognizer.recognizeSpeech(sliceSamples(samples, utterance));
  const text = collapseRepetitionLoops(rawText);

  const speechMs = sumValues(utterance.spans.map(span => span.speechMs));
  const hasFailed = text !== rawText || text.length < (MIN_CHARACTERS_PER_SECOND * speechMs) / 1000;
  const canRetry =
    retryDepth < MAX_RETRY_DEPTH && utterance.spans.length > 1 && speechMs >= MIN_RETRY_SPEECH_MS;
  if (hasFailed && canRetry) {
    const words: AlignedWord[] = [];
    for (const half of bisectUtterance(utterance)) {
      words.push(...(await recognizeUtterance(recognizer, samples, half, retryDepth + 1)));
    }
    return words;
  }

  if (NOISE_TEXT_PATTERN.test(text)) return [];
  const words = alignWords(text.split(' '), utterance.spans);
  // English fillers are words in other languages, such as "um" in German and Portuguese.
  if (recognizer.language !== 'English') return words;
  return words.filter(word => !FILLERS.has(normalizeWord(word.text)));
}
