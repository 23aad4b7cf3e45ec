import { parseConfig, type Config } from '../src/config.js';
import { startWorker } from '../src/jobs/start-worker.js';
import { runProcess } from '../src/run-process.js';
import { SpeechModelsMissingError } from '../src/transcription/model-files.js';
import { loadTranscriber } from '../src/transcription/transcriber.js';
import type { Transcriber } from '../src/transcription/transcription.types.js';
import { readDevEnvironment } from './environment.js';

/** Starts without the model files, and loads them for the first job after they appear. */
async function loadOptionalTranscriber(options: Config['speech']): Promise<Transcriber> {
  let transcriber = await loadTranscriber(options).catch((error: unknown) => {
    if (error instanceof SpeechModelsMissingError) {
      return null;
    }
    throw error;
  });
  return {
    async transcribeAudio(input) {
      transcriber ??= await loadTranscriber(options);
      return transcriber.transcribeAudio(input);
    },
  };
}

// The IPC channel closes when the parent process is killed.
process.on('disconnect', () => process.exit(0));

await runProcess(async () => {
  const config = parseConfig(readDevEnvironment());
  const transcriber = await loadOptionalTranscriber(config.speech);
  return startWorker({ config, transcriber, onInferenceTimeout: () => process.exit(1) });
});
