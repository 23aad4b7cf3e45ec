import pMap from 'p-map';
import type { Recognizer } from './recognizer.js';
import { decodePcm, normalizeLoudness, SAMPLES_PER_MS } from './samples.js';
import { endsSentence } from './sentences.js';
import { groupConsecutive } from './sequences.js';
import type { SpeakerEncoder } from './speaker-encoder.js';
import type { SpeechDetector } from './speech-detector.js';
import { getExtent, joinTimedTexts } from './time-span.js';
import type {
  SpeechPiece,
  TranscriptionInput,
  TranscriptionResult,
} from './transcription.types.js';
import { recognizeUtterance } from './utterance-recognition.js';
import { MAX_PAUSE_MS, planUtterances, type Utterance } from './utterances.js';
import { splitAtVoiceChanges } from './voice-changes.js';
import { encodeVoiceFeatures, type VoiceSpan } from './voice.js';
import type { AlignedWord } from './word-alignment.js';

export interface SpeechModels {
  detector: SpeechDetector;
  encoder: SpeakerEncoder;
  recognizer: Recognizer;
}

/** Recognizes up to `threadCount` utterances concurrently; the result does not depend on it. */
export async function transcribeChunk(
  models: SpeechModels,
  input: TranscriptionInput,
  threadCount = 1
): Promise<TranscriptionResult> {
  const samples = normalizeLoudness(decodePcm(input.pcm));
  const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);

  const spans: VoiceSpan[] = [];
  for (const region of models.detector.detectSpeech(samples)) {
    const windows = await models.encoder.embedWindows(samples, region);
    spans.push(...splitAtVoiceChanges(samples, region, windows));
  }

  const utterances = planUtterances(spans, { startMs: 0, endMs: durationMs });
  const untilMs = input.isFinal ? durationMs : findCarryOverStart(utterances.at(-1), durationMs);

  const wordsByUtterance = await pMap(
    utterances.filter(({ endMs }) => endMs <= untilMs),
    utterance => recognizeUtterance(models.recognizer, samples, utterance),
    { concurrency: threadCount }
  );
  const pieces = wordsByUtterance.flatMap(words => createPieces(words, input.startMs));
  return { pieces, transcribedUntilMs: input.startMs + untilMs };
}

/** An utterance that the next chunk may continue carries over whole; so does a possible onset. */
function findCarryOverStart(lastUtterance: Utterance | undefined, durationMs: number): number {
  const tailStartMs = Math.max(0, durationMs - MAX_PAUSE_MS);
  if (!lastUtterance) return tailStartMs;
  const mayContinue = getExtent(lastUtterance.spans).endMs > tailStartMs;
  return mayContinue ? lastUtterance.startMs : Math.max(tailStartMs, lastUtterance.endMs);
}

/** A piece ends at each pause, possible speaker change and full stop. */
function createPieces(words: AlignedWord[], offsetMs: number): SpeechPiece[] {
  const phrases = groupConsecutive(
    words,
    (previous, word) =>
      previous.span === word.span && previous.endMs === word.startMs && !endsSentence(previous.text)
  );
  return phrases.map(phrase => {
    const { startMs, endMs, text } = joinTimedTexts(phrase);
    return {
      startMs: offsetMs + startMs,
      endMs: offsetMs + endMs,
      text,
      voiceFeatures: encodeVoiceFeatures(phrase[0]!.span.embedding),
    };
  });
}
