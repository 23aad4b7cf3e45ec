import { buildSentences } from './sentences.js';
import { groupConsecutive } from './sequences.js';
import { clusterVoices } from './speaker-clustering.js';
import { labelPhrases, type Phrase } from './speaker-labelling.js';
import { getDurationMs } from './time-span.js';
import type { Diarization, SpeechPiece } from './transcription.types.js';
import { normalizeVector } from './vectors.js';
import { decodeVoiceFeatures } from './voice.js';
import { spreadWords } from './word-alignment.js';

/** Finds the speakers of a whole recording, and joins its pieces into one-speaker sentences. */
export function diarizePieces(pieces: SpeechPiece[]): Diarization {
  const phrases = pieces.map(decodePhrase);
  const centroids = clusterVoices(phrases).map(({ embedding }) => normalizeVector(embedding));
  const labels = labelPhrases(phrases, centroids);
  const labelsByAppearance = [...new Set(labels)];

  const turns = groupConsecutive(
    phrases.map((phrase, index) => ({ phrase, label: labels[index]! })),
    (previous, next) => previous.label === next.label
  );
  const segments = turns.flatMap(turn => {
    const speakerIndex = labelsByAppearance.indexOf(turn[0]!.label);
    const words = turn.flatMap(({ phrase }) => spreadWords(phrase.text.split(' '), phrase));
    return buildSentences(words).map(sentence => ({ speakerIndex, ...sentence }));
  });
  return { speakerEmbeddings: labelsByAppearance.map(label => [...centroids[label]!]), segments };
}

function decodePhrase(piece: SpeechPiece): Phrase {
  return {
    startMs: piece.startMs,
    endMs: piece.endMs,
    text: piece.text,
    speechMs: getDurationMs(piece),
    embedding: decodeVoiceFeatures(piece.voiceFeatures),
  };
}
