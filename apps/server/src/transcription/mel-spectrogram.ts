import FFT from 'fft.js';
import { SAMPLE_RATE_HZ } from './audio-format.js';
import { SAMPLES_PER_MS } from './samples.js';

export const MEL_BAND_COUNT = 40;
export const FRAME_MS = 10;

const WINDOW_SIZE = 400;
const FFT_SIZE = 512;
const HOP_SIZE = FRAME_MS * SAMPLES_PER_MS;

/** The Slaney mel scale is linear up to 1 kHz (15 mel) and logarithmic above. */
const BREAK_HZ = 1000;
const BREAK_MEL = 15;
const LOG_STEP = Math.log(6.4) / 27;

const HANN_WINDOW = Float64Array.from(
  { length: WINDOW_SIZE },
  (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / WINDOW_SIZE)
);
const MEL_FILTERS = Array.from({ length: MEL_BAND_COUNT }, (_, band) => createMelFilter(band));

/** Returns mel band powers for frames centred every 10 ms, on the scale of librosa's defaults. */
export function computeMelSpectrogram(samples: Float32Array): Float32Array[] {
  const fft = new FFT(FFT_SIZE);
  const windowed = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);

  return Array.from({ length: Math.ceil(samples.length / HOP_SIZE) }, (_, frameIndex) => {
    const offset = frameIndex * HOP_SIZE - WINDOW_SIZE / 2;
    for (let index = 0; index < WINDOW_SIZE; index++) {
      windowed[index] = (samples[offset + index] ?? 0) * HANN_WINDOW[index]!;
    }
    fft.realTransform(spectrum, windowed);
    return applyMelFilters(spectrum);
  });
}

function applyMelFilters(complexSpectrum: Float64Array): Float32Array {
  const bandPowers = new Float32Array(MEL_BAND_COUNT);
  MEL_FILTERS.forEach((filter, band) => {
    let power = 0;
    for (const { bin, weight } of filter) {
      power += weight * (complexSpectrum[2 * bin]! ** 2 + complexSpectrum[2 * bin + 1]! ** 2);
    }
    bandPowers[band] = power;
  });
  return bandPowers;
}

function createMelFilter(band: number): { bin: number; weight: number }[] {
  const maxMel = BREAK_MEL + Math.log(SAMPLE_RATE_HZ / 2 / BREAK_HZ) / LOG_STEP;
  const getEdgeHz = (edge: number): number =>
    convertMelToHz((edge * maxMel) / (MEL_BAND_COUNT + 1));
  const [lowHz, centerHz, highHz] = [getEdgeHz(band), getEdgeHz(band + 1), getEdgeHz(band + 2)];
  // Unit area, corrected for the extra bins that zero-padding to FFT_SIZE adds.
  const peakWeight = (2 / (highHz - lowHz)) * (WINDOW_SIZE / FFT_SIZE);

  return Array.from({ length: FFT_SIZE / 2 }, (_, bin) => {
    const binHz = (bin * SAMPLE_RATE_HZ) / FFT_SIZE;
    const rising = (binHz - lowHz) / (centerHz - lowHz);
    const falling = (highHz - binHz) / (highHz - centerHz);
    return { bin, weight: peakWeight * Math.min(rising, falling) };
  }).filter(({ weight }) => weight > 0);
}

function convertMelToHz(mel: number): number {
  if (mel < BREAK_MEL) return (mel * BREAK_HZ) / BREAK_MEL;
  return BREAK_HZ * Math.exp(LOG_STEP * (mel - BREAK_MEL));
}
