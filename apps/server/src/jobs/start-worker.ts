import { deleteExpiredSessions } from '../auth/session.service.js';
import type { Config } from '../config.js';
import { closeDependencies, openDependencies, type Dependencies } from '../dependencies.js';
import { addInferenceTimeout } from '../processing/inference-timeout.js';
import type { Closable } from '../run-process.js';
import { deleteExpiredAudio } from '../storage/audio-retention.js';
import { createBuiltInSummarizer } from '../summarization/built-in-summarizer.js';
import { createLanguageModelSummarizer } from '../summarization/language-model-summarizer.js';
import type { Summarizer } from '../summarization/summarization.types.js';
import type { Transcriber } from '../transcription/transcription.types.js';
import { consumeJobs } from './consume-jobs.js';
import type { WorkerDependencies } from './job.js';
import { repeatTask } from './repeat-task.js';
import { startHealthServer } from './worker-health.js';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

export interface WorkerOptions {
  config: Config;
  transcriber: Transcriber;
  /** Native inference cannot be cancelled, so a real worker exits here and is restarted. */
  onInferenceTimeout: () => void;
  summarizer?: Summarizer;
  overrides?: Partial<Dependencies>;
}

export interface RunningWorker extends Closable {
  dependencies: WorkerDependencies;
  /** Set when `config.workerHealthPort` is. */
  url: string | undefined;
}

export async function startWorker(options: WorkerOptions): Promise<RunningWorker> {
  const { speechTimeoutMs } = options.config;
  const baseDependencies = await openDependencies(options.config, options.overrides);
  const { logger } = baseDependencies;
  const dependencies: WorkerDependencies = {
    ...baseDependencies,
    summarizer: options.summarizer ?? createSummarizer(baseDependencies),
    transcriber: addInferenceTimeout(options.transcriber, speechTimeoutMs, () => {
      logger.error({ speechTimeoutMs }, 'inference timed out');
      options.onInferenceTimeout();
    }),
  };

  const healthServer = await startHealthServer(dependencies);
  const tasks = [
    await consumeJobs(dependencies),
    repeatTask(dependencies, CLEANUP_INTERVAL_MS, deleteExpiredAudio),
    repeatTask(dependencies, CLEANUP_INTERVAL_MS, deleteExpiredSessions),
  ];
  logger.info({ url: healthServer?.url }, 'worker started');

  return {
    dependencies,
    url: healthServer?.url,
    async close() {
      await healthServer?.close();
      await Promise.all(tasks.map(task => task.close()));
      await closeDependencies(dependencies);
    },
  };
}

function createSummarizer({ languageModel }: Dependencies): Summarizer {
  return languageModel ? createLanguageModelSummarizer(languageModel) : createBuiltInSummarizer();
}
