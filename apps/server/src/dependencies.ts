import type { Disk } from 'flydrive';
import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';

import type { Config } from './config.js';
import { connectDatabase } from './database/connect-database.js';
import { connectJobQueue, type JobQueue } from './jobs/job-queue.js';
import type { LanguageModel } from './language-model/language-model.types.js';
import { createOpenAiCompatibleModel } from './language-model/openai-compatible-model.js';
import { createLogger } from './logger.js';
import { connectRealtime, type Realtime } from './realtime/realtime.js';
import { createAudioStorage } from './storage/audio-storage.js';

/** What services need, in the API and in the worker alike. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  dataSource: DataSource;
  storage: Disk;
  jobQueue: JobQueue;
  realtime: Realtime;
  languageModel: LanguageModel | null;
  getNow: () => Date;
}

export async function openDependencies(
  config: Config,
  overrides: Partial<Dependencies> = {}
): Promise<Dependencies> {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  return {
    config,
    logger,
    dataSource: await connectDatabase(config.databaseUrl),
    storage: createAudioStorage(config),
    jobQueue: await connectJobQueue(config, logger),
    realtime: await connectRealtime(config.databaseUrl, logger),
    languageModel: config.languageModel && createOpenAiCompatibleModel(config.languageModel),
    getNow: () => new Date(),
    ...overrides,
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.close();
  await dependencies.realtime.close();
  await dependencies.dataSource.destroy();
}
