import sherpaOnnx from 'sherpa-onnx-node';
import { SAMPLE_RATE_HZ } from './audio-format.js';
import { readRecognizerManifest } from './model-files.js';

export interface Recognizer {
  language: string;
  /** Returns the words spoken in `samples`, separated by single spaces. Each call uses one thread. */
  recognizeSpeech(samples: Float32Array): Promise<string>;
}

export async function loadRecognizer(recognizerDirectory: string): Promise<Recognizer> {
  const { language, modelConfig } = await readRecognizerManifest(recognizerDirectory);
  const recognizer = await sherpaOnnx.OfflineRecognizer.createAsync({
    modelConfig: { ...modelConfig, numThreads: 1 },
  });

  return {
    language,
    async recognizeSpeech(samples) {
      const stream = recognizer.createStream();
      stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE_HZ });
      const { text } = await recognizer.decodeAsync(stream);
      return text.replace(/[\s\p{Control}]+/gu, ' ').trim();
    },
  };
}
