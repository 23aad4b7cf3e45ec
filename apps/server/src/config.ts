import path from 'node:path';

import dotenv from 'dotenv';
import { z } from 'zod';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MODELS_DIRECTORY = path.join(SERVER_DIRECTORY, '.models');

export type Environment = Record<string, string | undefined>;

const positiveIntegerSchema = z.coerce.number().int().positive();
const nonNegativeIntegerSchema = z.coerce.number().int().nonnegative();
const portSchema = nonNegativeIntegerSchema.max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const domainListSchema = z
  .string()
  .transform(list => list.split(',').map(domain => domain.trim().toLowerCase()))
  .pipe(z.array(z.string().regex(z.regexes.domain, 'must be a domain, such as example.com')));

export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  WORKER_HEALTH_PORT: portSchema.optional(),
  TRUSTED_PROXY_COUNT: nonNegativeIntegerSchema.default(0),
  MAX_REQUESTS_PER_MINUTE: nonNegativeIntegerSchema.default(3000),
  MAX_SIGN_INS_PER_MINUTE: nonNegativeIntegerSchema.default(120),
  SIGN_UP_EMAIL_DOMAINS: domainListSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SIGNING_SECRET: z.string().min(32),
  AUDIO_DIRECTORY: z.string().default(path.join(SERVER_DIRECTORY, '.data', 'audio')),
  AUDIO_RETENTION_DAYS: nonNegativeIntegerSchema.max(36_500).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: httpUrlSchema.optional(),
  SPEECH_MODEL_DIRECTORY: z.string().default(path.join(MODELS_DIRECTORY, 'recognizer')),
  SPEECH_THREAD_COUNT: positiveIntegerSchema.default(2),
  SPEECH_TIMEOUT_MS: positiveIntegerSchema.max(3_600_000).default(45_000),
  LANGUAGE_MODEL_URL: httpUrlSchema.optional(),
  LANGUAGE_MODEL_NAME: z.string().optional(),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  LANGUAGE_MODEL_TIMEOUT_MS: positiveIntegerSchema.default(60_000),
  AUTO_REPLY_DELAY_MS: positiveIntegerSchema.default(120_000),
});

type Settings = z.output<typeof environmentSchema>;

function requireAllOrNone(names: (keyof Settings)[]): z.core.$ZodCheck<Settings> {
  return z.refine<Settings>(
    values => names.every(name => values[name]) || !names.some(name => values[name]),
    `${names.join(' and ')} must be set together`
  );
}

const configSchema = environmentSchema
  .check(
    requireAllOrNone(['LANGUAGE_MODEL_URL', 'LANGUAGE_MODEL_NAME']),
    requireAllOrNone(['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])
  )
  .transform(values => ({
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    workerHealthPort: values.WORKER_HEALTH_PORT ?? null,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    maxRequestsPerMinute: values.MAX_REQUESTS_PER_MINUTE || Infinity,
    maxSignInsPerMinute: values.MAX_SIGN_INS_PER_MINUTE || Infinity,
    signUpEmailDomains: values.SIGN_UP_EMAIL_DOMAINS ?? null,
    logLevel: values.LOG_LEVEL,
    signingSecret: values.SIGNING_SECRET,
    audioDirectory: path.resolve(values.AUDIO_DIRECTORY),
    audioRetentionDays: values.AUDIO_RETENTION_DAYS ?? null,
    s3:
      values.S3_BUCKET && values.S3_ACCESS_KEY_ID && values.S3_SECRET_ACCESS_KEY
        ? {
            bucket: values.S3_BUCKET,
            region: values.S3_REGION,
            endpoint: values.S3_ENDPOINT,
            credentials: {
              accessKeyId: values.S3_ACCESS_KEY_ID,
              secretAccessKey: values.S3_SECRET_ACCESS_KEY,
            },
          }
        : null,
    speech: {
      modelsDirectory: MODELS_DIRECTORY,
      recognizerDirectory: path.resolve(values.SPEECH_MODEL_DIRECTORY),
      threadCount: values.SPEECH_THREAD_COUNT,
    },
    speechTimeoutMs: values.SPEECH_TIMEOUT_MS,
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
