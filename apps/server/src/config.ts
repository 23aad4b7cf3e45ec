import { availableParallelism } from 'node:os';
import path from 'node:path';

import dotenv from 'dotenv';
import { z } from 'zod';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MODELS_DIRECTORY = path.join(SERVER_DIRECTORY, '.models');

export type Environment = Record<string, string | undefined>;

const positiveIntegerSchema = z.coerce.number().int().positive();

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SIGNING_SECRET: z.string().min(32),
    AUDIO_DIRECTORY: z.string().default(path.join(SERVER_DIRECTORY, '.data', 'audio')),
    SPEECH_MODEL_DIRECTORY: z.string().default(path.join(MODELS_DIRECTORY, 'recognizer')),
    SPEECH_THREAD_COUNT: positiveIntegerSchema.default(Math.min(2, availableParallelism())),
    LANGUAGE_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
    LANGUAGE_MODEL_NAME: z.string().optional(),
    LANGUAGE_MODEL_API_KEY: z.string().optional(),
    LANGUAGE_MODEL_TIMEOUT_MS: positiveIntegerSchema.default(60_000),
    AUTO_REPLY_DELAY_MS: positiveIntegerSchema.default(120_000),
  })
  .refine(values => Boolean(values.LANGUAGE_MODEL_URL) === Boolean(values.LANGUAGE_MODEL_NAME), {
    error: 'LANGUAGE_MODEL_URL and LANGUAGE_MODEL_NAME must be set together',
  })
  .transform(values => ({
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    signingSecret: values.SIGNING_SECRET,
    audioDirectory: path.resolve(values.AUDIO_DIRECTORY),
    speech: {
      modelsDirectory: MODELS_DIRECTORY,
      recognizerDirectory: path.resolve(values.SPEECH_MODEL_DIRECTORY),
      threadCount: values.SPEECH_THREAD_COUNT,
    },
    languageModel:
      values.LANGUAGE_MODEL_URL && values.LANGUAGE_MODEL_NAME
        ? {
            url: values.LANGUAGE_MODEL_URL,
            modelName: values.LANGUAGE_MODEL_NAME,
            apiKey: values.LANGUAGE_MODEL_API_KEY,
            timeoutMs: values.LANGUAGE_MODEL_TIMEOUT_MS,
          }
        : null,
    autoReplyDelayMs: values.AUTO_REPLY_DELAY_MS,
  }));

export type Config = z.output<typeof configSchema>;

/** Returns the process environment over the values in `.env`. An empty value counts as unset. */
export function readEnvironment(): Environment {
  dotenv.config({ path: path.join(SERVER_DIRECTORY, '.env'), quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
