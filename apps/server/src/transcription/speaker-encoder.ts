import { InferenceSession, Tensor } from 'onnxruntime-node';
import { computeMelSpectrogram, MEL_BAND_COUNT } from './mel-spectrogram.js';
import { normalizeLoudness } from './samples.js';
import { averageVectors, normalizeVector } from './vectors.js';

export interface SpeakerEncoder {
  embedSpeech(samples: Float32Array): Promise<Float32Array>;
}

const EMBEDDING_SIZE = 256;
const MAX_WINDOW_FRAME_COUNT = 160;

export async function loadSpeakerEncoder(
  modelPath: string,
  threadCount: number
): Promise<SpeakerEncoder> {
  const session = await InferenceSession.create(modelPath, { intraOpNumThreads: threadCount });

  return {
    async embedSpeech(samples) {
      const frames = computeMelSpectrogram(normalizeLoudness(samples));
      const windowCount = Math.ceil(frames.length / MAX_WINDOW_FRAME_COUNT);
      const frameCount = Math.floor(frames.length / windowCount);
      const mels = new Float32Array(frameCount * windowCount * MEL_BAND_COUNT);
      frames.slice(0, frameCount * windowCount).forEach((frame, index) => {
        const row = (index % frameCount) * windowCount + Math.floor(index / frameCount);
        mels.set(frame, row * MEL_BAND_COUNT);
      });
      const { embeddings } = await session.run({
        mels: new Tensor(mels, [frameCount, windowCount, MEL_BAND_COUNT]),
      });
      const values = embeddings?.data as Float32Array;
      return normalizeVector(
        averageVectors(
          Array.from({ length: windowCount }, (_, index) =>
            values.subarray(index * EMBEDDING_SIZE, (index + 1) * EMBEDDING_SIZE)
          )
        )
      );
    },
  };
}
