import { describe, expect, it } from 'vitest';
import { diarizePieces } from '../../src/transcription/diarization.js';
import type { SpeechPiece } from '../../src/transcription/transcription.types.js';
import { normalizeVector } from '../../src/transcription/vectors.js';
import { EMBEDDING_SIZE, encodeVoiceFeatures } from '../../src/transcription/voice.js';
import { createRandomGenerator } from './audio.js';

const PIECE_MS = 6000;
const VOICE_COUNT = 16;

/** Each speaker has a separate set of large components; every piece adds its own noise. */
function createPieces(speakerIndexes: number[]) {
  const nextRandom = createRandomGenerator();
  return speakerIndexes.map((speakerIndex, index) => {
    const embedding = new Float32Array(EMBEDDING_SIZE).map(
      (_, component) => Number(component % VOICE_COUNT === speakerIndex) + 0.6 * nextRandom() ** 4
    );
    return {
      startMs: index * PIECE_MS,
      endMs: (index + 1) * PIECE_MS,
      text: 'This is a sentence.',
      voiceFeatures: encodeVoiceFeatures(normalizeVector(embedding)),
    };
  });
}

function rotateSpeakers(speakerCount: number, pieceCount: number) {
  return Array.from({ length: pieceCount }, (_, index) => index % speakerCount);
}

function getLabels(pieces: SpeechPiece[]) {
  return diarizePieces(pieces).segments.map(segment => segment.speakerIndex);
}

describe('diarizePieces', () => {
  it.each([1, 2, 5, 8])('finds %i speakers and numbers them by first appearance', count => {
    const expected = rotateSpeakers(count, 40);

    expect(getLabels(createPieces(expected))).toEqual(expected);
  });

  it('reports at most 8 speakers', () => {
    const pieces = createPieces(rotateSpeakers(12, 60));

    expect(diarizePieces(pieces).speakerEmbeddings).toHaveLength(8);
  });

  it('keeps labels stable over 4 hours, including a speaker with 12 seconds of speech', () => {
    const expected = rotateSpeakers(3, 2400).fill(3, 1000, 1002);

    expect(getLabels(createPieces(expected))).toEqual(expected);
  });

  it('finds one speaker in a few phrases repeated many times', () => {
    const phrases = createPieces(rotateSpeakers(1, 4));
    const pieces = createPieces(rotateSpeakers(1, 200)).map((piece, index) => ({
      ...piece,
      voiceFeatures: phrases[index % phrases.length]!.voiceFeatures,
    }));

    expect(diarizePieces(pieces).speakerEmbeddings).toHaveLength(1);
  });

  it("joins one speaker's pieces into a sentence", () => {
    const texts = ['I will send', 'the report.'];
    const pieces = createPieces([0, 0]).map((piece, index) => ({ ...piece, text: texts[index]! }));

    expect(diarizePieces(pieces).segments).toEqual([
      { speakerIndex: 0, startMs: 0, endMs: 2 * PIECE_MS, text: 'I will send the report.' },
    ]);
  });
});
