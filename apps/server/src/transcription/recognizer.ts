import sherpaOnnx from 'sherpa-onnx-node';
import { SAMPLE_RATE_HZ } from './audio-format.js';
import { readRecognizerConfig } from './model-files.js';

export interface Recognizer {
  recognizeSpeech(samples: Float32Array): Promise<string>;
}

export async function loadRecognizer(
  recognizerDirectory: string,
  threadCount: number
): Promise<Recognizer> {
  const modelConfig = await readRecognizerConfig(recognizerDirectory);
  const recognizer = await sherpaOnnx.OfflineRecognizer.createAsync({
    modelConfig: { ...modelConfig, numThreads: threadCount },
  });

  return {
    async recognizeSpeech(samples) {
      const stream = recognizer.createStream();
      stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE_HZ });
      const { text } = await recognizer.decodeAsync(stream);
      return text.trim();
    },
  };
}
