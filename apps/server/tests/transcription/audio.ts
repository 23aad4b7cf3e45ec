import { readFileSync } from 'node:fs';
import { BYTES_PER_MS, BYTES_PER_SAMPLE } from '../../src/transcription/audio-format.js';
import { getWavPcm } from '../support/wav.js';

export function readFixture(name: string) {
  const wav = readFileSync(new URL(`../fixtures/audio/${name}.wav`, import.meta.url));
  return getWavPcm(wav);
}

export function createSilence(durationMs: number) {
  return Buffer.alloc(durationMs * BYTES_PER_MS);
}

/** Returns repeatable white noise at about -55 dBFS. */
export function createNoise(durationMs: number) {
  const nextRandom = createRandomGenerator();
  const samples = new Int16Array((durationMs * BYTES_PER_MS) / BYTES_PER_SAMPLE);
  return Buffer.from(samples.map(() => (nextRandom() - 0.5) * 200).buffer);
}

/** A seeded Lehmer generator of values between 0 and 1. */
export function createRandomGenerator() {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
