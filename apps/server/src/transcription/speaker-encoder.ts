import { InferenceSession, Tensor } from 'onnxruntime-node';
import { computeMelSpectrogram, FRAME_MS, MEL_BAND_COUNT } from './mel-spectrogram.js';
import { computeLoudnessGain, sliceSamples } from './samples.js';
import { getDurationMs, type TimeSpan } from './time-span.js';
import { EMBEDDING_SIZE, type VoiceSpan } from './voice.js';

export interface SpeakerEncoder {
  /** Returns the embeddings of overlapping windows that cover `region` of `samples`. */
  embedWindows(samples: Float32Array, region: TimeSpan): Promise<VoiceSpan[]>;
}

const WINDOW_MS = 1400;
const HOP_MS = 450;

export async function loadSpeakerEncoder(modelPath: string): Promise<SpeakerEncoder> {
  // Each LSTM step is too small to share between threads.
  const session = await InferenceSession.create(modelPath, { intraOpNumThreads: 1 });

  return {
    async embedWindows(samples, region) {
      const windows = planWindows(region);
      const outputs = await session.run({ mels: createMelBatch(samples, region, windows) });
      const embeddings = outputs.embeddings!.data as Float32Array;
      return windows.map((window, index) => ({
        ...window,
        speechMs: getDurationMs(window),
        embedding: embeddings.subarray(index * EMBEDDING_SIZE, (index + 1) * EMBEDDING_SIZE),
      }));
    },
  };
}

/** Spreads windows of equal length evenly from the start of `region` to its end. */
function planWindows(region: TimeSpan): TimeSpan[] {
  const slackMs = getDurationMs(region) - WINDOW_MS;
  const hopCount = Math.round(slackMs / HOP_MS);
  if (hopCount <= 0) return [region];

  return Array.from({ length: hopCount + 1 }, (_, index) => {
    const startMs = region.startMs + Math.floor((index * slackMs) / hopCount);
    return { startMs, endMs: startMs + WINDOW_MS };
  });
}

/** Returns a [frame, window, band] tensor. The encoder needs each window at a standard loudness. */
function createMelBatch(samples: Float32Array, region: TimeSpan, windows: TimeSpan[]): Tensor {
  const frames = computeMelSpectrogram(sliceSamples(samples, region));
  const frameCount = Math.floor(getDurationMs(windows[0]!) / FRAME_MS);
  const batch = new Float32Array(frameCount * windows.length * MEL_BAND_COUNT);

  windows.forEach((window, windowIndex) => {
    const powerGain = computeLoudnessGain(sliceSamples(samples, window)) ** 2;
    const firstFrame = Math.floor((window.startMs - region.startMs) / FRAME_MS);
    frames.slice(firstFrame, firstFrame + frameCount).forEach((frame, frameIndex) => {
      const offset = (frameIndex * windows.length + windowIndex) * MEL_BAND_COUNT;
      for (let band = 0; band < MEL_BAND_COUNT; band++) {
        batch[offset + band] = frame[band]! * powerGain;
      }
    });
  });
  return new Tensor(batch, [frameCount, windows.length, MEL_BAND_COUNT]);
}
