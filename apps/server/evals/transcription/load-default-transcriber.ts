import { RECOGNIZER_DIRECTORY } from '../../scripts/models/model-directories.js';
import { MODELS_DIRECTORY } from '../../src/config.js';
import { loadTranscriber } from '../../src/transcription/transcriber.js';
import type { Transcriber } from '../../src/transcription/transcription.types.js';

/** Loads the downloaded models on one thread, optionally with another recognizer. */
export function loadDefaultTranscriber(
  recognizerDirectory = RECOGNIZER_DIRECTORY
): Promise<Transcriber> {
  return loadTranscriber({
    modelsDirectory: MODELS_DIRECTORY,
    recognizerDirectory,
    threadCount: 1,
  });
}
