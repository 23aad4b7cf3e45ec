import { BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from './audio-format.js';
import type { TimeSpan } from './time-span.js';

export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;

const INT16_FULL_SCALE = 32_768;
const TARGET_RMS = 10 ** (-23 / 20);
const MAX_GAIN = 10 ** (30 / 20);

export function decodePcm(pcm: Buffer): Float32Array {
  const samples = new Float32Array(Math.floor(pcm.length / BYTES_PER_SAMPLE));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = pcm.readInt16LE(index * BYTES_PER_SAMPLE) / INT16_FULL_SCALE;
  }
  return samples;
}

export function sliceSamples(samples: Float32Array, span: TimeSpan): Float32Array {
  return samples.subarray(span.startMs * SAMPLES_PER_MS, span.endMs * SAMPLES_PER_MS);
}

export function computeRms(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! ** 2;
  return Math.sqrt(energy / samples.length);
}

/** Returns the factor that brings `samples` to -23 dBFS RMS, amplifying by at most 30 dB. */
export function computeLoudnessGain(samples: Float32Array): number {
  return Math.min(MAX_GAIN, TARGET_RMS / computeRms(samples));
}

export function normalizeLoudness(samples: Float32Array): Float32Array {
  const gain = computeLoudnessGain(samples);
  return samples.map(sample => sample * gain);
}
