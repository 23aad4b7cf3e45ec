import sherpaOnnx from 'sherpa-onnx-node';
import { SAMPLE_RATE_HZ } from './audio-format.js';
import { SAMPLES_PER_MS } from './samples.js';
import { getDurationMs, type TimeSpan } from './time-span.js';

export interface SpeechDetector {
  /** Returns the regions of `samples` that hold speech, in order and without overlap. */
  detectSpeech(samples: Float32Array): TimeSpan[];
}

const MIN_SPEECH_MS = 100;
const WINDOW_SAMPLE_COUNT = 512;
const BUFFER_SECONDS = 120;

export function loadSpeechDetector(modelPath: string): SpeechDetector {
  const sileroVad = {
    model: modelPath,
    threshold: 0.2,
    minSilenceDuration: 0.15,
    minSpeechDuration: MIN_SPEECH_MS / 1000,
    maxSpeechDuration: 20,
    windowSize: WINDOW_SAMPLE_COUNT,
  };
  const vad = new sherpaOnnx.Vad(
    { sileroVad, sampleRate: SAMPLE_RATE_HZ, numThreads: 1 },
    BUFFER_SECONDS
  );

  return {
    detectSpeech(samples) {
      vad.reset();
      for (let offset = 0; offset < samples.length; offset += WINDOW_SAMPLE_COUNT) {
        vad.acceptWaveform(samples.subarray(offset, offset + WINDOW_SAMPLE_COUNT));
      }
      vad.flush();

      const regions: TimeSpan[] = [];
      while (!vad.isEmpty()) {
        const region = vad.front();
        regions.push({
          startMs: Math.floor(region.start / SAMPLES_PER_MS),
          endMs: Math.floor((region.start + region.samples.length) / SAMPLES_PER_MS),
        });
        vad.pop();
      }
      return regions.filter(region => getDurationMs(region) >= MIN_SPEECH_MS);
    },
  };
}
