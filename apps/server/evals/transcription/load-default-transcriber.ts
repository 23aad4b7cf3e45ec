import { RECOGNIZER_DIRECTORY } from '../../scripts/models/model-directories.js';
import { MODELS_DIRECTORY } from '../../src/config.js';
import { loadTranscriber, type TranscriberOptions } from '../../src/transcription/transcriber.js';
import type { Transcriber } from '../../src/transcription/transcription.types.js';

/** Loads the downloaded models, on one thread by default. */
export function loadDefaultTranscriber({
  recognizerDirectory = RECOGNIZER_DIRECTORY,
  threadCount = 1,
}: Partial<TranscriberOptions> = {}): Promise<Transcriber> {
  return loadTranscriber({ modelsDirectory: MODELS_DIRECTORY, recognizerDirectory, threadCount });
}
