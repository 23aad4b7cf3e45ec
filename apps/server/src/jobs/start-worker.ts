import type { Config } from '../config.js';
import { closeDependencies, openDependencies, type Dependencies } from '../dependencies.js';
import { addInferenceTimeout, INFERENCE_TIMEOUT_MS } from '../processing/inference-timeout.js';
import type { Closable } from '../run-process.js';
import { createBuiltInSummarizer } from '../summarization/built-in-summarizer.js';
import { createLanguageModelSummarizer } from '../summarization/language-model-summarizer.js';
import type { Summarizer } from '../summarization/summarization.types.js';
import type { Transcriber } from '../transcription/transcription.types.js';
import { getDeadLetterName, type JobHandler, type WorkerDependencies } from './job.js';
import { jobs } from './jobs.js';

export interface WorkerOptions {
  config: Config;
  transcriber: Transcriber;
  /** Native inference cannot be cancelled, so a real worker exits here and is restarted. */
  onInferenceTimeout: () => void;
  inferenceTimeoutMs?: number;
  summarizer?: Summarizer;
  overrides?: Partial<Dependencies>;
}

export interface RunningWorker extends Closable {
  dependencies: WorkerDependencies;
}

export async function startWorker(options: WorkerOptions): Promise<RunningWorker> {
  const { inferenceTimeoutMs = INFERENCE_TIMEOUT_MS } = options;
  const baseDependencies = await openDependencies(options.config, options.overrides);
  const { logger, realtime, jobQueue } = baseDependencies;
  const dependencies: WorkerDependencies = {
    ...baseDependencies,
    summarizer: options.summarizer ?? createSummarizer(baseDependencies),
    transcriber: addInferenceTimeout(options.transcriber, inferenceTimeoutMs, () => {
      logger.error({ inferenceTimeoutMs }, 'inference timed out');
      options.onInferenceTimeout();
    }),
  };

  for (const { queue, handle, handleFailure } of jobs) {
    await consumeJobs(dependencies, queue.name, handle);
    if (handleFailure) {
      await consumeJobs(dependencies, getDeadLetterName(queue), handleFailure);
    }
  }
  realtime.onJobAnnounced(jobQueue.pollQueue);
  logger.info('worker started');

  return { dependencies, close: () => closeDependencies(dependencies) };
}

function createSummarizer({ languageModel }: Dependencies): Summarizer {
  return languageModel ? createLanguageModelSummarizer(languageModel) : createBuiltInSummarizer();
}

function consumeJobs(
  dependencies: WorkerDependencies,
  queueName: string,
  handle: JobHandler<object>
): Promise<void> {
  return dependencies.jobQueue.consumeQueue(queueName, async payload => {
    try {
      await handle(dependencies, payload);
    } catch (error) {
      dependencies.logger.error({ err: error, queueName, payload }, 'job failed');
      // pg-boss stores the thrown error, and the original can hold transcript text.
      throw new Error(`${queueName} job failed; the worker log has the cause`);
    }
  });
}
