import { parseConfig, readEnvironment } from './config.js';
import { startWorker } from './jobs/start-worker.js';
import { runProcess } from './run-process.js';
import { loadTranscriber } from './transcription/transcriber.js';

await runProcess(async () => {
  const config = parseConfig(readEnvironment());
  const transcriber = await loadTranscriber(config.speech);
  return startWorker({ config, transcriber, onInferenceTimeout: () => process.exit(1) });
});
