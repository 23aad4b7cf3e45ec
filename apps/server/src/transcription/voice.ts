import { sumValues } from './sequences.js';
import type { TimeSpan } from './time-span.js';
import { computeSquaredDistance } from './vectors.js';

export const EMBEDDING_SIZE = 256;

/** The mean speaker embedding of some speech, and the duration of that speech. */
export interface Voice {
  embedding: Float32Array;
  speechMs: number;
}

/** Audio without a pause or a detected speaker change. */
export interface VoiceSpan extends TimeSpan, Voice {}

/**
 * The mean embedding of `speechMs` of speech lies at an expected squared distance of
 * `SAMPLING_VARIANCE_MS / speechMs` from the speaker's true mean.
 */
const SAMPLING_VARIANCE_MS = 380;

const QUANTIZATION_SCALE = 255;

export function poolVoices(voices: Voice[]): Voice {
  const speechMs = sumValues(voices.map(voice => voice.speechMs));
  const embedding = new Float32Array(EMBEDDING_SIZE);
  for (const voice of voices) {
    const weight = voice.speechMs / speechMs;
    for (let index = 0; index < EMBEDDING_SIZE; index++) {
      embedding[index]! += weight * voice.embedding[index]!;
    }
  }
  return { embedding, speechMs };
}

export function estimateSamplingNoise(voice: Voice): number {
  return SAMPLING_VARIANCE_MS / voice.speechMs;
}

/** Squared distance less sampling noise: near 0 for one speaker, however short the speech. */
export function measureVoiceDistance(left: Voice, right: Voice): number {
  const noise = estimateSamplingNoise(left) + estimateSamplingNoise(right);
  return computeSquaredDistance(left.embedding, right.embedding) - noise;
}

/** Stores one byte per component. The encoder's components are between 0 and 1. */
export function encodeVoiceFeatures(embedding: Float32Array): Buffer {
  return Buffer.from(Array.from(embedding, value => Math.round(value * QUANTIZATION_SCALE)));
}

export function decodeVoiceFeatures(voiceFeatures: Buffer): Float32Array {
  const quantized = new Float32Array(EMBEDDING_SIZE);
  quantized.set(voiceFeatures);
  return quantized.map(value => value / QUANTIZATION_SCALE);
}
