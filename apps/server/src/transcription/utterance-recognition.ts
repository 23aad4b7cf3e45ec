import { findAmbiguousBoundaries } from './ambiguous-boundaries.js';
import { modernizeSpelling } from './english-spelling.js';
import { FILLERS, normalizeWord } from './english-words.js';
import type { Recognizer } from './recognizer.js';
import { collapseRepetitionLoops } from './repetition-loops.js';
import { sliceSamples } from './samples.js';
import { sumValues } from './sequences.js';
import { bisectUtterance, splitUtterance, type Utterance } from './utterances.js';
import { alignWords, type AlignedWord } from './word-alignment.js';

/** What the recognizer returns for noise that the detector took for speech. */
const NOISE_TEXT_PATTERN = /^(you)?[^\p{L}\p{N}]*$/iu;
/** Conversation has about 15 characters a second. Far fewer means that decoding ended early. */
const MIN_CHARACTERS_PER_SECOND = 4;
const MIN_RETRY_SPEECH_MS = 3000;
const MAX_RETRY_DEPTH = 2;

/**
 * Recognizes an utterance. When decoding loops or ends early, its two halves are retried. When a
 * full stop may be misplaced, the audio on each side of the pause is recognized separately.
 */
export async function recognizeUtterance(
  recognizer: Recognizer,
  samples: Float32Array,
  utterance: Utterance,
  retryDepth = 0
): Promise<AlignedWord[]> {
  const rawText = await recognizer.recognizeSpeech(sliceSamples(samples, utterance));
  const text = collapseRepetitionLoops(rawText);
  const words = extractWords(text, utterance, recognizer.language);

  const speechMs = sumValues(utterance.spans.map(span => span.speechMs));
  const hasFailed = text !== rawText || text.length < (MIN_CHARACTERS_PER_SECOND * speechMs) / 1000;
  const canBisect = utterance.spans.length > 1 && speechMs >= MIN_RETRY_SPEECH_MS;
  const parts =
    hasFailed && canBisect
      ? bisectUtterance(utterance)
      : splitUtterance(utterance, findAmbiguousBoundaries(words, utterance.spans));
  if (parts.length === 1 || retryDepth === MAX_RETRY_DEPTH) return words;

  const retriedWords: AlignedWord[] = [];
  for (const part of parts) {
    retriedWords.push(...(await recognizeUtterance(recognizer, samples, part, retryDepth + 1)));
  }
  return retriedWords;
}

function extractWords(text: string, { spans }: Utterance, language: string): AlignedWord[] {
  if (NOISE_TEXT_PATTERN.test(text)) return [];
  // English fillers are words in other languages, such as "um" in German and Portuguese.
  if (language !== 'English') return alignWords(text.split(' '), spans);
  const words = alignWords(modernizeSpelling(text).split(' '), spans);
  return words.filter(word => !FILLERS.has(normalizeWord(word.text)));
}
