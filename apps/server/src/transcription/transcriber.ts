import path from 'node:path';
import { transcribeChunk, type SpeechModels } from './chunk-transcription.js';
import {
  assertModelFilesExist,
  SPEAKER_ENCODER_FILE,
  SPEECH_DETECTOR_FILE,
} from './model-files.js';
import { loadRecognizer } from './recognizer.js';
import { loadSpeakerEncoder } from './speaker-encoder.js';
import { loadSpeechDetector } from './speech-detector.js';
import type { Transcriber } from './transcription.types.js';

export interface TranscriberOptions {
  modelsDirectory: string;
  recognizerDirectory: string;
  threadCount: number;
}

/** @throws SpeechModelsMissingError when a model file is absent. */
export async function loadTranscriber(options: TranscriberOptions): Promise<Transcriber> {
  const detectorPath = path.join(options.modelsDirectory, SPEECH_DETECTOR_FILE);
  const encoderPath = path.join(options.modelsDirectory, SPEAKER_ENCODER_FILE);
  assertModelFilesExist([detectorPath, encoderPath]);

  const models: SpeechModels = {
    recognizer: await loadRecognizer(options.recognizerDirectory),
    encoder: await loadSpeakerEncoder(encoderPath),
    detector: loadSpeechDetector(detectorPath),
  };
  return { transcribeAudio: input => transcribeChunk(models, input, options.threadCount) };
}
